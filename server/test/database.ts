import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { runMigrations } from '../src/database/migrate.ts';

export type TestDatabase = { url: string; drop: () => Promise<void> };

async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates a database of its own on the PostgreSQL server in DATABASE_URL. */
export async function createEmptyTestDatabase(): Promise<TestDatabase> {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) throw new Error('Set DATABASE_URL to a PostgreSQL role that can create databases');
  const name = `arriero_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(adminUrl, `CREATE DATABASE ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => runAdminStatement(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyTestDatabase();
  await runMigrations(database.url);
  return database;
}
