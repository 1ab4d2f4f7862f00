import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { createObject, ErrorBody, Language, NoContent } from '../schemas.ts';
import { createCodeMailer } from './code-mailer.ts';
import { consumeEmailCode, createEmailCode, normalizeEmail } from './email-codes.ts';
import { finishAuthentication, startAuthentication } from './passkeys.ts';
import { limitCodeRequests, limitSignInRequests } from './rate-limits.ts';
import { Email, EmailCode, PasskeyResponse, PasskeyChallenge, SessionToken } from './schemas.ts';
import { createSession } from './sessions.ts';
import { findOrCreateUser } from './users.ts';

export const signInRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const sendCode = createCodeMailer(app.config);

  app.post(
    '/auth/code',
    {
      schema: {
        summary: 'Send a one-use code, whether or not the address has an account',
        body: createObject({ email: Email, language: Type.Optional(Language) }),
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
        body: PasskeyResponse,
        response: { 200: SessionToken, 400: ErrorBody },
      },
    },
    async (request) => {
      const userId = await finishAuthentication(app, request.body);
      return { token: await createSession(app.pool, userId) };
    },
  );
};
