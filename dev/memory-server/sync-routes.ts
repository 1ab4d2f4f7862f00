import { InvalidRecordError, MAX_PDF_BYTES, toUploadableRecord } from '@/api/schemas';
import type { FleetRecord, Shipment } from '@/domain/types';
import type { Crypto } from '@/services';
import type { ServerAccount } from './account';
import { HttpError, createPdfResponse, readJson, type RouteContext, type Routes } from './http';

function assertValidRecord(...[name, record]: Parameters<typeof toUploadableRecord>) {
  try {
    toUploadableRecord(name, record);
  } catch (error) {
    if (!(error instanceof InvalidRecordError)) throw error;
    throw new HttpError(error.code === 'record_too_large' ? 413 : 400, error.code);
  }
}

function readTombstone({ params, query }: RouteContext) {
  return { id: params.id ?? '', updatedAt: query.get('updatedAt') ?? '' };
}

/** `getAccount` throws 401 for a request without a valid token. */
export function createSyncRoutes(
  getAccount: (request: Request) => ServerAccount,
  crypto: Crypto,
): Routes {
  return {
    async 'PUT /shipments/{id}'({ request }) {
      const account = getAccount(request);
      const shipment = await readJson<Shipment>(request);
      assertValidRecord(shipment.status === 'draft' ? 'DraftShipment' : 'IssuedShipment', shipment);
      if (shipment.status === 'draft') account.writeDraft(shipment);
      else account.writeIssuedShipment(shipment);
      return { freeUsed: account.profile.freeUsed };
    },

    'DELETE /shipments/{id}': (context) =>
      getAccount(context.request).writeDraft(readTombstone(context)),

    async 'PUT /shipments/{id}/pdf'({ request }) {
      const account = getAccount(request);
      const bytes = new Uint8Array(await request.arrayBuffer());
      if (bytes.byteLength > MAX_PDF_BYTES) throw new HttpError(413, 'pdf_too_large');
      const pdfRemoteKey = await crypto.hashSha256(bytes);
      account.pdfs.set(pdfRemoteKey, bytes);
      return { pdfRemoteKey };
    },

    'GET /shipments/{id}/pdf/{pdfRemoteKey}': ({ request, params }) =>
      createPdfResponse(getAccount(request).pdfs.get(params.pdfRemoteKey ?? '')),

    async 'PUT /fleet/{id}'({ request }) {
      const account = getAccount(request);
      const record = await readJson<FleetRecord>(request);
      assertValidRecord('FleetRecord', record);
      account.writeFleetRecord(record);
    },

    'DELETE /fleet/{id}': (context) =>
      getAccount(context.request).writeFleetRecord(readTombstone(context)),

    'GET /changes': ({ request, query }) =>
      getAccount(request).getChangePage(Number(query.get('cursor'))),

    'POST /number-blocks': async ({ request }) =>
      getAccount(request).reserveNumberBlock(await readJson(request)),
  };
}
