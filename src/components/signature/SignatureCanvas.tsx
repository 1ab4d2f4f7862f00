import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/contexts/settings';
import { toStrokePath, type Stroke } from '@/domain/signature/strokes';
import { fixedColors, maxFontScale, palettes, radius, spacing } from '@/theme';
import { Text } from '../Text';
import { useStrokeResponder, type StrokeHandlers } from './use-stroke-responder';

export const inkProps = {
  fill: 'none',
  stroke: fixedColors.signatureInk,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  return <Path d={toStrokePath(stroke, 1)} strokeWidth={3.5} {...inkProps} />;
});

type Props = StrokeHandlers & { strokes: Stroke[]; error?: string };

export function SignatureCanvas({ strokes, error, ...handlers }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const responderProps = useStrokeResponder(handlers);

  return (
    <View
      accessible
      role="img"
      aria-label={t('signature.canvas')}
      {...responderProps}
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
