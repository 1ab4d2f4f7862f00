import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useColors, useSettings } from '@/contexts/settings';
import type { Shipment } from '@/domain/types';
import { floatingShadow, maxFontScale, radius, spacing } from '@/theme';
import { useStopText } from './use-stop-text';

type Props = { trip: Shipment; isOverMap: boolean; onPress(): void };

export function TripButton({ trip, isOverMap, onPress }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const isDark = useSettings().colorScheme === 'dark';
  const { formatDeparture } = useStopText();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScale.title };
  return (
    <Touchable
      accessibilityHint={t('stops.chooseTrip')}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors.surface },
        isOverMap && {
          backgroundColor: isDark ? colors.surfaceRaised : colors.background,
          boxShadow: floatingShadow,
        },
      ]}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
