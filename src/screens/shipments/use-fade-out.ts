import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { TRANSITION_MS } from '@/theme';

const fadeOut = {
  animationName: { to: { opacity: 0 } },
  animationDuration: TRANSITION_MS,
  animationFillMode: 'forwards',
} as const;

/** Fades a row out before its removal. An `exiting` animation never runs on a recycled view. */
export function useFadeOut(rowId: string) {
  const isMotionReduced = useReducedMotion();
  const [fadingRowId, setFadingRowId] = useState<string>();

  async function fadeOutBefore(removeRow: () => Promise<void>) {
    if (!isMotionReduced) {
      setFadingRowId(rowId);
      await new Promise((resolve) => setTimeout(resolve, TRANSITION_MS));
    }
    await removeRow().finally(() => setFadingRowId(undefined));
  }

  return { fadeStyle: fadingRowId === rowId && fadeOut, fadeOutBefore };
}

export type FadeOut = ReturnType<typeof useFadeOut>;
