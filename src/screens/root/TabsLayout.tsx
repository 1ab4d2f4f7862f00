import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';

const TAB_NAMES = ['index', 'stops', 'fleet', 'settings'] as const;

export function TabsLayout() {
  const { t } = useTranslation();
  const { Tabs } = useServices().views;
  return <Tabs tabs={TAB_NAMES.map((name) => ({ name, label: t(`common.tabs.${name}`) }))} />;
}
