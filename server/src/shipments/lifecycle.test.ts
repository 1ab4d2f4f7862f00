import { describe, expect, test } from 'vitest';
import { createShipmentClient } from '../../test/shipment-client.ts';
import {
  GOODS_LINE,
  ISSUED_AT,
  appendEvent,
  createCancellation,
  createDelivery,
  createDraft,
  createIssueEvent,
  createParty,
  createPdfKey,
  createShipment,
  createSignature,
  createVehicleChange,
} from '../../test/shipment-fixtures.ts';
import { setUpApp, setUpShipmentClient } from '../../test/suite.ts';
import { MAX_EVENTS, type IssuedShipment } from './record-schemas.ts';

const app = await setUpApp();
const client = await setUpShipmentClient(app);

type Edit = (shipment: IssuedShipment) => IssuedShipment;

describe('issuing', () => {
  test('stores the record as sent and counts it', async () => {
    const shipment = createShipment();
    expect((await client.uploadShipment(shipment)).json()).toEqual({ freeUsed: 1 });
    expect((await client.getChanges()).changes[0]).toEqual({ type: 'shipment', shipment });
  });

  test('case 15: a repeated upload changes nothing and counts once', async () => {
    const shipment = await client.storeShipment(createShipment());
    const { cursor } = await client.getChanges();
    expect((await client.uploadShipment(shipment)).json()).toEqual({ freeUsed: 1 });
    expect((await client.getChanges(cursor)).changes).toEqual([]);
  });

  test('concurrent identical uploads count once', async () => {
    const shipment = createShipment();
    const uploads = Array.from({ length: 20 }, () => client.uploadShipment(shipment));
    const bodies = (await Promise.all(uploads)).map((response) => response.json());
    expect(bodies).toEqual(Array(20).fill({ freeUsed: 1 }));
  });

  test('stores and counts each shipment past the quota, whatever its number', async () => {
    await Promise.all(Array.from({ length: 12 }, () => client.storeShipment(createShipment())));
    expect((await client.getChanges()).freeUsed).toBe(12);
  });

  test('accepts several versions in the first upload', async () => {
    const shipment = appendEvent(createShipment(), createDelivery());
    expect((await client.uploadShipment(shipment)).json()).toEqual({ freeUsed: 1 });
  });

  test("refuses another account's verifyToken", async () => {
    const otherClient = await createShipmentClient(app);
    const { verifyToken } = await otherClient.storeShipment(createShipment());
    const response = await client.uploadShipment(createShipment({ verifyToken }));
    expect([response.statusCode, response.json().code]).toEqual([409, 'verify_token_taken']);
    expect(await client.getChanges()).toMatchObject({ changes: [], freeUsed: 0 });
  });

  const emptyWeightLine = { ...GOODS_LINE, weightKg: undefined };
  const duplicateIdEvent = createIssueEvent();

  test.each<[string, Edit]>([
    ['draftId', (shipment) => ({ ...shipment, draftId: shipment.id })],
    ['timeZone', (shipment) => ({ ...shipment, timeZone: 'Europe/Atlantis' })],
    [
      'signatures',
      (shipment) => ({ ...shipment, signatures: Array(2).fill(createSignature('driver')) }),
    ],
    ['goods.1.weightKg', (shipment) => ({ ...shipment, goods: [GOODS_LINE, emptyWeightLine] })],
    ['events.0.type', (shipment) => ({ ...shipment, events: [createVehicleChange()] })],
    ['events.1.type', (shipment) => appendEvent(shipment, createIssueEvent())],
    [
      'events.1.id',
      (shipment) => ({
        ...shipment,
        events: [duplicateIdEvent, { ...createVehicleChange(), id: duplicateIdEvent.id }],
      }),
    ],
    [
      'events.1.signature.role',
      (shipment) =>
        appendEvent(shipment, { ...createDelivery(), signature: createSignature('driver') }),
    ],
  ])('answers 422 and stores nothing for an invalid %s', async (field, edit) => {
    const response = await client.uploadShipment(edit(createShipment()));
    expect(response.statusCode).toBe(422);
    expect(response.json()).toMatchObject({ code: 'invalid_record', field });
    expect(await client.getChanges()).toMatchObject({ changes: [], freeUsed: 0 });
  });

  test('law 4.7: an empty, uncleaned tank needs no weight', async () => {
    const adr = {
      englishName: 'PETROL',
      classificationCode: 'F1',
      labels: ['3'],
      tunnelCode: 'D/E',
      transportCategory: '2',
      specialProvision640: '',
      chemicalName: '',
      isWaste: false,
      isEnvironmentallyHazardous: false,
      isEmptyUncleaned: true,
      furtherEntries: '',
    };
    const shipment = createShipment({ goods: [{ ...emptyWeightLine, adr }] });
    expect((await client.uploadShipment(shipment)).statusCode).toBe(200);
  });
});

