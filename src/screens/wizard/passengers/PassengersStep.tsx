import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { FleetPickerRow } from '@/components/fleet/FleetPickerRow';
import { AddRow } from '@/components/Row';
import { TextField } from '@/components/TextField';
import { MAX_COMPANIONS } from '@/domain/draft/types';
import type { Person } from '@/domain/types';
import { FoldedFields } from '../fields/FoldedFields';
import { useConfirmRemoval } from '../fields/use-confirm-removal';
import { getSubsection, useFields } from '../form/form-section';
import type { StepProps } from '../step-props';
import { CompanionCard } from './CompanionCard';

export function PassengersStep({ section, suggestions }: StepProps) {
  const { t } = useTranslation();
  const { bindText, getError, setField } = useFields(section);
  const confirmRemoval = useConfirmRemoval();
  const { values: draft, actions } = section;
  const { companions } = draft;
  const [firstDriverId, secondDriverId] = draft.driverIds;

  function setDrivers(...driverIds: (string | null | undefined)[]) {
    setField('driverIds', [...new Set(driverIds.flatMap((id) => id || []))]);
  }

  function addCompanion() {
    setField('companions', [...companions, { name: '', idNumber: '' }]);
    actions.setActivePath(`companions.${companions.length}.name`);
  }

  async function removeCompanion(companion: Person) {
    if (!(await confirmRemoval(companion.name || companion.idNumber))) return;
    actions.setActivePath(undefined);
    setField(
      'companions',
      companions.filter((other) => other !== companion),
    );
  }

  return (
    <>
      <FieldError message={getError('carrier')} />
      <Section title={t('wizard.passengers.vehicleSection')}>
        <Card>
          <FleetPickerRow
            kind="vehicle"
            label={t('wizard.passengers.vehicle')}
            value={draft.vehicleId}
            error={getError('vehicleId')}
            onChange={(id) => setField('vehicleId', id ?? '')}
          />
          <FleetPickerRow
            kind="trailer"
            label={t('wizard.passengers.trailer')}
            value={draft.trailerId}
            error={getError('trailerId')}
            onChange={(id) => setField('trailerId', id)}
          />
        </Card>
      </Section>
      <Section title={t('wizard.passengers.onBoard')}>
        <Card>
          <FleetPickerRow
            kind="driver"
            label={t('wizard.passengers.driver')}
            value={firstDriverId ?? ''}
            error={getError('driverIds.0')}
            onChange={(id) => setDrivers(id, secondDriverId)}
          />
          {firstDriverId && (
            <FleetPickerRow
              kind="driver"
              label={t('wizard.passengers.secondDriver')}
              placeholder={t('wizard.passengers.addSecondDriver')}
              noneLabel={secondDriverId && t('wizard.passengers.noSecondDriver')}
              excludedIds={[firstDriverId]}
              value={secondDriverId ?? ''}
              error={getError('driverIds.1')}
              onChange={(id) => setDrivers(firstDriverId, id)}
            />
          )}
          {companions.length < MAX_COMPANIONS && (
            <AddRow title={t('wizard.passengers.addCompanion')} onPress={addCompanion} />
          )}
        </Card>
        {companions.map((companion, index) => (
          <CompanionCard
            key={index}
            section={getSubsection(getSubsection(section, 'companions'), index)}
            suggestions={suggestions}
            onRemove={() => removeCompanion(companion)}
          />
        ))}
      </Section>
      <FoldedFields
        title={t('wizard.passengers.permit')}
        hasValues={draft.specialPermitNumber !== ''}
      >
        <TextField
          {...bindText('specialPermitNumber')}
          label={t('wizard.passengers.permit')}
          placeholder={t('common.optional')}
          hint={t('wizard.passengers.permitHint')}
          autoCapitalize="characters"
          autoFocus={draft.specialPermitNumber === ''}
          returnKeyType="done"
          maxLength={100}
        />
      </FoldedFields>
    </>
  );
}
