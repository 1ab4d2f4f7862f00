import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from './pool.ts';

/** Applies the pending migrations and returns their names. A concurrent call waits for the lock. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: unknown) => {
    throw new Error('Cannot connect to the PostgreSQL server in DATABASE_URL', { cause });
  });
  const migrations = await runner({
    dbClient: client,
    dir: join(import.meta.dirname, '../../migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  }).finally(() => client.end());
  return migrations.map((migration) => migration.name);
}
