import { hash, randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createShipmentClient } from '../../test/shipment-client.ts';
import {
  appendEvent,
  createDelivery,
  createIssueEvent,
  createPdf,
  createPdfKey,
  createShipment,
  getPdf,
} from '../../test/shipment-fixtures.ts';
import { setUpApp, setUpShipmentClient } from '../../test/suite.ts';
import { MAX_PDF_BYTES } from '../shared-domain/limits.ts';
import { MAX_UNREFERENCED_PDF_BYTES, MAX_UNREFERENCED_PDF_COUNT } from './pdfs.ts';

const app = await setUpApp();
const client = await setUpShipmentClient(app);

describe('uploading a PDF', () => {
  test('returns its SHA-256, under which the account downloads the same bytes', async () => {
    const [id, pdf] = [randomUUID(), createPdf(60_000)];
    const { pdfRemoteKey } = (await client.putPdf(id, pdf)).json();
    const response = await client.downloadPdf(id, pdfRemoteKey);
    expect(pdfRemoteKey).toBe(hash('sha256', pdf));
    expect(response.headers['content-type']).toBe('application/pdf');
    expect(response.rawPayload.equals(pdf)).toBe(true);
  });

  test('law 1.9: accepts 5,000,000 bytes and refuses one more', async () => {
    expect((await client.putPdf(randomUUID(), createPdf(MAX_PDF_BYTES))).statusCode).toBe(200);
    expect((await client.putPdf(randomUUID(), createPdf(MAX_PDF_BYTES + 1))).statusCode).toBe(413);
  });

  test.each(['', '<html>Wi-Fi login</html>'])('refuses the body "%s"', async (body) => {
    const response = await client.putPdf(randomUUID(), Buffer.from(body));
    expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_pdf']);
  });

  test('refuses another content type', async () => {
    const url = `/shipments/${randomUUID()}/pdf`;
    expect((await client.sendRequest({ method: 'PUT', url, body: {} })).statusCode).toBe(415);
  });

  test('law 1.15: the database refuses to alter a stored file', async () => {
    const { id } = await client.storeShipment(createShipment());
    const update = app.pool.query(`UPDATE pdfs SET content = '' WHERE shipment_id = $1`, [id]);
    await expect(update).rejects.toThrow('immutable');
  });
});

describe('a record', () => {
  test('gets 422 that names the PDF it lacks, and publishes nothing', async () => {
    const issued = await client.storeShipment(createShipment());
    const { cursor } = await client.getChanges();
    const delivery = createDelivery();
    await client.putPdf(issued.id, getPdf(delivery.controlPdfKey));
    const response = await client.putShipment(appendEvent(issued, delivery));
    expect(response.statusCode).toBe(422);
    expect(response.json()).toMatchObject({ code: 'pdf_missing', field: 'events.1.waybillPdfKey' });
    expect((await client.getChanges(cursor)).changes).toEqual([]);
  });

  test("cannot name another shipment's PDFs", async () => {
    const { events } = await client.storeShipment(createShipment());
    expect((await client.putShipment(createShipment({ events }))).json().code).toBe('pdf_missing');
  });
});

describe('unreferenced PDFs', () => {
  async function insertUnreferencedPdfs(count: number, byteCount: number) {
    await app.pool.query(
      `INSERT INTO pdfs (account_id, shipment_id, sha256, content)
       SELECT $1, gen_random_uuid(), '', repeat('a', $3)::bytea FROM generate_series(1, $2)`,
      [client.accountId, count, byteCount],
    );
  }

  async function countUnreferencedPdfs() {
    const query = 'SELECT FROM pdfs WHERE account_id = $1 AND NOT is_referenced';
    return (await app.pool.query(query, [client.accountId])).rowCount;
  }

  test('are private to the account', async () => {
    const [id, pdfKey] = [randomUUID(), createPdfKey()];
    await client.putPdf(id, getPdf(pdfKey));
    const otherClient = await createShipmentClient(app);
    expect((await otherClient.downloadPdf(id, pdfKey)).statusCode).toBe(404);
  });

  test.each([
    ['files', MAX_UNREFERENCED_PDF_COUNT, 100],
    ['bytes', MAX_UNREFERENCED_PDF_BYTES / MAX_PDF_BYTES, MAX_PDF_BYTES],
  ])(
    'past the limit in %s evict the oldest, and uploads go on',
    async (_unit, count, byteCount) => {
      const event = createIssueEvent();
      const { id } = await client.storeShipment(createShipment({ events: [event] }));
      const oldestKey = createPdfKey();
      await client.putPdf(id, getPdf(oldestKey));
      await insertUnreferencedPdfs(count, byteCount);

      expect((await client.uploadShipment(createShipment())).statusCode).toBe(200);
      expect(await countUnreferencedPdfs()).toBeLessThan(count);
      expect((await client.downloadPdf(id, oldestKey)).statusCode).toBe(404);
      expect((await client.downloadPdf(id, event.controlPdfKey)).statusCode).toBe(200);
    },
  );

  test('do not include those of a rejected event', async () => {
    const shipment = await client.storeShipment(createShipment());
    const delivery = createDelivery();
    await client.putPdf(shipment.id, getPdf(delivery.waybillPdfKey));
    await client.putShipment({ ...shipment, rejectedEvents: [delivery] });
    expect(await countUnreferencedPdfs()).toBe(0);
  });
});
