import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Tabs as RouterTabs } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useColors } from '@/contexts/settings';
import type { TabsProps } from '@/services';
import { floatingShadow, fonts, radius, spacing } from '@/theme';
import { navigateToTab } from '../../navigate-to-tab';

const TAB_BAR_HEIGHT = 64;
const ICON_NAMES = { index: 'documents', stops: 'map', settings: 'settings' } as const;

type TabName = TabsProps['tabs'][number]['name'];

export function useTabBarInset(): number {
  return TAB_BAR_HEIGHT + Math.max(useSafeAreaInsets().bottom - spacing.md, spacing.md);
}

function TabIcon({ name, isSelected }: { name: TabName; isSelected: boolean }) {
  const iconProps = { size: 24, color: useColors().text, 'aria-hidden': true };
  const suffix = isSelected ? '' : '-outline';
  return name === 'fleet' ? (
    <MaterialCommunityIcons name={`truck${suffix}`} {...iconProps} />
  ) : (
    <Ionicons name={`${ICON_NAMES[name]}${suffix}`} {...iconProps} />
  );
}

function TabBar({ tabs, selectedName }: TabsProps & { selectedName?: string }) {
  const colors = useColors();
  const bottom = useTabBarInset() - TAB_BAR_HEIGHT;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { bottom, backgroundColor: colors.background, borderColor: colors.border },
      ]}
    >
      {tabs.map(({ name, label }) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigateToTab(name)}
            style={[styles.tab, isSelected && { backgroundColor: colors.surfaceRaised }]}
          >
            <TabIcon name={name} isSelected={isSelected} />
            <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function Tabs({ tabs }: TabsProps) {
  return (
    <RouterTabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <TabBar tabs={tabs} selectedName={state.routes[state.index]?.name} />}
    >
      {tabs.map(({ name }) => (
        <RouterTabs.Screen key={name} name={name} />
      ))}
    </RouterTabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.margin,
    right: spacing.margin,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: 3,
    borderWidth: 1,
    borderRadius: radius.pill,
    boxShadow: floatingShadow,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  label: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15, letterSpacing: -0.1 },
});
