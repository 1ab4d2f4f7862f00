import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

/** A person's optional DNI, NIE or passport number. */
export function IdNumberField(props: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('fleet.idNumber')}
      placeholder={t('common.optional')}
      autoCapitalize="characters"
      returnKeyType="done"
      maxLength={30}
      {...props}
    />
  );
}
