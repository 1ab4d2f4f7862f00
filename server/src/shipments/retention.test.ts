import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import {
  ISSUED_AT,
  YEAR,
  createDraft,
  createExpiredShipment,
  createIssueEvent,
  createPdf,
  createShipment,
} from '../../test/shipment-fixtures.ts';
import { setUpApp, setUpShipmentClient } from '../../test/suite.ts';
import { runInTransaction, type Queryable } from '../database/pool.ts';
import { deleteAccountContent, getRetentionEnd, purgeExpiredDocuments } from './retention.ts';

const app = await setUpApp();
const client = await setUpShipmentClient(app);

async function deleteAccount(database: Queryable) {
  await database.query('UPDATE accounts SET deleted_at = now() WHERE id = $1', [client.accountId]);
  await deleteAccountContent(database, client.accountId);
}

async function countRows() {
  const counts: Record<string, number | null> = {};
  for (const table of ['shipments', 'pdfs', 'editable_records', 'number_blocks']) {
    const query = `SELECT FROM ${table} WHERE account_id = $1`;
    counts[table] = (await app.pool.query(query, [client.accountId])).rowCount;
  }
  return counts;
}

function writeEveryKindOfContent() {
  return Promise.all([
    client.putShipment(createDraft()),
    client.putPdf(randomUUID(), createPdf()),
    client.putFleetRecord({ kind: 'defaults', id: 'defaults', updatedAt: ISSUED_AT }),
    client.requestNumberBlock({ deviceId: 'phone', year: YEAR, blockIndex: 0 }),
  ]);
}

test.each([
  ['the expected delivery', '2027-01-10T08:00:00Z', '2028-01-12T00:00:00Z'],
  ['the last event', '2027-03-01T08:00:00Z', '2028-03-01T08:00:00Z'],
])('law 1.16: retention ends a year after %s when that is later', (_name, occurredAt, expected) => {
  const events = [createIssueEvent({ occurredAt })];
  const shipment = createShipment({ events, expectedDeliveryDate: '2027-01-11' });
  expect(getRetentionEnd(shipment)).toEqual(new Date(expected));
});

describe('deleteAccountContent', () => {
  test('keeps only the issued documents, whose links still work', async () => {
    const { verifyToken } = await client.storeShipment(createShipment());
    await writeEveryKindOfContent();
    await runInTransaction(app.pool, deleteAccount);
    expect(await countRows()).toEqual({
      shipments: 1,
      pdfs: 2,
      editable_records: 0,
      number_blocks: 0,
    });
    expect((await app.inject(`/deca/${verifyToken}`)).statusCode).toBe(200);
  });

  test('makes the writes that wait for it fail and leave nothing', async () => {
    const { writes } = await runInTransaction(app.pool, async (transaction) => {
      await deleteAccount(transaction);
      const writes = writeEveryKindOfContent();
      await vi.waitFor(async () => {
        const { rowCount } = await app.pool.query(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        expect(rowCount).toBe(4);
      }, 20_000);
      return { writes };
    });
    expect((await writes).map((response) => response.statusCode)).toEqual([401, 401, 401, 401]);
    expect(Object.values(await countRows())).toEqual([0, 0, 0, 0]);
  });
});

describe('purgeExpiredDocuments', () => {
  test("deletes a deleted account's expired documents and keeps its others", async () => {
    await client.storeShipment(createExpiredShipment());
    const { verifyToken } = await client.storeShipment(createShipment());
    await runInTransaction(app.pool, deleteAccount);
    expect((await purgeExpiredDocuments(app.pool)).shipmentCount).toBe(1);
    expect(await countRows()).toMatchObject({ shipments: 1, pdfs: 2 });
    expect((await app.inject(`/deca/${verifyToken}`)).statusCode).toBe(200);
  });

  test("keeps an existing account's expired documents", async () => {
    await client.storeShipment(createExpiredShipment());
    await purgeExpiredDocuments(app.pool);
    expect(await countRows()).toMatchObject({ shipments: 1, pdfs: 2 });
  });

  test('deletes only the PDFs that are unreferenced and older than 30 days', async () => {
    await client.storeShipment(createShipment());
    const [id, reuploadedPdf] = [randomUUID(), createPdf()];
    await client.putPdf(id, createPdf());
    await client.putPdf(id, reuploadedPdf);
    await app.pool.query(
      `UPDATE pdfs SET uploaded_at = now() - interval '31 days' WHERE account_id = $1`,
      [client.accountId],
    );
    await client.putPdf(id, reuploadedPdf);
    expect((await purgeExpiredDocuments(app.pool)).unreferencedPdfCount).toBe(1);
    expect((await countRows()).pdfs).toBe(3);
  });
});
