import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { IconCircle, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { ShipmentProps } from '@/components/shipment/ShipmentLoader';
import { useDocuments } from '@/components/shipment/use-documents';
import { useServices } from '@/contexts/services';
import { useColors } from '@/contexts/settings';
import { formatRoute } from '@/domain/history';
import { getQrUrl } from '@/domain/lifecycle';
import type { DocumentKind } from '@/domain/types';

type ShareChoice = DocumentKind | 'link';

export function ShareSheet({
  shipment,
  summary,
  ...sheet
}: ShipmentProps & { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { sharing } = useServices();
  const { getDocumentName, sharePdf } = useDocuments(shipment);

  function shareLink() {
    const route = formatRoute(shipment.origin.town, shipment.destination.town);
    return sharing.shareText(
      t('shipments.share.linkText', {
        number: shipment.number,
        route,
        url: getQrUrl(shipment, 'control'),
      }),
    );
  }

  // This sheet closes afterwards, because iOS cannot present the system's while it dismisses.
  const share = useMutation({
    mutationFn: (choice: ShareChoice) => (choice === 'link' ? shareLink() : sharePdf(choice)),
    onSuccess: sheet.onClose,
  });

  function renderChoice(choice: ShareChoice, icon: IconName, title: string, subtitle: string) {
    const isSharing = share.isPending && share.variables === choice;
    return (
      <Row
        leading={<IconCircle name={icon} />}
        title={title}
        subtitle={subtitle}
        trailing={
          isSharing && (
            <ActivityIndicator color={colors.textSecondary} aria-label={t('common.loading')} />
          )
        }
        isStrong
        hasChevron={false}
        onPress={() => share.isPending || share.mutate(choice)}
      />
    );
  }

  return (
    <Sheet {...sheet} title={t('shipments.actions.share')}>
      <Card>
        {renderChoice(
          'control',
          'document-text-outline',
          getDocumentName('control'),
          t('shipments.share.controlHint'),
        )}
        {renderChoice(
          'waybill',
          'create-outline',
          getDocumentName('waybill'),
          t('shipments.share.waybillHint'),
        )}
        {renderChoice(
          'link',
          'link',
          t('shipments.share.link'),
          t(
            summary.uploadedVersion > 0
              ? 'shipments.share.linkHint'
              : 'shipments.share.linkPendingHint',
          ),
        )}
      </Card>
      {share.isError && <Banner tone="error" title={t('shipments.share.failed')} />}
    </Sheet>
  );
}
