import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import type { DraftShipment } from '@/domain/types';
import { ChoiceField } from '../fields/ChoiceField';
import { NumberField } from '../fields/NumberField';
import { SegmentedField } from '../fields/SegmentedField';
import { useFields, type FormSection } from '../form/form-section';

const PRICE_KINDS = ['separateContract', 'amount'] as const;
const PAYERS = ['contractualShipper', 'sender', 'recipient'] as const;

export function PriceCard({ section }: { section: FormSection<DraftShipment['price']> }) {
  const { t } = useTranslation();
  const { bindText, setField } = useFields(section);
  const { kind, payer } = section.values;
  return (
    <Card>
      <SegmentedField
        label={t('wizard.price.title')}
        options={PRICE_KINDS.map((value) => ({ value, label: t(`wizard.price.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => setField('kind', value)}
      />
      {kind === 'amount' && (
        <NumberField {...bindText('amountEur')} label={t('wizard.price.amount')} unit="€" />
      )}
      {kind === 'amount' && (
        <ChoiceField
          label={t('wizard.price.payer')}
          choices={PAYERS.map((value) => ({ value, title: t(`wizard.cargo.${value}`) }))}
          value={payer}
          onChange={(value) => setField('payer', value)}
        />
      )}
    </Card>
  );
}
