import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/Button';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { ChipGroup } from '@/components/Selectors';
import { SEARCH_RADIUS_KM, getSearchPoints, type Route } from '@/domain/route-points';
import { spacing } from '@/theme';
import type { RouteStop } from './route-stops';
import { useStopText } from './use-stop-text';

const KINDS = ['all', 'parking', 'restaurant', 'hotel'] as const;

export type StopFilter = { kind: (typeof KINDS)[number]; minDistanceKm: number };

export const NO_FILTER: StopFilter = { kind: 'all', minDistanceKm: 0 };

/** The stops around the chosen point count as being at it. */
export function filterStops(stops: readonly RouteStop[], { kind, minDistanceKm }: StopFilter) {
  return stops.filter(
    (stop) =>
      (kind === 'all' || stop.kind === kind) && stop.distanceKm >= minDistanceKm - SEARCH_RADIUS_KM,
  );
}

type FilterProps = { filter: StopFilter; onChange(filter: StopFilter): void };

export function KindFilter({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      <ChipGroup
        label={t('stops.filter.kind')}
        options={KINDS.map((value) => ({ value, label: t(`stops.kinds.${value}`) }))}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
    </View>
  );
}

type DistanceFilterProps = FilterProps & { route: Route; surfaceStyle: ViewStyle };

/** Distance and arrival time are one axis at a constant speed, so one choice sets both. */
export function DistanceFilter({ route, filter, surfaceStyle, onChange }: DistanceFilterProps) {
  const { t } = useTranslation();
  const { formatArrival } = useStopText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isActive = filter.minDistanceKm > 0;
  const laterPoints = getSearchPoints(route).slice(1);
  return (
    <View>
      <IconButton
        icon="time-outline"
        variant={isActive ? 'primary' : 'secondary'}
        label={t('stops.filter.stretch')}
        onPress={() => setIsSheetOpen(true)}
        style={!isActive && surfaceStyle}
      />
      <ChoiceSheet
        title={t('stops.filter.stretch')}
        isOpen={isSheetOpen}
        choices={[
          { value: 0, title: t('stops.filter.wholeRoute') },
          ...laterPoints.map(({ distanceKm, eta }) => ({
            value: distanceKm,
            title: t('stops.filter.fromDistance', { distanceKm: Math.round(distanceKm) }),
            subtitle: formatArrival(eta),
          })),
        ]}
        value={filter.minDistanceKm}
        onChoose={(minDistanceKm) => onChange({ ...filter, minDistanceKm })}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.margin, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
