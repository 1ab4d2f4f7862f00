import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/contexts/settings';
import { formatUnNumber } from '@/domain/adr/un-number';
import { formatNumber, formatWeight } from '@/domain/number-format';
import { joinParts } from '@/domain/text';
import type { GoodsLine } from '@/domain/types';

/** Returns formatters for `22 pallets`, and for `22 pallets · 24,100 kg · UN 1203`. */
export function useGoodsSummary() {
  const { t } = useTranslation();
  const language = useLanguage();

  function formatPackages({ packages, packagingType }: GoodsLine): string {
    if (packages === 0) return '';
    const noun = t(`common.packaging.${packagingType}`, { count: packages });
    return `${formatNumber(packages, language)} ${noun}`;
  }

  function formatGoods(line: GoodsLine): string {
    const weight = line.weightKg !== undefined && formatWeight(line.weightKg, language);
    return joinParts([
      formatPackages(line),
      weight,
      line.unNumber && formatUnNumber(line.unNumber),
    ]);
  }

  return { formatPackages, formatGoods };
}
