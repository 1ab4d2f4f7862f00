import { useTranslation } from 'react-i18next';
import { Card, CardContent, Section } from '@/components/Card';
import { UnPanel } from '@/components/Plates';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLanguage } from '@/contexts/settings';
import { getExemptionPoints } from '@/domain/adr/exemption';
import { formatAdrLine } from '@/domain/adr/line';
import { getTotalWeightKg } from '@/domain/lifecycle';
import { formatNumber, formatWeight } from '@/domain/number-format';
import { joinParts } from '@/domain/text';
import type { GoodsLine, IssuedShipment } from '@/domain/types';
import { spacing } from '@/theme';
import { renderDetailRow } from './render-detail-row';

export function GoodsSection({
  shipment: { goods, claimsAdrExemption },
}: {
  shipment: IssuedShipment;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Section title={t('shipments.details.goods')}>
      <Card>
        {goods.map((line, index) => (
          <GoodsRow key={index} line={line} />
        ))}
        {goods.length > 1 &&
          renderDetailRow(
            t('shipments.details.totalWeight'),
            formatWeight(getTotalWeightKg(goods), language),
          )}
        {claimsAdrExemption &&
          renderDetailRow(
            t('shipments.details.adrExemption'),
            t('shipments.details.points', {
              points: formatNumber(getExemptionPoints(goods).totalPoints, language),
            }),
          )}
      </Card>
    </Section>
  );
}

function GoodsRow({ line }: { line: GoodsLine }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { packages, packagingType, weightKg, otherQuantity } = line;
  const adrLine = formatAdrLine(line);
  const quantities = joinParts([
    `${formatNumber(packages, language)} ${t(`common.packaging.${packagingType}`, { count: packages })}`,
    weightKg !== undefined && formatWeight(weightKg, language),
    line.isWeightEstimated && t('shipments.details.estimated'),
    otherQuantity &&
      `${formatNumber(otherQuantity.amount, language)} ${t(`shipments.details.units.${otherQuantity.unit}`)}`,
    line.marks,
    line.statisticalNumber,
  ]);
  return (
    <CardContent gap={spacing.xs}>
      <Text variant="bodyStrong">{line.description}</Text>
      <Text variant="label" color="textSecondary">
        {quantities}
      </Text>
      {adrLine ? (
        <HStack>
          <UnPanel text={adrLine} />
        </HStack>
      ) : null}
    </CardContent>
  );
}
