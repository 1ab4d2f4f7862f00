import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import omit from 'lodash/omit';
import { toUploadableShipment } from '@/api/schemas';
import { getStatus } from '@/domain/lifecycle';
import { getNextTimestamp } from '@/domain/merge';
import { getNextNumber } from '@/domain/numbering';
import { canIssueShipment } from '@/domain/quota';
import { createDeliveryEvent } from '@/domain/shipment-events';
import { getCalendarDate } from '@/domain/time';
import type { EventInput, IssuedShipment, ShipmentContent, UnprintedEvent } from '@/domain/types';
import { getIssuedShipment } from '@/storage/formats';
import { resolveDraftId, resolveWritableDraftId } from './drafts';
import type { Replica } from './replica';
import type { IssueResult } from './types';

// Every function here runs inside `replica.runExclusive`.

const VERIFY_TOKEN_BYTES = 16;
const UNPRINTED_KEYS = { controlPdfKey: '0'.repeat(64), waybillPdfKey: '0'.repeat(64) };
const GENERATED_EVENT_FIELDS = ['id', 'occurredAt', 'controlPdfKey', 'waybillPdfKey'];

const GENERATED_SHIPMENT_FIELDS = [
  'id',
  'draftId',
  'status',
  'updatedAt',
  'number',
  'verifyToken',
  'publicUrl',
  'timeZone',
  'issuedAt',
  'events',
  'rejectedEvents',
];

/** Compares as stored, where an undefined property is absent. */
function hasSameInput(stored: object | undefined, input: object, generatedFields: string[]) {
  return isEqual(
    omit(stored, generatedFields),
    omit(JSON.parse(JSON.stringify(input)), generatedFields),
  );
}

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Returns `shipment` with `event` appended, once both of its PDFs are stored. */
async function printVersion(
  replica: Replica,
  shipment: IssuedShipment,
  event: UnprintedEvent,
): Promise<IssuedShipment> {
  const { services, pdfs } = replica;
  const events = [...shipment.events, { ...event, ...UNPRINTED_KEYS }];
  // Validating first spares printing a record that cannot be stored.
  const version = toUploadableShipment({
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

async function findEarlierIssue(replica: Replica, content: ShipmentContent) {
  const draftIds = [content.draftId, resolveDraftId(replica, content.draftId)];
  for (const { id, draftId } of replica.shipments.getSummaries()) {
    if (!draftId || !draftIds.includes(draftId)) continue;
    const shipment = getIssuedShipment(await replica.loadEntry(id));
    if (hasSameInput(shipment, content, GENERATED_SHIPMENT_FIELDS)) return shipment;
  }
}

export async function issueShipment(
  replica: Replica,
  content: ShipmentContent,
): Promise<IssueResult> {
  const { services, shipments, metadata } = replica;
  const earlierIssue = await findEarlierIssue(replica, content);
  if (earlierIssue) return { status: 'issued', shipment: earlierIssue };
  if (!canIssueShipment(replica.createState())) return { status: 'quotaExceeded' };

  const id = services.crypto.createUuid();
  const issuedAt = services.clock.getNow().toISOString();
  const timeZone = services.clock.getTimeZone();
  const unprintedShipment: IssuedShipment = {
    ...content,
    id,
    draftId: resolveWritableDraftId(replica, content.draftId),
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
  const isOpen = shipment.status === 'issued';
  const isDelivery = input.type === 'delivered';
  if (!isOpen && !isDelivery) {
    throw new Error(`Cannot append a ${input.type} event: the status is ${shipment.status}`);
  }
  const updatedEntry = isDelivery ? { ...entry, signedDelivery: undefined } : entry;
  const lastEvent = shipment.events.at(-1);
  const isRepeated = [lastEvent, ...(isDelivery ? shipment.rejectedEvents : [])].some((other) =>
    hasSameInput(other, input, GENERATED_EVENT_FIELDS),
  );
  if (isRepeated) return replica.shipments.saveEntry(updatedEntry);

  const event = {
    ...input,
    id: services.crypto.createUuid(),
    occurredAt: getNextTimestamp(services.clock.getNow(), lastEvent?.occurredAt),
  };
  if (isOpen) {
    const record = await printVersion(replica, shipment, event);
    return replica.shipments.saveEntry({ ...updatedEntry, record, isPending: true });
  }
  const rejectedEvents = [...shipment.rejectedEvents, { ...event, ...UNPRINTED_KEYS }];
  const record = toUploadableShipment({ ...shipment, rejectedEvents });
  await replica.shipments.saveEntry({
    ...updatedEntry,
    record,
    isPending: true,
    hasConflict: true,
  });
}

/** A closed shipment offers no delivery form, so a signed one moves to its `rejectedEvents`. */
export async function rejectSignedDelivery(replica: Replica, shipmentId: string) {
  const values = replica.shipments.getPendingEntry(shipmentId)?.signedDelivery;
  if (values) await appendEvent(replica, shipmentId, createDeliveryEvent(values));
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
