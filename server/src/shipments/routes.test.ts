import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createShipmentClient } from '../../test/shipment-client.ts';
import {
  GOODS_LINE,
  ISSUED_AT,
  YEAR,
  createDelivery,
  createDraft,
  createIssueEvent,
  createPdf,
  createShipment,
} from '../../test/shipment-fixtures.ts';
import { setUpApp, setUpShipmentClient } from '../../test/suite.ts';

const app = await setUpApp();
const client = await setUpShipmentClient(app);

const EARLIER = `${YEAR}-01-10T08:00:00.000Z`;
const LATER = `${YEAR}-01-10T09:00:00.000Z`;

describe('drafts', () => {
  test('come back byte for byte, with null and numeric text intact', async () => {
    const draft = createDraft({
      trailerId: null,
      observations: '007',
      specialPermitNumber: "'; --",
    });
    expect((await client.putShipment(draft)).json()).toEqual({ freeUsed: 0 });
    expect((await client.sendRequest({ url: '/changes' })).body).toContain(JSON.stringify(draft));
  });

  test('a later write replaces the stored one', async () => {
    const draft = createDraft();
    await client.putShipment(draft);
    const shipment = { ...draft, updatedAt: LATER, draftStep: 2 };
    await client.putShipment(shipment);
    expect((await client.getChanges()).changes).toEqual([{ type: 'shipment', shipment }]);
  });

  test('a repeated write succeeds and is not a change', async () => {
    const draft = createDraft();
    await client.putShipment(draft);
    const { cursor } = await client.getChanges();
    expect((await client.putShipment(draft)).statusCode).toBe(200);
    expect((await client.getChanges(cursor)).changes).toEqual([]);
  });

  test.each([
    ['an earlier time', EARLIER],
    ['the same time', ISSUED_AT],
    ['an earlier time that sorts later as text', `${YEAR}-01-10T09:30:00+01:00`],
  ])('a write or deletion with %s gets 409 with the stored draft', async (_name, updatedAt) => {
    const draft = createDraft();
    await client.putShipment(draft);
    const responses = [
      await client.putShipment({ ...draft, updatedAt, draftStep: 3 }),
      await client.deleteShipment(draft.id, updatedAt),
    ];
    for (const response of responses) {
      expect([response.statusCode, response.json().shipment]).toEqual([409, draft]);
    }
  });

  test('a deletion is idempotent and leaves a tombstone', async () => {
    const { id } = createDraft();
    await client.putShipment(createDraft({ id }));
    await client.deleteShipment(id, LATER);
    expect((await client.deleteShipment(id, LATER)).statusCode).toBe(204);
    const { changes } = await client.getChanges();
    expect(changes).toEqual([{ type: 'shipmentDeleted', id, updatedAt: LATER }]);
  });

  test('a write that arrives after its own deletion gets the tombstone', async () => {
    const draft = createDraft();
    await client.deleteShipment(draft.id, LATER);
    const response = await client.putShipment(draft);
    expect(response.statusCode).toBe(409);
    expect(response.json().tombstone).toEqual({ id: draft.id, updatedAt: LATER });
  });

  test('an edit later than the deletion restores the draft', async () => {
    const draft = createDraft();
    await client.deleteShipment(draft.id, EARLIER);
    await client.putShipment(draft);
    expect((await client.getChanges()).changes).toEqual([{ type: 'shipment', shipment: draft }]);
  });

  test('issuing deletes the draft for good', async () => {
    const draft = createDraft({ updatedAt: LATER });
    await client.putShipment(draft);
    await client.storeShipment(createShipment({ draftId: draft.id }));
    const response = await client.putShipment({ ...draft, updatedAt: '2999-01-01T00:00:00Z' });
    const tombstone = { id: draft.id, updatedAt: `${YEAR}-01-10T09:00:00.001Z` };
    expect([response.statusCode, response.json().tombstone]).toEqual([409, tombstone]);
    expect((await client.getChanges()).changes[1]).toEqual({
      type: 'shipmentDeleted',
      ...tombstone,
    });
  });

  test('two phones that issue one draft both have their shipment stored', async () => {
    const { draftId } = await client.storeShipment(createShipment());
    expect((await client.uploadShipment(createShipment({ draftId }))).json()).toEqual({
      freeUsed: 2,
    });
  });

  test("a shipment cannot take a draft's id, or name a shipment as its draft", async () => {
    const draft = createDraft();
    await client.putShipment(draft);
    const { id: draftId } = await client.storeShipment(createShipment());
    expect((await client.uploadShipment(createShipment({ id: draft.id }))).statusCode).toBe(409);
    expect((await client.uploadShipment(createShipment({ draftId }))).statusCode).toBe(422);
  });
});

