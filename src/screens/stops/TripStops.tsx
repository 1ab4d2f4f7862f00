import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Banner } from '@/components/Banner';
import { TabScreen, TabScrollView } from '@/components/Screen';
import { HStack } from '@/components/Stack';
import { useServices } from '@/contexts/services';
import { useColors, useSettings } from '@/contexts/settings';
import { SEARCH_RADIUS_KM, WIDE_SEARCH_RADIUS_KM } from '@/domain/route-points';
import type { Shipment } from '@/domain/types';
import { floatingShadow, spacing } from '@/theme';
import type { RouteStop } from './route-stops';
import { SearchStatus } from './SearchStatus';
import { StopCard } from './StopCard';
import { DistanceFilter, KindFilter, NO_FILTER, filterStops } from './StopFilters';
import { StopsFooter } from './StopsFooter';
import { StopsMap } from './StopsMap';
import { TripButton } from './TripButton';
import { useRouteStops } from './use-route-stops';

/** Asks for the permission only while a map is on screen. */
function useUserPosition(hasMap: boolean) {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const { data } = useQuery({
    queryKey: ['userPosition'],
    queryFn: () => location.getCurrentPosition(),
    enabled: hasMap && isFocused,
    staleTime: ({ state }) => (state.data === 'denied' ? Infinity : 0),
    retry: false,
  });
  return data;
}

function useSurfaceStyle(isOverMap: boolean): ViewStyle {
  const colors = useColors();
  const isDark = useSettings().colorScheme === 'dark';
  if (!isOverMap) return { backgroundColor: colors.surface };
  return {
    backgroundColor: isDark ? colors.surfaceRaised : colors.background,
    boxShadow: floatingShadow,
  };
}

export function TripStops({ trip, onChooseTrip }: { trip: Shipment; onChooseTrip(): void }) {
  const { t } = useTranslation();
  const { RouteMap, useTabBarInset } = useServices().views;
  const paddingBottom = useTabBarInset() + spacing.margin;
  const isMotionReduced = useReducedMotion();
  const [radiusKm, setRadiusKm] = useState(SEARCH_RADIUS_KM);
  const [filter, setFilter] = useState(NO_FILTER);
  const [selectedId, setSelectedId] = useState<string>();
  const listRef = useRef<FlashListRef<RouteStop>>(null);

  const search = useRouteStops(trip, radiusKm);
  const { route, result, failure } = search;
  const hasMap = Boolean(RouteMap && route);
  const userPosition = useUserPosition(hasMap);
  const surfaceStyle = useSurfaceStyle(hasMap);
  const hasResults = Boolean(result?.stops.length);
  const stops = filterStops(result?.stops ?? [], filter);

  function selectStopOnMap(id: string) {
    setSelectedId(id);
    const index = stops.findIndex((stop) => stop.id === id);
    void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  function getMapNote() {
    if (!RouteMap) return t('stops.noMap');
    return userPosition === 'denied' ? t('stops.locationDenied') : undefined;
  }

  const status = (
    <SearchStatus
      search={search}
      radiusKm={radiusKm}
      hasIcon={!hasMap}
      onWiden={() => setRadiusKm(WIDE_SEARCH_RADIUS_KM)}
      onClearFilter={() => setFilter(NO_FILTER)}
      onChooseTrip={onChooseTrip}
    />
  );
  const failureBanner = failure && (
    <View style={styles.item}>
      <Banner
        tone="warning"
        title={t(`stops.${failure}.title`)}
        message={t('stops.earlierResults')}
        action={{ label: t('common.retry'), onPress: search.retry, isLoading: search.isFetching }}
      />
    </View>
  );
  const content = hasResults ? (
    <>
      <KindFilter filter={filter} onChange={setFilter} />
      <FlashList
        // Another filter starts at the top.
        key={`${filter.kind} ${filter.minDistanceKm}`}
        ref={listRef}
        data={stops}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <StopCard
              stop={item}
              isSelected={item.id === selectedId}
              onPress={() => setSelectedId(item.id === selectedId ? undefined : item.id)}
            />
          </View>
        )}
        ListHeaderComponent={failureBanner}
        ListEmptyComponent={status}
        ListFooterComponent={
          <StopsFooter radiusKm={radiusKm} mapNote={getMapNote()} onChangeRadius={setRadiusKm} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.margin, paddingBottom }}
      />
    </>
  ) : (
    <TabScrollView>{status}</TabScrollView>
  );
  const toolbar = (
    <HStack>
      <TripButton trip={trip} surfaceStyle={surfaceStyle} onPress={onChooseTrip} />
      {route && hasResults && (
        <DistanceFilter
          route={route}
          filter={filter}
          surfaceStyle={surfaceStyle}
          onChange={setFilter}
        />
      )}
    </HStack>
  );

  if (!RouteMap || !route) {
    return (
      <TabScreen title={t('common.tabs.stops')}>
        <View style={styles.toolbar}>{toolbar}</View>
        {content}
      </TabScreen>
    );
  }
  return (
    <StopsMap
      RouteMap={RouteMap}
      route={route}
      stops={stops}
      selectedStop={stops.find(({ id }) => id === selectedId)}
      userPosition={userPosition === 'denied' ? undefined : userPosition}
      toolbar={toolbar}
      onSelectStop={selectStopOnMap}
    >
      {content}
    </StopsMap>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
  toolbar: { paddingHorizontal: spacing.margin },
});
