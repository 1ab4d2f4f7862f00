import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { FastifyReply } from 'fastify';
import { runWithAccountLock } from './account-lock.ts';
import { readChangesJson } from './changes.ts';
import { reserveNumberBlock } from './number-blocks.ts';
import { getChangesSchema, postNumberBlockSchema } from './route-schemas.ts';
import { useVerbatimJson } from './verbatim-json.ts';

function sendJsonText(reply: FastifyReply, json: string) {
  return reply.type('application/json; charset=utf-8').send(json);
}

export const syncRoutes: FastifyPluginAsyncTypebox = async (app) => {
  useVerbatimJson(app);

  app.get('/changes', { schema: getChangesSchema }, async ({ session, query }, reply) =>
    sendJsonText(reply, await readChangesJson(app.pool, session.accountId, query.cursor || '0')),
  );

  app.post('/number-blocks', { schema: postNumberBlockSchema }, (request) =>
    runWithAccountLock(request, (transaction) => reserveNumberBlock(transaction, request.body)),
  );
};
