import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { HttpError } from '../errors.ts';
import { createObject, ErrorBody } from '../schemas.ts';
import { getPlanStatus, PlanStatus, recordPurchase } from './subscriptions.ts';

const Receipt = createObject({
  store: Type.String({ maxLength: 20, description: '`apple` or `google`' }),
  data: Type.String({
    maxLength: 20_000,
    pattern: '^[ -~]+$',
    description: "Apple's signed transaction, or Google Play's purchase token",
  }),
});

export const billingRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.post(
    '/billing/receipts',
    {
      schema: {
        summary: 'Validate a store receipt and record the plan',
        body: Receipt,
        response: { 200: PlanStatus, 409: ErrorBody, 422: ErrorBody, 503: ErrorBody },
      },
    },
    async (request) => {
      const { accountId } = request.session;
      const { store, data } = request.body;
      const validateReceipt = app.receiptValidators.get(store);
      if (!validateReceipt) {
        throw new HttpError(422, 'store_not_configured', 'store is not configured on this server', {
          field: 'store',
        });
      }
      const purchase = await validateReceipt(data);
      if (purchase.expiresAt <= new Date()) {
        throw new HttpError(422, 'receipt_expired', 'The subscription has expired', {
          field: 'data',
        });
      }
      await recordPurchase(app.pool, { accountId, store, purchase });
      return getPlanStatus(app.pool, accountId);
    },
  );
};
