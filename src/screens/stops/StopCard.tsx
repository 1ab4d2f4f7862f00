import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/contexts/services';
import { joinParts } from '@/domain/text';
import { spacing } from '@/theme';
import { getEntrance, isSecure, type RouteStop } from './route-stops';
import { StopSymbol } from './StopSymbol';
import { useStopText } from './use-stop-text';

/** Below this width, at the default text size, the name needs the symbol's space. */
const MIN_WIDTH_WITH_SYMBOL = 350;

function HoursBadge({ stop }: { stop: RouteStop }) {
  const { t } = useTranslation();
  const { formatLocalTime } = useStopText();
  const { status, opensAt, closesAt, timeZone } = stop.openingHours;
  if (status === 'unknown') return <Badge label={t('stops.hours.unknown')} />;
  if (opensAt && new Date(opensAt) > stop.eta) {
    const time = formatLocalTime(opensAt, timeZone);
    return <Badge tone="warning" label={t('stops.hours.opensAt', { time })} />;
  }
  if (closesAt) {
    const time = formatLocalTime(closesAt, timeZone);
    return <Badge tone="success" label={t('stops.hours.openUntil', { time })} />;
  }
  return <Badge tone="success" label={t('stops.hours.openAllDay')} />;
}

function ParkingBadges({ stop }: { stop: RouteStop }) {
  const { t } = useTranslation();
  const hasEntrance = Boolean(getEntrance(stop));
  if (hasEntrance && isSecure(stop)) {
    return <Badge tone="success" icon="shield-checkmark" label={t('stops.secureWithEntrance')} />;
  }
  if (hasEntrance) return <Badge tone="success" label={t('stops.truckEntrance')} />;
  return (
    <>
      {isSecure(stop) && <Badge tone="success" icon="shield-checkmark" label={t('stops.secure')} />}
      <Badge tone="warning" label={t('stops.entranceUnknown')} />
    </>
  );
}

function StopDetails({ stop }: { stop: RouteStop }) {
  const { t } = useTranslation();
  const offsetKm = Math.round(stop.offsetKm);
  const lines = [
    offsetKm === 0 ? t('stops.onRoute') : t('stops.offRoute', { offsetKm }),
    joinParts(stop.securityFeatures.map((feature) => t(`stops.security.${feature}`))),
    getEntrance(stop) ? t('stops.leadsToEntrance') : t('stops.leadsToSite'),
  ];
  return (
    <VStack gap={spacing.xs} style={styles.details}>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="label" color="textSecondary">
          {line}
        </Text>
      ))}
    </VStack>
  );
}

type Props = { stop: RouteStop; isSelected: boolean; onPress(): void };

export function StopCard({ stop, isSelected, onPress }: Props) {
  const { t } = useTranslation();
  const { links, dialogs } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const { formatName, formatArrival } = useStopText();
  const name = formatName(stop);
  const hasSymbol = width / fontScale >= MIN_WIDTH_WITH_SYMBOL;
  const { status, opensAt, closesAt } = stop.openingHours;
  const isAlwaysOpenParking = stop.kind === 'parking' && status === 'open' && !opensAt && !closesAt;

  function navigateToStop() {
    const entrance = getEntrance(stop);
    if (!entrance) dialogs.showToast(t('stops.leadsToSite'));
    links
      .openDirections(entrance ?? { lat: stop.lat, lng: stop.lng })
      .catch(() => dialogs.showToast(t('stops.noMapsApp')));
  }

  return (
    <Card isOutlined={isSelected}>
      <HStack>
        <Touchable aria-expanded={isSelected} onPress={onPress} style={styles.summary}>
          {hasSymbol && <StopSymbol kind={stop.kind} variant="list" />}
          <VStack gap={2} style={styles.texts}>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="label" color="textSecondary">
              {joinParts([
                !hasSymbol && stop.name && t(`stops.unnamed.${stop.kind}`),
                t('stops.distance', { distanceKm: Math.round(stop.distanceKm) }),
                formatArrival(stop.eta),
              ])}
            </Text>
            <HStack wraps gap={spacing.xs} style={styles.badges}>
              {stop.kind === 'parking' && <ParkingBadges stop={stop} />}
              {!isAlwaysOpenParking && <HoursBadge stop={stop} />}
            </HStack>
          </VStack>
        </Touchable>
        <IconButton
          variant="primary"
          icon="navigate"
          label={t('stops.navigateTo', { name })}
          onPress={navigateToStop}
        />
      </HStack>
      {isSelected && <StopDetails stop={stop} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  badges: { marginTop: spacing.xs },
  details: { paddingVertical: spacing.md },
});
