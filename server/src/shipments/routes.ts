import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import * as schemas from './route-schemas.ts';
export const shipmentRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.put('/shipments/:id', { schema: schemas.putShipmentSchema }, (_request, reply) =>
    reply.callNotFound(),
  );
  app.delete('/shipments/:id', { schema: schemas.deleteShipmentSchema }, (_request, reply) =>
    reply.callNotFound(),
  );
  app.put('/shipments/:id/pdf', { schema: schemas.putPdfSchema }, (_request, reply) =>
    reply.callNotFound(),
  );
  app.get('/shipments/:id/pdf/:pdfRemoteKey', { schema: schemas.getPdfSchema }, (_request, reply) =>
    reply.callNotFound(),
  );
};
