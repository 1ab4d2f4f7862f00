import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Badge, StatusBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { PlateChip, UnPanel } from '@/components/Plates';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHasLargeText } from '@/components/use-large-text';
import { useAccount, useAccountState } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { useColors, useLanguage } from '@/contexts/settings';
import { formatRoute } from '@/domain/history';
import { formatWeight } from '@/domain/number-format';
import { FREE_SHIPMENT_COUNT } from '@/domain/quota';
import type { ShipmentSummary, SyncState } from '@/domain/summary';
import { joinParts } from '@/domain/text';
import { formatTime } from '@/domain/time';
import { radius, spacing } from '@/theme';
import { SwipeableRow, type SwipeAction } from './SwipeableRow';
import { useFadeOut, type FadeOut } from './use-fade-out';

const MAX_UN_PANELS = 2;
const MAX_TITLE_LENGTH_BESIDE_BADGE = 44;

type Props = { summary: ShipmentSummary; quotaCount?: number };

export const ShipmentRow = memo(function ShipmentRow({ summary, quotaCount }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const colors = useColors();
  const { id, status } = summary;
  const { fadeStyle, fadeOutBefore } = useFadeOut(id);
  const swipeAction = useSwipeAction(summary, fadeOutBefore);
  return (
    <SwipeableRow rowId={id} action={swipeAction}>
      {(isSwiped) => (
        <Animated.View style={[styles.card, fadeStyle, { backgroundColor: colors.surface }]}>
          <Touchable
            disabled={isSwiped}
            onPress={() => router.push(status === 'draft' ? `/wizard/${id}` : `/shipment/${id}`)}
            accessibilityActions={[{ name: 'swipeAction', label: swipeAction.label }]}
            onAccessibilityAction={swipeAction.onPress}
            style={styles.summary}
          >
            <RowContent summary={summary} quotaCount={quotaCount} />
          </Touchable>
          {status === 'issued' && (
            <Button
              variant="inset"
              isCompact
              icon="qr-code"
              label={t('shipments.actions.inspect')}
              onPress={() => router.push(`/inspection/${id}`)}
              style={styles.inspectButton}
            />
          )}
        </Animated.View>
      )}
    </SwipeableRow>
  );
});

function useSwipeAction(
  { id, status }: ShipmentSummary,
  fadeOutBefore: FadeOut['fadeOutBefore'],
): SwipeAction {
  const { t } = useTranslation();
  const router = useRouter();
  const { dialogs } = useServices();
  const account = useAccount();

  async function deleteDraft() {
    const isConfirmed = await dialogs.confirmAction({
      title: t('shipments.list.deleteDraftTitle'),
      message: t('shipments.list.deleteDraftMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await fadeOutBefore(() => account.deleteDraft(id)).catch(() =>
      dialogs.showToast(t('common.saveFailed')),
    );
  }

  if (status === 'draft')
    return {
      label: t('common.delete'),
      icon: 'trash-outline',
      tone: 'error',
      onPress: () => void deleteDraft(),
    };
  return {
    label: t('shipments.actions.duplicate'),
    icon: 'copy-outline',
    tone: 'info',
    onPress: () => router.push(`/wizard/new?duplicateOf=${id}`),
  };
}

function RowContent({ summary, quotaCount }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock } = useServices();
  const hasLargeText = useHasLargeText();
  const draftPlate = useAccountState(
    (state) => state.fleet.vehicles.find(({ id }) => id === summary.vehicleId)?.plate,
  );
  const { originTown, destinationTown, totalWeightKg, unNumbers } = summary;
  const plate = summary.vehiclePlate ?? draftPlate;

  const title =
    originTown || destinationTown
      ? formatRoute(originTown, destinationTown)
      : t('shipments.list.untitledDraft');
  const isTitleStacked = hasLargeText || title.length > MAX_TITLE_LENGTH_BESIDE_BADGE;
  const description =
    summary.status === 'draft'
      ? t('shipments.list.draftProgress', {
          step: summary.draftStep,
          time: formatTime(summary.updatedAt, clock.getTimeZone()),
        })
      : joinParts([
          summary.recipientName,
          totalWeightKg ? formatWeight(totalWeightKg, language) : '',
        ]);
  const reference = joinParts([
    summary.number,
    quotaCount !== undefined &&
      t('common.quotaUsed', { used: quotaCount, limit: FREE_SHIPMENT_COUNT }),
  ]);

  return (
    <>
      <View style={isTitleStacked ? styles.titleColumn : styles.titleRow}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <StatusBadge status={summary.status} />
      </View>
      <Text variant="label" color="textSecondary" numberOfLines={3}>
        {description}
      </Text>
      {reference ? (
        <Text variant="label" color="textSecondary">
          {reference}
        </Text>
      ) : null}
      <HStack wraps style={styles.chips}>
        {plate ? <PlateChip plate={plate} /> : null}
        {unNumbers.slice(0, MAX_UN_PANELS).map((unNumber) => (
          <UnPanel key={unNumber} text={unNumber.replace('UN', 'UN ')} />
        ))}
        {unNumbers.length > MAX_UN_PANELS && (
          <UnPanel text={`+${unNumbers.length - MAX_UN_PANELS}`} />
        )}
        <SyncLabel syncState={summary.syncState} />
        {summary.hasConflict && (
          <Badge tone="warning" icon="warning" label={t('shipments.sync.conflict')} />
        )}
      </HStack>
    </>
  );
}

const SYNC_STYLES = {
  local: { icon: 'cloud-offline-outline', color: 'warning' },
  uploading: { icon: 'cloud-upload-outline', color: 'info' },
  synced: { icon: 'cloud-done-outline', color: 'textSecondary' },
  failed: { icon: 'alert-circle-outline', color: 'error' },
} as const;

function SyncLabel({ syncState }: { syncState: SyncState }) {
  const { t } = useTranslation();
  const { icon, color } = SYNC_STYLES[syncState];
  return (
    <HStack gap={spacing.xs} style={styles.syncLabel}>
      <Icon name={icon} size={17} color={color} />
      <Text variant={syncState === 'synced' ? 'label' : 'labelStrong'} color={color}>
        {t(`shipments.syncState.${syncState}`)}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderCurve: 'continuous' },
  summary: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titleColumn: { flexDirection: 'column-reverse', alignItems: 'flex-start' },
  title: { marginVertical: 2 },
  chips: { paddingTop: spacing.sm },
  syncLabel: { marginLeft: 'auto' },
  inspectButton: { marginHorizontal: spacing.lg, marginBottom: 14, marginTop: -2 },
});
