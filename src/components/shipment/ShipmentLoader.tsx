import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useShipment } from '@/contexts/account';
import type { ShipmentSummary } from '@/domain/summary';
import type { IssuedShipment } from '@/domain/types';
import { EmptyState, LoadingState } from '../EmptyState';
import { Screen, ScreenHeader } from '../Screen';

export type ShipmentProps = { shipment: IssuedShipment; summary: ShipmentSummary };

/** Renders `content` with the issued shipment that the route's `id` names. */
export function ShipmentLoader({ content: Content }: { content: ComponentType<ShipmentProps> }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { shipment, summary, isLoading } = useShipment(id);

  if (shipment && summary && shipment.status !== 'draft')
    return <Content shipment={shipment} summary={summary} />;
  return (
    <Screen>
      <ScreenHeader leading="close" />
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="document-outline"
          title={t('shipments.missing.title')}
          message={t('shipments.missing.message')}
        />
      )}
    </Screen>
  );
}
