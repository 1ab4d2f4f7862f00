import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldRow } from '@/components/TextField';
import type { DraftGoodsLine } from '@/domain/types';
import { ChoiceField } from '../fields/ChoiceField';
import { NumberField } from '../fields/NumberField';
import { useFields, type FormSection } from '../form/form-section';

const UNITS = ['l', 'm3', 'units'] as const;

export function OtherQuantityFields({
  section,
}: {
  section: FormSection<DraftGoodsLine['otherQuantity']>;
}) {
  const { t } = useTranslation();
  const { bindText, setField } = useFields(section);
  return (
    <FieldRow>
      <NumberField
        {...bindText('amount')}
        label={t('wizard.goods.otherQuantity')}
        placeholder={t('common.optional')}
        style={styles.half}
      />
      <ChoiceField
        label={t('wizard.goods.unit')}
        choices={UNITS.map((value) => ({ value, title: t(`wizard.goods.units.${value}`) }))}
        value={section.values.unit}
        onChange={(unit) => setField('unit', unit)}
        style={styles.half}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