describe("another account's ids", () => {
  test('answer 404 on every route and change nothing', async () => {
    const event = createIssueEvent();
    const shipment = await client.storeShipment(createShipment({ events: [event] }));
    const draft = createDraft();
    await client.putShipment(draft);
    const changesBefore = await client.getChanges();
    const otherClient = await createShipmentClient(app);

    const responses = await Promise.all([
      otherClient.putShipment(shipment),
      otherClient.putShipment({ ...draft, updatedAt: LATER }),
      otherClient.deleteShipment(shipment.id, LATER),
      otherClient.deleteShipment(draft.id, LATER),
      otherClient.putPdf(shipment.id, createPdf()),
      otherClient.downloadPdf(shipment.id, event.waybillPdfKey),
    ]);

    expect(responses.map((response) => response.statusCode)).toEqual(Array(6).fill(404));
    expect(await client.getChanges()).toEqual(changesBefore);
    expect((await otherClient.getChanges()).changes).toEqual([]);
  });

  test("as a draftId leave the owner's draft editable", async () => {
    const draft = createDraft();
    await client.putShipment(draft);
    await (await createShipmentClient(app)).storeShipment(createShipment({ draftId: draft.id }));
    expect((await client.putShipment({ ...draft, updatedAt: LATER })).statusCode).toBe(200);
  });
});

describe('invalid bodies', () => {
  test.each([
    ['status', { status: 'lost' }],
    ['number', { number: undefined }],
    ['syncState', { syncState: 'local' }],
    ['goods', { goods: Array(201).fill(GOODS_LINE) }],
    ['goods.0.weightKg', { goods: [{ ...GOODS_LINE, weightKg: '24500' }] }],
    ['price.amountEur', { price: { kind: 'amount', amountEur: -1, payer: 'sender' } }],
    ['price.payer', { price: { kind: 'separateContract', payer: 'sender' } }],
    ['events.0.signature', { events: [{ ...createDelivery(), signature: undefined }] }],
    ['observations', { observations: 'a'.repeat(2001) }],
    ['observations', { observations: 'a\u0000' }],
    ['observations', { observations: 'a\ud83d' }],
    ['observations', { observations: null }],
    ['issuedAt', { issuedAt: '2026-12-31T23:59:60Z' }],
    ['expectedDeliveryDate', { expectedDeliveryDate: '2027-02-30' }],
  ])('get 400 that names %s', async (field, overrides) => {
    const response = await client.putShipment({ ...createShipment(), ...overrides });
    expect([response.statusCode, response.json().field]).toEqual([400, field]);
  });

  test('of a draft name the field of the draft', async () => {
    const response = await client.putShipment(createDraft({ draftStep: 5 }));
    expect([response.statusCode, response.json().field]).toEqual([400, 'draftStep']);
  });

  test("with an id other than the path's get 422", async () => {
    const url = `/shipments/${randomUUID()}`;
    const response = await client.sendRequest({ method: 'PUT', url, body: createDraft() });
    expect([response.statusCode, response.json().field]).toEqual([422, 'id']);
  });

  test('over 1 MB get 413', async () => {
    const response = await client.putShipment(createDraft({ observations: 'a'.repeat(1_000_000) }));
    expect(response.statusCode).toBe(413);
  });
});
