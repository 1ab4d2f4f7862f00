import type { FastifyInstance } from 'fastify';
import { afterAll, beforeEach } from 'vitest';
import type { Config } from '../src/config.ts';
import { createTestApp } from './app.ts';
import { startTestInbox, type TestInbox } from './inbox.ts';
import { createShipmentClient, type ShipmentClient } from './shipment-client.ts';

/** Returns an app that is closed after the file's last test. */
export async function setUpApp(overrides?: Partial<Config>): Promise<FastifyInstance> {
  const app = await createTestApp(overrides);
  afterAll(() => app.close());
  return app;
}

/** Returns an SMTP inbox that is stopped after the file's last test. */
export async function setUpInbox(): Promise<TestInbox> {
  const inbox = await startTestInbox();
  afterAll(inbox.stop);
  return inbox;
}

/** Returns a client that switches to a new account before each test. */
export async function setUpShipmentClient(app: FastifyInstance): Promise<ShipmentClient> {
  const client = await createShipmentClient(app);
  beforeEach(async () => {
    Object.assign(client, await createShipmentClient(app));
  });
  return client;
}
