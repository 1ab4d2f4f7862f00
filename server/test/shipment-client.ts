import type { FastifyInstance, InjectOptions } from 'fastify';
import type { FleetRecord } from '../src/fleet/record-schemas.ts';
import type { DraftShipment, IssuedShipment } from '../src/shipments/record-schemas.ts';
import { createTestUser } from './app.ts';
import { getPdf } from './shipment-fixtures.ts';

export type Change = {
  type: string;
  shipment?: DraftShipment | IssuedShipment;
  record?: FleetRecord;
  id?: string;
  updatedAt?: string;
};

export type ChangesPage = { changes: Change[]; cursor: string; hasMore: boolean; freeUsed: number };

/** Creates an account, and returns the requests that its phone makes. */
export async function createShipmentClient(app: FastifyInstance) {
  const user = await createTestUser(app);

  function sendRequest(options: InjectOptions) {
    return app.inject({ ...options, headers: { ...user.headers, ...options.headers } });
  }

  function putShipment<Shipment extends { id: string }>(shipment: Shipment) {
    return sendRequest({ method: 'PUT', url: `/shipments/${shipment.id}`, body: shipment });
  }

  function putPdf(shipmentId: string, body: Buffer) {
    const headers = { 'content-type': 'application/pdf' };
    return sendRequest({ method: 'PUT', url: `/shipments/${shipmentId}/pdf`, headers, body });
  }

  /** Uploads the PDFs of every version and then the record, and returns the last response. */
  async function uploadShipment(shipment: IssuedShipment) {
    for (const event of shipment.events) {
      await putPdf(shipment.id, getPdf(event.controlPdfKey));
      await putPdf(shipment.id, getPdf(event.waybillPdfKey));
    }
    return putShipment(shipment);
  }

  /** Uploads a shipment that a test needs as its starting state. */
  async function storeShipment(shipment: IssuedShipment): Promise<IssuedShipment> {
    const { statusCode, body } = await uploadShipment(shipment);
    if (statusCode !== 200) throw new Error(`The upload got status ${statusCode}: ${body}`);
    return shipment;
  }

  return {
    ...user,
    sendRequest,
    putShipment,
    putPdf,
    uploadShipment,
    storeShipment,
    deleteShipment: (id: string, updatedAt: string) =>
      sendRequest({ method: 'DELETE', url: `/shipments/${id}`, query: { updatedAt } }),
    downloadPdf: (shipmentId: string, pdfKey: string) =>
      sendRequest({ url: `/shipments/${shipmentId}/pdf/${pdfKey}` }),
    putFleetRecord: <Body extends { id: string }>(body: Body) =>
      sendRequest({ method: 'PUT', url: `/fleet/${body.id}`, body }),
    deleteFleetRecord: (id: string, updatedAt: string) =>
      sendRequest({ method: 'DELETE', url: `/fleet/${id}`, query: { updatedAt } }),
    requestNumberBlock: (body: { deviceId: string; year: number; blockIndex: number }) =>
      sendRequest({ method: 'POST', url: '/number-blocks', body }),
    getChanges: async (cursor = '') =>
      (await sendRequest({ url: '/changes', query: { cursor } })).json<ChangesPage>(),
  };
}

export type ShipmentClient = Awaited<ReturnType<typeof createShipmentClient>>;
