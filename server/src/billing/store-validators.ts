import type { Config } from '../config.ts';
import { createAppleValidator } from './apple.ts';
import { createGoogleValidator } from './google.ts';
import type { ReceiptValidator, ReceiptValidators } from './receipts.ts';

/** Returns a validator for each store that has settings. */
export function createStoreValidators({ appleBilling, googleBilling }: Config): ReceiptValidators {
  const validators = new Map<string, ReceiptValidator>();
  if (appleBilling) validators.set('apple', createAppleValidator(appleBilling));
  if (googleBilling) validators.set('google', createGoogleValidator(googleBilling));
  return validators;
}
