import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import * as schemas from './route-schemas.ts';
export const syncRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get('/changes', { schema: schemas.getChangesSchema }, (_request, reply) =>
    reply.callNotFound(),
  );
  app.post('/number-blocks', { schema: schemas.postNumberBlockSchema }, (_request, reply) =>
    reply.callNotFound(),
  );
};
