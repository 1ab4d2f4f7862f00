import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { SyncBanner } from '@/components/shipment/SyncBanner';
import { useAccountState } from '@/contexts/account';
import { FREE_SHIPMENT_COUNT } from '@/domain/quota';
import type { ShipmentSummary } from '@/domain/summary';

const QUOTA_NOTICE_THRESHOLD = 2;

/** Prefers a shipment whose upload needs the user, then one that the server has never seen. */
function findMostUrgentUpload(summaries: readonly ShipmentSummary[]): ShipmentSummary | undefined {
  const pending = summaries.filter(
    ({ status, syncState }) => status !== 'draft' && syncState !== 'synced',
  );
  return (
    pending.find(({ syncState }) => syncState === 'failed') ??
    pending.find(({ uploadedVersion }) => uploadedVersion === 0) ??
    pending[0]
  );
}

/** The banners above the list: storage, uploads, restore and quota. */
export function AccountNotices() {
  const { t } = useTranslation();
  const router = useRouter();
  const hasStorageFailure = useAccountState((state) => state.hasStorageFailure);
  const unreadableCount = useAccountState((state) => state.unreadableRecordCount);
  const pendingUpload = useAccountState((state) => findMostUrgentUpload(state.summaries));
  const isRestoring = useAccountState((state) => state.isRestoring && state.summaries.length > 0);
  const remainingCount = useAccountState(({ plan, usedCount }) =>
    plan === 'free' ? FREE_SHIPMENT_COUNT - usedCount : Infinity,
  );
  return (
    <>
      {hasStorageFailure && (
        <Banner
          tone="error"
          title={t('shipments.storage.fullTitle')}
          message={t('shipments.storage.fullMessage')}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="error"
          title={t('shipments.storage.unreadable', { count: unreadableCount })}
          message={t('shipments.storage.unreadableMessage')}
        />
      )}
      {pendingUpload && <SyncBanner summary={pendingUpload} />}
      {isRestoring && (
        <Banner tone="neutral" icon="cloud-download" title={t('shipments.list.restoring')} />
      )}
      {remainingCount <= QUOTA_NOTICE_THRESHOLD && (
        <Banner
          tone="neutral"
          title={
            remainingCount > 0
              ? t('shipments.quota.remaining', { count: remainingCount })
              : t('shipments.quota.exhausted')
          }
          message={t('shipments.quota.message')}
          action={{ label: t('shipments.quota.action'), onPress: () => router.push('/paywall') }}
        />
      )}
    </>
  );
}
