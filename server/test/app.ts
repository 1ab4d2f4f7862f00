import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../src/app.ts';
import { createSession } from '../src/auth/sessions.ts';
import type { Config } from '../src/config.ts';
import { createPool } from '../src/database/pool.ts';
import { testConfig } from './config.ts';
import { createTestDatabase } from './database.ts';

/** The real app on a new database. `app.close()` drops the database. */
export async function createTestApp(overrides: Partial<Config> = {}): Promise<FastifyInstance> {
  const database = await createTestDatabase();
  const pool = createPool(database.url);
  const app = await buildApp({
    config: { ...testConfig, databaseUrl: database.url, ...overrides },
    pool,
  });
  app.addHook('onClose', async () => {
    await pool.end();
    await database.drop();
  });
  return app;
}

export type TestUser = {
  userId: string;
  accountId: string;
  email: string;
  headers: { authorization: string };
};

export async function createTestUser(app: FastifyInstance): Promise<TestUser> {
  const [userId, accountId] = [randomUUID(), randomUUID()];
  const email = `${userId}@example.com`;
  await app.pool.query('INSERT INTO accounts (id) VALUES ($1)', [accountId]);
  await app.pool.query('INSERT INTO users (id, account_id, email) VALUES ($1, $2, $3)', [
    userId,
    accountId,
    email,
  ]);
  const token = await createSession(app.pool, userId);
  return { userId, accountId, email, headers: { authorization: `Bearer ${token}` } };
}
