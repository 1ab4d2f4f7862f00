import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import * as schemas from './route-schemas.ts';
export const exportRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get('/me/export', { schema: schemas.getExportSchema }, (_request, reply) =>
    reply.callNotFound(),
  );
};
