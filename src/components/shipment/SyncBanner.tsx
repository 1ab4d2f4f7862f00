import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount, useAccountState } from '@/contexts/account';
import type { ShipmentSummary } from '@/domain/summary';
import { Banner } from '../Banner';

/** Says why an issued shipment is not on the server, and what that means at the roadside. */
export function SyncBanner({ summary }: { summary: ShipmentSummary }) {
  const { t } = useTranslation();
  const account = useAccount();
  const isServerReachable = useAccountState((state) => state.isServerReachable);
  const retry = useMutation({ mutationFn: () => account.syncNow() });

  const { syncState, refusal, uploadedVersion } = summary;
  if (syncState === 'synced') return null;

  const consequence = t(
    uploadedVersion === 0 ? 'shipments.sync.notDownloadable' : 'shipments.sync.outdatedLink',
  );
  const action = {
    label: t('shipments.sync.retry'),
    onPress: retry.mutate,
    isLoading: retry.isPending,
  };
  if (refusal) {
    const message = `${t('shipments.sync.refusedMessage', { reason: refusal.message })}\n${consequence}`;
    return (
      <Banner tone="error" title={t('shipments.sync.refused')} message={message} action={action} />
    );
  }
  if (syncState === 'failed' || retry.isPending) {
    return (
      <Banner
        tone="error"
        icon="cloud-offline"
        title={t('shipments.sync.failed')}
        message={consequence}
        action={action}
      />
    );
  }
  if (syncState === 'uploading' && isServerReachable) {
    return <Banner tone="neutral" icon="cloud-upload" title={t('shipments.sync.uploading')} />;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t('shipments.sync.savedLocally')}
      message={consequence}
    />
  );
}
