import { createStoreValidators } from '../src/billing/store-validators.ts';
import { loadConfig } from '../src/config.ts';
import { runMigrations } from '../src/database/migrate.ts';
import { createPool } from '../src/database/pool.ts';
import { runCommand } from '../src/run-command.ts';
import { startServer } from '../src/server.ts';
import { validateFakeReceipt } from './fake-receipts.ts';
import { seedSampleStops } from './sample-stops.ts';

await runCommand(async () => {
  // A phone on the LAN reaches the development machine over http.
  const config = loadConfig(process.env, { allowsHttp: true });
  await runMigrations(config.databaseUrl);

  const pool = createPool(config.databaseUrl);
  await seedSampleStops(pool);
  await pool.end();

  await startServer({
    config,
    receiptValidators: new Map([...createStoreValidators(config), ['fake', validateFakeReceipt]]),
  });
});
