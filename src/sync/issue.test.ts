import { MAX_PDF_BYTES } from '@/api/schemas';
import { getCurrentPlates } from '@/domain/lifecycle';
import { samples } from '@dev/samples';
import { createGoodsLines } from '@dev/samples/variants';
import { createSyncFixture } from '@dev/sync-testing/fixture';
import {
  createContent,
  createDelivery,
  createTestDraft,
  createTestId,
  createVehicleChange,
} from '@dev/sync-testing/records';
import { installFakeTimers } from '@dev/testing/fake-timers';

installFakeTimers();

const draftId = createTestId(1);

describe('issuing', () => {
  test('offline, it stores both PDFs and a record with a number, token and URL', async () => {
    const { phone } = await createSyncFixture();
    phone.services.network.setConnected(false);
    const shipment = await phone.issueShipment();
    expect(shipment).toMatchObject({
      number: '2027-0001',
      verifyToken: expect.stringMatching(/^[\w-]{22}$/),
      publicUrl: 'https://arriero.example',
      timeZone: 'Europe/Madrid',
    });
    expect(phone.services.files.entries.size).toBe(2);
    expect(phone.getSummary(shipment.id)).toMatchObject({ syncState: 'local', uploadedVersion: 0 });
  });

  test('case 8: a double tap gives one document and one number', async () => {
    const { phone } = await createSyncFixture();
    const [first, second] = await Promise.all([
      phone.issueShipment({ draftId }),
      phone.issueShipment({ draftId }),
    ]);
    expect(second).toEqual(first);
    expect((await phone.issueShipment()).number).toBe('2027-0002');
  });

  test('a failed print leaves the draft and uses no number', async () => {
    const { phone } = await createSyncFixture();
    await phone.account.saveDraft(createTestDraft(draftId));
    phone.services.printer.error = new Error('Print failed');
    await expect(phone.issueShipment({ draftId })).rejects.toThrow('Print failed');
    expect(phone.getState()).toMatchObject({ usedCount: 0, summaries: [{ id: draftId }] });

    phone.services.printer.error = undefined;
    expect((await phone.issueShipment({ draftId })).number).toBe('2027-0001');
  });

  test('a late autosave does not bring an issued draft back', async () => {
    const { phone } = await createSyncFixture();
    await phone.account.saveDraft(createTestDraft(draftId));
    const { id } = await phone.issueShipment({ draftId });
    await phone.account.saveDraft(createTestDraft(draftId, { observations: 'Late' }));
    expect(phone.getState().summaries).toMatchObject([{ id }]);
    expect(await phone.account.loadShipment(draftId)).toBeUndefined();
  });

  test('case 11: no stored value holds a file path, and a PDF opens by a relative one', async () => {
    const { phone } = await createSyncFixture();
    const { id, events } = await phone.issueShipment();
    const path = await phone.account.getPdfPath(id, events[0]!.controlPdfKey);
    expect(path).toMatch(/^accounts\/[\w/-]+\.pdf$/);
    expect(phone.services.files.entries.has(path)).toBe(true);
    expect([...phone.services.keyValueStore.entries.values()].join()).not.toContain('.pdf');
  });

  test.each([
    ['Europe/Madrid', '2028-0001'],
    ['Atlantic/Canary', '2027-0001'],
  ])("case 12: at 23:30 UTC on New Year's Eve, %s issues %s", async (timeZone, number) => {
    const { phone } = await createSyncFixture({}, { now: '2027-12-20T10:00:00Z' });
    phone.services.network.setConnected(false);
    phone.services.clock.timeZone = timeZone;
    phone.services.clock.setNow('2027-12-31T23:30:00Z');
    expect((await phone.issueShipment()).number).toBe(number);
  });

  test('case 13: a later version keeps the values of a fleet that has since changed', async () => {
    const { phone } = await createSyncFixture();
    const { vehicleId, vehiclePlate, carrier } = samples.national;
    await phone.account.saveFleetRecord({ kind: 'vehicle', id: vehicleId, plate: vehiclePlate });
    const { id } = await phone.issueShipment();
    await phone.account.deleteFleetRecord(vehicleId);
    await phone.account.saveFleetRecord({
      ...carrier,
      kind: 'carrier',
      id: 'carrier',
      name: 'Otra',
    });
    await phone.account.appendEvent(id, createDelivery());
    expect(await phone.account.loadShipment(id)).toMatchObject({ vehiclePlate, carrier });
  });

  test('one phone counts on through its second block', async () => {
    const { phone } = await createSyncFixture({ plan: 'paid' });
    for (let count = 0; count < 25; count += 1) await phone.issueShipment();
    await phone.syncNow();
    phone.services.network.setConnected(false);
    for (let count = 0; count < 25; count += 1) await phone.issueShipment();
    expect((await phone.issueShipment()).number).toBe('2027-0051');
  });
});

