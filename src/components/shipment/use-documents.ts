import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { getPdfFileName, getVersionPdfKey } from '@/domain/lifecycle';
import type { DocumentKind, IssuedShipment } from '@/domain/types';

/** Names, opens and shares a shipment's PDFs. `version` defaults to the newest. */
export function useDocuments(shipment: IssuedShipment) {
  const { t } = useTranslation();
  const router = useRouter();
  const { sharing } = useServices();
  const account = useAccount();
  const newestVersion = shipment.events.length;

  function getDocumentName(kind: DocumentKind): string {
    const isCmr = kind === 'waybill' && shipment.scope === 'international';
    return t(`shipments.documents.${isCmr ? 'cmr' : kind}`);
  }

  function openPdf(kind: DocumentKind, version = newestVersion) {
    router.push({ pathname: '/shipment/[id]/pdf', params: { id: shipment.id, kind, version } });
  }

  async function sharePdf(kind: DocumentKind, version = newestVersion) {
    const path = await account.getPdfPath(shipment.id, getVersionPdfKey(shipment, kind, version));
    await sharing.shareFile({
      path,
      fileName: getPdfFileName(shipment, kind, version),
      mimeType: 'application/pdf',
    });
  }

  return { getDocumentName, openPdf, sharePdf };
}
