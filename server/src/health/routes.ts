import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { HttpError } from '../errors.ts';
import { ErrorBody } from '../schemas.ts';

export const healthRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Report whether this instance reaches PostgreSQL',
        response: { 200: Type.Object({ status: Type.Literal('ok') }), 503: ErrorBody },
      },
    },
    async () => {
      await app.pool.query('SELECT 1').catch((cause: unknown) => {
        throw new HttpError(503, 'database_unavailable', 'PostgreSQL is unreachable', {}, cause);
      });
      return { status: 'ok' as const };
    },
  );
};
