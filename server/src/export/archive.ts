import { Readable } from 'node:stream';
import { makeZip } from 'client-zip';
import type { Pool } from 'pg';
import { formatPdfFileName, getPdfKey } from '../shared-domain/documents.ts';
import type { Language } from '../schemas.ts';
import { findPdf } from '../shipments/pdfs.ts';
import type { IssuedShipment } from '../shipments/record-schemas.ts';
import { formatHeaderRow, formatShipmentRow } from './csv.ts';
import { exportText, type ExportText } from './text.ts';

export const EXPORT_PAGE_SIZE = 25;

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

type ExportRequest = { accountId: string; from: string; to: string; language: Language };
type ShipmentRow = { issuedOn: string; number: string; id: string; record: IssuedShipment };

/** Pages by key and not with a cursor, so that no connection is held between pages. */
async function* readShipments(pool: Pool, { accountId, from, to }: ExportRequest) {
  let lastKey = { issuedOn: from, number: '', id: NIL_UUID };
  for (;;) {
    const { rows } = await pool.query<ShipmentRow>(
      `SELECT to_char(issued_on, 'YYYY-MM-DD') AS "issuedOn", number, id, record FROM shipments
       WHERE account_id = $1 AND (issued_on, number, id) > ($2, $3, $4) AND issued_on <= $5
       ORDER BY issued_on, number, id LIMIT $6`,
      [accountId, lastKey.issuedOn, lastKey.number, lastKey.id, to, EXPORT_PAGE_SIZE],
    );
    for (const row of rows) {
      lastKey = row;
      yield row.record;
    }
    if (rows.length < EXPORT_PAGE_SIZE) return;
  }
}

/** Lists both PDFs of every version. `label` is the shipment's part of the file names. */
function listPdfs({ events, scope }: IssuedShipment, label: string, text: ExportText) {
  return events.flatMap((event, index) => {
    const isNewest = index === events.length - 1;
    return (['control', 'waybill'] as const).map((kind) => {
      const fileName = formatPdfFileName({
        kind,
        number: label,
        isInternational: scope === 'international',
        supersededVersion: isNewest ? undefined : index + 1,
        nationalWaybillTitle: text.waybill,
      });
      return {
        name: isNewest ? fileName : `${text.earlierVersions}/${fileName}`,
        pdfKey: getPdfKey(event, kind),
        lastModified: new Date(event.occurredAt),
      };
    });
  });
}

async function* readEntries(pool: Pool, request: ExportRequest) {
  const { accountId, language } = request;
  const text = exportText[language];
  const csvRows = [formatHeaderRow(text)];
  // The server never refuses a document for its number, so a number can repeat.
  const countsByNumber = new Map<string, number>();

  for await (const shipment of readShipments(pool, request)) {
    const { id: shipmentId, number } = shipment;
    const occurrence = (countsByNumber.get(number) ?? 0) + 1;
    countsByNumber.set(number, occurrence);
    const label = occurrence === 1 ? number : `${number} (${occurrence})`;
    for (const { pdfKey, ...metadata } of listPdfs(shipment, label, text)) {
      const input = await findPdf(pool, { accountId, shipmentId, pdfKey });
      if (!input) throw new Error(`Shipment ${shipmentId} lacks its PDF ${pdfKey}`);
      yield { ...metadata, input };
    }
    csvRows.push(formatShipmentRow(shipment, text));
  }
  // The CSV comes last, so that it lists exactly the versions in the archive.
  yield { name: text.csvFileName, input: csvRows.join('') };
}

/** Returns a ZIP stream that reads the next PDF only when the consumer asks for more. */
export function createExportStream(pool: Pool, request: ExportRequest): Readable {
  return Readable.from(makeZip(readEntries(pool, request)), { objectMode: false });
}
