import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { PlateChip } from '@/components/Plates';
import { RouteLine } from '@/components/RouteLine';
import { Row } from '@/components/Row';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/components/use-date-format';
import { useLanguage } from '@/contexts/settings';
import { STEPS } from '@/domain/draft/types';
import { getTotalWeightKg } from '@/domain/lifecycle';
import { formatNumber, formatWeight } from '@/domain/number-format';
import { joinParts } from '@/domain/text';
import type { DraftShipment, ShipmentContent } from '@/domain/types';
import { getSubsection, type FormSection } from '../form/form-section';
import { GoodsSummary } from './GoodsSummary';

const MAX_LISTED_LINES = 4;

/** Whether the summary has a field for the value at `path`. */
export function isEditedInSummary(path: string, draft: DraftShipment): boolean {
  return (
    draft.goods.length <= MAX_LISTED_LINES &&
    /^goods\.\d+\.(packages|weightKg|otherQuantity|adr\.fillingDegreePercent)/.test(path)
  );
}

type Props = {
  section: FormSection<DraftShipment>;
  content: ShipmentContent;
  onEditStep(step: number): void;
};

export function SummaryCard({ section, content, onEditStep }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDay, formatDayAndTime } = useDateFormat();
  const { goods, price, vehiclePlate, trailerPlate } = content;
  const editCargo = () => onEditStep(STEPS.cargo);
  const terms = [
    t('wizard.summary.hiredBy', { name: content.contractualShipper.name }),
    price.kind === 'amount'
      ? `${formatNumber(price.amountEur, language, 2)}\u00a0€`
      : t('wizard.summary.separateContract'),
    content.observations,
    content.carrierReservations &&
      t('wizard.summary.reservations', { text: content.carrierReservations }),
  ];

  return (
    <Card>
      <Row onPress={() => onEditStep(STEPS.route)}>
        <RouteLine
          origin={{
            title: content.origin.town,
            subtitle: joinParts([content.sender.name, formatDayAndTime(content.loadingAt)]),
          }}
          destination={{
            title: content.destination.town,
            subtitle: joinParts([content.recipient.name, formatDay(content.expectedDeliveryDate)]),
          }}
        />
      </Row>
      <Row onPress={() => onEditStep(STEPS.passengers)}>
        <HStack wraps>
          {vehiclePlate ? (
            <PlateChip plate={vehiclePlate} />
          ) : (
            <Text color="textSecondary">{t('fleet.vehicle.choose')}</Text>
          )}
          {trailerPlate ? <PlateChip plate={trailerPlate} isTrailer /> : null}
        </HStack>
      </Row>
      {goods.length <= MAX_LISTED_LINES ? (
        section.values.goods.map((line, index) => (
          <GoodsSummary
            key={line.id}
            section={getSubsection(getSubsection(section, 'goods'), index)}
            scope={content.scope}
            onEdit={editCargo}
          />
        ))
      ) : (
        <Row
          title={joinParts([
            t('wizard.summary.lineCount', { lineCount: goods.length }),
            formatWeight(getTotalWeightKg(goods), language),
          ])}
          isStrong
          onPress={editCargo}
        />
      )}
      <Row subtitle={joinParts(terms)} onPress={editCargo} />
    </Card>
  );
}
