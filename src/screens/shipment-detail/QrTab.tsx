import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, CardContent } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/Selectors';
import { QrCode } from '@/components/shipment/QrCode';
import type { ShipmentProps } from '@/components/shipment/ShipmentLoader';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/components/use-date-format';
import { getEventTime, getPrimaryDocumentKind } from '@/domain/lifecycle';
import { spacing, type ColorName } from '@/theme';

const MAX_QR_SIZE = 230;
const EVENT_COLORS = {
  issued: 'info',
  vehicleChanged: 'info',
  delivered: 'success',
  cancelled: 'error',
} as const;

export function QrTab({ shipment, summary }: ShipmentProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const primaryKind = getPrimaryDocumentKind(shipment);
  const [kind, setKind] = useState(primaryKind);
  const kinds =
    primaryKind === 'control'
      ? (['control', 'waybill'] as const)
      : (['waybill', 'control'] as const);
  return (
    <>
      <Card>
        <CardContent>
          <QrCode
            shipment={shipment}
            kind={kind}
            size={Math.min(MAX_QR_SIZE, width - 2 * (spacing.margin + spacing.lg))}
          />
          <SegmentedControl
            label={t('shipments.qr.label')}
            options={kinds.map((value) => ({ value, label: t(`shipments.qr.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        </CardContent>
      </Card>
      <Timeline shipment={shipment} summary={summary} />
    </>
  );
}

function Timeline({ shipment, summary }: ShipmentProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  const isUploaded = summary.syncState === 'synced';
  const steps = shipment.events.map((event) => (
    <TimelineStep
      key={event.id}
      title={t(`shipments.events.${event.type}`)}
      detail={formatDayAndTime(getEventTime(event))}
      doneColor={EVENT_COLORS[event.type]}
    />
  ));
  return (
    <VStack role="list" gap={10} style={styles.timeline}>
      {steps}
      <TimelineStep
        title={t('shipments.events.uploaded')}
        detail={summary.syncState === 'local' ? t('shipments.events.waitingForSignal') : undefined}
        doneColor={isUploaded ? 'info' : undefined}
      />
      {shipment.status === 'issued' && <TimelineStep title={t('shipments.events.delivered')} />}
    </VStack>
  );
}

/** A step without `doneColor` has not happened yet. */
function TimelineStep({
  title,
  detail,
  doneColor,
}: {
  title: string;
  detail?: string;
  doneColor?: ColorName;
}) {
  const { t } = useTranslation();
  const doneIcon = doneColor === 'error' ? 'close-circle' : 'checkmark-circle';
  return (
    <HStack
      accessible
      role="listitem"
      aria-label={`${title}, ${detail ?? t(doneColor ? 'common.done' : 'shipments.events.pending')}`}
    >
      <Icon name={doneColor ? doneIcon : 'ellipse-outline'} color={doneColor ?? 'textSecondary'} />
      <HStack wraps gap={0} style={styles.texts}>
        <Text
          variant={doneColor ? 'bodyStrong' : 'body'}
          color={doneColor ? 'text' : 'textSecondary'}
        >
          {title}
        </Text>
        <Text variant="label" color="textSecondary">
          {detail}
        </Text>
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.xs },
  texts: { flex: 1, justifyContent: 'space-between', columnGap: spacing.sm },
});
