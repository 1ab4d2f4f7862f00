import { loadConfig } from './config.ts';
import { runMigrations } from './database/migrate.ts';
import { runCommand } from './run-command.ts';
import { startServer } from './server.ts';

await runCommand(async () => {
  const config = loadConfig();
  await runMigrations(config.databaseUrl);
  await startServer({ config });
});
