import 'reflect-metadata';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { createAppleValidator, DEVELOPER_RELATIONS_OID, RECEIPT_SIGNING_OID } from './apple.ts';

type Signer = { certificate: X509Certificate; privateKey: CryptoKey };
type SignerOptions = { issuer?: Signer; oid?: string; isAuthority?: boolean; notAfter?: Date };

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(5, 0);

async function createSigner(name: string, options: SignerOptions): Promise<Signer> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: options.issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: options.notAfter ?? new Date('2027-02-01'),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: options.issuer?.privateKey ?? keys.privateKey,
    extensions: [
      new BasicConstraintsExtension(options.isAuthority ?? true, undefined, true),
      ...(options.oid ? [new Extension(options.oid, false, DER_NULL)] : []),
    ],
  });
  return { certificate, privateKey: keys.privateKey };
}

const trustedRoot = await createSigner('Root', {});

const transaction = {
  transactionId: '2000000000000002',
  originalTransactionId: '2000000000000001',
  bundleId: 'example.arriero',
  productId: 'arriero.monthly',
  type: 'Auto-Renewable Subscription',
  environment: 'Production',
  signedDate: Date.parse('2027-01-10'),
  expiresDate: Date.parse('2027-02-10'),
};

type Changes = {
  payload?: object;
  root?: Signer;
  intermediate?: SignerOptions;
  leaf?: SignerOptions;
};

async function signTransaction({ root = trustedRoot, ...changes }: Changes = {}): Promise<string> {
  const intermediate = await createSigner('Intermediate', {
    issuer: root,
    oid: DEVELOPER_RELATIONS_OID,
    ...changes.intermediate,
  });
  const leaf = await createSigner('Leaf', {
    issuer: intermediate,
    oid: RECEIPT_SIGNING_OID,
    isAuthority: false,
    ...changes.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return new SignJWT({ ...transaction, ...changes.payload })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(leaf.privateKey);
}

const validateReceipt = createAppleValidator({
  bundleId: 'example.arriero',
  productIds: ['arriero.monthly'],
  environments: ['Production'],
  rootCertificate: Buffer.from(trustedRoot.certificate.rawData),
});

test('a signed transaction gives its original id and its expiry', async () => {
  expect(await validateReceipt(await signTransaction())).toEqual({
    purchaseId: '2000000000000001',
    expiresAt: new Date('2027-02-10'),
  });
});

test.each<[string, Changes, string]>([
  ['another root of the same name', { root: await createSigner('Root', {}) }, 'did not sign'],
  [
    'a leaf that the intermediate did not issue',
    { leaf: { issuer: await createSigner('Intermediate', {}) } },
    'did not sign',
  ],
  ['a leaf without the receipt extension', { leaf: { oid: undefined } }, 'did not sign'],
  ['an intermediate without its extension', { intermediate: { oid: undefined } }, 'did not sign'],
  ['an intermediate that is not a CA', { intermediate: { isAuthority: false } }, 'did not sign'],
  ['a leaf expired at signing', { leaf: { notAfter: new Date('2026-12-31') } }, 'signedDate'],
  ['another bundle', { payload: { bundleId: 'example.other' } }, 'bundleId'],
  ['another product', { payload: { productId: 'coins' } }, 'productId'],
  ['the sandbox environment', { payload: { environment: 'Sandbox' } }, 'environment'],
  ['a refund', { payload: { revocationDate: transaction.signedDate } }, 'refunded'],
  ['no expiry', { payload: { expiresDate: undefined } }, 'not a subscription'],
])('a transaction with %s is refused', async (_name, changes, reason) => {
  await expect(validateReceipt(await signTransaction(changes))).rejects.toThrow(reason);
});

test('an edited payload is refused', async () => {
  const [header, , signature] = (await signTransaction()).split('.');
  const edited = Buffer.from(JSON.stringify({ ...transaction, expiresDate: 9e12 }));
  const receipt = `${header}.${edited.toString('base64url')}.${signature}`;
  await expect(validateReceipt(receipt)).rejects.toThrow('did not sign');
});

test.each(['not a receipt', new UnsecuredJWT(transaction).encode()])(
  'unsigned data is refused (%#)',
  async (data) => {
    await expect(validateReceipt(data)).rejects.toMatchObject({ code: 'invalid_receipt' });
  },
);
