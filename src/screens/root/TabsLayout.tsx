import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useNeedsProfile } from './use-needs-profile';

const TAB_NAMES = ['index', 'stops', 'fleet', 'settings'] as const;

export function TabsLayout() {
  const { t } = useTranslation();
  const { Tabs } = useServices().views;
  const needsProfile = useNeedsProfile();
  if (needsProfile) return <Redirect href="/profile-setup" />;
  return <Tabs tabs={TAB_NAMES.map((name) => ({ name, label: t(`common.tabs.${name}`) }))} />;
}
