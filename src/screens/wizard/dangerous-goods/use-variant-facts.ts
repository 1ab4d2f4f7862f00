import { useTranslation } from 'react-i18next';
import type { AdrVariant } from '@/domain/adr/table';
import { joinParts } from '@/domain/text';

type Facts = Pick<AdrVariant, 'hazardClass' | 'classificationCode' | 'packingGroup' | 'tunnelCode'>;

/** Returns a formatter for summaries such as "Class 3 · Group II · Tunnel D/E". */
export function useVariantFacts(): (facts: Facts) => string {
  const { t } = useTranslation();
  return ({ hazardClass, classificationCode, packingGroup, tunnelCode }) =>
    joinParts([
      t('dangerousGoods.hazardClass', {
        hazardClass: (hazardClass === '1' && classificationCode) || hazardClass,
      }),
      packingGroup && t('dangerousGoods.packingGroup', { packingGroup }),
      tunnelCode &&
        t('dangerousGoods.tunnel', { tunnelCode: tunnelCode === '-' ? '(-)' : tunnelCode }),
    ]);
}
