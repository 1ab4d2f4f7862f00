import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, Section } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { LoadingState } from '@/components/EmptyState';
import { ChipGroup } from '@/components/Selectors';
import { useAccountState } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { useLanguage } from '@/contexts/settings';
import { formatNumber } from '@/domain/number-format';
import { getCalendarDate } from '@/domain/time';
import { EXPORT_PRESETS, getPresetRange, type DateRange, type ExportPreset } from './export-ranges';
import { PendingUploadsBanner } from './PendingUploadsBanner';
import { SettingsPage } from './SettingsPage';
import { useExport } from './use-export';

/** Returns the issue date of each shipment on this phone, newest first. */
function useIssueDates(timeZone: string): string[] {
  const summaries = useAccountState((state) => state.summaries);
  return useMemo(
    () =>
      summaries
        .filter(({ status }) => status !== 'draft')
        .map(({ listedAt }) => getCalendarDate(listedAt, timeZone)),
    [summaries, timeZone],
  );
}

export function ExportScreen() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const language = useLanguage();
  const { period } = useLocalSearchParams<{ period?: string }>();
  const [selection, setSelection] = useState<ExportPreset | DateRange>(
    period === 'all' ? 'all' : 'thisMonth',
  );
  const { startExport, cancelExport, isExporting, hasFailed, byteCount } = useExport();
  const issueDates = useIssueDates(clock.getTimeZone());
  // Until then, the count and the first date would cover only the newest shipments.
  const hasWholeHistory = useAccountState((state) => state.isHistoryLoaded && !state.isRestoring);

  const today = getCalendarDate(clock.getNow(), clock.getTimeZone());
  const isPreset = typeof selection === 'string';
  const range = isPreset ? getPresetRange(selection, today, issueDates.at(-1)) : selection;
  const count = issueDates.filter((date) => range.from <= date && date <= range.to).length;
  const size = formatNumber(Math.ceil(byteCount / 100_000) / 10, language, 1);

  return (
    <SettingsPage
      title={t('settings.export.title')}
      message={t('settings.export.message')}
      footer={
        isExporting ? (
          <Button variant="secondary" label={t('common.cancel')} onPress={cancelExport} />
        ) : (
          <Button
            icon="download-outline"
            label={t('settings.export.submit')}
            isDisabled={!hasWholeHistory || count === 0}
            onPress={() => startExport(range)}
          />
        )
      }
    >
      {isExporting || !hasWholeHistory ? (
        <LoadingState
          message={
            byteCount > 0 ? t('settings.export.progress', { size }) : t('settings.export.preparing')
          }
        />
      ) : (
        <>
          {hasFailed && (
            <Banner
              tone="error"
              title={t('settings.export.failed')}
              message={t('settings.export.failedMessage')}
            />
          )}
          <ChipGroup
            label={t('settings.export.period')}
            options={EXPORT_PRESETS.map((value) => ({
              value,
              label: t(`settings.export.presets.${value}`),
            }))}
            value={isPreset ? selection : undefined}
            onChange={setSelection}
          />
          <Section
            footer={
              count > 0
                ? t('settings.export.shipmentCount', { count })
                : t('settings.export.noShipments')
            }
          >
            <Card>
              <DateField
                mode="date"
                label={t('settings.export.from')}
                value={range.from}
                onChange={(from) => setSelection({ ...range, from })}
              />
              <DateField
                mode="date"
                label={t('settings.export.to')}
                value={range.to}
                error={range.to < range.from ? t('settings.export.reversedRange') : undefined}
                onChange={(to) => setSelection({ ...range, to })}
              />
            </Card>
          </Section>
          <PendingUploadsBanner message={t('settings.export.pendingMessage')} />
        </>
      )}
    </SettingsPage>
  );
}
