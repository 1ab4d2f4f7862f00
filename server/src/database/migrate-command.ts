import { loadDatabaseUrl } from '../config.ts';
import { loadBundledTowns } from '../postal/bundled-towns.ts';
import { runCommand } from '../run-command.ts';
import { runMigrations } from './migrate.ts';
import { createPool } from './pool.ts';

await runCommand(async () => {
  const databaseUrl = loadDatabaseUrl();
  const names = await runMigrations(databaseUrl);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');

  const pool = createPool(databaseUrl);
  const townCount = await loadBundledTowns(pool).finally(() => pool.end());
  if (townCount > 0) console.log(`Stored ${townCount} bundled towns`);
});
