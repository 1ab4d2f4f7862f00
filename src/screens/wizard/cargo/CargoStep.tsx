import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { AddRow } from '@/components/Row';
import { VStack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { useServices } from '@/contexts/services';
import { createGoodsLine } from '@/domain/draft/create-draft';
import { MAX_GOODS_LINES } from '@/domain/draft/types';
import { spacing } from '@/theme';
import { AdrExemptionCard } from '../dangerous-goods/AdrExemptionCard';
import { FoldedFields } from '../fields/FoldedFields';
import { SegmentedField } from '../fields/SegmentedField';
import { getSubsection, useFields } from '../form/form-section';
import type { StepProps } from '../step-props';
import { GoodsLineCard } from './GoodsLineCard';
import { PartyCard } from './PartyCard';
import { PriceCard } from './PriceCard';

const SHIPPER_ROLES = ['sender', 'recipient', 'other'] as const;
const NOTE_KEYS = ['observations', 'carrierReservations'] as const;
const CMR_KEYS = [
  'attachedDocuments',
  'senderInstructions',
  'cashOnDelivery',
  'otherCharges',
  'successiveCarriers',
  'specialAgreements',
] as const;
const MAX_UNFOLDED_LINES = 3;

export function CargoStep({ section, suggestions }: StepProps) {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { bindText, getError, setField } = useFields(section);
  const cmrFields = useFields(getSubsection(section, 'cmr'));
  const { values: draft, actions } = section;
  const { goods } = draft;
  const goodsSection = getSubsection(section, 'goods');
  const partyProps = { section, suggestions };

  function addLine() {
    const packagingType = goods.at(-1)?.packagingType ?? null;
    // A removed line may have left its errors showing at this index.
    actions.setTouched(`goods.${goods.length}`, false);
    setField('goods', [...goods, { ...createGoodsLine(crypto.createUuid()), packagingType }]);
    actions.setActivePath(`goods.${goods.length}.description`);
  }

  return (
    <>
      <VStack gap={spacing.sm}>
        <PartyCard {...partyProps} role="sender" />
        <PartyCard {...partyProps} role="recipient" />
        <Card>
          <SegmentedField
            label={t('wizard.cargo.whoHired')}
            options={SHIPPER_ROLES.map((value) => ({ value, label: t(`wizard.cargo.${value}`) }))}
            value={draft.contractualShipperRole || undefined}
            error={getError('contractualShipperRole')}
            onChange={(role) => setField('contractualShipperRole', role)}
          />
        </Card>
        {draft.contractualShipperRole === 'other' && (
          <PartyCard {...partyProps} role="contractualShipper" />
        )}
      </VStack>
      <Section title={t('wizard.goods.title')}>
        {goods.map((line, index) => (
          <GoodsLineCard
            key={line.id}
            section={getSubsection(goodsSection, index)}
            scope={draft.scope}
            suggestions={suggestions}
            isInitiallyFolded={goods.length > MAX_UNFOLDED_LINES}
            isRemovable={goods.length > 1}
          />
        ))}
        <FieldError message={getError('goodsList')} />
        {goods.length < MAX_GOODS_LINES && (
          <Card>
            <AddRow title={t('wizard.goods.add')} onPress={addLine} />
          </Card>
        )}
      </Section>
      <AdrExemptionCard
        goods={goods}
        isClaimed={draft.claimsAdrExemption}
        error={getError('claimsAdrExemption')}
        onChange={(isClaimed) => setField('claimsAdrExemption', isClaimed)}
      />
      <Section title={t('wizard.cargo.terms')}>
        <PriceCard section={getSubsection(section, 'price')} />
        {NOTE_KEYS.map((key) => (
          <FoldedFields key={key} title={t(`wizard.notes.${key}`)} hasValues={draft[key] !== ''}>
            <TextField
              {...bindText(key)}
              label={t(`wizard.notes.${key}`)}
              hint={t(`wizard.notes.${key}Hint`)}
              autoFocus={draft[key] === ''}
              autoCorrect
              multiline
            />
          </FoldedFields>
        ))}
        {draft.scope === 'international' && (
          <FoldedFields
            title={t('wizard.cmr.title')}
            hasValues={Object.values(draft.cmr).some(Boolean)}
          >
            {CMR_KEYS.map((key) => (
              <TextField
                key={key}
                {...cmrFields.bindText(key)}
                label={t(`wizard.cmr.${key}`)}
                multiline={key === 'senderInstructions' || key === 'specialAgreements'}
                placeholder={t('common.optional')}
              />
            ))}
          </FoldedFields>
        )}
      </Section>
    </>
  );
}
