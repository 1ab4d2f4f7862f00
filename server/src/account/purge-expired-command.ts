import { loadDatabaseUrl } from '../config.ts';
import { createPool } from '../database/pool.ts';
import { runCommand } from '../run-command.ts';
import { purgeExpiredData } from './deletion.ts';

await runCommand(async () => {
  const pool = createPool(loadDatabaseUrl());
  console.log(`Purged: ${JSON.stringify(await purgeExpiredData(pool))}`);
  await pool.end();
});
