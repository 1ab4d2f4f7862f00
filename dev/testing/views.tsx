import { Tabs as RouterTabs } from 'expo-router/js-tabs';
import { Pressable, Text, View } from 'react-native';
import type { Views } from '@/services';
import { navigateToTab } from '../navigate-to-tab';

/** Stand-ins that Testing Library can query. The native views are opaque to it. */
export const testViews: Views = {
  Tabs: ({ tabs }) => (
    <RouterTabs
      screenOptions={{ headerShown: false }}
      tabBar={() =>
        tabs.map(({ name, label }) => (
          <Pressable key={name} role="tab" onPress={() => navigateToTab(name)}>
            <Text>{label}</Text>
          </Pressable>
        ))
      }
    >
      {tabs.map(({ name }) => (
        <RouterTabs.Screen key={name} name={name} />
      ))}
    </RouterTabs>
  ),
  useTabBarInset: () => 0,
  Sheet: ({ isOpen, children }) => (isOpen ? <View testID="sheet">{children}</View> : null),
  DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
  PdfViewer: (props) => <View testID="pdf-viewer" {...props} />,
  RouteMap: ({ markers, userPosition, onSelectMarker }) => (
    <View testID="route-map">
      {userPosition && <View testID="user-position" />}
      {markers.map(({ id, view }) => (
        <Pressable key={id} testID={`map-marker-${id}`} onPress={() => onSelectMarker(id)}>
          {view}
        </Pressable>
      ))}
    </View>
  ),
};
