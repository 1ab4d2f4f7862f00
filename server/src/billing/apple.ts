import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import { Type } from 'typebox';
import { Value } from 'typebox/value';
import type { AppleBillingConfig } from '../config.ts';
import { refuseReceipt, type ReceiptValidator } from './receipts.ts';

// Apple's root also certifies developers. These extensions mark the App Store's own certificates.
export const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
export const DEVELOPER_RELATIONS_OID = '1.2.840.113635.100.6.2.1';

/** The used part of JWSTransactionDecodedPayload. Dates are UNIX times in milliseconds. */
const Transaction = Type.Object({
  originalTransactionId: Type.String(),
  bundleId: Type.String(),
  productId: Type.String(),
  environment: Type.String(),
  signedDate: Type.Number(),
  expiresDate: Type.Number(),
  revocationDate: Type.Optional(Type.Number()),
});

// Node's X509Certificate does not expose arbitrary extensions.
function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt(certificate: X509Certificate, date: Date): boolean {
  return certificate.validFromDate <= date && date <= certificate.validToDate;
}

/** The root in the `x5c` header is ignored: only the configured one is trusted. */
async function verifySignature(signedTransaction: string, root: X509Certificate) {
  const [leaf, intermediate] = (decodeProtectedHeader(signedTransaction).x5c ?? [])
    .slice(0, 2)
    .map((encoded) => new X509Certificate(Buffer.from(encoded, 'base64')));
  const isTrusted =
    leaf &&
    intermediate &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, DEVELOPER_RELATIONS_OID) &&
    hasExtension(leaf, RECEIPT_SIGNING_OID);
  if (!isTrusted) throw new Error('x5c is not an App Store certificate chain');
  const { payload } = await jwtVerify(signedTransaction, leaf.publicKey, { algorithms: ['ES256'] });
  return { payload, chain: [leaf, intermediate, root] };
}

/** Validates a StoreKit 2 signed transaction (JWSTransaction) without a network call. */
export function createAppleValidator(config: AppleBillingConfig): ReceiptValidator {
  const root = new X509Certificate(config.rootCertificate);
  return async (signedTransaction) => {
    const { payload, chain } = await verifySignature(signedTransaction, root).catch(() =>
      refuseReceipt('the App Store did not sign it'),
    );
    if (!Value.Check(Transaction, payload)) refuseReceipt('it is not a subscription transaction');
    if (!chain.every((certificate) => isValidAt(certificate, new Date(payload.signedDate)))) {
      refuseReceipt('a certificate was not valid at signedDate');
    }
    if (payload.bundleId !== config.bundleId) refuseReceipt('bundleId is that of another app');
    if (!config.productIds.includes(payload.productId)) refuseReceipt('productId is unknown');
    if (!config.environments.includes(payload.environment)) {
      refuseReceipt(`environment ${payload.environment} is not accepted`);
    }
    if (payload.revocationDate !== undefined) refuseReceipt('it was refunded or revoked');
    return { purchaseId: payload.originalTransactionId, expiresAt: new Date(payload.expiresDate) };
  };
}
