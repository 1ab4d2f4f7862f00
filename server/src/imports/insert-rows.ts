import type { Queryable } from '../database/pool.ts';

const BATCH_SIZE = 2000;

/** Inserts rows whose keys are the table's column names, in batches. Returns the row count. */
export async function insertRows(
  database: Queryable,
  tableName: 'stops' | 'towns' | 'town_names',
  rows: Iterable<object> | AsyncIterable<object>,
): Promise<number> {
  const statement = `INSERT INTO ${tableName}
    SELECT * FROM json_populate_recordset(NULL::${tableName}, $1)`;
  const iterator = (async function* () {
    yield* rows;
  })();
  async function readBatch(): Promise<object[]> {
    const batch: object[] = [];
    while (batch.length < BATCH_SIZE) {
      const { done, value } = await iterator.next();
      if (done) break;
      batch.push(value);
    }
    return batch;
  }

  let rowCount = 0;
  let batch = await readBatch();
  while (batch.length > 0) {
    rowCount += batch.length;
    // The next batch is built while PostgreSQL stores this one.
    [, batch] = await Promise.all([
      database.query(statement, [JSON.stringify(batch)]),
      readBatch(),
    ]);
  }
  return rowCount;
}
