import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { StatusBadge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { FadeIn } from '@/components/FadeIn';
import { FormScrollView } from '@/components/FormScrollView';
import { Screen, ScreenFooter, useGoBack } from '@/components/Screen';
import { SegmentedControl } from '@/components/Selectors';
import { ShipmentLoader, type ShipmentProps } from '@/components/shipment/ShipmentLoader';
import { SyncBanner } from '@/components/shipment/SyncBanner';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/use-large-text';
import { useAccount } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { formatRoute } from '@/domain/history';
import { spacing } from '@/theme';
import { ActionsSheet } from './ActionsSheet';
import { DetailsTab } from './DetailsTab';
import { DocumentsTab } from './DocumentsTab';
import { QrTab } from './QrTab';
import { ShareSheet } from './ShareSheet';

const TAB_NAMES = ['qr', 'documents', 'details'] as const;
const MIN_WIDTH_FOR_FOOTER_ICONS = 385;

export function ShipmentDetailScreen() {
  return <ShipmentLoader content={ShipmentDetail} />;
}

function ShipmentDetail({ shipment, summary }: ShipmentProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const [tab, setTab] = useState<(typeof TAB_NAMES)[number]>('qr');
  const [openSheet, setOpenSheet] = useState<'actions' | 'share'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDTH_FOR_FOOTER_ICONS;
  const hasLargeText = useHasLargeText();
  const isOnRoad = shipment.status === 'issued';
  const shareAction = { label: t('shipments.actions.share'), onPress: () => setOpenSheet('share') };

  return (
    <Screen>
      <HStack style={styles.header}>
        <IconButton icon="close" label={t('common.close')} onPress={goBack} />
        <VStack gap={2} style={styles.verdict}>
          <StatusBadge status={shipment.status} />
          <Text variant="title" isCentered>
            {shipment.number}
          </Text>
        </VStack>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('shipments.actions.more')}
          onPress={() => setOpenSheet('actions')}
        />
      </HStack>
      <View style={styles.fill}>
        <FormScrollView>
          <Text color="textSecondary" isCentered style={styles.route}>
            {formatRoute(shipment.origin.town, shipment.destination.town)}
          </Text>
          {summary.hasConflict && <ConflictBanner shipment={shipment} />}
          <SyncBanner summary={summary} />
          <SegmentedControl
            label={t('shipments.tabs.label')}
            options={TAB_NAMES.map((value) => ({ value, label: t(`shipments.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          <FadeIn key={tab} style={styles.tab}>
            {tab === 'qr' && <QrTab shipment={shipment} summary={summary} />}
            {tab === 'documents' && <DocumentsTab shipment={shipment} />}
            {tab === 'details' && <DetailsTab shipment={shipment} />}
          </FadeIn>
        </FormScrollView>
      </View>
      <ScreenFooter>
        {hasLargeText ? (
          <IconButton icon="share-outline" {...shareAction} style={styles.shareIcon} />
        ) : (
          <Button
            variant="secondary"
            icon={isWide ? 'share-outline' : undefined}
            {...shareAction}
          />
        )}
        {isOnRoad ? (
          <Button
            label={t('shipments.actions.deliver')}
            onPress={() => router.push(`/shipment/${shipment.id}/delivery`)}
            style={styles.fill}
          />
        ) : (
          <Button
            icon={isWide ? 'copy-outline' : undefined}
            label={t('shipments.actions.duplicate')}
            onPress={() => router.replace(`/wizard/new?duplicateOf=${shipment.id}`)}
            style={styles.fill}
          />
        )}
      </ScreenFooter>
      <ActionsSheet shipment={shipment} isOpen={openSheet === 'actions'} onClose={closeSheet} />
      <ShareSheet
        shipment={shipment}
        summary={summary}
        isOpen={openSheet === 'share'}
        onClose={closeSheet}
      />
    </Screen>
  );
}

function ConflictBanner({ shipment }: Pick<ShipmentProps, 'shipment'>) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const account = useAccount();
  const dismissConflict = () =>
    account.dismissConflict(shipment.id).catch(() => dialogs.showToast(t('common.saveFailed')));
  return (
    <Banner
      tone="warning"
      title={t('shipments.sync.conflict')}
      message={t('shipments.sync.conflictMessage', {
        status: t(`common.status.${shipment.status}`),
      })}
      action={{ label: t('shipments.sync.dismiss'), onPress: dismissConflict }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { alignItems: 'flex-start', paddingHorizontal: spacing.margin, paddingTop: spacing.md },
  verdict: { flex: 1, alignItems: 'center', paddingTop: spacing.md },
  route: { marginTop: -spacing.sm },
  tab: { gap: spacing.lg },
  shareIcon: { alignSelf: 'center' },
});
