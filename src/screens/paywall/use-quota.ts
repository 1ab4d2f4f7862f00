import { useTranslation } from 'react-i18next';
import { useAccountState } from '@/contexts/account';
import { FREE_SHIPMENT_COUNT } from '@/domain/quota';

/** Caps the count, which a grace issue or an ended plan takes past the limit. */
export function useQuota() {
  const { t } = useTranslation();
  const usedCount = useAccountState((state) => Math.min(state.usedCount, FREE_SHIPMENT_COUNT));
  return {
    usedCount,
    label: t('common.quotaUsed', { used: usedCount, limit: FREE_SHIPMENT_COUNT }),
  };
}
