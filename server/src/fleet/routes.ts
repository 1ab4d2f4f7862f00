import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import * as schemas from './route-schemas.ts';
export const fleetRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.put('/fleet/:id', { schema: schemas.putFleetRecordSchema }, (_request, reply) =>
    reply.callNotFound(),
  );
  app.delete('/fleet/:id', { schema: schemas.deleteFleetRecordSchema }, (_request, reply) =>
    reply.callNotFound(),
  );
};