describe('what the server would refuse is not stored', () => {
  const longText = 'ñ'.repeat(2000);
  const longLines = createGoodsLines(200).map((line) => ({
    ...line,
    description: longText,
    marks: longText,
  }));

  const { goods, signatures } = samples.national;

  test.each([
    ['record_too_large', { goods: longLines }],
    ['record_invalid', { observations: 'a'.repeat(2001) }],
    ['record_invalid', { observations: 'Unpaired \ud83d' }],
    ['record_invalid', { signatures: [] }],
    ['record_invalid', { signatures: [signatures[0]!, signatures[0]!] }],
    ['record_invalid', { goods: [{ ...goods[0]!, weightKg: undefined }] }],
  ])('%s', async (code, changes) => {
    const { phone } = await createSyncFixture();
    await expect(phone.issueShipment(changes)).rejects.toMatchObject({ code });
    expect(phone.getState().summaries).toEqual([]);
    expect(phone.services.printer.printedHtml).toEqual([]);
  });

  test('a time zone that is an offset', async () => {
    const { phone } = await createSyncFixture();
    phone.services.clock.timeZone = '+01:00';
    await expect(phone.issueShipment()).rejects.toThrow('#/timeZone');
  });

  test('a delivery that the driver signed', async () => {
    const { phone } = await createSyncFixture();
    const { id } = await phone.issueShipment();
    const signature = { ...createDelivery().signature, role: 'driver' } as const;
    const delivery = phone.account.appendEvent(id, { ...createDelivery(), signature });
    await expect(delivery).rejects.toThrow('#/events/1/signature/role');
  });

  test('pdf_too_large', async () => {
    const { phone } = await createSyncFixture();
    const printHtml = jest.spyOn(phone.services.printer, 'printHtml');
    printHtml.mockResolvedValueOnce(Uint8Array.of(1));
    printHtml.mockResolvedValueOnce(new Uint8Array(MAX_PDF_BYTES + 1));
    await expect(phone.issueShipment()).rejects.toMatchObject({ code: 'pdf_too_large' });
    expect(phone.getState().summaries).toEqual([]);
    expect(phone.services.files.entries.size).toBe(0);
  });

  test('an invalid draft leaves the previous one', async () => {
    const { phone } = await createSyncFixture();
    await phone.account.saveDraft(createTestDraft(draftId, { draftStep: 3 }));
    const save = phone.account.saveDraft(createTestDraft(draftId, { draftStep: 5 }));
    await expect(save).rejects.toThrow('#/draftStep');
    expect(await phone.account.loadShipment(draftId)).toMatchObject({ draftStep: 3 });
  });
});

