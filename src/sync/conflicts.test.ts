import { getCurrentPlates } from '@/domain/lifecycle';
import type { EventInput } from '@/domain/types';
import { HttpError } from '@dev/memory-server';
import { samples } from '@dev/samples';
import { createSharedShipment, createTwoPhones } from '@dev/sync-testing/fixture';
import { createDelivery, createTestDraft, createTestId } from '@dev/sync-testing/records';
import { installFakeTimers } from '@dev/testing/fake-timers';

installFakeTimers();

describe('two changes of vehicle', () => {
  const issuedPlates = getCurrentPlates(samples.national);
  type Plates = Partial<typeof issuedPlates>;

  function createChange(plates: Plates): EventInput {
    return { type: 'vehicleChanged', ...issuedPlates, ...plates, reason: 'Avería' };
  }

  async function mergeChanges(firstPlates: Plates, ...secondPlates: Plates[]) {
    const { first, second, syncBoth, id, serverAccount } = await createSharedShipment();
    await first.account.appendEvent(id, createChange(firstPlates));
    for (const plates of secondPlates) await second.account.appendEvent(id, createChange(plates));
    await syncBoth();
    const shipment = serverAccount.listIssuedShipments()[0]!;
    return {
      ...getCurrentPlates(shipment),
      version: shipment.events.length,
      hasConflict: second.getSummary(id)?.hasConflict,
    };
  }

  test.each(['R 1 BBB', undefined])(
    'a new tractor and the trailer %s both stay',
    async (trailerPlate) => {
      expect(await mergeChanges({ vehiclePlate: '1 AAA' }, { trailerPlate })).toEqual({
        vehiclePlate: '1 AAA',
        trailerPlate,
        version: 3,
        hasConflict: false,
      });
    },
  );

  test("a phone's successive changes are no conflict with each other", async () => {
    const trailerChanges = [{ trailerPlate: 'R 1 BBB' }, { trailerPlate: 'R 2 BBB' }];
    expect(await mergeChanges({ vehiclePlate: '1 AAA' }, ...trailerChanges)).toEqual({
      vehiclePlate: '1 AAA',
      trailerPlate: 'R 2 BBB',
      version: 4,
      hasConflict: false,
    });
  });

  test('different values of one plate are reported, and the second upload is in force', async () => {
    expect(await mergeChanges({ vehiclePlate: '1 AAA' }, { vehiclePlate: '2 AAA' })).toMatchObject({
      vehiclePlate: '2 AAA',
      hasConflict: true,
    });
  });

  test('the same change adds no version', async () => {
    expect(await mergeChanges({ vehiclePlate: '1 AAA' }, { vehiclePlate: '1 AAA' })).toMatchObject({
      version: 2,
      hasConflict: false,
    });
  });
});

describe('a draft that the other phone issued', () => {
  const draftId = createTestId(1);
  const edit = { observations: 'Edited' };

  async function createIssuedDraft() {
    const fixture = await createTwoPhones();
    await fixture.first.account.saveDraft(createTestDraft(draftId));
    await fixture.syncBoth();
    fixture.second.services.network.setConnected(false);
    const earlierIssue = await fixture.first.issueShipment({ draftId });
    await jest.advanceTimersByTimeAsync(1000);
    return { ...fixture, earlierIssue };
  }

  test('different content becomes one document of its own, and leaves no draft', async () => {
    const { second, syncBoth, earlierIssue, serverAccount } = await createIssuedDraft();
    await syncBoth();
    await second.account.saveDraft(createTestDraft(draftId, edit));
    const shipment = await second.issueShipment({ draftId, ...edit });
    expect(await second.issueShipment({ draftId, ...edit })).toEqual(shipment);
    await syncBoth();
    expect(serverAccount.listIssuedShipments()).toMatchObject([earlierIssue, edit]);
    expect(second.getState().summaries).toHaveLength(2);
  });

  test('the same content returns the earlier issue, and leaves no draft', async () => {
    const { second, syncBoth, earlierIssue } = await createIssuedDraft();
    await syncBoth();
    await second.account.saveDraft(createTestDraft(draftId, { draftStep: 4 }));
    expect(await second.issueShipment({ draftId })).toEqual(earlierIssue);
    expect(second.getState().summaries).toMatchObject([{ id: earlierIssue.id }]);
  });

  test('successive edits are saved as one new draft', async () => {
    const { first, second, syncBoth } = await createIssuedDraft();
    await syncBoth();
    await second.account.saveDraft(createTestDraft(draftId, { draftStep: 2 }));
    await second.account.saveDraft(createTestDraft(draftId, edit));
    await syncBoth();
    const drafts = first.getState().summaries.filter(({ status }) => status === 'draft');
    expect(drafts).toHaveLength(1);
    expect(await first.account.loadShipment(drafts[0]!.id)).toMatchObject(edit);
  });

  test.each(['GET /changes', 'PUT /shipments/{id}'] as const)(
    'a later offline edit becomes a new draft while %s fails',
    async (route) => {
      const { second, syncBoth } = await createIssuedDraft();
      await second.account.saveDraft(createTestDraft(draftId, edit));
      second.faults.setFault(route, { type: 'dropRequest' });
      await syncBoth();
      const drafts = second.getState().summaries.filter(({ status }) => status === 'draft');
      expect(drafts).toHaveLength(1);
      expect(drafts[0]!.id).not.toBe(draftId);
      expect(await second.account.loadShipment(drafts[0]!.id)).toMatchObject(edit);
    },
  );
});

describe('a delivery after the cancellation has arrived', () => {
  const delivery = createDelivery();
  const { deliveredAt, signature, hasReservations } = delivery;
  const signedForm = { deliveredAt, signature, hasReservations, note: '' };

  test('it is uploaded as a rejected event and reported', async () => {
    const { first, second, syncBoth, id, serverAccount } = await createSharedShipment();
    await first.account.appendEvent(id, { type: 'cancelled' });
    await syncBoth();
    await second.account.appendEvent(id, delivery);
    await syncBoth();
    expect(serverAccount.shipments.get(id)).toMatchObject({ rejectedEvents: [delivery] });
    expect(second.getSummary(id)).toMatchObject({ status: 'cancelled', hasConflict: true });
  });

  test('a stored form is uploaded once, whether or not the user confirms it', async () => {
    const { first, second, syncBoth, id, serverAccount } = await createSharedShipment();
    await second.account.saveSignedDelivery(id, signedForm);
    await second.restart();
    await first.account.appendEvent(id, { type: 'cancelled' });
    await syncBoth();
    expect(serverAccount.shipments.get(id)).toMatchObject({ rejectedEvents: [delivery] });
    await second.account.appendEvent(id, delivery);
    expect(await second.account.loadShipment(id)).toMatchObject({ rejectedEvents: [delivery] });
  });
});

test('the original stays valid on the server until its correction is uploaded', async () => {
  const { first, id, serverAccount, syncBoth } = await createSharedShipment();
  await first.issueShipment({ correctsShipmentId: id });
  const { writeIssuedShipment } = serverAccount;
  serverAccount.writeIssuedShipment = (upload) => {
    if (upload.correctsShipmentId) throw new HttpError(500, 'internal_error');
    writeIssuedShipment(upload);
  };
  await syncBoth();
  expect(serverAccount.listIssuedShipments()).toMatchObject([{ id, status: 'issued' }]);

  serverAccount.writeIssuedShipment = writeIssuedShipment;
  await syncBoth();
  expect(serverAccount.listIssuedShipments()).toMatchObject([
    { id, status: 'cancelled' },
    { status: 'issued' },
  ]);
});
