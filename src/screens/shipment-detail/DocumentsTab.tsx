import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { Card, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { ChipGroup } from '@/components/Selectors';
import { PdfView } from '@/components/shipment/PdfView';
import { useDocuments } from '@/components/shipment/use-documents';
import { useDateFormat } from '@/components/use-date-format';
import { useColors } from '@/contexts/settings';
import { getPrimaryDocumentKind, getVersionPdfKey } from '@/domain/lifecycle';
import { joinParts } from '@/domain/text';
import type { IssuedShipment } from '@/domain/types';
import { floatingShadow, radius, spacing } from '@/theme';

const A4_ASPECT_RATIO = 210 / 297;

export function DocumentsTab({ shipment }: { shipment: IssuedShipment }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDayAndTime } = useDateFormat();
  const { getDocumentName, openPdf } = useDocuments(shipment);
  const [kind, setKind] = useState(getPrimaryDocumentKind(shipment));
  const newestVersion = shipment.events.length;

  const versionRows = shipment.events.map((event, index) => (
    <Row
      key={event.id}
      title={joinParts([
        t('shipments.documents.version', { version: index + 1 }),
        t(`shipments.events.${event.type}`),
      ])}
      subtitle={formatDayAndTime(event.occurredAt)}
      trailing={index + 1 === newestVersion && <Badge label={t('shipments.documents.current')} />}
      onPress={() => openPdf(kind, index + 1)}
    />
  ));

  return (
    <>
      <ChipGroup
        label={t('shipments.documents.label')}
        options={(['control', 'waybill'] as const).map((value) => ({
          value,
          label: getDocumentName(value),
        }))}
        value={kind}
        onChange={setKind}
      />
      <View
        style={[styles.preview, { borderColor: colors.border, backgroundColor: colors.surface }]}
      >
        <PdfView
          shipmentId={shipment.id}
          pdfKey={getVersionPdfKey(shipment, kind, newestVersion)}
        />
        <IconButton
          icon="expand"
          label={t('shipments.documents.open')}
          onPress={() => openPdf(kind)}
          style={styles.expand}
        />
      </View>
      <Section title={t('shipments.documents.versions')}>
        <Card>{versionRows.reverse()}</Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: A4_ASPECT_RATIO,
    borderWidth: 1,
    borderRadius: radius.inset,
    overflow: 'hidden',
  },
  expand: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    boxShadow: floatingShadow,
  },
});
