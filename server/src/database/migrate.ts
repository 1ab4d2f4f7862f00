import { join } from 'node:path';
import { runner } from 'node-pg-migrate';

/** Applies the pending migrations and returns their names. A concurrent call waits its turn. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: join(import.meta.dirname, '../../migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  return migrations.map((migration) => migration.name);
}
