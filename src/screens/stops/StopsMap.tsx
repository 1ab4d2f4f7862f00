import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/contexts/settings';
import type { Route } from '@/domain/route-points';
import type { Coordinates } from '@/domain/types';
import type { RouteMapProps } from '@/services';
import { sizes, spacing } from '@/theme';
import type { RouteStop } from './route-stops';
import { StopSymbol } from './StopSymbol';
import { useStopText } from './use-stop-text';

const MAP_HEIGHT_RATIO = 0.39;
const MAX_MAP_HEIGHT = 380;
const PANEL_RADIUS = 26;
const TOOLBAR_HEIGHT = 61;
/** Each marker is a native view, and Mapbox advises against more than 100. */
const MAX_MARKER_COUNT = 60;

type Props = {
  RouteMap: ComponentType<RouteMapProps>;
  route: Route;
  stops: readonly RouteStop[];
  selectedStop?: RouteStop;
  userPosition?: Coordinates;
  toolbar: ReactNode;
  /** The content of the panel below the map. */
  children: ReactNode;
  onSelectStop(id: string): void;
};

export function StopsMap({ RouteMap, route, stops, selectedStop, ...props }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { formatName } = useStopText();

  const markerInterval = Math.ceil(stops.length / MAX_MARKER_COUNT);
  const otherStops = stops.filter(
    (stop, index) => index % markerInterval === 0 && stop !== selectedStop,
  );
  // The selected marker comes last, so that it is drawn on top.
  const markers = [...otherStops, ...(selectedStop ? [selectedStop] : [])].map((stop) => ({
    id: stop.id,
    lat: stop.lat,
    lng: stop.lng,
    view: (
      <View
        accessible
        role="img"
        aria-label={t('stops.marker', { name: formatName(stop) })}
        style={styles.marker}
      >
        <StopSymbol
          kind={stop.kind}
          variant={stop === selectedStop ? 'selectedMarker' : 'marker'}
        />
      </View>
    ),
  }));

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={{ height: Math.min(height * MAP_HEIGHT_RATIO, MAX_MAP_HEIGHT) + PANEL_RADIUS }}>
        <RouteMap
          origin={route.origin}
          destination={route.destination}
          userPosition={props.userPosition}
          markers={markers}
          focus={selectedStop}
          padding={{ top: insets.top + spacing.sm + TOOLBAR_HEIGHT, bottom: PANEL_RADIUS }}
          onSelectMarker={props.onSelectStop}
        />
        <View style={[styles.toolbar, { top: insets.top + spacing.sm }]}>{props.toolbar}</View>
      </View>
      <View style={[styles.panel, { backgroundColor: colors.background }]}>{props.children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  marker: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toolbar: { position: 'absolute', left: spacing.margin, right: spacing.margin },
  panel: {
    flex: 1,
    marginTop: -PANEL_RADIUS,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    overflow: 'hidden',
  },
});
