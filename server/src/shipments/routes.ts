import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { HttpError } from '../errors.ts';
import { MAX_PDF_BYTES, MAX_RECORD_BYTES } from '../shared-domain/limits.ts';
import { runWithAccountLock } from '../sync/account-lock.ts';
import { assertIdMatchesPath } from '../sync/records.ts';
import { useVerbatimJson } from '../sync/verbatim-json.ts';
import { findPdf, hasPdfHeader, storePdf } from './pdfs.ts';
import { assertNotForeign } from './queries.ts';
import {
  deleteShipmentSchema,
  getPdfSchema,
  putPdfSchema,
  putShipmentSchema,
} from './route-schemas.ts';
import { writeDraft, writeIssuedShipment } from './writes.ts';

const pdfRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/pdf', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.put('/shipments/:id/pdf', { schema: putPdfSchema, bodyLimit: MAX_PDF_BYTES }, (request) => {
    const content: unknown = request.body;
    if (!hasPdfHeader(content)) {
      throw new HttpError(400, 'invalid_pdf', 'The body must be a PDF file, starting with %PDF-');
    }
    return runWithAccountLock(request, async (transaction) => {
      await assertNotForeign(transaction, request.params.id);
      return { pdfRemoteKey: await storePdf(transaction, request.params.id, content) };
    });
  });

  app.get('/shipments/:id/pdf/:pdfRemoteKey', { schema: getPdfSchema }, async (request, reply) => {
    const { id: shipmentId, pdfRemoteKey: pdfKey } = request.params;
    const { accountId } = request.session;
    const content = await findPdf(app.pool, { accountId, shipmentId, pdfKey });
    if (!content) {
      throw new HttpError(404, 'not_found', `Shipment ${shipmentId} has no PDF ${pdfKey}`);
    }
    return reply.type('application/pdf').send(content);
  });
};

export const shipmentRoutes: FastifyPluginAsyncTypebox = async (app) => {
  useVerbatimJson(app);
  app.register(pdfRoutes);

  app.put(
    '/shipments/:id',
    { schema: putShipmentSchema, bodyLimit: MAX_RECORD_BYTES },
    (request) => {
      const record = request.body;
      assertIdMatchesPath(record, request.params.id);
      return runWithAccountLock(request, async (transaction) => {
        if (record.status !== 'draft') {
          return { freeUsed: await writeIssuedShipment(transaction, record) };
        }
        await writeDraft(transaction, record.id, { updatedAt: record.updatedAt, record });
        return { freeUsed: transaction.freeUsed };
      });
    },
  );

  app.delete('/shipments/:id', { schema: deleteShipmentSchema }, async (request, reply) => {
    const write = { updatedAt: request.query.updatedAt, record: null };
    await runWithAccountLock(request, (transaction) =>
      writeDraft(transaction, request.params.id, write),
    );
    return reply.code(204).send(null);
  });
};
