import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccountState } from '@/contexts/account';
import { useServices } from '@/contexts/services';

const TAB_NAMES = ['index', 'stops', 'fleet', 'settings'] as const;

export function TabsLayout() {
  const { t } = useTranslation();
  const { Tabs } = useServices().views;
  // Until the first download ends, a missing carrier may still be on the server.
  const needsProfile = useAccountState((state) => !state.fleet.carrier && !state.isRestoring);
  if (needsProfile) return <Redirect href="/profile-setup" />;
  return <Tabs tabs={TAB_NAMES.map((name) => ({ name, label: t(`common.tabs.${name}`) }))} />;
}