describe('events', () => {
  test('a change of vehicle adds a version with new PDFs and uses no quota', async () => {
    const { phone, serverAccount } = await createSyncFixture();
    const { id } = await phone.issueShipment();
    await phone.account.appendEvent(id, createVehicleChange('7730 MBC'));
    await phone.syncNow();
    const [shipment] = serverAccount.listIssuedShipments();
    expect(getCurrentPlates(shipment!).vehiclePlate).toBe('7730 MBC');
    expect(serverAccount.pdfs.size).toBe(4);
    expect(phone.getState().usedCount).toBe(1);
  });

  test('a double tap changes the vehicle once', async () => {
    const { phone } = await createSyncFixture();
    const { id } = await phone.issueShipment();
    await Promise.all([1, 2].map(() => phone.account.appendEvent(id, createVehicleChange())));
    expect(await phone.account.loadShipment(id)).toHaveProperty('events.length', 2);
  });

  test('no change of vehicle follows a cancellation', async () => {
    const { phone } = await createSyncFixture();
    const { id } = await phone.issueShipment();
    await phone.account.appendEvent(id, { type: 'cancelled' });
    await expect(phone.account.appendEvent(id, createVehicleChange())).rejects.toThrow(
      'is cancelled',
    );
  });

  test('an issued shipment cannot be deleted as a draft', async () => {
    const { phone } = await createSyncFixture();
    const { id } = await phone.issueShipment();
    await expect(phone.account.deleteDraft(id)).rejects.toThrow('is not a draft');
  });
});

describe('correcting', () => {
  const cancellation = { type: 'cancelled', replacedByNumber: '2027-0002' };

  test('the original is cancelled once the correction is issued', async () => {
    const { phone } = await createSyncFixture();
    const { id } = await phone.issueShipment();
    await phone.issueShipment({ correctsShipmentId: id });
    expect(await phone.account.loadShipment(id)).toMatchObject({ events: [{}, cancellation] });
  });

  test('the original is cancelled at the next launch if the app died in between', async () => {
    const { phone } = await createSyncFixture();
    const { files, network } = phone.services;
    network.setConnected(false);
    const { id } = await phone.issueShipment();
    files.beforeWrite = (path) => {
      if (path.includes(id)) throw new Error('Crashed');
    };
    await phone.issueShipment({ correctsShipmentId: id });
    expect(phone.getSummary(id)?.status).toBe('issued');

    await phone.restart(() => (files.beforeWrite = undefined));
    await phone.syncNow();
    expect(await phone.account.loadShipment(id)).toMatchObject({ events: [{}, cancellation] });
  });

  test('the original stays valid if the correction fails to print', async () => {
    const { phone } = await createSyncFixture();
    const { id } = await phone.issueShipment();
    phone.services.printer.error = new Error('Print failed');
    await expect(phone.issueShipment({ correctsShipmentId: id })).rejects.toThrow('Print failed');
    expect(phone.getSummary(id)?.status).toBe('issued');
  });
});

describe('quota', () => {
  const quotaExceeded = { status: 'quotaExceeded' };

  test('online, the eleventh issue creates nothing', async () => {
    const { phone } = await createSyncFixture({ freeUsed: 10 });
    expect(await phone.account.issueShipment(createContent())).toEqual(quotaExceeded);
    expect(phone.getState().summaries).toEqual([]);
  });

  test('offline, one grace issue is allowed, and the server counts it after sync', async () => {
    const { phone, serverAccount } = await createSyncFixture({ freeUsed: 9 });
    phone.services.network.setConnected(false);
    await phone.issueShipment();
    await phone.issueShipment();
    await phone.restart();
    expect(await phone.account.issueShipment(createContent())).toEqual(quotaExceeded);

    phone.services.network.setConnected(true);
    await phone.syncNow();
    expect([serverAccount.profile.freeUsed, phone.getState().usedCount]).toEqual([11, 11]);
  });

  test('the grace issue is not given twice', async () => {
    const { phone } = await createSyncFixture({ freeUsed: 11 });
    phone.services.network.setConnected(false);
    expect(await phone.account.issueShipment(createContent())).toEqual(quotaExceeded);
  });

  test('a plan bought elsewhere lifts the quota at the next sync', async () => {
    const { phone, serverAccount } = await createSyncFixture({ freeUsed: 10 });
    serverAccount.profile.plan = 'paid';
    await phone.syncNow();
    expect(await phone.account.issueShipment(createContent())).toMatchObject({ status: 'issued' });
  });

  test('a delivery is recorded past the quota', async () => {
    const { phone } = await createSyncFixture({ freeUsed: 9 });
    const { id } = await phone.issueShipment();
    await phone.account.appendEvent(id, createDelivery());
    expect(phone.getSummary(id)?.status).toBe('delivered');
  });
});
