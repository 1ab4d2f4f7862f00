import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { useAdrTable } from '@/contexts/adr-table';
import { changeUnNumber } from '@/domain/adr/selection';
import { formatUnNumber, parseUnNumber } from '@/domain/adr/un-number';
import type { DraftGoodsLine } from '@/domain/types';

type Props = Pick<TextFieldProps, 'error' | 'style'> & {
  line: DraftGoodsLine;
  onChange(line: DraftGoodsLine): void;
};

export function UnNumberField({ line, onChange, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const table = useAdrTable();

  function showCanonicalNumber() {
    const unNumber = parseUnNumber(line.unNumber);
    const text = unNumber && formatUnNumber(unNumber);
    if (text && text !== line.unNumber) onChange({ ...line, unNumber: text });
  }

  return (
    <TextField
      {...fieldProps}
      label={t('dangerousGoods.unNumber')}
      value={line.unNumber}
      placeholder={t('dangerousGoods.unNumberPlaceholder')}
      keyboardType="number-pad"
      maxLength={20}
      onChangeText={(text) => onChange(changeUnNumber(line, text, table))}
      onBlur={showCanonicalNumber}
    />
  );
}
