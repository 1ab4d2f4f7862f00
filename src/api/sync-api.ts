import type { Tombstone } from '@/domain/merge';
import type { FleetRecord, Shipment } from '@/domain/types';
import {
  REQUEST_TIMEOUT_MS,
  ServerUnreachableError,
  assertSecureUrl,
  createApiClient,
  type ApiClientOptions,
} from './client';
import { matchesSchema, type ApiSchemas } from './schemas';

/** 40 kbit/s, a weak 2G connection. */
const MIN_UPLOAD_BYTES_PER_MS = 5;
const DOWNLOAD_TIMEOUT_MS = 120_000;
const TRANSIENT_CLIENT_STATUSES = [401, 408, 425, 429];

/** The server answered with an error status. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  /** Repeating the same request is not expected to help. */
  get isPermanent(): boolean {
    return this.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(this.status);
  }
}

/** A conflict carries what the server has stored. */
export type UploadResult<Value> =
  { status: 'stored'; freeUsed?: number } | { status: 'conflict'; remote: Value | Tombstone };

type CallResult = { data?: unknown; error?: unknown; response: Response };
type ErrorBody = { code?: unknown; message?: unknown } | null | undefined;

function createResponseError({ error, response: { status } }: CallResult): Error {
  const { code, message } = (error as ErrorBody) ?? {};
  return typeof code === 'string'
    ? new ApiError(status, code, String(message))
    : new ServerUnreachableError(`The response with status ${status} does not match the API`);
}

function readBody<Name extends keyof ApiSchemas>(name: Name, result: CallResult): ApiSchemas[Name] {
  if (matchesSchema(name, result.data)) return result.data;
  throw createResponseError(result);
}

function readShipmentResult(result: CallResult): UploadResult<Shipment> {
  if (result.response.status === 409 && matchesSchema('ShipmentConflict', result.error)) {
    const remote = result.error.shipment ?? result.error.tombstone;
    if (remote) return { status: 'conflict', remote };
  }
  if (result.response.status === 204) return { status: 'stored' };
  return { status: 'stored', freeUsed: readBody('ShipmentAcknowledgement', result).freeUsed };
}

function readFleetResult(result: CallResult): UploadResult<FleetRecord> {
  if (result.response.status === 409 && matchesSchema('FleetConflict', result.error)) {
    const remote = result.error.record ?? result.error.tombstone;
    if (remote) return { status: 'conflict', remote };
  }
  if (result.response.status === 204) return { status: 'stored' };
  throw createResponseError(result);
}

/** The calls of the sync protocol. Each validates its response, and rejects on any other. */
export function createSyncApi(options: ApiClientOptions, signal?: AbortSignal) {
  const getClient = (timeoutMs?: number) => createApiClient({ ...options, timeoutMs });
  const getUploadClient = (byteCount: number) =>
    getClient(REQUEST_TIMEOUT_MS + byteCount / MIN_UPLOAD_BYTES_PER_MS);

  return {
    async getProfile() {
      const profile = readBody('Profile', await getClient().GET('/me', { signal }));
      assertSecureUrl('publicUrl', profile.publicUrl, options.services.config);
      return profile;
    },

    async getChanges(cursor: string) {
      const request = { params: { query: { cursor } }, signal };
      return readBody('ChangePage', await getClient(DOWNLOAD_TIMEOUT_MS).GET('/changes', request));
    },

    async reserveNumberBlock(body: { deviceId: string; year: number; blockIndex: number }) {
      return readBody('NumberBlock', await getClient().POST('/number-blocks', { body, signal }));
    },

    async putShipment(shipment: Shipment) {
      const request = { params: { path: { id: shipment.id } }, body: shipment, signal };
      const client = getUploadClient(JSON.stringify(shipment).length);
      return readShipmentResult(await client.PUT('/shipments/{id}', request));
    },

    async deleteShipment({ id, updatedAt }: Tombstone) {
      const request = { params: { path: { id }, query: { updatedAt } }, signal };
      return readShipmentResult(await getClient().DELETE('/shipments/{id}', request));
    },

    async putFleetRecord(record: FleetRecord) {
      const request = { params: { path: { id: record.id } }, body: record, signal };
      return readFleetResult(await getClient().PUT('/fleet/{id}', request));
    },

    async deleteFleetRecord({ id, updatedAt }: Tombstone) {
      const request = { params: { path: { id }, query: { updatedAt } }, signal };
      return readFleetResult(await getClient().DELETE('/fleet/{id}', request));
    },

    /** Returns the SHA-256 of the bytes that the server stored. */
    async putPdf(shipmentId: string, bytes: Uint8Array): Promise<string> {
      const result = await getUploadClient(bytes.byteLength).PUT('/shipments/{id}/pdf', {
        params: { path: { id: shipmentId } },
        headers: { 'Content-Type': 'application/pdf' },
        // The generated types describe a binary body as a string.
        body: '',
        bodySerializer: () => bytes,
        signal,
      });
      return readBody('PdfAcknowledgement', result).pdfRemoteKey;
    },

    async getPdf(shipmentId: string, pdfRemoteKey: string): Promise<Uint8Array> {
      const result = await getClient(DOWNLOAD_TIMEOUT_MS).GET(
        '/shipments/{id}/pdf/{pdfRemoteKey}',
        { params: { path: { id: shipmentId, pdfRemoteKey } }, parseAs: 'arrayBuffer', signal },
      );
      if (!result.data) throw createResponseError(result);
      return new Uint8Array(result.data);
    },
  };
}

export type SyncApi = ReturnType<typeof createSyncApi>;
