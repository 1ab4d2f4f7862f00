import { loadDatabaseUrl } from '../config.ts';
import { runCommand } from '../run-command.ts';
import { runMigrations } from './migrate.ts';

await runCommand(async () => {
  const names = await runMigrations(loadDatabaseUrl());
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
});
