import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { HStack } from '@/components/Stack';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { useLanguage } from '@/contexts/settings';
import { formatNumber } from '@/domain/number-format';
import { formatNumberInput, parseNumber } from '@/domain/number-parse';
import { joinParts } from '@/domain/text';
import { spacing } from '@/theme';
import type { TextBinding } from '../form/form-section';

type Props = TextBinding &
  Omit<TextFieldProps, keyof TextBinding> & {
    /** Follows each reading of an ambiguous value. The label names it too. */
    unit?: string;
  };

/** Shows its value back formatted once it is left, and asks how to read an ambiguous one. */
export function NumberField({ unit, style, onBlur, ...fieldProps }: Props) {
  const language = useLanguage();
  const parsed = parseNumber(fieldProps.value, language);

  function setNumber(value: number) {
    const text = formatNumberInput(value, language);
    if (text !== fieldProps.value) fieldProps.onChangeText(text);
  }

  return (
    <View style={style}>
      <TextField
        keyboardType="decimal-pad"
        placeholder="0"
        maxLength={24}
        selectTextOnFocus
        {...fieldProps}
        onBlur={() => {
          if (parsed.status === 'valid') setNumber(parsed.value);
          onBlur();
        }}
      />
      {parsed.status === 'ambiguous' && fieldProps.error && (
        <HStack wraps style={styles.readings}>
          {[parsed.groupedValue, parsed.decimalValue].map((value) => (
            <Button
              key={value}
              isCompact
              // Without a group separator, so that neither label is ambiguous in turn.
              label={joinParts(
                [value < 1000 ? formatNumber(value, language) : String(value), unit],
                ' ',
              )}
              onPress={() => setNumber(value)}
            />
          ))}
        </HStack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { paddingBottom: spacing.md },
});
