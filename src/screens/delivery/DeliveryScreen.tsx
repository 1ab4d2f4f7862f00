import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { LoadingState } from '@/components/EmptyState';
import { FieldError } from '@/components/FieldError';
import { Row, SwitchRow } from '@/components/Row';
import { Screen, ScreenHeader } from '@/components/Screen';
import { EventForm } from '@/components/shipment/EventForm';
import { ShipmentLoader, type ShipmentProps } from '@/components/shipment/ShipmentLoader';
import { SignatureCard } from '@/components/signature/SignatureCard';
import { SignaturePad } from '@/components/signature/SignaturePad';
import { TextField } from '@/components/TextField';
import { useAccount } from '@/contexts/account';
import { useRecentShipments } from '@/contexts/recent-shipments';
import { useServices } from '@/contexts/services';
import { useLanguage } from '@/contexts/settings';
import { getSignerNames } from '@/domain/draft/suggestions';
import { formatRoute } from '@/domain/history';
import { getTotalWeightKg } from '@/domain/lifecycle';
import { formatWeight } from '@/domain/number-format';
import {
  createDeliveryEvent,
  getDeliveryErrors,
  type DeliveryValues,
} from '@/domain/shipment-events';
import { joinParts } from '@/domain/text';

export function DeliveryScreen() {
  return <ShipmentLoader content={SignedDeliveryLoader} />;
}

/** Restores a form that was signed before the app was closed or the session expired. */
function SignedDeliveryLoader({ shipment }: ShipmentProps) {
  const account = useAccount();
  const [stored, setStored] = useState<{ values?: DeliveryValues }>();
  useEffect(() => {
    account.loadSignedDelivery(shipment.id).then(
      (values) => setStored({ values }),
      () => setStored({}),
    );
  }, [account, shipment.id]);

  if (stored) return <DeliveryForm shipment={shipment} signedValues={stored.values} />;
  return (
    <Screen>
      <ScreenHeader leading="back" title={shipment.number} />
      <LoadingState />
    </Screen>
  );
}

type FormProps = Pick<ShipmentProps, 'shipment'> & { signedValues?: DeliveryValues };

function DeliveryForm({ shipment, signedValues }: FormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock, dialogs } = useServices();
  const account = useAccount();
  const signerNames = useSignerNames(shipment.recipient.name);
  const [values, setValues] = useState<DeliveryValues>(
    signedValues ?? {
      deliveredAt: clock.getNow().toISOString(),
      hasReservations: false,
      note: '',
    },
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSigning, setIsSigning] = useState(false);
  const { signature, hasReservations } = values;
  const changeValues = (change: Partial<DeliveryValues>) =>
    setValues((previous) => ({ ...previous, ...change }));

  const errors = getDeliveryErrors(values, shipment, clock.getNow());
  const getMessage = (code?: (typeof errors)[keyof typeof errors]) =>
    code && t(`shipments.delivery.errors.${code}`);
  const totalWeightKg = getTotalWeightKg(shipment.goods);
  const load = joinParts([
    shipment.goods.map((line) => line.description).join(', '),
    totalWeightKg > 0 && formatWeight(totalWeightKg, language),
  ]);

  function createEvent() {
    setIsSubmitted(true);
    if (signature && Object.keys(errors).length === 0)
      return createDeliveryEvent({ ...values, signature });
  }

  /** The other fields are locked while there is a signature, so this stores every change. */
  function changeSignature(newSignature: DeliveryValues['signature']) {
    changeValues({ signature: newSignature });
    account
      .saveSignedDelivery(shipment.id, newSignature && { ...values, signature: newSignature })
      .catch(() => dialogs.showToast(t('common.saveFailed')));
  }

  async function confirmClearSignature() {
    const isConfirmed = await dialogs.confirmAction({
      title: t('shipments.delivery.clearSignatureTitle'),
      message: t('shipments.delivery.clearSignatureMessage'),
      confirmLabel: t('shipments.delivery.clearSignature'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) changeSignature(undefined);
  }

  return (
    <EventForm
      shipment={shipment}
      title={t('shipments.actions.deliver')}
      submitLabel={t('shipments.delivery.submit')}
      isDirty={Boolean(signature || values.note)}
      canSubmitWhenClosed
      onDiscard={() => changeSignature(undefined)}
      createEvent={createEvent}
    >
      <Card>
        <Row
          label={t('shipments.details.recipient')}
          title={shipment.recipient.name}
          subtitle={load}
          isStrong
        />
      </Card>
      <View>
        <View aria-hidden={Boolean(signature)}>
          <Card>
            <DateField
              mode="dateTime"
              label={t('shipments.delivery.time')}
              value={values.deliveredAt}
              error={getMessage(errors.deliveredAt)}
              onChange={(deliveredAt) => changeValues({ deliveredAt })}
            />
            <SwitchRow
              title={t('shipments.delivery.hasReservations')}
              subtitle={t('shipments.delivery.reservationsHint')}
              isOn={hasReservations}
              onChange={(isOn) => changeValues({ hasReservations: isOn })}
            />
            <TextField
              label={t(
                hasReservations ? 'shipments.delivery.reservations' : 'shipments.delivery.note',
              )}
              placeholder={hasReservations ? undefined : t('common.optional')}
              multiline
              editable={!signature}
              value={values.note}
              error={isSubmitted ? getMessage(errors.note) : undefined}
              onChangeText={(note) => changeValues({ note })}
            />
          </Card>
        </View>
        {/* A signature belongs to what was signed, so a tap on the fields asks first. */}
        {signature && (
          <Pressable
            role="button"
            aria-label={t('shipments.delivery.clearSignatureTitle')}
            onPress={confirmClearSignature}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View>
        <SignatureCard
          role="recipient"
          signerName={signerNames[0]}
          signature={signature}
          onSign={() =>
            errors.note || errors.deliveredAt ? setIsSubmitted(true) : setIsSigning(true)
          }
        />
        <FieldError message={isSubmitted ? getMessage(errors.signature) : undefined} />
      </View>
      {isSigning && (
        <SignaturePad
          role="recipient"
          expectedSignerName={signerNames[0]}
          previousSignature={signature}
          signerNameSuggestions={signerNames}
          summary={joinParts([load, formatRoute(shipment.origin.town, shipment.destination.town)])}
          onAccept={(accepted) => {
            changeSignature(accepted);
            setIsSigning(false);
          }}
          onClose={() => setIsSigning(false)}
        />
      )}
    </EventForm>
  );
}

function useSignerNames(partyName: string): string[] {
  const shipments = useRecentShipments();
  return useMemo(() => getSignerNames(shipments, partyName), [shipments, partyName]);
}
