import type { SyncApi } from '@/api/sync-api';
import { renderDocuments } from '@/documents/render-documents';
import type { FleetRecord, IssuedShipment, Shipment } from '@/domain/types';
import type { Printer } from '@/services';
import { createBlankPdf } from '../memory-services';
import { sampleFleet } from './sample-fleet';

export type Seed<Value extends Shipment = Shipment> = {
  /** Defaults to `sampleFleet`. With no carrier the app opens profile setup. */
  fleet?: FleetRecord[];
  shipments?: Value[];
};

async function uploadPdfs(api: SyncApi, shipment: IssuedShipment, printer?: Printer) {
  const events: IssuedShipment['events'] = [];
  for (const event of shipment.events) {
    const { control, waybill } = printer
      ? await renderDocuments({ ...shipment, events: [...events, event] }, printer)
      : {
          control: createBlankPdf(`control ${shipment.id} ${event.id}`),
          waybill: createBlankPdf(`waybill ${shipment.id} ${event.id}`),
        };
    const controlPdfKey = await api.putPdf(shipment.id, control);
    const waybillPdfKey = await api.putPdf(shipment.id, waybill);
    events.push({ ...event, controlPdfKey, waybillPdfKey });
  }
  return events;
}

/**
 * Fills an account through the API, as another phone would, and returns the stored shipments.
 * Without a `printer` their PDFs are blank pages.
 */
export async function seedAccount<Value extends Shipment>(
  api: SyncApi,
  { fleet = sampleFleet, shipments = [] }: Seed<Value>,
  printer?: Printer,
): Promise<Value[]> {
  const { publicUrl } = await api.getProfile();
  for (const record of fleet) await api.putFleetRecord(record);

  const storedShipments: Value[] = [];
  for (const source of shipments) {
    const shipment =
      source.status === 'draft'
        ? source
        : {
            ...source,
            publicUrl,
            events: await uploadPdfs(api, { ...source, publicUrl }, printer),
          };
    const { status } = await api.putShipment(shipment);
    if (status !== 'stored') throw new Error(`Shipment ${shipment.id} conflicts with a stored one`);
    storedShipments.push(shipment);
  }
  return storedShipments;
}
