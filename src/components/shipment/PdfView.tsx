import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useAccount } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { EmptyState, LoadingState } from '../EmptyState';

/** Fills its parent with a shipment's PDF, which it downloads if this phone lacks it. */
export function PdfView({ shipmentId, pdfKey }: { shipmentId: string; pdfKey: string }) {
  const { t } = useTranslation();
  const { PdfViewer } = useServices().views;
  const account = useAccount();
  const pathQuery = useQuery({
    queryKey: ['pdfPath', shipmentId, pdfKey],
    queryFn: () => account.getPdfPath(shipmentId, pdfKey),
    retry: false,
  });

  if (pathQuery.data) return <PdfViewer key={pathQuery.data} path={pathQuery.data} />;
  if (pathQuery.isFetching) return <LoadingState message={t('shipments.documents.loading')} />;
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon="cloud-download-outline"
        title={t('shipments.documents.unavailableTitle')}
        message={t('shipments.documents.unavailableMessage')}
        action={{ label: t('common.retry'), onPress: pathQuery.refetch }}
      />
    </ScrollView>
  );
}
