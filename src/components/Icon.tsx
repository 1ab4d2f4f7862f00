import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useColors } from '@/contexts/settings';
import { maxFontScale, radius, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: the control around it carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'text',
  isFixedSize,
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** By default an icon grows with the text beside it. */
  isFixedSize?: boolean;
}) {
  const colors = useColors();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={!isFixedSize}
      maxFontSizeMultiplier={maxFontScale.title}
      aria-hidden
    />
  );
}

export function IconCircle({ name, size = 44 }: { name: IconName; size?: number }) {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        backgroundColor: colors.surfaceRaised,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size * 0.48} isFixedSize />
    </View>
  );
}
