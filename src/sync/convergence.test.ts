import * as fc from 'fast-check';
import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';
import { isTombstone } from '@/domain/merge';
import type { IssuedShipment } from '@/domain/types';
import { scenarioArbitrary } from '@dev/sync-testing/scenario';
import {
  runSimulation,
  type SimulationOptions,
  type SimulationResult,
} from '@dev/sync-testing/simulation';
import { installFakeTimers } from '@dev/testing/fake-timers';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 50);
const TIMEOUT_PER_SEED_MS = 5000;
const VERSION_FIELDS = ['status', 'updatedAt', 'events', 'rejectedEvents'];

installFakeTimers();

function checkDocuments({ serverAccount, confirmedIssues }: SimulationResult) {
  const shipments = serverAccount.listIssuedShipments();
  expect(shipments.map(({ id }) => id).sort()).toEqual([...confirmedIssues.keys()].sort());
  expect(new Set(shipments.map(({ number }) => number)).size).toBe(shipments.length);
  expect({ freeUsed: serverAccount.profile.freeUsed }).toEqual({ freeUsed: shipments.length });

  for (const shipment of shipments) {
    const issuedContent = omit(confirmedIssues.get(shipment.id), VERSION_FIELDS);
    expect(omit(shipment, VERSION_FIELDS)).toEqual(issuedContent);
    const pdfKeys = shipment.events.flatMap((event) => [event.controlPdfKey, event.waybillPdfKey]);
    expect(pdfKeys.filter((pdfKey) => !serverAccount.pdfs.has(pdfKey))).toEqual([]);
    expect(serverAccount.shipments.get(shipment.draftId)).not.toHaveProperty('status');
    const original = shipments.find(({ id }) => id === shipment.correctsShipmentId);
    expect(original?.status).not.toBe('issued');
  }
}

/** A delivery is matched with its signature, and a change of vehicle with its unique reason. */
function checkEvents({ serverAccount, confirmedEvents }: SimulationResult) {
  for (const { shipmentId, input } of confirmedEvents) {
    const matchingEvents = serverAccount
      .listIssuedShipments()
      .filter(({ id }) => id === shipmentId)
      .flatMap(({ events, rejectedEvents }) => [...events, ...rejectedEvents])
      .filter((event) => isMatch(event, input));
    if (input.type === 'cancelled') expect(matchingEvents).not.toHaveLength(0);
    else expect(matchingEvents).toHaveLength(1);
  }
}

/** Each simulated change sets one plate to its reason, and must leave the other as it was. */
function checkPlates({ serverAccount }: SimulationResult) {
  for (const shipment of serverAccount.listIssuedShipments()) {
    let previous: Pick<IssuedShipment, 'vehiclePlate' | 'trailerPlate'> = shipment;
    for (const event of shipment.events.filter((other) => other.type === 'vehicleChanged')) {
      expect([
        [event.reason, previous.trailerPlate],
        [previous.vehiclePlate, event.reason],
      ]).toContainEqual([event.vehiclePlate, event.trailerPlate]);
      previous = event;
    }
  }
}

/** A signed form is still on its phone while the shipment is open, and on the server afterwards. */
async function checkSignedDeliveries({ serverAccount, signedDeliveries }: SimulationResult) {
  for (const { phone, shipmentId, signerName } of signedDeliveries) {
    const shipment = serverAccount.listIssuedShipments().find(({ id }) => id === shipmentId);
    const deliveries =
      shipment?.status === 'issued'
        ? [await phone.account.loadSignedDelivery(shipmentId)]
        : shipment?.rejectedEvents.filter((event) => event.type === 'delivered');
    expect(deliveries?.map((delivery) => delivery?.signature.signerName)).toContain(signerName);
  }
}

async function checkAgreement({ serverAccount, phones }: SimulationResult) {
  const shipments = [...serverAccount.shipments.values()].filter((record) => !isTombstone(record));
  const vehicles = [...serverAccount.fleet.values()].filter((record) => !isTombstone(record));
  for (const phone of phones) {
    const state = phone.getState();
    expect(state).toMatchObject({
      pendingUploadCount: 0,
      unreadableRecordCount: 0,
      usedCount: serverAccount.profile.freeUsed,
    });
    expect(new Set(state.fleet.vehicles)).toEqual(new Set(vehicles));
    expect(state.summaries).toHaveLength(shipments.length);
    for (const shipment of shipments) {
      expect(await phone.account.loadShipment(shipment.id)).toEqual(shipment);
    }
  }
  const [firstHistory, secondHistory] = phones.map((phone) =>
    phone.getState().summaries.map((summary) => omit(summary, 'hasConflict')),
  );
  expect(firstHistory).toEqual(secondHistory);
}

async function checkSeeds(seedCount: number, modifyServer?: SimulationOptions['modifyServer']) {
  const options = { advanceTime: jest.advanceTimersByTimeAsync, modifyServer };
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const result = await runSimulation(scenario, options);
    checkDocuments(result);
    checkEvents(result);
    checkPlates(result);
    for (const { actual, expected } of result.issueOutcomes) expect(actual).toBe(expected);
    expect(result.missingReplacements).toEqual([]);
    await checkSignedDeliveries(result);
    await checkAgreement(result);
  });
  for (let seed = FIRST_SEED; seed < FIRST_SEED + seedCount; seed += 1) {
    await fc.assert(property, {
      seed,
      numRuns: 1,
      plugins: [fc.unbiased()],
      // An expected failure is not worth shrinking.
      endOnFailure: modifyServer !== undefined,
    });
  }
}

test(
  'two phones lose nothing, repeat nothing and agree once the network is back',
  () => checkSeeds(SEED_COUNT),
  SEED_COUNT * TIMEOUT_PER_SEED_MS,
);

test('the property fails on a server that counts a repeated upload again', async () => {
  const check = checkSeeds(100, (account) => {
    const { writeIssuedShipment } = account;
    account.writeIssuedShipment = (upload) => {
      const isRepeated = account.shipments.has(upload.id) && upload.events.length === 1;
      writeIssuedShipment(upload);
      if (isRepeated) account.profile.freeUsed += 1;
    };
  });
  await expect(check).rejects.toHaveProperty('cause.message', expect.stringContaining('freeUsed'));
});
