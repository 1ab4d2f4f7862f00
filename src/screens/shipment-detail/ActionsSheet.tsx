import { useMutation } from '@tanstack/react-query';
import { useRouter, type Href } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useAccount } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import type { IssuedShipment } from '@/domain/types';

type Props = { shipment: IssuedShipment; isOpen: boolean; onClose(): void };

export function ActionsSheet({ shipment, ...sheet }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const { dialogs, haptics } = useServices();
  const account = useAccount();
  const pendingNavigation = useRef<() => void>(undefined);
  const { id, number } = shipment;
  const isOnRoad = shipment.status === 'issued';

  const cancellation = useMutation({
    mutationFn: () => account.appendEvent(id, { type: 'cancelled' }),
    onSuccess() {
      haptics.playFeedback('success');
      sheet.onClose();
    },
  });

  async function confirmCancellation() {
    const isConfirmed = await dialogs.confirmAction({
      title: t('shipments.cancel.title', { number }),
      message: t('shipments.cancel.message'),
      confirmLabel: t('shipments.actions.cancel'),
      cancelLabel: t('shipments.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate();
  }

  function openRoute(method: 'push' | 'replace', href: Href) {
    pendingNavigation.current = () => router[method](href);
    sheet.onClose();
  }

  function runPendingNavigation() {
    pendingNavigation.current?.();
    pendingNavigation.current = undefined;
  }

  return (
    <Sheet {...sheet} title={number} onDismissed={runPendingNavigation}>
      <Card>
        <Row
          icon="qr-code-outline"
          title={t('shipments.actions.inspect')}
          onPress={() => openRoute('push', `/inspection/${id}`)}
        />
        <Row
          icon="copy-outline"
          title={t('shipments.actions.duplicate')}
          onPress={() => openRoute('replace', `/wizard/new?duplicateOf=${id}`)}
        />
        {isOnRoad && (
          <Row
            icon="swap-horizontal"
            title={t('shipments.actions.changeVehicle')}
            onPress={() => openRoute('push', `/shipment/${id}/vehicle-change`)}
          />
        )}
        {isOnRoad && (
          <Row
            icon="create-outline"
            title={t('shipments.actions.correct')}
            subtitle={t('shipments.actions.correctHint')}
            onPress={() => openRoute('replace', `/wizard/new?corrects=${id}`)}
          />
        )}
      </Card>
      {cancellation.isError && <Banner tone="error" title={t('shipments.eventFailed')} />}
      {isOnRoad && (
        <Button
          variant="destructive"
          label={t('shipments.actions.cancel')}
          isLoading={cancellation.isPending}
          onPress={confirmCancellation}
        />
      )}
    </Sheet>
  );
}
