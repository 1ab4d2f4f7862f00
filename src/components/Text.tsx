import { Text as NativeText, type TextProps } from 'react-native';
import { useColors } from '@/contexts/settings';
import { maxFontScale, typography, type ColorName, type TextVariant } from '@/theme';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: Props) {
  const colors = useColors();
  const isTitle = variant === 'largeTitle' || variant === 'title';
  return (
    <NativeText
      role={isTitle ? 'heading' : undefined}
      maxFontSizeMultiplier={isTitle ? maxFontScale.title : maxFontScale.text}
      style={[
        typography[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
