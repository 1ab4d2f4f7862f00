import Mapbox, { type CameraStop } from '@rnmapbox/maps';
import once from 'lodash/once';
import { useEffect, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useColors, useSettings } from '@/contexts/settings';
import type { Coordinates } from '@/domain/types';
import type { RouteMapProps } from '@/services';
import { radius, spacing } from '@/theme';

const EDGE_MARGIN = 44;
const FOCUS_ZOOM_LEVEL = 12;
const MAX_ZOOM_LEVEL = 17;
const CAMERA_ANIMATION_MS = 400;

const toPosition = ({ lat, lng }: Coordinates) => [lng, lat];

/** Depends on numbers only: a new object would move the camera back after the user pans. */
function useCameraStop({ origin, destination, focus, padding }: RouteMapProps): CameraStop {
  const north = Math.max(origin.lat, destination.lat);
  const south = Math.min(origin.lat, destination.lat);
  const east = Math.max(origin.lng, destination.lng);
  const west = Math.min(origin.lng, destination.lng);
  const { lat, lng } = focus ?? {};
  const { top, bottom } = padding;
  return useMemo(
    () => ({
      ...(lat === undefined || lng === undefined
        ? { bounds: { ne: [east, north], sw: [west, south] } }
        : { centerCoordinate: [lng, lat], zoomLevel: FOCUS_ZOOM_LEVEL }),
      padding: {
        paddingTop: top + EDGE_MARGIN,
        paddingBottom: bottom + EDGE_MARGIN,
        paddingLeft: EDGE_MARGIN,
        paddingRight: EDGE_MARGIN,
      },
    }),
    [north, south, east, west, lat, lng, top, bottom],
  );
}

function Dot({ position, fill, ring }: { position: Coordinates; fill: string; ring: string }) {
  return (
    <Mapbox.MarkerView coordinate={toPosition(position)} allowOverlap pointerEvents="none">
      <View style={[styles.dot, { backgroundColor: fill, borderColor: ring }]} />
    </Mapbox.MarkerView>
  );
}

function MapboxMap(props: RouteMapProps) {
  const { origin, destination, userPosition, markers, padding, onSelectMarker } = props;
  const { colorScheme, language } = useSettings();
  const colors = useColors();
  const cameraStop = useCameraStop(props);
  // Mapbox's terms require the logo and the attribution to stay visible.
  const ornamentBottom = padding.bottom + spacing.sm;

  return (
    <Mapbox.MapView
      style={styles.map}
      styleURL={colorScheme === 'dark' ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light}
      localizeLabels={{ locale: language }}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: spacing.sm }}
      attributionPosition={{ bottom: ornamentBottom, right: spacing.sm }}
    >
      <Mapbox.Camera
        {...cameraStop}
        defaultSettings={cameraStop}
        maxZoomLevel={MAX_ZOOM_LEVEL}
        animationDuration={CAMERA_ANIMATION_MS}
      />
      <Mapbox.ShapeSource
        id="route"
        shape={{ type: 'LineString', coordinates: [origin, destination].map(toPosition) }}
      >
        <Mapbox.LineLayer
          id="route-line"
          style={{ lineColor: colors.text, lineWidth: 4, lineCap: 'round', lineDasharray: [0, 2] }}
        />
      </Mapbox.ShapeSource>
      <Dot position={origin} fill={colors.text} ring={colors.text} />
      <Dot position={destination} fill={colors.background} ring={colors.text} />
      {userPosition && <Dot position={userPosition} fill={colors.info} ring={colors.background} />}
      {markers.map((marker) => (
        <Mapbox.MarkerView key={marker.id} coordinate={toPosition(marker)} allowOverlap>
          <Pressable onPress={() => onSelectMarker(marker.id)}>{marker.view}</Pressable>
        </Mapbox.MarkerView>
      ))}
    </Mapbox.MapView>
  );
}

/** The Mapbox SDK starts when the first map is shown, not at launch or in a background task. */
export function createRouteMap(accessToken: string) {
  const startMapbox = once(async () => {
    await Mapbox.setAccessToken(accessToken);
    // On Android this creates a map view, which throws if no token is set yet.
    Mapbox.setTelemetryEnabled(false);
  });

  return function RouteMap(props: RouteMapProps) {
    const [isStarted, setIsStarted] = useState(false);
    useEffect(() => {
      void startMapbox().then(() => setIsStarted(true));
    }, []);
    return isStarted ? <MapboxMap {...props} /> : null;
  };
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  dot: { width: 20, height: 20, borderWidth: 4, borderRadius: radius.pill },
});
