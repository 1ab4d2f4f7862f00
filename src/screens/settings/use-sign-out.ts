import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { useApi, useSession } from '@/contexts/session';

export function useSignOut() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { signOut } = useSession();
  const account = useAccount();
  const api = useApi();

  function confirmSignOut(
    title: string,
    message: string,
    confirmLabel = t('settings.signOut.title'),
  ) {
    const cancelLabel = t('common.cancel');
    return dialogs.confirmAction({
      title,
      message,
      confirmLabel,
      cancelLabel,
      isDestructive: true,
    });
  }

  async function signOutThisPhone() {
    const { email, pendingUploadCount: count } = account.store.getState();
    const isConfirmed = await (count > 0
      ? confirmSignOut(
          t('settings.pendingUploads', { count }),
          t('settings.signOut.pendingMessage', { email }),
          t('settings.signOut.confirmPending'),
        )
      : confirmSignOut(t('settings.signOut.question'), t('settings.signOut.message')));
    if (isConfirmed) await signOut().catch(() => dialogs.showToast(t('settings.signOut.failed')));
  }

  async function signOutOtherPhones() {
    const isConfirmed = await confirmSignOut(
      t('settings.signOutOthers.question'),
      t('settings.signOutOthers.message'),
    );
    if (!isConfirmed) return;
    const result = await api.DELETE('/auth/other-sessions').catch(() => undefined);
    dialogs.showToast(
      t(result?.response.ok ? 'settings.signOutOthers.done' : 'common.unreachable'),
    );
  }

  return { signOutThisPhone, signOutOtherPhones };
}
