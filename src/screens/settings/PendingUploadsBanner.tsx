import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useAccount, useAccountState } from '@/contexts/account';

/** `message` says what the waiting uploads mean for the action on this page. */
export function PendingUploadsBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const account = useAccount();
  const count = useAccountState((state) => state.pendingUploadCount);
  const sync = useMutation({ mutationFn: () => account.syncNow() });
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t('settings.pendingUploads', { count })}
      message={message}
      action={{ label: t('settings.uploadNow'), isLoading: sync.isPending, onPress: sync.mutate }}
    />
  );
}
