import type { ComponentPropsWithRef } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { useColors, useSettings } from '@/contexts/settings';
import { maxFontScale, typography } from '@/theme';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** A themed input with no frame. Autocorrect is off because it rewrites names and plates. */
export function TextInput({ style, ...props }: TextInputProps) {
  const colors = useColors();
  return (
    <NativeTextInput
      autoCorrect={false}
      keyboardAppearance={useSettings().colorScheme}
      maxFontSizeMultiplier={maxFontScale.text}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.info}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

// No lineHeight: on iOS it shifts a single-line input's text off its baseline.
const { fontFamily, fontSize, letterSpacing } = typography.body;

const styles = StyleSheet.create({
  input: {
    fontFamily,
    fontSize,
    letterSpacing,
    padding: 0,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
