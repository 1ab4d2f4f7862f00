import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { createEnum, createObject, ErrorBody, Uuid } from '../schemas.ts';
import { NoContent } from '../sync/route-schemas.ts';
import { createCodeMailer } from './code-mailer.ts';
import { consumeEmailCode, createEmailCode, normalizeEmail } from './email-codes.ts';
import {
  deletePasskey,
  finishAuthentication,
  finishRegistration,
  listPasskeys,
  startAuthentication,
  startRegistration,
} from './passkeys.ts';
import { limitCodeRequests, limitSignInRequests } from './rate-limits.ts';
import {
  Email,
  EmailCode,
  Passkey,
  PasskeyAnswer,
  PasskeyChallenge,
  SessionToken,
} from './schemas.ts';
import { createSession, deleteCurrentSession, deleteOtherSessions } from './sessions.ts';
import { findOrCreateUser } from './users.ts';

export const signInRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const sendCode = createCodeMailer(app.config);

  app.post(
    '/auth/code',
    {
      schema: {
        summary: 'Send a one-use code, whether or not the address has an account',
        body: createObject({ email: Email, language: Type.Optional(createEnum(['es', 'en'])) }),
        response: { 204: NoContent, 400: ErrorBody, 429: ErrorBody, 503: ErrorBody },
      },
    },
    async (request, reply) => {
      const email = normalizeEmail(request.body.email);
      await limitCodeRequests(request, email);
      const code = await createEmailCode(app, email);
      await sendCode({ email, code, language: request.body.language ?? 'es' });
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Sign in with a code, creating the account on first use',
        body: createObject({ email: Email, code: EmailCode }),
        response: { 200: SessionToken, 400: ErrorBody, 429: ErrorBody },
      },
      preHandler: limitSignInRequests,
    },
    async (request) => {
      const email = normalizeEmail(request.body.email);
      await consumeEmailCode(app, email, request.body.code);
      return { token: await createSession(app.pool, await findOrCreateUser(app.pool, email)) };
    },
  );

  app.post(
    '/auth/passkey/options',
    {
      schema: {
        summary: 'Start a passkey sign-in',
        response: { 200: PasskeyChallenge, 429: ErrorBody },
      },
      preHandler: limitSignInRequests,
    },
    () => startAuthentication(app),
  );

  app.post(
    '/auth/passkey/verify',
    {
      schema: {
        summary: 'Finish a passkey sign-in',
        body: PasskeyAnswer,
        response: { 200: SessionToken, 400: ErrorBody },
      },
    },
    async (request) => {
      const userId = await finishAuthentication(app, request.body);
      return { token: await createSession(app.pool, userId) };
    },
  );
};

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
        body: PasskeyAnswer,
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
