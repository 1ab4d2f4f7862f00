import { InvalidRecordError, MAX_PDF_BYTES } from '@/api/schemas';
import type { Services } from '@/services';
import type { AccountStorage } from './account-storage';

/** A PDF's file name is its key, the SHA-256 of its bytes. */
export function createPdfStore(
  { files, crypto }: Pick<Services, 'files' | 'crypto'>,
  storage: AccountStorage,
) {
  const getName = (shipmentId: string, pdfKey: string) => `pdfs/${shipmentId}/${pdfKey}.pdf`;
  const getPath = (shipmentId: string, pdfKey: string) =>
    storage.getFilePath(getName(shipmentId, pdfKey));
  const hasPdf = (shipmentId: string, pdfKey: string) => files.hasFile(getPath(shipmentId, pdfKey));

  return {
    getPath,
    hasPdf,

    /** Returns undefined if the file is absent or damaged. */
    async readPdf(shipmentId: string, pdfKey: string): Promise<Uint8Array | undefined> {
      if (!(await hasPdf(shipmentId, pdfKey))) return undefined;
      const bytes = await files.readFile(getPath(shipmentId, pdfKey));
      return (await crypto.hashSha256(bytes)) === pdfKey ? bytes : undefined;
    },

    /** Returns the key. */
    async writePdf(shipmentId: string, bytes: Uint8Array, expectedKey?: string): Promise<string> {
      if (bytes.byteLength > MAX_PDF_BYTES) {
        const message = `The PDF has ${bytes.byteLength} bytes; the limit is ${MAX_PDF_BYTES}`;
        throw new InvalidRecordError('pdf_too_large', message);
      }
      const pdfKey = await crypto.hashSha256(bytes);
      if (expectedKey && pdfKey !== expectedKey) {
        throw new Error(`The PDF's SHA-256 is ${pdfKey}; expected ${expectedKey}`);
      }
      await storage.writeFile(getName(shipmentId, pdfKey), bytes);
      return pdfKey;
    },

    deletePdfs: (shipmentId: string) => files.deletePath(storage.getFilePath(`pdfs/${shipmentId}`)),
  };
}
