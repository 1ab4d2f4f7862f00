import { StyleSheet, View } from 'react-native';
import { HStack } from '@/components/Stack';
import { useColors } from '@/contexts/settings';
import { FREE_SHIPMENT_COUNT } from '@/domain/quota';
import { spacing } from '@/theme';

/** Decorative: the count is always written beside it. */
export function QuotaMeter({ usedCount }: { usedCount: number }) {
  const colors = useColors();
  return (
    <HStack aria-hidden gap={spacing.xs} style={styles.meter}>
      {Array.from({ length: FREE_SHIPMENT_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < usedCount ? colors.text : colors.border },
          ]}
        />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  meter: { paddingVertical: spacing.xs },
  segment: { flex: 1, height: 10, borderRadius: 3 },
});
