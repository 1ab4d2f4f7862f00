import { createHash, randomUUID } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Client } from 'pg';
import { getDatabaseUrl, runStatement } from '@dev/stack/database';
import { SERVER_DIRECTORY } from '@dev/stack/paths';

const TEMPLATE_PREFIX = 'arriero_e2e_template_';
const TEMPLATE_INPUT_PATTERNS = [
  'migrations/*.sql',
  'src/postal/**/*.*',
  'src/shared-domain/text.ts',
];

function runAdminStatement(statement: string, values?: unknown[]) {
  return runStatement(getDatabaseUrl(), statement, values);
}

function getTemplateName(): string {
  const hash = createHash('sha256');
  const options = { cwd: SERVER_DIRECTORY, exclude: ['**/*.test.ts'] };
  for (const filePath of globSync(TEMPLATE_INPUT_PATTERNS, options).sort()) {
    hash.update(readFileSync(path.join(SERVER_DIRECTORY, filePath)));
  }
  return TEMPLATE_PREFIX + hash.digest('hex').slice(0, 16);
}

async function createDatabase(templateName: string) {
  const name = `arriero_e2e_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  const url = new URL(getDatabaseUrl());
  url.pathname = name;
  // Not WITH (FORCE), which a role without superuser rights is refused while autovacuum runs.
  const drop = async () => void (await runAdminStatement(`DROP DATABASE IF EXISTS ${name}`));
  return { name, url: url.href, drop };
}

type DatabaseInitializer = (databaseUrl: string) => Promise<void>;

async function updateTemplate(templateName: string, initializeDatabase: DatabaseInitializer) {
  const { rows: templates } = await runAdminStatement(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [TEMPLATE_PREFIX],
  );
  if (templates.some(({ datname }) => datname === templateName)) return;

  for (const { datname } of templates) await runAdminStatement(`DROP DATABASE ${datname}`);
  const database = await createDatabase('template0');
  try {
    await initializeDatabase(database.url);
    await runAdminStatement(`ALTER DATABASE ${database.name} RENAME TO ${templateName}`);
  } finally {
    await database.drop();
  }
}

/**
 * Creates a database on the server in DATABASE_URL. `initializeDatabase` takes seconds to load the
 * towns, so its result is kept as a template until the migrations or src/postal change.
 */
export async function createTestDatabase(initializeDatabase: DatabaseInitializer) {
  const lockClient = new Client(getDatabaseUrl());
  await lockClient.connect();
  try {
    // Concurrent runs share the template. Closing the connection releases the lock.
    await lockClient.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_PREFIX]);
    const templateName = getTemplateName();
    await updateTemplate(templateName, initializeDatabase);
    return await createDatabase(templateName);
  } finally {
    await lockClient.end();
  }
}
