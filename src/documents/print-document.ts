import { getQrUrl, getStatus } from '@/domain/lifecycle';
import { joinParts } from '@/domain/text';
import { formatDateTime } from '@/domain/time';
import type { DocumentKind, PrintableShipment } from '@/domain/types';
import type { Printer } from '@/services';
import { renderCmrWaybill } from './cmr/cmr-waybill';
import { renderControlDocument } from './control-document';
import { finishPdf } from './finish-pdf';
import { formatStatus } from './format';
import { renderNationalWaybill } from './national-waybill';

const PDF_DATE_RESOLUTION_MS = 1000;

const TEMPLATES = {
  control: { name: 'Documento de control (DeCA)', render: renderControlDocument },
  national: { name: 'Carta de porte', render: renderNationalWaybill },
  international: { name: 'Carta de porte CMR', render: renderCmrWaybill },
};

const CANCELLATION_NOTICES = {
  national: 'ANULADO · DOCUMENTO SIN VALIDEZ',
  international: 'ANULADO · SIN VALIDEZ / CANCELLED / ANNULÉE',
};

/** Advances with every version (law 1.10), also when an event comes from a phone whose clock lags. */
function getModifiedAt({ issuedAt, events }: PrintableShipment): Date {
  const modifiedTime = events
    .slice(1)
    .reduce(
      (time, event) => Math.max(time + PDF_DATE_RESOLUTION_MS, Date.parse(event.occurredAt)),
      Date.parse(issuedAt),
    );
  return new Date(modifiedTime);
}

export async function printDocument(
  shipment: PrintableShipment,
  kind: DocumentKind,
  printer: Printer,
): Promise<Uint8Array> {
  const { name, render } = TEMPLATES[kind === 'control' ? kind : shipment.scope];
  const printedPdf = await printer.printHtml(render(shipment));

  const { timeZone, events } = shipment;
  const title = `${name} ${shipment.number} · ${formatStatus(shipment)}`;
  const createdAt = new Date(shipment.issuedAt);
  const modifiedAt = getModifiedAt(shipment);
  return finishPdf(printedPdf, {
    title,
    author: shipment.carrier.name,
    createdAt,
    modifiedAt,
    cancellationNotice:
      getStatus(events) === 'cancelled' ? CANCELLATION_NOTICES[shipment.scope] : undefined,
    footerLines: [
      title,
      joinParts([
        `Creado el ${formatDateTime(createdAt, timeZone)}`,
        events.length > 1 && `Modificado el ${formatDateTime(modifiedAt, timeZone)}`,
        `Zona horaria: ${timeZone}`,
      ]),
      `Verificación: ${encodeURI(getQrUrl(shipment, 'waybill'))}`,
    ],
  });
}
