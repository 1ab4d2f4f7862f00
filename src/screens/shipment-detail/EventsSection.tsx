import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { SignatureCard } from '@/components/signature/SignatureCard';
import { getEventTime } from '@/domain/lifecycle';
import { joinParts } from '@/domain/text';
import { formatDateTime } from '@/domain/time';
import type { ShipmentEvent } from '@/domain/types';

type Props = {
  title: string;
  events: ShipmentEvent[];
  timeZone: string;
  showsSignatures?: boolean;
};

export function EventsSection({ title, events, timeZone, showsSignatures }: Props) {
  const { t } = useTranslation();

  function describeEvent(event: ShipmentEvent): string | undefined {
    switch (event.type) {
      case 'vehicleChanged':
        return joinParts([event.vehiclePlate, event.trailerPlate, event.reason]);
      case 'delivered':
        return joinParts([
          event.signature.signerName,
          event.hasReservations && t('shipments.delivery.hasReservations'),
          event.deliveryNote,
        ]);
      case 'cancelled':
        return (
          event.replacedByNumber &&
          t('shipments.details.replacedBy', { number: event.replacedByNumber })
        );
    }
  }

  if (events.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {events.map((event) => (
          <Row
            key={event.id}
            label={formatDateTime(getEventTime(event), timeZone)}
            title={t(`shipments.events.${event.type}`)}
            subtitle={describeEvent(event)}
            isStrong
          />
        ))}
      </Card>
      {showsSignatures &&
        events.map(
          (event) =>
            event.type === 'delivered' && (
              <SignatureCard key={event.id} role="recipient" signature={event.signature} />
            ),
        )}
    </Section>
  );
}
