import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { MAX_RECORD_BYTES } from '../shared-domain/limits.ts';
import { runWithAccountLock } from '../sync/account-lock.ts';
import { writeRevision } from '../sync/editable-records.ts';
import { assertIdMatchesPath } from '../sync/records.ts';
import { useVerbatimJson } from '../sync/verbatim-json.ts';
import { deleteFleetRecordSchema, putFleetRecordSchema } from './route-schemas.ts';

export const fleetRoutes: FastifyPluginAsyncTypebox = async (app) => {
  useVerbatimJson(app);

  app.put(
    '/fleet/:id',
    { schema: putFleetRecordSchema, bodyLimit: MAX_RECORD_BYTES },
    async (request, reply) => {
      const record = request.body;
      assertIdMatchesPath(record, request.params.id);
      const write = { updatedAt: record.updatedAt, record };
      await runWithAccountLock(request, (transaction) =>
        writeRevision(transaction, { kind: 'fleet', id: record.id }, write),
      );
      return reply.code(204).send(null);
    },
  );

  app.delete('/fleet/:id', { schema: deleteFleetRecordSchema }, async (request, reply) => {
    const write = { updatedAt: request.query.updatedAt, record: null };
    await runWithAccountLock(request, (transaction) =>
      writeRevision(transaction, { kind: 'fleet', id: request.params.id }, write),
    );
    return reply.code(204).send(null);
  });
};
