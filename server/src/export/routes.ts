import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { HttpError } from '../errors.ts';
import { createExportStream } from './archive.ts';
import { getExportSchema } from './route-schemas.ts';

export const exportRoutes: FastifyPluginAsyncTypebox = async (app) => {
  // Fastify's automatic HEAD route would build the whole archive to discard it.
  app.get('/me/export', { schema: getExportSchema, exposeHeadRoute: false }, (request, reply) => {
    const { from, to, language = 'es' } = request.query;
    if (to < from) {
      throw new HttpError(400, 'invalid_request', `to (${to}) is before from (${from})`, {
        field: 'to',
      });
    }
    const { accountId } = request.session;
    return reply
      .type('application/zip')
      .header('content-disposition', `attachment; filename="Arriero ${from} ${to}.zip"`)
      .send(createExportStream(app.pool, { accountId, from, to, language }));
  });
};
