import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestUser } from '../../test/app.ts';
import { testConfig } from '../../test/config.ts';
import { startPostgresCluster } from '../../test/postgres-cluster.ts';
import { startServerProcess } from '../../test/server-process.ts';
import type { ChangesPage } from '../../test/shipment-client.ts';
import { createShipment, getPdf } from '../../test/shipment-fixtures.ts';
import { buildApp } from '../app.ts';
import { createPool } from '../database/pool.ts';
import type { IssuedShipment } from './record-schemas.ts';

const SHIPMENT_COUNT = 64;
const UPLOADER_COUNT = 8;
const SHIPMENTS_BEFORE_CRASH = 16;

type Upload = { path: string; contentType: string; body: Buffer };

/** Lists a shipment's requests in the order that a phone sends them. */
function listUploads(shipment: IssuedShipment): Upload[] {
  const path = `/shipments/${shipment.id}`;
  const pdfUploads = shipment.events
    .flatMap((event) => [event.controlPdfKey, event.waybillPdfKey])
    .map((pdfKey) => ({
      path: `${path}/pdf`,
      contentType: 'application/pdf',
      body: getPdf(pdfKey),
    }));
  const body = Buffer.from(JSON.stringify(shipment));
  return [...pdfUploads, { path, contentType: 'application/json', body }];
}

async function createUser(databaseUrl: string) {
  const pool = createPool(databaseUrl);
  const user = await createTestUser(await buildApp({ config: testConfig, pool }));
  await pool.end();
  return user;
}

test.each(['the server', 'PostgreSQL'])(
  'a crash of %s during uploads loses nothing acknowledged and counts nothing twice',
  async (crashTarget) => {
    const cluster = await startPostgresCluster();
    onTestFinished(cluster.remove);
    let server = await startServerProcess(cluster.url);
    onTestFinished(() => server.kill());
    const { headers } = await createUser(cluster.url);
    const shipments = Array.from({ length: SHIPMENT_COUNT }, () => createShipment());
    const queue = [...shipments];
    const { promise: crashSignal, resolve: signalCrash } = Promise.withResolvers<undefined>();
    let attemptCount = 0;

    async function sendUpload({ path, contentType, body }: Upload) {
      attemptCount++;
      const response = await fetch(server.url + path, {
        method: 'PUT',
        headers: { ...headers, 'content-type': contentType },
        body: new Uint8Array(body),
      });
      expect(response.status, await response.text()).toBe(200);
    }

    // A request is retried until it is acknowledged and never sent again, so a lost write stays lost.
    async function runUploader() {
      for (let shipment = queue.pop(); shipment; shipment = queue.pop()) {
        for (const upload of listUploads(shipment)) {
          await vi.waitFor(() => sendUpload(upload), { timeout: 90_000, interval: 100 });
        }
        if (queue.length <= SHIPMENT_COUNT - SHIPMENTS_BEFORE_CRASH) signalCrash(undefined);
      }
    }

    async function crashAndRestart() {
      await crashSignal;
      if (crashTarget === 'PostgreSQL') return cluster.crashAndRestart();
      await server.kill();
      server = await startServerProcess(cluster.url);
    }

    await Promise.all([crashAndRestart(), ...Array.from({ length: UPLOADER_COUNT }, runUploader)]);

    expect(attemptCount).toBeGreaterThan(shipments.flatMap(listUploads).length);
    const page = (await (await fetch(`${server.url}/changes`, { headers })).json()) as ChangesPage;
    expect(page.freeUsed).toBe(SHIPMENT_COUNT);
    expect(new Set(page.changes.flatMap((change) => change.shipment ?? []))).toEqual(
      new Set(shipments),
    );
    for (const { verifyToken, events } of shipments) {
      const response = await fetch(`${server.url}/deca/${verifyToken}`);
      expect([Buffer.from(await response.bytes())]).toEqual(
        events.map((event) => getPdf(event.controlPdfKey)),
      );
    }
  },
  180_000,
);
