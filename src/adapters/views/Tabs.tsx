import { NativeTabs } from 'expo-router/native-tabs';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/contexts/settings';
import type { TabsProps } from '@/services';
import { fonts } from '@/theme';

const ICONS = {
  index: { sf: { default: 'doc.on.doc', selected: 'doc.on.doc.fill' }, md: 'file_copy' },
  stops: { sf: { default: 'map', selected: 'map.fill' }, md: 'map' },
  fleet: { sf: { default: 'box.truck', selected: 'box.truck.fill' }, md: 'local_shipping' },
  settings: { sf: { default: 'gearshape', selected: 'gearshape.fill' }, md: 'settings' },
} as const;

/** On iOS a tab's screen extends under the bar, and its safe area includes the bar. */
export function useTabBarInset(): number {
  const { bottom } = useSafeAreaInsets();
  return Platform.OS === 'ios' ? bottom : 0;
}

export function Tabs({ tabs }: TabsProps) {
  const colors = useColors();
  const isIos = Platform.OS === 'ios';
  return (
    <NativeTabs
      tintColor={colors.text}
      iconColor={{ default: colors.textSecondary, selected: colors.text }}
      labelStyle={{
        default: { fontFamily: fonts.semibold, color: colors.textSecondary },
        selected: { fontFamily: fonts.semibold, color: colors.text },
      }}
      labelVisibilityMode="labeled"
      backgroundColor={isIos ? undefined : colors.surface}
      indicatorColor={colors.border}
      rippleColor={colors.surfaceRaised}
      disableTransparentOnScrollEdge
    >
      {tabs.map(({ name, label }) => (
        // Screens add useTabBarInset() themselves, so iOS must not inset their first scroll view.
        <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets={isIos}>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon {...ICONS[name]} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
