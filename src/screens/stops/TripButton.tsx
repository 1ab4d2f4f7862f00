import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Shipment } from '@/domain/types';
import { maxFontScale, radius, spacing } from '@/theme';
import { useStopText } from './use-stop-text';

type Props = { trip: Shipment; surfaceStyle: ViewStyle; onPress(): void };

export function TripButton({ trip, surfaceStyle, onPress }: Props) {
  const { t } = useTranslation();
  const { formatDeparture } = useStopText();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScale.title };
  return (
    <Touchable
      accessibilityHint={t('stops.chooseTrip')}
      onPress={onPress}
      style={[styles.button, surfaceStyle]}
    >
      <View style={styles.texts}>
        <HStack gap={spacing.xs}>
          <Text variant="bodyStrong" {...textProps}>
            {trip.origin.town}
          </Text>
          <Text variant="bodyStrong" {...textProps} style={styles.arrow}>
            →
          </Text>
          <Text variant="bodyStrong" {...textProps}>
            {trip.destination.town}
          </Text>
        </HStack>
        <Text variant="label" color="textSecondary" {...textProps}>
          {formatDeparture(trip.departureAt)}
        </Text>
      </View>
      <Icon name="chevron-down" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  arrow: { flexShrink: 0 },
});
