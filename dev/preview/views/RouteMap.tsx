import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useColors, useSettings } from '@/contexts/settings';
import type { Coordinates } from '@/domain/types';
import type { RouteMapProps } from '@/services';

const MAP_COLORS = {
  light: { land: '#ECEFE9', road: '#FFFFFF', water: '#CFE1EF' },
  dark: { land: '#191B1D', road: '#2B2E31', water: '#10222F' },
};

/** Invented scenery in a 100 by 100 box. */
const ROADS_PATH =
  'M-2 30C20 42 34 40 50 50S84 72 102 48M31-2C33 20 28 55 34 102M67-2C62 26 60 58 62 102';
const WATER_PATH = 'M76 102C82 84 92 72 102 66V102Z';

const EDGE_MARGIN = 44;
const FOCUS_ZOOM = 2;
const MIN_SPAN_DEGREES = 0.05;

type Size = { width: number; height: number };

/** Returns an equirectangular projection that fits the route between the paddings. */
function createProjection({ origin, destination, focus, padding }: RouteMapProps, size: Size) {
  const center = focus ?? {
    lat: (origin.lat + destination.lat) / 2,
    lng: (origin.lng + destination.lng) / 2,
  };
  const lngScale = Math.cos((center.lat * Math.PI) / 180);
  const visibleHeight = size.height - padding.top - padding.bottom;
  const fitSpan = (length: number, degrees: number) =>
    Math.max(length - 2 * EDGE_MARGIN, EDGE_MARGIN) / Math.max(Math.abs(degrees), MIN_SPAN_DEGREES);
  const pointsPerDegree =
    Math.min(
      fitSpan(size.width, (origin.lng - destination.lng) * lngScale),
      fitSpan(visibleHeight, origin.lat - destination.lat),
    ) * (focus ? FOCUS_ZOOM : 1);

  return ({ lat, lng }: Coordinates) => ({
    x: size.width / 2 + (lng - center.lng) * lngScale * pointsPerDegree,
    y: padding.top + visibleHeight / 2 - (lat - center.lat) * pointsPerDegree,
  });
}

export function RouteMap(props: RouteMapProps) {
  const colors = useColors();
  const { land, road, water } = MAP_COLORS[useSettings().colorScheme];
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const project = createProjection(props, size);
  const start = project(props.origin);
  const end = project(props.destination);
  const user = props.userPosition && project(props.userPosition);

  return (
    <View
      style={[styles.map, { backgroundColor: land }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg style={styles.layer} viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path d={ROADS_PATH} fill="none" stroke={road} strokeWidth={1.2} />
        <Path d={WATER_PATH} fill={water} />
      </Svg>
      <Svg style={styles.layer}>
        <Line
          x1={start.x}
          y1={start.y}
          x2={end.x}
          y2={end.y}
          stroke={colors.text}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="1 9"
        />
        <Circle cx={start.x} cy={start.y} r={9} fill={colors.text} />
        <Circle
          cx={end.x}
          cy={end.y}
          r={8}
          fill={colors.background}
          stroke={colors.text}
          strokeWidth={4}
        />
        {user && (
          <Circle
            testID="user-position"
            cx={user.x}
            cy={user.y}
            r={8}
            fill={colors.info}
            stroke={colors.background}
            strokeWidth={3}
          />
        )}
      </Svg>
      {props.markers.map((marker) => {
        const { x, y } = project(marker);
        return (
          <Pressable
            key={marker.id}
            testID={`map-marker-${marker.id}`}
            onPress={() => props.onSelectMarker(marker.id)}
            style={[styles.marker, { left: x, top: y }]}
          >
            {marker.view}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute', width: '100%', height: '100%' },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
