import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import remove from 'lodash/remove';
import { getCurrentPlates } from '@/domain/lifecycle';
import { isIssuedShipment } from '@/domain/merge';
import type { EventInput, IssuedShipment, ShipmentStatus } from '@/domain/types';
import { enrollDevice } from '@/sync/enrollment';
import { applyFault } from '../faults';
import { createMemoryServer, type ServerAccount } from '../memory-server';
import { createMemoryCrypto } from '../memory-services/crypto';
import { SAMPLE_NOW } from '../sample-time';
import { createTestPhone, type TestPhone } from './phone';
import { createDelivery, createTestDraft, createTestId } from './records';
import type { Command, CommandType, Scenario } from './scenario';

/** One round meets a 401, one uploads, and two more carry a conflict's outcome to both phones. */
const FINAL_SYNC_ROUND_COUNT = 4;

export type SimulationOptions = {
  advanceTime(durationMs: number): Promise<unknown>;
  modifyServer?(account: ServerAccount): void;
};

type Process = { remainingWriteCount: number; hasCrashed: boolean; isUnauthorized: boolean };

/** Runs two phones through `scenario`, heals the network, and returns the state to check. */
export async function runSimulation(scenario: Scenario, options: SimulationOptions) {
  const server = createMemoryServer({ crypto: createMemoryCrypto('server') });
  const { account: serverAccount } = server.createAccount(undefined, { plan: 'paid' });
  options.modifyServer?.(serverAccount);
  /** What the phones confirmed to their users. */
  const confirmedIssues = new Map<string, IssuedShipment>();
  const confirmedEvents: { shipmentId: string; input: Partial<EventInput> }[] = [];
  /** The `observations` that each Issue submitted, and those of the document that it returned. */
  const issueOutcomes: { expected: string; actual?: string }[] = [];
  const signedDeliveries: { phone: TestPhone; shipmentId: string; signerName: string }[] = [];
  /** The numbers of replacements that the server lacked when their original was cancelled. */
  const missingReplacements: string[] = [];
  const { writeIssuedShipment } = serverAccount;
  serverAccount.writeIssuedShipment = (upload) => {
    writeIssuedShipment(upload);
    const event = upload.events.at(-1);
    const number = event?.type === 'cancelled' && event.replacedByNumber;
    if (number && !serverAccount.listIssuedShipments().some((other) => other.number === number)) {
      missingReplacements.push(number);
    }
  };
  const lateRequests: Request[] = [];
  let hasFaults = false;
  let requestCount = 0;

  const sendWithFaults: typeof fetch = async (input, init) => {
    requestCount += 1;
    const fault = hasFaults ? scenario.faults[requestCount % scenario.faults.length] : undefined;
    if (fault?.type !== 'late') return applyFault(fault, () => server.fetch(input, init));
    lateRequests.push(new Request(input));
    throw new TypeError('Network request timed out');
  };

  async function deliverLateRequests() {
    for (const request of lateRequests.splice(0)) await server.fetch(request);
  }

  async function createDevice(index: 0 | 1) {
    const createProcess = (): Process => ({
      remainingWriteCount: Infinity,
      hasCrashed: false,
      isUnauthorized: false,
    });
    const process = createProcess();
    const phone = await createTestPhone({
      seed: `phone ${index}`,
      token: server.createAccount().token,
      fetch: (input, init) =>
        process.hasCrashed ? Promise.reject(new Error('Crashed')) : sendWithFaults(input, init),
      onUnauthorized: () => void (process.isUnauthorized = true),
    });
    const { clock, keyValueStore, files } = phone.services;
    clock.setNow(new Date(Date.parse(SAMPLE_NOW) + scenario.clockSkewsMs[index]));

    // After a crash, no write and no request of that process has any effect.
    keyValueStore.beforeWrite = files.beforeWrite = () => {
      process.remainingWriteCount -= 1;
      process.hasCrashed ||= process.remainingWriteCount < 0;
      if (process.hasCrashed) throw new Error('Crashed');
    };

    async function restartIfNeeded() {
      if (!process.hasCrashed && !process.isUnauthorized) return;
      await phone.restart(async () => {
        const { isUnauthorized } = process;
        Object.assign(process, createProcess());
        if (!isUnauthorized) return;
        phone.token = server.createAccount().token;
        await enrollDevice(phone.services, phone.token).catch(noop);
      });
    }
    return { phone, process, restartIfNeeded };
  }

  const devices = [await createDevice(0), await createDevice(1)] as const;

  async function runCommand({ type, choice }: Command, index: number, device: (typeof devices)[0]) {
    const { phone, process } = device;
    const { account, services } = phone;
    const label = `command ${index}`;
    const recordId = createTestId(choice % 3);

    function chooseId(status: ShipmentStatus): string | undefined {
      const summaries = phone.getState().summaries.filter((summary) => summary.status === status);
      // Both phones prefer the oldest shipments, so that their events conflict.
      return summaries.at(-1 - (choice % Math.min(summaries.length, 2)))?.id;
    }

    async function issueShipment(
      draftId = services.crypto.createUuid(),
      correctsShipmentId?: string,
    ) {
      const shipment = await phone.issueShipment({
        draftId,
        correctsShipmentId,
        observations: label,
      });
      issueOutcomes.push({ expected: label, actual: shipment.observations });
      confirmedIssues.set(shipment.id, shipment);
    }

    async function appendEvent(input: EventInput, shipmentId = chooseId('issued')) {
      if (!shipmentId) return;
      await account.appendEvent(shipmentId, input);
      confirmedEvents.push({ shipmentId, input });
      // A delivery replaces the form that the same phone had stored for that shipment.
      if (input.type === 'delivered')
        remove(
          signedDeliveries,
          (other) => other.phone === phone && other.shipmentId === shipmentId,
        );
    }

    async function signDelivery() {
      const shipmentId = chooseId('issued');
      if (!shipmentId || (await account.loadSignedDelivery(shipmentId))) return;
      const { deliveredAt, signature, hasReservations } = createDelivery(label);
      await account.saveSignedDelivery(shipmentId, {
        deliveredAt,
        signature,
        hasReservations,
        note: '',
      });
      signedDeliveries.push({ phone, shipmentId, signerName: label });
    }

    /** The new plate is unique, so a plate that comes back into force is an undone change. */
    async function changePlate(field: 'vehiclePlate' | 'trailerPlate') {
      const shipmentId = chooseId('issued');
      const shipment = shipmentId ? await account.loadShipment(shipmentId) : undefined;
      if (!isIssuedShipment(shipment)) return;
      const input = { type: 'vehicleChanged', [field]: label, reason: label } as const;
      const plates = { ...getCurrentPlates(shipment), [field]: label };
      // A download between the read and the write would make the other plate stale.
      await account.stopSync();
      try {
        if (!isEqual(await account.loadShipment(shipment.id), shipment)) return;
        await account.appendEvent(shipment.id, { ...plates, ...input });
        confirmedEvents.push({ shipmentId: shipment.id, input });
      } finally {
        account.startSync();
      }
    }

    const operations: Record<CommandType, () => unknown> = {
      editDraft: () => account.saveDraft(createTestDraft(recordId, { observations: label })),
      deleteDraft: () => account.deleteDraft(recordId),
      issue: () => issueShipment(chooseId('draft')),
      issueOpenDraft: () => issueShipment(recordId),
      correct: () => issueShipment(chooseId('draft'), chooseId('issued')),
      deliver: () => appendEvent(createDelivery(label)),
      deliverAfterClosing: () => appendEvent(createDelivery(label), chooseId('cancelled')),
      signDelivery,
      changeVehicle: () => changePlate('vehiclePlate'),
      changeTrailer: () => changePlate('trailerPlate'),
      cancel: () => appendEvent({ type: 'cancelled' }),
      editFleet: () => account.saveFleetRecord({ kind: 'vehicle', id: recordId, plate: label }),
      deleteFleetRecord: () => account.deleteFleetRecord(recordId),
      sync: account.syncNow,
      toggleNetwork: () => services.network.setConnected(!services.network.isConnected),
      advanceTime: () => options.advanceTime(choice * 1000),
      revokeTokens: () => server.revokeTokens(serverAccount),
      deliverLateRequests,
      scheduleCrash: () => (process.remainingWriteCount = choice),
    };
    await operations[type]();
  }

  hasFaults = true;
  for (const [index, command] of scenario.commands.entries()) {
    const device = devices[command.isSecondPhone ? 1 : 0];
    await device.restartIfNeeded();
    await runCommand(command, index, device).catch((error: unknown) => {
      // The other phone's change can close a shipment between its choice and the event.
      if (!device.process.hasCrashed && !String(error).includes('Cannot append')) throw error;
    });
    for (let count = 0; count < command.microtaskCount; count += 1) await Promise.resolve();
  }

  hasFaults = false;
  for (const { phone, process } of devices) {
    process.remainingWriteCount = Infinity;
    phone.services.network.setConnected(true);
  }
  for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round += 1) {
    for (const { phone, restartIfNeeded } of devices) {
      await restartIfNeeded();
      await phone.syncNow();
    }
    await deliverLateRequests();
  }

  const phones = devices.map(({ phone }) => phone);
  for (const phone of phones) await phone.account.stopSync();
  return {
    serverAccount,
    phones,
    confirmedIssues,
    confirmedEvents,
    issueOutcomes,
    signedDeliveries,
    missingReplacements,
  };
}

export type SimulationResult = Awaited<ReturnType<typeof runSimulation>>;
