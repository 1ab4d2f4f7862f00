import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { TRANSITION_MS } from '@/theme';

// A CSS animation, unlike `entering`, leaves the view's own opacity at 1 if it never starts.
const fadeIn = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: TRANSITION_MS,
  animationTimingFunction: 'ease-out',
} as const;

/** A view that fades in when it mounts. */
export function FadeIn({ style, ...props }: ViewProps) {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && fadeIn]} {...props} />;
}
