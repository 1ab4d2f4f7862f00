import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useColors } from '@/contexts/settings';
import { floatingShadow, radius, type ColorName } from '@/theme';
import type { Poi } from './route-stops';

const ICONS = { restaurant: 'restaurant', hotel: 'bed' } as const;

const VARIANTS = {
  list: { size: 44, fill: 'surfaceRaised', content: 'text' },
  marker: { size: 34, fill: 'thumb', content: 'text' },
  selectedMarker: { size: 42, fill: 'text', content: 'background' },
} satisfies Record<string, { size: number; fill: ColorName; content: ColorName }>;

export function StopSymbol({
  kind,
  variant,
}: {
  kind: Poi['kind'];
  variant: keyof typeof VARIANTS;
}) {
  const colors = useColors();
  const { size, fill, content } = VARIANTS[variant];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[fill] },
        variant !== 'list' && { boxShadow: floatingShadow },
      ]}
    >
      {kind === 'parking' ? (
        <Text variant="heading" color={content} allowFontScaling={false}>
          P
        </Text>
      ) : (
        <Icon isFixedSize name={ICONS[kind]} size={19} color={content} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
