import { useTranslation } from 'react-i18next';
import { Card, CardContent } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { Row, SwitchRow } from '@/components/Row';
import { Text } from '@/components/Text';
import { useLanguage } from '@/contexts/settings';
import { getDraftExemptionPoints, hasDangerousGoods } from '@/domain/adr/draft';
import { EXEMPTION_POINT_LIMIT } from '@/domain/adr/exemption';
import { formatNumber, formatWeight } from '@/domain/number-format';
import { joinParts } from '@/domain/text';
import type { DraftGoodsLine } from '@/domain/types';

type Props = {
  goods: readonly DraftGoodsLine[];
  isClaimed: boolean;
  error?: string;
  onChange(isClaimed: boolean): void;
};

export function AdrExemptionCard({ goods, isClaimed, error, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!hasDangerousGoods(goods)) return null;

  const { categories, totalPoints, refusal } = getDraftExemptionPoints(goods, language);
  const hasPoints = isClaimed && (refusal === undefined || refusal === 'overLimit');
  // The reason shows at once, without waiting for the step's validation.
  const message = error ?? (refusal && t(`dangerousGoods.exemption.refusals.${refusal}`));
  return (
    <Card>
      <SwitchRow
        title={t('dangerousGoods.exemption.title')}
        subtitle={t('dangerousGoods.exemption.hint')}
        isOn={isClaimed}
        onChange={onChange}
      />
      {hasPoints &&
        categories.map(({ category, kilograms, litres, points }) => (
          <Row
            key={category}
            title={t('dangerousGoods.category', { category })}
            subtitle={joinParts(
              [
                kilograms > 0 && formatWeight(kilograms, language),
                litres > 0 && `${formatNumber(litres, language)}\u00a0l`,
              ],
              ' + ',
            )}
            value={t('dangerousGoods.exemption.points', { points: formatNumber(points, language) })}
          />
        ))}
      {isClaimed && (
        <CardContent gap={2}>
          {hasPoints && (
            <Text variant="bodyStrong" color={refusal ? 'error' : 'success'}>
              {t('dangerousGoods.exemption.pointsOfLimit', {
                points: formatNumber(totalPoints, language),
                limit: formatNumber(EXEMPTION_POINT_LIMIT, language),
              })}
            </Text>
          )}
          <FieldError message={message} />
          {!message && (
            <Text variant="label" color="textSecondary">
              {t('dangerousGoods.exemption.withinLimit')}
            </Text>
          )}
        </CardContent>
      )}
    </Card>
  );
}
