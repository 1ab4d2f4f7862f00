import { useTranslation } from 'react-i18next';
import { Card, CardContent, Section } from '@/components/Card';
import { RouteLine } from '@/components/RouteLine';
import { Row } from '@/components/Row';
import { CurrentPlates } from '@/components/shipment/CurrentPlates';
import { SignatureCard } from '@/components/signature/SignatureCard';
import { useLanguage } from '@/contexts/settings';
import { formatAddress } from '@/domain/address';
import { getDelivery } from '@/domain/lifecycle';
import { formatNumber } from '@/domain/number-format';
import { joinParts } from '@/domain/text';
import { formatCalendarDate, formatDateTime } from '@/domain/time';
import type { IssuedShipment, Place } from '@/domain/types';
import { EventsSection } from './EventsSection';
import { GoodsSection } from './GoodsSection';
import { renderDetailRow } from './render-detail-row';

type Props = { shipment: IssuedShipment };

export function DetailsTab({ shipment }: Props) {
  const { t } = useTranslation();
  const delivery = getDelivery(shipment);
  const signatures = delivery ? [...shipment.signatures, delivery.signature] : shipment.signatures;
  return (
    <>
      <EventsSection
        title={t('shipments.details.rejectedChanges')}
        events={shipment.rejectedEvents}
        timeZone={shipment.timeZone}
        showsSignatures
      />
      <RouteSection shipment={shipment} />
      <GoodsSection shipment={shipment} />
      <PartiesSection shipment={shipment} />
      <OnBoardSection shipment={shipment} />
      <TermsSection shipment={shipment} />
      <EventsSection
        title={t('shipments.details.changes')}
        events={shipment.events.slice(1)}
        timeZone={shipment.timeZone}
      />
      <Section title={t('shipments.details.signatures')}>
        {signatures.map((signature) => (
          <SignatureCard key={signature.role} role={signature.role} signature={signature} />
        ))}
      </Section>
    </>
  );
}

function RouteSection({ shipment }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const toRouteEnd = (place: Place) => ({
    title: place.town,
    subtitle: formatAddress(place, language),
  });
  return (
    <Section title={t('shipments.details.route')}>
      <Card>
        <CardContent>
          <RouteLine
            origin={toRouteEnd(shipment.origin)}
            destination={toRouteEnd(shipment.destination)}
          />
        </CardContent>
        {renderDetailRow(
          t('shipments.details.loading'),
          formatDateTime(shipment.loadingAt, shipment.timeZone),
        )}
        {renderDetailRow(
          t('shipments.details.departure'),
          formatDateTime(shipment.departureAt, shipment.timeZone),
        )}
        {renderDetailRow(
          t('shipments.details.expectedDelivery'),
          formatCalendarDate(shipment.expectedDeliveryDate),
        )}
      </Card>
    </Section>
  );
}

function PartiesSection({ shipment }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { carrier } = shipment;

  function renderParty(role: 'contractualShipper' | 'sender' | 'recipient') {
    const { name, taxId, address } = shipment[role];
    return renderDetailRow(t(`shipments.details.${role}`), name, [
      taxId,
      formatAddress(address, language),
    ]);
  }

  return (
    <Section title={t('shipments.details.parties')}>
      <Card>
        {renderParty('contractualShipper')}
        {renderParty('sender')}
        {renderParty('recipient')}
        {renderDetailRow(t('shipments.details.carrier'), carrier.name, [
          joinParts([carrier.taxId, carrier.licenceNumber]),
          carrier.address,
        ])}
      </Card>
    </Section>
  );
}

function OnBoardSection({ shipment }: Props) {
  const { t } = useTranslation();
  const renderPeople = (role: 'driver' | 'companion') =>
    shipment[`${role}s`].map(({ name, idNumber }, index) => (
      <Row
        key={index}
        label={t(`shipments.details.${role}`)}
        title={name}
        subtitle={idNumber}
        isStrong
      />
    ));
  return (
    <Section title={t('shipments.details.onBoard')}>
      <Card>
        <CardContent>
          <CurrentPlates shipment={shipment} />
        </CardContent>
        {renderPeople('driver')}
        {renderPeople('companion')}
        {renderDetailRow(t('shipments.details.specialPermit'), shipment.specialPermitNumber)}
      </Card>
    </Section>
  );
}

function TermsSection({ shipment }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { price, cmr } = shipment;
  const renderCmrRow = (field: keyof NonNullable<typeof cmr>) =>
    renderDetailRow(t(`shipments.details.cmr.${field}`), cmr?.[field]);
  return (
    <Section title={t('shipments.details.terms')}>
      <Card>
        {renderDetailRow(
          t('shipments.details.price'),
          price.kind === 'amount'
            ? `${formatNumber(price.amountEur, language, 2)} €`
            : t('shipments.details.separateContract'),
        )}
        {price.kind === 'amount' &&
          renderDetailRow(t('shipments.details.paidBy'), shipment[price.payer].name)}
        {renderDetailRow(t('shipments.details.observations'), shipment.observations)}
        {renderDetailRow(t('shipments.details.carrierReservations'), shipment.carrierReservations)}
        {renderCmrRow('attachedDocuments')}
        {renderCmrRow('senderInstructions')}
        {renderCmrRow('cashOnDelivery')}
        {renderCmrRow('successiveCarriers')}
        {renderCmrRow('specialAgreements')}
        {renderCmrRow('otherCharges')}
      </Card>
    </Section>
  );
}
