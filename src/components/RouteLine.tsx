import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/settings';
import { radius, spacing } from '@/theme';
import { Text } from './Text';

type RouteEnd = { title: string; subtitle?: string };

/** The origin over the destination, joined by a line. */
export function RouteLine({ origin, destination }: { origin: RouteEnd; destination: RouteEnd }) {
  return (
    <View>
      <RouteEndRow {...origin} isOrigin />
      <RouteEndRow {...destination} />
    </View>
  );
}

function RouteEndRow({ title, subtitle, isOrigin }: RouteEnd & { isOrigin?: boolean }) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View
          style={[
            styles.dot,
            { borderColor: colors.text },
            !isOrigin && { backgroundColor: colors.text },
          ]}
        />
        {isOrigin && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <View style={[styles.texts, isOrigin && styles.originTexts]}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: 5 },
  dot: { width: 12, height: 12, borderRadius: radius.pill, borderWidth: 3 },
  line: { flex: 1, width: 2, borderRadius: 1 },
  texts: { flex: 1, gap: 2 },
  originTexts: { paddingBottom: spacing.md },
});
