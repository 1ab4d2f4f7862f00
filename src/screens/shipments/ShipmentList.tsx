import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '@/components/Card';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { VStack } from '@/components/Stack';
import { useDateFormat } from '@/components/use-date-format';
import { useAccount, useAccountState } from '@/contexts/account';
import { filterSummaries, getQuotaCounts, type StatusFilter } from '@/domain/history';
import type { ShipmentSummary } from '@/domain/summary';
import { getCalendarDate } from '@/domain/time';
import { sizes, spacing } from '@/theme';
import { AccountNotices } from './AccountNotices';
import { ShipmentRow } from './ShipmentRow';

type Props = { query: string; status: StatusFilter; bottomInset: number; onClearFilters(): void };

export function ShipmentList({ query, status, bottomInset, onClearFilters }: Props) {
  const { t } = useTranslation();
  const { timeZone, formatDay } = useDateFormat();
  const account = useAccount();
  const summaries = useAccountState((state) => state.summaries);
  const isHistoryLoaded = useAccountState((state) => state.isHistoryLoaded);
  const freeUsedCount = useAccountState((state) =>
    state.plan === 'free' ? state.usedCount : undefined,
  );
  const refresh = useMutation({ mutationFn: () => account.syncNow() });

  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(
    () => filterSummaries(summaries, status, deferredQuery),
    [summaries, status, deferredQuery],
  );
  const quotaCounts = useMemo(
    () => (freeUsedCount === undefined ? undefined : getQuotaCounts(summaries, freeUsedCount)),
    [summaries, freeUsedCount],
  );

  const list = useRef<FlashListRef<ShipmentSummary>>(null);
  useEffect(() => list.current?.scrollToTop(), [status, deferredQuery]);
  // A shipment just saved on this phone comes into view. Another phone's does not move the list.
  const unsyncedNewestId = summaries[0]?.syncState === 'synced' ? undefined : summaries[0]?.id;
  useEffect(() => {
    if (unsyncedNewestId) list.current?.scrollToTop();
  }, [unsyncedNewestId]);

  // A row draws its day's title, so that only visible rows need a time zone conversion.
  function renderRow({ item, index }: ListRenderItemInfo<ShipmentSummary>) {
    const day = getCalendarDate(item.listedAt, timeZone);
    const previous = rows[index - 1];
    const startsDay = !previous || getCalendarDate(previous.listedAt, timeZone) !== day;
    return (
      <View style={styles.row}>
        {startsDay && (
          <View style={styles.dayTitle}>
            <SectionTitle>{formatDay(day)}</SectionTitle>
          </View>
        )}
        <ShipmentRow summary={item} quotaCount={quotaCounts?.get(item.id)} />
      </View>
    );
  }

  const noMatch = (
    <EmptyState
      icon="search"
      title={t('shipments.list.noMatchTitle')}
      message={t('shipments.list.noMatchMessage')}
      action={{ label: t('shipments.list.showAll'), onPress: onClearFilters }}
    />
  );
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(summary) => summary.id}
      getItemType={(summary) => summary.status}
      renderItem={renderRow}
      // A shipment that was just issued must appear, not be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <VStack gap={spacing.sm} style={styles.notices}>
          <AccountNotices />
        </VStack>
      }
      ListEmptyComponent={isHistoryLoaded ? noMatch : <LoadingState />}
      refreshing={refresh.isPending}
      onRefresh={refresh.mutate}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottomInset + sizes.button + spacing.margin }}
    />
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: spacing.margin, paddingTop: spacing.xs },
  row: { paddingHorizontal: spacing.margin, paddingBottom: spacing.sm },
  dayTitle: { paddingVertical: spacing.sm },
});
