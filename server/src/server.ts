import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { buildApp, type AppOptions } from './app.ts';
import { createPool } from './database/pool.ts';

const STATEMENT_TIMEOUT_MS = 30_000;

/** Shorter than the 30 seconds after which most process managers send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Listens until SIGTERM or SIGINT, then finishes the requests in progress and exits. */
export async function startServer(options: Omit<AppOptions, 'pool'>): Promise<FastifyInstance> {
  const { config } = options;
  const pool = createPool(config.databaseUrl, {
    max: config.databasePoolSize,
    statement_timeout: STATEMENT_TIMEOUT_MS,
  });
  const app = await buildApp({ ...options, pool });
  app.addHook('onClose', () => pool.end());

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ signal, err }) => {
    app.log[err ? 'error' : 'info']({ signal, err }, 'shutting down');
    await app.close();
  });
  await app.listen({ host: config.host, port: config.port });
  return app;
}
