import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import * as schemas from './route-schemas.ts';
export const verificationRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get('/deca/:token', { schema: schemas.getControlDocumentSchema }, (_request, reply) =>
    reply.callNotFound(),
  );
  app.get('/verify/:token', { schema: schemas.getVerificationSchema }, (_request, reply) =>
    reply.callNotFound(),
  );
};
