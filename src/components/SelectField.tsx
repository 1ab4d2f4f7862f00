import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/theme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type SelectFieldProps = {
  label: string;
  /** The chosen value as the user reads it. */
  text?: string;
  error?: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
};

/** Looks like a `TextField` and opens a picker. */
export function SelectField({ label, text, error, onPress, style }: SelectFieldProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[styles.field, style]}
    >
      <Text variant="label" color={error ? 'error' : 'textSecondary'}>
        {label}
      </Text>
      <HStack gap={spacing.xs}>
        <Text color={text ? 'text' : 'textSecondary'}>{text || t('common.choose')}</Text>
        <Icon name="chevron-down" size={14} color="textSecondary" />
      </HStack>
      <FieldError message={error} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: spacing.md, gap: 2 } });
