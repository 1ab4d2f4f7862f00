import type { DocumentKind, PrintableShipment } from '@/domain/types';
import type { Printer } from '@/services';

/** Makes both PDFs of the shipment's last version. */
export async function renderDocuments(
  shipment: PrintableShipment,
  printer: Printer,
): Promise<Record<DocumentKind, Uint8Array>> {
  // pdf-lib, the fonts and the templates are evaluated on the first issue, not at start-up.
  const { printDocument } = await import('./print-document');
  const [control, waybill] = await Promise.all([
    printDocument(shipment, 'control', printer),
    printDocument(shipment, 'waybill', printer),
  ]);
  return { control, waybill };
}
