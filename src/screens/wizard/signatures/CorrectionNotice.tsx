import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useAccountState, useShipment } from '@/contexts/account';
import { getReplacementNumber } from '@/domain/draft/duplicate';
import { isBeforeToday } from '@/domain/draft/schedule';
import { formatCalendarDate, getCalendarDate } from '@/domain/time';
import type { DraftForm } from '../form/use-draft-form';

type Props = { form: DraftForm; correctedId: string };

/**
 * Says what issuing does to the corrected shipment. If another correction has replaced that one,
 * the draft corrects the replacement, so that the trip never has two valid documents.
 */
export function CorrectionNotice({ form: { context, actions }, correctedId }: Props) {
  const { t } = useTranslation();
  const [initialId] = useState(correctedId);
  const { shipment } = useShipment(correctedId);
  const corrected = shipment?.status === 'draft' ? undefined : shipment;
  const replacementNumber = corrected && getReplacementNumber(corrected);
  const replacementId = useAccountState(
    ({ summaries }) =>
      replacementNumber && summaries.find(({ number }) => number === replacementNumber)?.id,
  );
  const replacedNumber = useAccountState(
    ({ summaries }) =>
      initialId !== correctedId && summaries.find(({ id }) => id === initialId)?.number,
  );

  useEffect(() => {
    if (replacementId) actions.setValue('correctsShipmentId', replacementId);
  }, [replacementId, actions]);

  if (!corrected || replacementId) return null;
  const { number, status, loadingAt } = corrected;
  if (status !== 'issued') {
    return (
      <Banner
        tone="warning"
        title={t(`wizard.correction.${status}.title`, { number })}
        message={t(`wizard.correction.${status}.message`)}
      />
    );
  }
  return (
    <>
      <Banner
        tone={replacedNumber ? 'warning' : 'info'}
        title={t('wizard.correction.title', { number })}
        message={
          replacedNumber
            ? t('wizard.correction.replaced', { replacedNumber, number })
            : t('wizard.correction.message')
        }
      />
      {isBeforeToday(loadingAt, context) && (
        <Banner
          tone="warning"
          title={t('wizard.correction.loadingMovedTitle')}
          message={t('wizard.correction.loadingMoved', {
            date: formatCalendarDate(getCalendarDate(loadingAt, context.timeZone)),
          })}
        />
      )}
    </>
  );
}
