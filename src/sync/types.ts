import type { StoreApi } from 'zustand/vanilla';
import type {
  DraftShipment,
  EventInput,
  Fleet,
  FleetDefaults,
  FleetRecordInput,
  IssuedShipment,
  Plan,
  Shipment,
  ShipmentContent,
} from '@/domain/types';
import type { DeliveryValues } from '@/domain/shipment-events';
import type { ShipmentSummary } from '@/domain/summary';

export type AccountState = {
  accountId: string;
  email: string;
  plan: Plan;
  /** The last synced `freeUsed` plus this phone's unacknowledged issues. */
  usedCount: number;
  fleet: Fleet;
  /** Newest first. It starts with the newest rows and grows until `isHistoryLoaded`. */
  summaries: ShipmentSummary[];
  isHistoryLoaded: boolean;
  /** True until this phone has downloaded the account's changes once. */
  isRestoring: boolean;
  /** False after a request failed to reach the server or the signal was lost, until one succeeds. */
  isServerReachable: boolean;
  /** Shipments and fleet records that the server has not acknowledged. */
  pendingUploadCount: number;
  /** Stored records that failed validation. They stay in storage. */
  unreadableRecordCount: number;
  /** True after a write to the phone's storage failed, until one succeeds. */
  hasStorageFailure: boolean;
};

export type IssueResult =
  { status: 'issued'; shipment: IssuedShipment } | { status: 'quotaExceeded' };

/**
 * The signed-in account on this phone. Each write resolves once it is in local storage and never
 * waits for the upload. A failed write rejects and leaves the previous state: with a StorageError,
 * an InvalidRecordError if the server would refuse the record, or the printer's error.
 */
export type Account = {
  store: StoreApi<AccountState>;
  loadShipment(id: string): Promise<Shipment | undefined>;
  /** Returns the newest issued shipments, newest first. */
  loadRecentShipments(limit: number): Promise<IssuedShipment[]>;
  /** Sets `updatedAt`. An edit of a draft that another phone issued is saved as a new draft. */
  saveDraft(draft: DraftShipment): Promise<void>;
  deleteDraft(id: string): Promise<void>;
  /** Idempotent for equal `content`. Cancels `content.correctsShipmentId` afterwards. */
  issueShipment(content: ShipmentContent): Promise<IssueResult>;
  /**
   * Adds a version with both PDFs. Once the shipment is delivered or cancelled, a delivery goes to
   * `rejectedEvents` and any other event rejects.
   */
  appendEvent(shipmentId: string, event: EventInput): Promise<void>;
  loadSignedDelivery(shipmentId: string): Promise<Required<DeliveryValues> | undefined>;
  /** Keeps a signed form until a delivery is appended. Undefined discards it. */
  saveSignedDelivery(
    shipmentId: string,
    values: Required<DeliveryValues> | undefined,
  ): Promise<void>;
  /** Returns the PDF's relative path, downloading the file if this phone lacks it. */
  getPdfPath(shipmentId: string, pdfKey: string): Promise<string>;
  dismissConflict(shipmentId: string): Promise<void>;
  saveFleetRecord(record: FleetRecordInput): Promise<void>;
  deleteFleetRecord(id: string): Promise<void>;
  savePhoneDefaults(defaults: FleetDefaults): Promise<void>;
  /** Uploads and downloads now, whatever the retry schedule. Never rejects. */
  syncNow(): Promise<void>;
};

/** With `notErased`, the server deleted the account and the phone could not erase its copy. */
export type DeletionResult = 'done' | 'notErased' | 'invalidCode' | 'tooManyAttempts';

export type SessionState = {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** Set after a 401, until the next sign-in. The account's data is still on the phone. */
  expiredSession?: { email: string; pendingUploadCount: number };
  /** The account opened last. It stays after a sign-out, for the screens that are unmounting. */
  account?: Account;
};
