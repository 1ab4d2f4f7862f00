import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { ErrorBody, NoContent, Uuid } from '../schemas.ts';
import { deletePasskey, finishRegistration, listPasskeys, startRegistration } from './passkeys.ts';
import { limitSignInRequests } from './rate-limits.ts';
import { Passkey, PasskeyResponse, PasskeyChallenge } from './schemas.ts';

export const passkeyRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/me/passkeys',
    {
      schema: {
        summary: "List the user's passkeys",
        response: { 200: Type.Object({ passkeys: Type.Array(Passkey) }) },
      },
    },
    async (request) => ({ passkeys: await listPasskeys(app.pool, request.session.userId) }),
  );

  app.post(
    '/me/passkeys/options',
    {
      schema: {
        summary: 'Start a passkey registration',
        response: { 200: PasskeyChallenge, 429: ErrorBody },
      },
      preHandler: limitSignInRequests,
    },
    (request) => startRegistration(app, request.session.userId),
  );

  app.post(
    '/me/passkeys',
    {
      schema: {
        summary: 'Finish a passkey registration',
        body: PasskeyResponse,
        response: { 204: NoContent, 400: ErrorBody },
      },
    },
    async (request, reply) => {
      await finishRegistration(app, request.session.userId, request.body);
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/me/passkeys/:id',
    {
      schema: {
        summary: 'Remove a passkey',
        params: Type.Object({ id: Uuid }),
        response: { 204: NoContent, 404: ErrorBody },
      },
    },
    async (request, reply) => {
      await deletePasskey(app.pool, request.session.userId, request.params.id);
      return reply.code(204).send(null);
    },
  );
};
