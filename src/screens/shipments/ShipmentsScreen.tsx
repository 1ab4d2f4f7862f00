import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button, IconButton } from '@/components/Button';
import { DocumentIllustration } from '@/components/DocumentIllustration';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { TabScreen, TabScrollView } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { ChipGroup } from '@/components/Selectors';
import { VStack } from '@/components/Stack';
import { useHasLargeText } from '@/components/use-large-text';
import { useAccount, useAccountState } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import type { StatusFilter } from '@/domain/history';
import { FREE_SHIPMENT_COUNT } from '@/domain/quota';
import { floatingShadow, sizes, spacing } from '@/theme';
import { AccountNotices } from './AccountNotices';
import { ShipmentList } from './ShipmentList';

const STATUSES = ['draft', 'issued', 'delivered', 'cancelled'] as const;

export function ShipmentsScreen() {
  const { t } = useTranslation();
  const isFree = useAccountState((state) => state.plan === 'free');
  const used = useAccountState((state) => Math.min(state.usedCount, FREE_SHIPMENT_COUNT));
  const hasRows = useAccountState((state) => state.summaries.length > 0);
  return (
    <TabScreen
      title={t('shipments.title')}
      accessory={
        isFree && <Badge label={t('common.quotaUsed', { used, limit: FREE_SHIPMENT_COUNT })} />
      }
    >
      {hasRows ? (
        <History />
      ) : (
        <TabScrollView>
          <AccountNotices />
          <NoHistory />
        </TabScrollView>
      )}
    </TabScreen>
  );
}

function useNewShipmentAction() {
  const { t } = useTranslation();
  const router = useRouter();
  return {
    icon: 'add',
    label: t('shipments.newShipment'),
    onPress: () => router.push('/wizard/new'),
  } as const;
}

function History() {
  const { t } = useTranslation();
  const { useTabBarInset } = useServices().views;
  const tabBarInset = useTabBarInset();
  const newShipmentAction = useNewShipmentAction();
  // With large text the label would cover a whole row.
  const NewShipmentButton = useHasLargeText() ? IconButton : Button;
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const filters = [
    { value: 'all' as const, label: t('shipments.list.all') },
    ...STATUSES.map((value) => ({ value, label: t(`shipments.list.filters.${value}`) })),
  ];

  function clearFilters() {
    setQuery('');
    setStatus('all');
  }

  return (
    <View style={styles.fill}>
      <VStack gap={6} style={styles.controls}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('shipments.list.search')}
        />
        <ChipGroup<StatusFilter>
          label={t('shipments.list.filter')}
          options={filters}
          value={status}
          onChange={setStatus}
        />
      </VStack>
      <ShipmentList
        query={query}
        status={status}
        bottomInset={tabBarInset}
        onClearFilters={clearFilters}
      />
      <NewShipmentButton
        variant="primary"
        {...newShipmentAction}
        style={[styles.floatingButton, { bottom: tabBarInset + spacing.md }]}
      />
    </View>
  );
}

function NoHistory() {
  const { t } = useTranslation();
  const account = useAccount();
  const newShipmentAction = useNewShipmentAction();
  const isHistoryLoaded = useAccountState((state) => state.isHistoryLoaded);
  const isRestoring = useAccountState((state) => state.isRestoring);
  const isServerReachable = useAccountState((state) => state.isServerReachable);
  const hasCarrier = useAccountState((state) => state.fleet.carrier !== undefined);

  if (!isHistoryLoaded) return <LoadingState />;
  if (isRestoring && isServerReachable)
    return <LoadingState message={t('shipments.list.restoring')} />;
  if (!hasCarrier) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('shipments.list.restoreOfflineTitle')}
        message={t('shipments.list.restoreOfflineMessage')}
        action={{ label: t('common.retry'), onPress: account.syncNow }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<DocumentIllustration />}
      title={t('shipments.list.emptyTitle')}
      message={t('shipments.list.emptyMessage')}
      action={newShipmentAction}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { paddingHorizontal: spacing.margin },
  floatingButton: {
    position: 'absolute',
    right: spacing.margin,
    minWidth: sizes.button,
    minHeight: sizes.button,
    boxShadow: floatingShadow,
  },
});
