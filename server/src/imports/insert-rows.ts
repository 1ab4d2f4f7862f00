import type { Queryable } from '../database/pool.ts';

const BATCH_SIZE = 2000;

/** Inserts rows whose keys are the table's column names, in batches. Returns the row count. */
export async function insertRows(
  database: Queryable,
  tableName: 'stops' | 'towns' | 'town_names',
  rows: Iterable<object> | AsyncIterable<object>,
): Promise<number> {
  let batch: object[] = [];
  let rowCount = 0;
  async function flushBatch() {
    await database.query(
      `INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $1)`,
      [JSON.stringify(batch)],
    );
    rowCount += batch.length;
    batch = [];
  }
  for await (const row of rows) {
    if (batch.push(row) === BATCH_SIZE) await flushBatch();
  }
  await flushBatch();
  return rowCount;
}
