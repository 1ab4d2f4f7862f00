import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { fromBufferPromise } from 'yauzl';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createShipmentClient } from '../../test/shipment-client.ts';
import {
  YEAR,
  appendEvent,
  createDelivery,
  createDraft,
  createIssueEvent,
  createParty,
  createPdfKey,
  createShipment,
  getPdf,
} from '../../test/shipment-fixtures.ts';
import { setUpApp, setUpShipmentClient } from '../../test/suite.ts';
import { EXPORT_PAGE_SIZE, createExportStream } from './archive.ts';

const app = await setUpApp();
const client = await setUpShipmentClient(app);

const JANUARY = { from: `${YEAR}-01-01`, to: `${YEAR}-01-31` };

async function downloadExport(query: Record<string, string> = JANUARY) {
  const response = await client.sendRequest({ url: '/me/export', query });
  const archive = await fromBufferPromise(response.rawPayload);
  const files: Record<string, Buffer> = {};
  for await (const entry of archive.eachEntry()) {
    files[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  }
  return files;
}

async function downloadCsvRows(): Promise<Record<string, string>[]> {
  const files = await downloadExport();
  return parse(files['envios.csv'] ?? '', { bom: true, delimiter: ';', columns: true });
}

test('holds both PDFs of every version', async () => {
  const [issue, delivery] = [createIssueEvent(), createDelivery()];
  await client.storeShipment(appendEvent(createShipment({ events: [issue] }), delivery));
  expect(await downloadExport()).toEqual({
    [`DeCA ${YEAR}-0007.pdf`]: getPdf(delivery.controlPdfKey),
    [`Carta de porte ${YEAR}-0007.pdf`]: getPdf(delivery.waybillPdfKey),
    [`versiones anteriores/DeCA ${YEAR}-0007 v1.pdf`]: getPdf(issue.controlPdfKey),
    [`versiones anteriores/Carta de porte ${YEAR}-0007 v1.pdf`]: getPdf(issue.waybillPdfKey),
    'envios.csv': expect.any(Buffer),
  });
});

test('names the files in English on request', async () => {
  await client.storeShipment(createShipment({ scope: 'international' }));
  const files = await downloadExport({ ...JANUARY, language: 'en' });
  expect(Object.keys(files)).toEqual([
    `DeCA ${YEAR}-0007.pdf`,
    `CMR ${YEAR}-0007.pdf`,
    'shipments.csv',
  ]);
});

test('the CSV has a byte order mark, semicolons and CRLF', async () => {
  const files = await downloadExport();
  expect(String(files['envios.csv'])).toMatch(/^\ufeff"Número";"Estado";.*\r\n$/);
});

test('the CSV has decimal commas, local times and tax IDs that stay text', async () => {
  const shipment = createShipment({ recipient: createParty('Rossi Srl', '01234567890') });
  await client.storeShipment(appendEvent(shipment, createDelivery()));
  expect(await downloadCsvRows()).toMatchObject([
    {
      Estado: 'Entregado',
      'Fecha de entrega': `10/01/${YEAR} 13:52`,
      'Peso (kg)': '23680,5',
      'Precio (EUR)': '1640,75',
      'NIF del destinatario': 'ES 01234567890',
    },
  ]);
});

test.each([
  ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
  [' \n=SUM(A1:A9)', "'=SUM(A1:A9)"],
  ['+34 Logística', "'+34 Logística"],
  ['-Norte', "'-Norte"],
  ['@Sur', "'@Sur"],
  ['Pérez; "Hijos"\n=1', 'Pérez; "Hijos"\n=1'],
])('case 26: the party %j stays text in one cell', async (name, expected) => {
  await client.storeShipment(createShipment({ sender: createParty(name) }));
  expect(await downloadCsvRows()).toMatchObject([{ Remitente: expected }]);
});

test("selects by the date of issue in the shipment's time zone, both ends included", async () => {
  const issueTimes = [
    `${YEAR - 1}-12-31T22:59`,
    `${YEAR - 1}-12-31T23:00`,
    `${YEAR}-01-31T22:59`,
    `${YEAR}-01-31T23:00`,
  ];
  for (const time of issueTimes)
    await client.storeShipment(createShipment({ issuedAt: `${time}:00Z` }));
  const rows = await downloadCsvRows();
  expect(rows.map((row) => row['Fecha de emisión'])).toEqual([
    `01/01/${YEAR} 00:00`,
    `31/01/${YEAR} 23:59`,
  ]);
});

test("leaves out drafts and other accounts' shipments", async () => {
  await client.putShipment(createDraft());
  await (await createShipmentClient(app)).storeShipment(createShipment());
  expect(await downloadCsvRows()).toEqual([]);
});

test('lists each shipment once across pages, with distinct names for a repeated number', async () => {
  const shipmentCount = EXPORT_PAGE_SIZE + 1;
  await Promise.all(
    Array.from({ length: shipmentCount }, () => client.storeShipment(createShipment())),
  );
  expect(Object.keys(await downloadExport())).toHaveLength(shipmentCount * 2 + 1);
});

async function startLargeExport() {
  for (let index = 0; index < 10; index++) {
    const events = [createIssueEvent({ controlPdfKey: createPdfKey(200_000) })];
    await client.storeShipment(createShipment({ events }));
  }
  const querySpy = vi.spyOn(app.pool, 'query');
  onTestFinished(() => querySpy.mockRestore());
  const { accountId } = client;
  const stream = createExportStream(app.pool, { accountId, ...JANUARY, language: 'es' });
  await once(stream, 'readable');
  return { stream, querySpy };
}

// Vitest also fails the run on an unhandled rejection, which would end the server's process.
test('a reader that disconnects closes the stream and stops the queries', async () => {
  const { stream, querySpy } = await startLargeExport();
  await once(stream.destroy(), 'close');
  expect(querySpy.mock.calls.length).toBeLessThan(5);
});

test('a failure midway breaks the download, and does not end it as if complete', async () => {
  const delivery = createDelivery();
  await client.storeShipment(appendEvent(createShipment(), delivery));
  await app.pool.query(`DELETE FROM pdfs WHERE sha256 = decode($1, 'hex')`, [
    delivery.waybillPdfKey,
  ]);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const url = `${origin}/me/export?${new URLSearchParams(JANUARY)}`;
  const response = await fetch(url, { headers: client.headers });
  await expect(response.bytes()).rejects.toThrow('terminated');
});

test('a reader that stalls holds no connection and stops the queries', async () => {
  const { stream, querySpy } = await startLargeExport();
  await vi.waitFor(() => {
    expect(stream.readableLength).toBeGreaterThanOrEqual(stream.readableHighWaterMark);
    expect(app.pool.idleCount).toBe(app.pool.totalCount);
  }, 20_000);
  expect(querySpy.mock.calls.length).toBeLessThan(5);
  expect((await buffer(stream)).length).toBeGreaterThan(2_000_000);
});

test.each([
  ['to', { from: '2027-02-01', to: '2027-01-31' }],
  ['from', { from: '31/01/2027', to: '2027-01-31' }],
])('an invalid range gets 400 that names %s', async (field, query) => {
  const response = await client.sendRequest({ url: '/me/export', query });
  expect([response.statusCode, response.json().field]).toEqual([400, field]);
});
