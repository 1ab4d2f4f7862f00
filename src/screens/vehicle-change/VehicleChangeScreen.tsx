import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardContent, Section } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { FleetPickerRow } from '@/components/fleet/FleetPickerRow';
import { ChipGroup } from '@/components/Selectors';
import { CurrentPlates } from '@/components/shipment/CurrentPlates';
import { EventForm } from '@/components/shipment/EventForm';
import { ShipmentLoader, type ShipmentProps } from '@/components/shipment/ShipmentLoader';
import { TextField } from '@/components/TextField';
import { useAccountState } from '@/contexts/account';
import {
  createVehicleChangeEvent,
  createVehicleChangeValues,
  getVehicleChangeErrors,
} from '@/domain/shipment-events';

const COMMON_REASONS = ['breakdown', 'relay', 'accident', 'transfer'] as const;

export function VehicleChangeScreen() {
  return <ShipmentLoader content={VehicleChangeForm} />;
}

function VehicleChangeForm({ shipment }: ShipmentProps) {
  const { t } = useTranslation();
  const fleet = useAccountState((state) => state.fleet);
  const [values, setValues] = useState(() => createVehicleChangeValues(shipment, fleet));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const changeValues = (change: Partial<typeof values>) =>
    setValues((previous) => ({ ...previous, ...change }));

  const event = createVehicleChangeEvent(values, shipment, fleet);
  const { isUnchanged, isReasonMissing } = getVehicleChangeErrors(event, shipment);
  // The reason is printed, and the documents are in Spanish whatever the app's language.
  const reasonOptions = COMMON_REASONS.map((reason) => ({
    value: t(`shipments.vehicleChange.reasons.${reason}`, { lng: 'es' }),
    label: t(`shipments.vehicleChange.reasons.${reason}`),
  }));

  function createEvent() {
    setIsSubmitted(true);
    if (!isUnchanged && !isReasonMissing) return event;
  }

  return (
    <EventForm
      shipment={shipment}
      title={t('shipments.actions.changeVehicle')}
      submitLabel={t('shipments.vehicleChange.submit')}
      isDirty={!isUnchanged || !isReasonMissing}
      createEvent={createEvent}
    >
      <Section title={t('shipments.vehicleChange.current')}>
        <Card>
          <CardContent>
            <CurrentPlates shipment={shipment} />
          </CardContent>
        </Card>
      </Section>
      <Section
        title={t('shipments.vehicleChange.next')}
        footer={t('shipments.vehicleChange.message')}
      >
        <Card>
          <FleetPickerRow
            kind="vehicle"
            label={t('shipments.vehicleChange.vehicle')}
            value={values.vehicleId}
            onChange={(vehicleId) => changeValues({ vehicleId })}
          />
          <FleetPickerRow
            kind="trailer"
            label={t('shipments.vehicleChange.trailer')}
            value={values.trailerId}
            onChange={(trailerId) => changeValues({ trailerId })}
          />
        </Card>
        <FieldError
          message={
            isSubmitted && isUnchanged ? t('shipments.vehicleChange.errors.unchanged') : undefined
          }
        />
      </Section>
      <Section>
        <ChipGroup
          label={t('shipments.vehicleChange.commonReasons')}
          options={reasonOptions}
          value={values.reason}
          onChange={(reason) => changeValues({ reason })}
        />
        <Card>
          <TextField
            label={t('shipments.vehicleChange.reason')}
            hint={t('shipments.vehicleChange.reasonHint')}
            returnKeyType="done"
            value={values.reason}
            error={
              isSubmitted && isReasonMissing
                ? t('shipments.vehicleChange.errors.reason')
                : undefined
            }
            onChangeText={(reason) => changeValues({ reason })}
          />
        </Card>
      </Section>
    </EventForm>
  );
}
