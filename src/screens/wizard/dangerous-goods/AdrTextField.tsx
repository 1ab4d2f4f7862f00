import { TextField, type TextFieldProps } from '@/components/TextField';
import type { AdrFieldsProps } from './adr-fields-props';

type Props = AdrFieldsProps &
  Omit<TextFieldProps, 'value' | 'error' | 'onChange' | 'onChangeText'> & {
    name:
      | 'technicalName'
      | 'englishName'
      | 'classificationCode'
      | 'chemicalName'
      | 'fillingDegreePercent'
      | 'furtherEntries';
  };

export function AdrTextField({ name, adr, errors, onChange, ...fieldProps }: Props) {
  return (
    <TextField
      {...fieldProps}
      value={adr[name]}
      error={errors[`adr.${name}`]}
      onChangeText={(text) => onChange({ [name]: text })}
    />
  );
}
