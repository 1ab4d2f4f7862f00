import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import {
  AVERAGE_SPEED_KMH,
  POINT_SPACING_KM,
  SEARCH_RADIUS_KM,
  WIDE_SEARCH_RADIUS_KM,
} from '@/domain/route-points';
import { spacing } from '@/theme';

type Props = { radiusKm: number; mapNote?: string; onChangeRadius(radiusKm: number): void };

export function StopsFooter({ radiusKm, mapNote, onChangeRadius }: Props) {
  const { t } = useTranslation();
  const otherRadiusKm = radiusKm === SEARCH_RADIUS_KM ? WIDE_SEARCH_RADIUS_KM : SEARCH_RADIUS_KM;
  const method = t('stops.method', {
    radiusKm,
    spacingKm: POINT_SPACING_KM,
    speedKmh: AVERAGE_SPEED_KMH,
  });
  return (
    <VStack style={styles.footer}>
      <Button
        variant="secondary"
        icon="search"
        label={t('stops.searchWithin', { radiusKm: otherRadiusKm })}
        onPress={() => onChangeRadius(otherRadiusKm)}
      />
      {[mapNote, method, t('stops.credits')].filter(Boolean).map((note) => (
        <Text key={note} variant="label" color="textSecondary" isCentered>
          {note}
        </Text>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.xs } });
