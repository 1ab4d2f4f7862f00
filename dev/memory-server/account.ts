import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import unionBy from 'lodash/unionBy';
import type { ApiSchemas, Change, Profile } from '@/api/schemas';
import { getStatus } from '@/domain/lifecycle';
import {
  getNextTimestamp,
  isIssuedShipment,
  isLaterEdit,
  isTombstone,
  type Tombstone,
} from '@/domain/merge';
import type { NumberBlock } from '@/domain/numbering';
import type { DraftShipment, FleetRecord, IssuedShipment, Shipment } from '@/domain/types';
import { HttpError } from './http';

const PAGE_SIZE = 200;
const BLOCK_SIZE = 50;
const MUTABLE_FIELDS = ['status', 'updatedAt', 'events', 'rejectedEvents'];

/** One account's data, with the rules of the sync protocol. Tests read and write it directly. */
export function createServerAccount(profile: Profile) {
  const shipments = new Map<string, Shipment | Tombstone>();
  const fleet = new Map<string, FleetRecord | Tombstone>();
  /** By key. */
  const pdfs = new Map<string, Uint8Array>();
  const issuedDraftIds = new Set<string>();
  const numberBlocks = new Map<string, NumberBlock>();
  /** The latest change of each record, in commit order. */
  const changes = new Map<string, { changeNumber: number; change: Change }>();
  let changeCount = 0;

  function logChange(key: string, change: Change) {
    changeCount += 1;
    changes.delete(key);
    changes.set(key, { changeNumber: changeCount, change });
  }

  /** Stores a record without checking it or counting it in `freeUsed`. */
  function setShipment(record: Shipment | Tombstone) {
    shipments.set(record.id, record);
    logChange(
      `shipment/${record.id}`,
      'status' in record
        ? { type: 'shipment', shipment: record }
        : { type: 'shipmentDeleted', ...record },
    );
  }

  /** Stores a record without checking it. */
  function setFleetRecord(record: FleetRecord | Tombstone) {
    fleet.set(record.id, record);
    logChange(
      `fleet/${record.id}`,
      'kind' in record
        ? { type: 'fleetRecord', record }
        : { type: 'fleetRecordDeleted', ...record },
    );
  }

  /** Returns false for a write that changes nothing, and throws 409 for one that lost. */
  function isLastWrite(write: Tombstone, stored: Tombstone | undefined, field: string): boolean {
    if (!stored) return true;
    const isFinal = isIssuedShipment(stored) || issuedDraftIds.has(stored.id);
    if (!isFinal && isLaterEdit(write, stored)) return true;
    if (isEqual(write, stored) || (isTombstone(write) && isTombstone(stored))) return false;
    if (isTombstone(stored)) throw new HttpError(409, 'record_deleted', { tombstone: stored });
    const code = isIssuedShipment(stored) ? 'already_issued' : 'stale_write';
    throw new HttpError(409, code, { [field]: stored });
  }

  function findConflictCode(upload: IssuedShipment, stored: IssuedShipment | undefined) {
    const { events } = upload;
    if (stored && !isEqual(omit(stored, MUTABLE_FIELDS), omit(upload, MUTABLE_FIELDS))) {
      return 'content_changed';
    }
    if (stored && !isEqual(stored.events, events.slice(0, stored.events.length))) {
      return 'events_diverged';
    }
    if (events.slice(0, -1).some((event) => getStatus([event]) !== 'issued')) {
      return 'shipment_closed';
    }
    return upload.status === getStatus(events) ? undefined : 'status_mismatch';
  }

  function deleteIssuedDraft({ draftId: id, issuedAt }: IssuedShipment) {
    if (issuedDraftIds.has(id)) return;
    issuedDraftIds.add(id);
    setShipment({
      id,
      updatedAt: getNextTimestamp(new Date(issuedAt), shipments.get(id)?.updatedAt),
    });
  }

  return {
    profile,
    shipments,
    fleet,
    pdfs,
    setShipment,
    setFleetRecord,
    listIssuedShipments: () => [...shipments.values()].filter(isIssuedShipment),

    writeDraft(write: DraftShipment | Tombstone) {
      if (isLastWrite(write, shipments.get(write.id), 'shipment')) setShipment(write);
    },

    writeFleetRecord(write: FleetRecord | Tombstone) {
      if (isLastWrite(write, fleet.get(write.id), 'record')) setFleetRecord(write);
    },

    writeIssuedShipment(upload: IssuedShipment) {
      const record = shipments.get(upload.id);
      const stored = isIssuedShipment(record) ? record : undefined;
      const conflictCode = findConflictCode(upload, stored);
      if (conflictCode) throw new HttpError(409, conflictCode, { shipment: stored });
      const pdfKeys = upload.events.flatMap((event) => [event.controlPdfKey, event.waybillPdfKey]);
      if (!pdfKeys.every((pdfKey) => pdfs.has(pdfKey))) throw new HttpError(422, 'pdf_missing');

      const rejectedEvents = unionBy(stored?.rejectedEvents, upload.rejectedEvents, 'id');
      const isUnchanged =
        stored?.events.length === upload.events.length &&
        stored.rejectedEvents.length === rejectedEvents.length;
      if (isUnchanged) return;
      if (!stored) profile.freeUsed += 1;
      setShipment({ ...upload, rejectedEvents });
      deleteIssuedDraft(upload);
    },

    getChangePage(cursor: number): ApiSchemas['ChangePage'] {
      const newChanges = [...changes.values()].filter(({ changeNumber }) => changeNumber > cursor);
      const page = newChanges.slice(0, PAGE_SIZE);
      return {
        changes: page.map(({ change }) => change),
        cursor: String(page.at(-1)?.changeNumber ?? cursor),
        hasMore: newChanges.length > page.length,
        freeUsed: profile.freeUsed,
      };
    },

    reserveNumberBlock(request: { deviceId: string; year: number; blockIndex: number }) {
      const { deviceId, year, blockIndex } = request;
      const key = `${deviceId}/${year}/${blockIndex}`;
      const blockCount = [...numberBlocks.values()].filter((block) => block.year === year).length;
      const block = numberBlocks.get(key) ?? {
        year,
        firstNumber: blockCount * BLOCK_SIZE + 1,
        lastNumber: (blockCount + 1) * BLOCK_SIZE,
      };
      numberBlocks.set(key, block);
      return block;
    },
  };
}

export type ServerAccount = ReturnType<typeof createServerAccount>;
