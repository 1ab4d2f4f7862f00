import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { NoContent } from '../schemas.ts';
import { deleteCurrentSession, deleteOtherSessions } from './sessions.ts';

export const sessionRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.delete(
    '/auth/session',
    { schema: { summary: 'Sign out this phone', response: { 204: NoContent } } },
    async (request, reply) => {
      await deleteCurrentSession(request);
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/auth/other-sessions',
    { schema: { summary: 'Sign out all other phones', response: { 204: NoContent } } },
    async (request, reply) => {
      await deleteOtherSessions(request);
      return reply.code(204).send(null);
    },
  );
};
