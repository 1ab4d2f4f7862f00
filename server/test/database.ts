import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { runMigrations } from '../src/database/migrate.ts';

type TestDatabase = { url: string; drop: () => Promise<void> };

async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Not WITH (FORCE), which a role without superuser rights is refused while autovacuum runs. */
async function dropDatabase(adminUrl: string, name: string): Promise<void> {
  await runAdminStatement(
    adminUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${name}' AND backend_type = 'client backend'`,
  );
  await runAdminStatement(adminUrl, `DROP DATABASE ${name}`);
}

/** Creates a database of its own on the PostgreSQL server in DATABASE_URL. */
export async function createEmptyTestDatabase(): Promise<TestDatabase> {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) throw new Error('Set DATABASE_URL to a PostgreSQL role that can create databases');
  const name = `arriero_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(adminUrl, `CREATE DATABASE ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => dropDatabase(adminUrl, name) };
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyTestDatabase();
  await runMigrations(database.url);
  return database;
}
