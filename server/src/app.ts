import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { signInRoutes } from './auth/sign-in-routes.ts';
import type { ReceiptValidators } from './billing/receipts.ts';
import { createStoreValidators } from './billing/store-validators.ts';
import type { Config } from './config.ts';
import { handleError, handleUnknownRoute } from './plugins/error-handler.ts';
import { loadShedding } from './plugins/load-shedding.ts';
import { FailureLogController, logSerializers } from './plugins/logging.ts';
import { setSecurityHeaders } from './plugins/security-headers.ts';
import { signedInScope } from './plugins/signed-in-scope.ts';
import { buildValidator } from './plugins/validation.ts';
import { publicRoutes, signedInRoutes } from './routes.ts';
import { recordSchemas } from './sync/record-schemas.ts';

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
    pool: Pool;
    receiptValidators: ReceiptValidators;
  }
}

export type AppOptions = {
  config: Config;
  pool: Pool;
  /** Defaults to the stores that `config` has settings for. */
  receiptValidators?: ReceiptValidators;
  /** Defaults to standard output. */
  logStream?: { write(line: string): void };
};

/** Lets the largest PDF, 5 MB, arrive at 70 kbit/s. */
const REQUEST_TIMEOUT_MS = 600_000;

/** Closes a connection that moves no byte for this long. */
const SOCKET_IDLE_TIMEOUT_MS = 120_000;

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { config } = options;
  const app = Fastify({
    logger: { level: config.logLevel, serializers: logSerializers, stream: options.logStream },
    logController: new FailureLogController(),
    // Only failures are logged, so a child logger for each request would be wasted work.
    childLoggerFactory: (logger) => logger,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    schemaController: { compilersFactory: { buildValidator } },
    frameworkErrors: handleError,
  });
  app.decorate('config', config);
  app.decorate('pool', options.pool);
  app.decorate('receiptValidators', options.receiptValidators ?? createStoreValidators(config));
  app.addHook('onRequest', setSecurityHeaders);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);

  for (const [$id, schema] of Object.entries(recordSchemas)) app.addSchema({ ...schema, $id });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Arriero', version: '1.0.0' },
      components: { securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: (schema) => String(schema.$id) },
  });

  for (const routes of publicRoutes) app.register(routes);

  // Only the phones' routes shed load: a phone retries, and an inspector at the roadside cannot.
  app.register(async (phoneScope) => {
    await phoneScope.register(loadShedding);
    phoneScope.register(signInRoutes);
    phoneScope.register(async (scope) => {
      await scope.register(signedInScope);
      for (const routes of signedInRoutes) scope.register(routes);
    });
  });
  return app;
}
