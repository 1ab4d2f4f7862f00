import { setImmediate } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createAccountData } from '../../test/account-data.ts';
import { createTestApp } from '../../test/app.ts';
import { MAX_WAITING_QUERIES_PER_CONNECTION, OVERLOAD_SAMPLE_COUNT } from './load-shedding.ts';

let app: FastifyInstance;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  app = await createTestApp({ maxEventLoopDelayMs: 1000, databasePoolSize: 1 });
});

afterEach(async () => {
  vi.restoreAllMocks();
  await app.close();
  vi.useRealTimers();
});

function takeSamples(sampleCount: number, elapsedMs: number): void {
  for (let index = 0; index < sampleCount; index++) {
    const now = performance.now() + elapsedMs;
    vi.spyOn(performance, 'now').mockReturnValue(now);
    vi.advanceTimersByTime(100);
  }
}

async function startListening(): Promise<void> {
  await app.listen({ host: '127.0.0.1', port: 0 });
  // The onListen hooks run after listen() resolves.
  await setImmediate();
}

async function getStatusCode(url: string): Promise<number> {
  return (await app.inject(url)).statusCode;
}

test('a slow start sheds nothing', async () => {
  await app.ready();
  takeSamples(OVERLOAD_SAMPLE_COUNT, 2000);
  await startListening();
  expect(await getStatusCode('/me')).toBe(401);
});

test('one long stall sheds nothing', async () => {
  await startListening();
  takeSamples(1, 30_000);
  expect(await getStatusCode('/me')).toBe(401);
});

test("a sustained delay sheds the phones' requests until it ends", async () => {
  await startListening();
  takeSamples(OVERLOAD_SAMPLE_COUNT, 2000);
  const response = await app.inject('/me');
  expect([response.statusCode, response.headers['retry-after']]).toEqual([503, '10']);
  takeSamples(1, 100);
  expect(await getStatusCode('/me')).toBe(401);
});

test('an inspector is served during an overload', async () => {
  const { shipment } = await createAccountData(app);
  await startListening();
  takeSamples(OVERLOAD_SAMPLE_COUNT, 2000);
  expect(await getStatusCode(`/deca/${shipment.verifyToken}`)).toBe(200);
});

test("a long queue for the database sheds the phones' requests", async () => {
  vi.spyOn(app.pool, 'waitingCount', 'get').mockReturnValue(MAX_WAITING_QUERIES_PER_CONNECTION);
  expect(await getStatusCode('/me')).toBe(503);
});
