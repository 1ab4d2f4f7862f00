import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { renderDocuments } from '@/documents/render-documents';
import type { DocumentKind, PrintableShipment } from '@/domain/types';
import { createChromiumPrinter } from './chromium-printer';
import { extractPageTexts } from './inspect-pdf';

export type RenderedPdf = { bytes: Uint8Array; pageTexts: string[]; text: string };

/** `renderPdfs` prints each shipment object once. Call `close` after the last test. */
export function createTestRenderer() {
  const printer = createChromiumPrinter();
  const renderPdfs = memoize(
    async (shipment: PrintableShipment): Promise<Record<DocumentKind, RenderedPdf>> =>
      mapValues(await renderDocuments(shipment, printer), (bytes) => {
        const pageTexts = extractPageTexts(bytes);
        return { bytes, pageTexts, text: pageTexts.join(' ') };
      }),
  );
  return { renderPdfs, close: printer.close };
}
