import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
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
        <Text variant="bodyStrong" {...textProps}>
          {`${trip.origin.town} → ${trip.destination.town}`}
        </Text>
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
});
