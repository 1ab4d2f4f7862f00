import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { requireSession } from './auth/sessions.ts';
import type { Config } from './config.ts';
import { handleError } from './plugins/error-handler.ts';
import { recordSchemas } from './sync/record-schemas.ts';
import { publicRoutes, signedInRoutes } from './routes.ts';

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
    pool: Pool;
  }
}

export async function buildApp(options: { config: Config; pool: Pool }): Promise<FastifyInstance> {
  const app = Fastify({ ajv: { customOptions: { removeAdditional: false } } });
  app.decorate('config', options.config);
  app.decorate('pool', options.pool);
  app.decorateRequest('session');
  app.setErrorHandler(handleError);
  for (const [$id, schema] of Object.entries(recordSchemas)) app.addSchema({ ...schema, $id });
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Arriero', version: '1.0.0' } },
    refResolver: { buildLocalReference: (schema) => String(schema.$id) },
  });

  for (const routes of publicRoutes) app.register(routes);
  app.register(async (scope) => {
    scope.addHook('onRequest', requireSession);
    for (const routes of signedInRoutes) scope.register(routes);
  });
  return app;
}
