import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge, StatusBadge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormScrollView } from '@/components/FormScrollView';
import { UnPanel } from '@/components/Plates';
import { Screen, ScreenFooter, ScreenHeader } from '@/components/Screen';
import { CurrentPlates } from '@/components/shipment/CurrentPlates';
import { QrCode } from '@/components/shipment/QrCode';
import { ShipmentLoader, type ShipmentProps } from '@/components/shipment/ShipmentLoader';
import { useDocuments } from '@/components/shipment/use-documents';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/use-large-text';
import { useAccount } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { formatAdrLine } from '@/domain/adr/line';
import { formatRoute } from '@/domain/history';
import { getPrimaryDocumentKind, getTotalWeightKg } from '@/domain/lifecycle';
import { formatWeight } from '@/domain/number-format';
import { joinParts } from '@/domain/text';
import { formatDate } from '@/domain/time';
import { spacing } from '@/theme';

/** The inspector reads these, so they are in Spanish whatever the app's language. */
const DOCUMENT_TITLES = {
  control: 'Documento de control (DeCA)',
  waybill: 'Carta de porte internacional (CMR)',
};

const QR_HEIGHT_RATIOS = { ready: 0.45, underBanner: 0.34 };

export function InspectionScreen() {
  return <ShipmentLoader content={Inspection} />;
}

function Inspection({ shipment, summary }: ShipmentProps) {
  const { t } = useTranslation();
  const { display } = useServices();
  const account = useAccount();
  const { width, height } = useWindowDimensions();
  const { openPdf } = useDocuments(shipment);

  useFocusEffect(
    useCallback(() => {
      // The inspector is waiting, so a pending upload skips its backoff.
      void account.syncNow();
      return display.holdFullBrightness();
    }, [account, display]),
  );

  const buttonStyle = useHasLargeText() ? styles.stackedButton : styles.button;
  const isReady =
    shipment.status !== 'cancelled' && summary.uploadedVersion >= shipment.events.length;
  const maxQrSize = height * (isReady ? QR_HEIGHT_RATIOS.ready : QR_HEIGHT_RATIOS.underBanner);
  const kind = getPrimaryDocumentKind(shipment);
  const totalWeightKg = getTotalWeightKg(shipment.goods);
  const adrLines = new Set(shipment.goods.flatMap((line) => formatAdrLine(line) ?? []));
  return (
    <Screen>
      <ScreenHeader
        leading="close"
        trailing={<ReadinessBadge shipment={shipment} summary={summary} />}
      />
      <FormScrollView>
        <ReadinessBanner shipment={shipment} summary={summary} />
        <View>
          <Text variant="labelStrong" color="textSecondary" isCentered>
            {DOCUMENT_TITLES[kind]}
          </Text>
          <Text variant="largeTitle" isCentered>
            {shipment.number}
          </Text>
        </View>
        <QrCode
          shipment={shipment}
          kind={kind}
          size={Math.min(width - 2 * spacing.margin, maxQrSize)}
        />
        <CurrentPlates shipment={shipment} size="large" style={styles.plates} />
        <VStack gap={2}>
          <Text variant="heading" isCentered>
            {formatRoute(shipment.origin.town, shipment.destination.town)}
          </Text>
          <Text color="textSecondary" isCentered>
            {joinParts([
              formatDate(shipment.loadingAt, shipment.timeZone),
              totalWeightKg > 0 && formatWeight(totalWeightKg, 'es'),
            ])}
          </Text>
        </VStack>
        <VStack gap={spacing.sm} style={styles.adrLines}>
          {[...adrLines].map((line) => (
            <UnPanel key={line} text={line} />
          ))}
        </VStack>
      </FormScrollView>
      <ScreenFooter>
        <Button
          variant="secondary"
          label={t('shipments.documents.controlPdf')}
          onPress={() => openPdf('control')}
          style={buttonStyle}
        />
        <Button
          variant="secondary"
          label={t('shipments.documents.waybillPdf')}
          onPress={() => openPdf('waybill')}
          style={buttonStyle}
        />
      </ScreenFooter>
    </Screen>
  );
}

function ReadinessBadge({ shipment, summary }: ShipmentProps) {
  const { t } = useTranslation();
  if (shipment.status === 'cancelled') return <StatusBadge status="cancelled" />;
  if (summary.uploadedVersion < shipment.events.length)
    return (
      <Badge tone="warning" icon="cloud-offline" label={t('shipments.inspection.notUploaded')} />
    );
  return <Badge tone="success" icon="cloud-done" label={t('shipments.inspection.ready')} />;
}

function ReadinessBanner({ shipment, summary: { uploadedVersion } }: ShipmentProps) {
  const { t } = useTranslation();
  if (shipment.status === 'cancelled') {
    return (
      <Banner
        tone="error"
        title={t('shipments.inspection.cancelledTitle')}
        message={t('shipments.inspection.cancelledMessage')}
      />
    );
  }
  if (uploadedVersion >= shipment.events.length) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t(
        uploadedVersion === 0
          ? 'shipments.inspection.notUploadedTitle'
          : 'shipments.sync.outdatedLink',
      )}
      message={t('shipments.inspection.notUploadedMessage')}
    />
  );
}

const styles = StyleSheet.create({
  plates: { justifyContent: 'center' },
  adrLines: { alignItems: 'center' },
  stackedButton: { width: '100%' },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
