import { HttpError } from '../errors.ts';

export type Purchase = {
  /** The store's identifier that stays the same across renewals. */
  purchaseId: string;
  expiresAt: Date;
  /** The purchase that this one replaces after a change of product. */
  replacedPurchaseId?: string;
};

/** Resolves only for a receipt that the store vouches for. Otherwise it throws an `HttpError`. */
export type ReceiptValidator = (data: string) => Promise<Purchase>;

/** The key is a receipt's `store`. */
export type ReceiptValidators = ReadonlyMap<string, ReceiptValidator>;

export function refuseReceipt(reason: string): never {
  throw new HttpError(422, 'invalid_receipt', `The receipt is invalid: ${reason}`, {
    field: 'data',
  });
}
