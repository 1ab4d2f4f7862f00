import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { Screen, ScreenHeader } from '@/components/Screen';
import { PdfView } from '@/components/shipment/PdfView';
import { ShipmentLoader, type ShipmentProps } from '@/components/shipment/ShipmentLoader';
import { useDocuments } from '@/components/shipment/use-documents';
import { useServices } from '@/contexts/services';
import { getVersionPdfKey } from '@/domain/lifecycle';
import { joinParts } from '@/domain/text';
import { spacing } from '@/theme';

export function PdfScreen() {
  return <ShipmentLoader content={Pdf} />;
}

function Pdf({ shipment }: ShipmentProps) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { getDocumentName, sharePdf } = useDocuments(shipment);
  const params = useLocalSearchParams<{ kind?: string; version?: string }>();
  const kind = params.kind === 'waybill' ? 'waybill' : 'control';
  const newestVersion = shipment.events.length;
  const version = shipment.events[Number(params.version) - 1]
    ? Number(params.version)
    : newestVersion;
  const shareVersion = () =>
    sharePdf(kind, version).catch(() => dialogs.showToast(t('shipments.share.failed')));

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={joinParts([getDocumentName(kind), shipment.number], '\n')}
        trailing={
          <IconButton
            icon="share-outline"
            label={t('shipments.actions.share')}
            onPress={shareVersion}
          />
        }
      />
      {version < newestVersion && (
        <View style={styles.banner}>
          <Banner tone="warning" title={t('shipments.documents.earlierVersion')} />
        </View>
      )}
      <View style={styles.page}>
        <PdfView shipmentId={shipment.id} pdfKey={getVersionPdfKey(shipment, kind, version)} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.margin, paddingTop: spacing.sm },
  page: { flex: 1, marginTop: spacing.sm },
});
