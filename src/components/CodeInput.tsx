import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/settings';
import { radius, spacing } from '@/theme';
import { FieldError } from './FieldError';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { TextInput } from './TextInput';

export const CODE_LENGTH = 6;

type Props = { value: string; onChange(digits: string): void; error?: string };

/** Six boxes under one invisible input, so that paste and the system's autofill work. */
export function CodeInput({ value, onChange, error }: Props) {
  const { t } = useTranslation();
  const colors = useColors();

  function changeText(text: string) {
    const digits = text.replace(/\D/g, '');
    // Typing or pasting after a whole code starts a new one.
    const startsOver = value.length === CODE_LENGTH && digits.length > CODE_LENGTH;
    onChange(
      startsOver ? digits.slice(CODE_LENGTH, 2 * CODE_LENGTH) : digits.slice(0, CODE_LENGTH),
    );
  }

  function getBorderColor(index: number) {
    if (error) return colors.error;
    return index === value.length ? colors.text : colors.surface;
  }

  return (
    <VStack gap={spacing.sm}>
      <View>
        <HStack aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </HStack>
        <TextInput
          aria-label={t('common.code')}
          value={value}
          onChangeText={changeText}
          autoFocus
          caretHidden
          keyboardType="number-pad"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 64,
    borderRadius: radius.inset,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