describe('later versions', () => {
  test('a vehicle change and a delivery are stored and not counted', async () => {
    const issued = await client.storeShipment(createShipment());
    const changed = await client.storeShipment(appendEvent(issued, createVehicleChange()));
    const { cursor } = await client.getChanges();
    const shipment = await client.storeShipment(appendEvent(changed, createDelivery()));
    expect(await client.getChanges(cursor)).toMatchObject({ changes: [{ shipment }], freeUsed: 1 });
  });

  async function expectConflict(stored: IssuedShipment, edit: Edit, code: string) {
    await client.storeShipment(stored);
    const changesBefore = await client.getChanges();
    const response = await client.uploadShipment(edit(stored));
    expect([response.statusCode, response.json().code]).toEqual([409, code]);
    expect(response.json().shipment).toEqual(stored);
    expect(await client.getChanges()).toEqual(changesBefore);
  }

  test.each<[string, string, Edit]>([
    [
      'an altered party',
      'content_changed',
      (stored) => ({ ...stored, sender: createParty('Otra SL') }),
    ],
    ['an added field', 'content_changed', (stored) => ({ ...stored, observations: 'Añadida' })],
    ['a removed field', 'content_changed', (stored) => ({ ...stored, trailerPlate: undefined })],
    [
      'altered content with a new event',
      'content_changed',
      (stored) => appendEvent({ ...stored, vehiclePlate: '0000 BBB' }, createDelivery()),
    ],
    [
      'a rewritten event',
      'events_diverged',
      (stored) => ({
        ...stored,
        events: stored.events.map((event) => ({ ...event, occurredAt: ISSUED_AT })),
      }),
    ],
    [
      'another PDF for a stored version',
      'events_diverged',
      (stored) => ({
        ...stored,
        events: stored.events.map((event) => ({ ...event, controlPdfKey: createPdfKey() })),
      }),
    ],
    [
      'a replay of an older prefix',
      'events_diverged',
      (stored) => ({ ...stored, events: stored.events.slice(0, 1) }),
    ],
    [
      'a status without its event',
      'status_mismatch',
      (stored) => ({ ...stored, status: 'delivered' }),
    ],
    [
      'an event without its status',
      'status_mismatch',
      (stored) => ({ ...appendEvent(stored, createCancellation()), status: 'issued' }),
    ],
  ])('%s gets 409 %s with the stored record', (_name, code, edit) =>
    expectConflict(appendEvent(createShipment(), createVehicleChange()), edit, code),
  );

  test.each([
    ['delivery after cancellation', createCancellation, createDelivery],
    ['cancellation after delivery', createDelivery, createCancellation],
    ['a vehicle change after delivery', createDelivery, createVehicleChange],
    ['a second delivery', createDelivery, createDelivery],
  ])('%s gets 409', (_name, createFinalEvent, createNextEvent) =>
    expectConflict(
      appendEvent(createShipment(), createFinalEvent()),
      (stored) => appendEvent(stored, createNextEvent()),
      'shipment_closed',
    ),
  );

  test('of a concurrent delivery and cancellation, exactly one is stored', async () => {
    const issued = await client.storeShipment(createShipment());
    const responses = await Promise.all([
      client.uploadShipment(appendEvent(issued, createDelivery())),
      client.uploadShipment(appendEvent(issued, createCancellation())),
    ]);
    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });

  test('an issued shipment cannot be deleted or become a draft', async () => {
    const shipment = await client.storeShipment(createShipment());
    const { id } = shipment;
    const updatedAt = '2999-01-01T00:00:00Z';
    const responses = [
      await client.deleteShipment(id, updatedAt),
      await client.putShipment(createDraft({ id, updatedAt })),
    ];
    for (const response of responses) {
      expect(response.statusCode).toBe(409);
      expect(response.json()).toMatchObject({ code: 'already_issued', shipment });
    }
  });

  test.each([
    `record = jsonb_set(record::jsonb, '{vehiclePlate}', '"0000 BBB"')::json`,
    `record = jsonb_set(record::jsonb, '{events}', '[]')::json`,
  ])('the database refuses SET %s', async (assignment) => {
    const { id } = await client.storeShipment(createShipment());
    const update = app.pool.query(`UPDATE shipments SET ${assignment} WHERE id = $1`, [id]);
    await expect(update).rejects.toThrow('immutable');
  });
});

describe('rejected events', () => {
  test('are merged by id and never removed or rewritten', async () => {
    const cancelled = await client.storeShipment(
      appendEvent(createShipment(), createCancellation()),
    );
    const [first, second] = [createDelivery(), createVehicleChange()];
    await client.putShipment({ ...cancelled, rejectedEvents: [first] });
    await client.putShipment({
      ...cancelled,
      rejectedEvents: [second, { ...first, hasReservations: true }],
    });
    await client.putShipment(cancelled);
    const { changes } = await client.getChanges();
    expect(changes.at(-1)?.shipment).toEqual({ ...cancelled, rejectedEvents: [first, second] });
  });

  test('cannot grow past the limit of the schema', async () => {
    const rejectedEvents = Array.from({ length: MAX_EVENTS }, createVehicleChange);
    const shipment = await client.storeShipment(createShipment({ rejectedEvents }));
    const response = await client.putShipment({ ...shipment, rejectedEvents: [createDelivery()] });
    expect([response.statusCode, response.json().field]).toEqual([422, 'rejectedEvents']);
  });
});
