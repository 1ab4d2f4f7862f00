import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccountState } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { useApi } from '@/contexts/session';

/** Returns the parts of GET /me that the phone does not store. They are absent offline. */
export function useProfile() {
  const api = useApi();
  const plan = useAccountState((state) => state.plan);
  const { data } = useQuery({
    queryKey: ['profile', plan],
    queryFn: async () => (await api.GET('/me')).data ?? null,
  });
  return { planExpiresAt: data?.planExpiresAt, supportEmail: data?.supportEmail };
}

/** Returns the function that opens a new message in the phone's mail app. */
export function useComposeMail() {
  const { t } = useTranslation();
  const { links, dialogs } = useServices();
  return (email: string, subject: string) =>
    links
      .openUrl(`mailto:${email}?subject=${encodeURIComponent(subject)}`)
      .catch(() => dialogs.showToast(t('settings.contact.noMailApp', { email })));
}
