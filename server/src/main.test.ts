import { once } from 'node:events';
import { request } from 'node:http';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { runEntryPoint, spawnEntryPoint } from '../test/commands.ts';
import { testEnvironment } from '../test/config.ts';
import { createEmptyTestDatabase } from '../test/database.ts';
import { findFreePort } from '../test/server-process.ts';

async function createDatabaseUrl(): Promise<string> {
  const database = await createEmptyTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

async function startProcess(databaseUrl: string) {
  const port = await findFreePort();
  const child = spawnEntryPoint('main.ts', {
    ...testEnvironment,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    LOG_LEVEL: 'info',
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();

  async function waitForLog(text: string): Promise<void> {
    for (let line = await lines.next(); !line.done; line = await lines.next()) {
      if (line.value.includes(text)) return;
    }
    throw new Error(`The server exited without logging "${text}"`);
  }

  await waitForLog('Server listening');
  return { child, url: `http://127.0.0.1:${port}`, waitForLog };
}

test('two instances that start together on an empty database both serve', async () => {
  const databaseUrl = await createDatabaseUrl();
  const servers = await Promise.all([startProcess(databaseUrl), startProcess(databaseUrl)]);
  for (const { url } of servers) {
    expect((await fetch(`${url}/auth/passkey/options`, { method: 'POST' })).status).toBe(200);
  }
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
  const { child, url, waitForLog } = await startProcess(await createDatabaseUrl());
  const exited = once(child, 'exit');
  const upload = request(`${url}/auth/verify`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(upload, 'continue');

  child.kill('SIGTERM');
  await waitForLog('shutting down');
  upload.end(JSON.stringify({ email: 'ana@example.com', code: '123456' }));

  const [response] = await once(upload, 'response');
  expect(await json(response)).toMatchObject({ code: 'invalid_code' });
  expect(await exited).toEqual([0, null]);
});

test('a bad setting stops the start with its name and no stack', async () => {
  const result = await runEntryPoint('main.ts', { ...testEnvironment, AUTH_SECRET: 'short' });
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('AUTH_SECRET') });
  expect(result.stderr).not.toContain('    at ');
});

test('a missing database stops the start and names DATABASE_URL', async () => {
  const DATABASE_URL = `${await createDatabaseUrl()}_absent`;
  const result = await runEntryPoint('main.ts', { ...testEnvironment, DATABASE_URL });
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('DATABASE_URL') });
});
