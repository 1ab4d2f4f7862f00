import { createFaultInjector } from '@dev/faults';
import { createMemoryServer } from '@dev/memory-server';
import { createMemoryServices } from '@dev/memory-services';
import { installFakeTimers } from '@dev/testing/fake-timers';
import { REQUEST_TIMEOUT_MS, ServerUnreachableError, createApiClient } from './client';

installFakeTimers();

function createFixture() {
  const server = createMemoryServer();
  const faults = createFaultInjector(server.fetch);
  return { server, faults, services: createMemoryServices({ fetch: faults.fetch }) };
}

test('a request with no response times out', async () => {
  const { faults, services } = createFixture();
  faults.setFault('GET /me', { type: 'delay', delayMs: 10 * REQUEST_TIMEOUT_MS });
  const result = createApiClient({ services })
    .GET('/me')
    .catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await result).toBeInstanceOf(ServerUnreachableError);
});

test('a response whose body stalls times out', async () => {
  const sendRequest: typeof fetch = async (_input, init) =>
    new Response(
      new ReadableStream({
        start: (stream) => init?.signal?.addEventListener('abort', () => stream.error('Aborted')),
      }),
    );
  const client = createApiClient({ services: createMemoryServices({ fetch: sendRequest }) });
  const result = client.GET('/me').catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await result).toBeInstanceOf(ServerUnreachableError);
});

test("a captive portal's page does not count as a sent code", async () => {
  const { faults, services } = createFixture();
  faults.setFault('*', { type: 'captivePortal' });
  const result = createApiClient({ services }).POST('/auth/code', { body: { email: 'a@b.es' } });
  await expect(result).rejects.toThrow(ServerUnreachableError);
});

test('a 401 reports the token that was refused', async () => {
  const { services } = createFixture();
  const onUnauthorized = jest.fn();
  await createApiClient({ services, getToken: () => 'expired', onUnauthorized }).GET('/me');
  expect(onUnauthorized).toHaveBeenCalledWith('expired');
});

test('production refuses an API URL that is not https', () => {
  const services = createMemoryServices({ apiUrl: 'http://arriero.example' });
  services.config.allowsHttpUrls = false;
  expect(() => createApiClient({ services })).toThrow('apiUrl must start with https://');
});
