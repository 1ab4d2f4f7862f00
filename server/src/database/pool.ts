import pg from 'pg';

export type Queryable = Pick<pg.ClientBase, 'query'>;

export const CONNECTION_TIMEOUT_MS = 20_000;

function ignoreError(): void {}

export function createPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // A lost connection rejects its queries and leaves the pool. It also emits 'error', on the pool
  // when idle and on the client when checked out, which ends the process if nothing listens.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

export async function runInTransaction<Result>(
  pool: pg.Pool,
  runQueries: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** Runs a statement that always returns a row, such as an upsert with RETURNING. */
export async function queryRow<Row extends pg.QueryResultRow>(
  database: Queryable,
  text: string,
  values: unknown[],
): Promise<Row> {
  const { rows } = await database.query<Row>(text, values);
  if (!rows[0]) throw new Error(`Expected one row from: ${text}`);
  return rows[0];
}
