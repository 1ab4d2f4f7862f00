import isEqual from 'lodash/isEqual';
import isUndefined from 'lodash/isUndefined';
import noop from 'lodash/noop';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import { toUploadableRecord } from '@/api/schemas';
import { getStatus } from '@/domain/lifecycle';
import { getNextTimestamp } from '@/domain/merge';
import { getNextNumber } from '@/domain/numbering';
import { canIssueShipment } from '@/domain/quota';
import { getCalendarDate } from '@/domain/time';
import type { EventInput, IssuedShipment, ShipmentContent, UnprintedEvent } from '@/domain/types';
import { getIssuedShipment } from '@/storage/formats';
import type { Replica } from './replica';
import type { IssueResult } from './types';

// Every function here runs inside `replica.runExclusive`.

const VERIFY_TOKEN_BYTES = 16;
const UNPRINTED_KEYS = { controlPdfKey: '0'.repeat(64), waybillPdfKey: '0'.repeat(64) };
const GENERATED_EVENT_FIELDS = ['id', 'occurredAt', 'controlPdfKey', 'waybillPdfKey'];

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Returns `shipment` with `event` appended, once both of its PDFs are stored. */
export async function printVersion(
  replica: Replica,
  shipment: IssuedShipment,
  event: UnprintedEvent,
): Promise<IssuedShipment> {
  const { services, pdfs } = replica;
  const events = [...shipment.events, { ...event, ...UNPRINTED_KEYS }];
  // Validating first spares printing a record that cannot be stored.
  const version = toUploadableRecord('IssuedShipment', {
    ...shipment,
    status: getStatus(events),
    updatedAt: getNextTimestamp(services.clock.getNow(), shipment.updatedAt),
    events,
  });
  const documents = await replica.renderDocuments(version, services.printer);
  const pdfKeys = {
    controlPdfKey: await pdfs.writePdf(shipment.id, documents.control),
    waybillPdfKey: await pdfs.writePdf(shipment.id, documents.waybill),
  };
  return {
    ...version,
    events: version.events.map((other) =>
      other.id === event.id ? { ...other, ...pdfKeys } : other,
    ),
  };
}

export async function printVersions(
  replica: Replica,
  shipment: IssuedShipment,
  events: readonly UnprintedEvent[],
): Promise<IssuedShipment> {
  let version = shipment;
  for (const event of events) version = await printVersion(replica, version, event);
  return version;
}

export async function issueShipment(
  replica: Replica,
  content: ShipmentContent,
): Promise<IssueResult> {
  const { services, shipments, metadata } = replica;
  const issuedId = shipments.getIssuedId(content.draftId);
  const earlierIssue = issuedId && getIssuedShipment(await replica.loadEntry(issuedId));
  if (earlierIssue) return { status: 'issued', shipment: earlierIssue };
  if (!canIssueShipment(replica.createState())) return { status: 'quotaExceeded' };

  const id = services.crypto.createUuid();
  const issuedAt = services.clock.getNow().toISOString();
  const timeZone = services.clock.getTimeZone();
  const unprintedShipment: IssuedShipment = {
    ...content,
    id,
    status: 'issued',
    number: getNextNumber(replica.getNumberingState(), getCalendarDate(issuedAt, timeZone)),
    verifyToken: encodeBase64Url(services.crypto.getRandomBytes(VERIFY_TOKEN_BYTES)),
    publicUrl: metadata.getValues().publicUrl,
    timeZone,
    issuedAt,
    updatedAt: issuedAt,
    events: [],
    rejectedEvents: [],
  };
  const event = { type: 'issued', id: services.crypto.createUuid(), occurredAt: issuedAt } as const;
  const isCorrectionPending = content.correctsShipmentId !== undefined;

  let shipment: IssuedShipment;
  try {
    shipment = await printVersion(replica, unprintedShipment, event);
    await shipments.saveEntry({
      record: shipment,
      isPending: true,
      uploadedVersion: 0,
      isCorrectionPending,
    });
  } catch (error) {
    await replica.pdfs.deletePdfs(id).catch(noop);
    throw error;
  }

  // The shipment is issued whatever follows, and the sync engine retries a pending correction.
  await metadata.updateValues({ lastNumber: shipment.number }).catch(noop);
  if (isCorrectionPending) await completeCorrection(replica, id).catch(noop);
  return { status: 'issued', shipment };
}

export async function appendEvent(replica: Replica, shipmentId: string, input: EventInput) {
  const { services } = replica;
  const entry = await replica.loadEntry(shipmentId);
  const shipment = getIssuedShipment(entry);
  if (!entry || !shipment) throw new Error(`No issued shipment has shipmentId ${shipmentId}`);
  if (shipment.status !== 'issued') {
    throw new Error(`Cannot append a ${input.type} event: the status is ${shipment.status}`);
  }
  const lastEvent = shipment.events.at(-1);
  const isDoubleTap = isEqual(omit(lastEvent, GENERATED_EVENT_FIELDS), omitBy(input, isUndefined));
  if (isDoubleTap) return;

  const record = await printVersion(replica, shipment, {
    ...input,
    id: services.crypto.createUuid(),
    occurredAt: getNextTimestamp(services.clock.getNow(), lastEvent?.occurredAt),
  });
  await replica.shipments.saveEntry({ ...entry, record, isPending: true });
}

/** Cancels the shipment that the shipment `shipmentId` corrects, if it is still on the road. */
export async function completeCorrection(replica: Replica, shipmentId: string) {
  const entry = replica.shipments.getPendingEntry(shipmentId);
  const { correctsShipmentId, number } = getIssuedShipment(entry) ?? {};
  if (!entry) return;
  if (correctsShipmentId && replica.shipments.getSummary(correctsShipmentId)?.status === 'issued') {
    await appendEvent(replica, correctsShipmentId, { type: 'cancelled', replacedByNumber: number });
  }
  await replica.shipments.saveEntry({ ...entry, isCorrectionPending: false });
}
