import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent, type LayoutChangeEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/contexts/settings';
import {
  fitStrokes,
  MAX_STROKE_COUNT,
  toStrokePath,
  type Point,
  type Size,
  type Stroke,
} from '@/domain/signature/strokes';
import { fixedColors, maxFontScale, palettes, radius, spacing } from '@/theme';
import { Text } from '../Text';

export const inkProps = {
  fill: 'none',
  stroke: fixedColors.signatureInk,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  return <Path d={toStrokePath(stroke, 1)} strokeWidth={3.5} {...inkProps} />;
});

type Props = {
  strokes: Stroke[];
  error?: string;
  onChange(update: (strokes: Stroke[]) => Stroke[]): void;
  onStrokeStart(): void;
};

export function SignatureCanvas({ strokes, error, onChange, onStrokeStart }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const size = useRef<Size>(undefined);
  const activeTouch = useRef<{ identifier: number; canvasOrigin: Point }>(undefined);

  function startStroke({ nativeEvent }: GestureResponderEvent) {
    const { identifier, pageX, pageY, locationX: x, locationY: y } = nativeEvent;
    activeTouch.current = undefined;
    if (strokes.length >= MAX_STROKE_COUNT) return;
    // On Android locationX changes its origin once the finger leaves the view, and pageX does not.
    activeTouch.current = { identifier, canvasOrigin: { x: pageX - x, y: pageY - y } };
    onChange((current) => [...current, [{ x, y }]]);
    onStrokeStart();
  }

  function extendStroke({ nativeEvent }: GestureResponderEvent) {
    const touch = [nativeEvent, ...(nativeEvent.changedTouches ?? [])].find(
      ({ identifier }) => identifier === activeTouch.current?.identifier,
    );
    if (!touch || !activeTouch.current) return;
    const { x, y } = activeTouch.current.canvasOrigin;
    const point = { x: touch.pageX - x, y: touch.pageY - y };
    onChange((current) => [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]);
  }

  function resizeStrokes({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const previous = size.current;
    size.current = layout;
    if (!previous || (layout.width === previous.width && layout.height >= previous.height)) return;
    onChange((current) => fitStrokes(current, layout, layout.width / previous.width));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('signature.canvas')}
      onLayout={resizeStrokes}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
      style={[styles.canvas, { borderColor: error ? colors.error : colors.border }]}
    >
      <View style={styles.drawing}>
        <View style={styles.baseline}>
          {(error || strokes.length === 0) && (
            <Text
              role={error ? 'alert' : undefined}
              variant={error ? 'labelStrong' : 'label'}
              maxFontSizeMultiplier={maxFontScale.title}
              style={{ color: error ? palettes.light.error : palettes.light.textSecondary }}
            >
              {error ?? t('signature.signHere')}
            </Text>
          )}
        </View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {strokes.map((stroke, index) => (
            <StrokePath key={index} stroke={stroke} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    minHeight: 96,
    borderRadius: radius.card,
    borderWidth: 1.5,
    backgroundColor: fixedColors.paper,
    overflow: 'hidden',
    userSelect: 'none',
  },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: 0,
    minHeight: 40,
    paddingVertical: spacing.xs,
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: fixedColors.paperLine,
  },
});
