import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useColors } from '@/contexts/settings';
import { radius, sizes, spacing } from '@/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { TextInput } from './TextInput';
import { useHasLargeText } from './use-large-text';

type Props = {
  value: string;
  onChangeText(text: string): void;
  placeholder: string;
  autoFocus?: boolean;
};

export function SearchField(props: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  return (
    <HStack style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        {...props}
        placeholder={hasLargeText ? t('common.search') : props.placeholder}
        role="searchbox"
        aria-label={props.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        maxLength={100}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.pill, paddingLeft: 14, paddingRight: spacing.xs },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
