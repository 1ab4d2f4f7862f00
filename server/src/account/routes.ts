import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { consumeEmailCode } from '../auth/email-codes.ts';
import { EmailCode } from '../auth/schemas.ts';
import { getUserEmail } from '../auth/users.ts';
import { getPlanStatus, PlanStatus } from '../billing/subscriptions.ts';
import { queryRow } from '../database/pool.ts';
import { createObject, DateTime, ErrorBody, NoContent, Uuid } from '../schemas.ts';
import { deleteAccount } from './deletion.ts';

const Profile = Type.Object({
  id: Uuid,
  accountId: Uuid,
  email: Type.String(),
  ...PlanStatus.properties,
  freeUsed: Type.Integer(),
  publicUrl: Type.String({ description: 'The base URL of the QR codes' }),
  supportEmail: Type.Optional(Type.String()),
  createdAt: DateTime,
});

export const accountRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/me',
    { schema: { summary: 'Get the user, the plan and the quota', response: { 200: Profile } } },
    async (request) => {
      const { userId, accountId } = request.session;
      const user = await queryRow<{ email: string; freeUsed: number; createdAt: Date }>(
        app.pool,
        `SELECT email, free_used AS "freeUsed", users.created_at AS "createdAt"
         FROM users JOIN accounts ON accounts.id = users.account_id WHERE users.id = $1`,
        [userId],
      );
      return {
        ...user,
        ...(await getPlanStatus(app.pool, accountId)),
        id: userId,
        accountId,
        createdAt: user.createdAt.toISOString(),
        publicUrl: app.config.publicUrl,
        supportEmail: app.config.supportEmail,
      };
    },
  );

  app.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account, with a fresh code from POST /auth/code',
        body: createObject({ code: EmailCode }),
        response: { 204: NoContent, 400: ErrorBody, 429: ErrorBody },
      },
    },
    async (request, reply) => {
      const { userId, accountId } = request.session;
      await consumeEmailCode(app, await getUserEmail(app.pool, userId), request.body.code);
      await deleteAccount(app.pool, accountId);
      return reply.code(204).send(null);
    },
  );
};
