import pg from 'pg';
import { expect, test } from 'vitest';
import { createPool } from '../src/database/pool.ts';
import { createEmptyTestDatabase } from './database.ts';

test('a database is dropped while a connection to it is open', async () => {
  const database = await createEmptyTestDatabase();
  const pool = createPool(database.url);
  await pool.query('SELECT 1');
  await database.drop();
  await pool.end();
  await expect(new pg.Client(database.url).connect()).rejects.toThrow('does not exist');
});
