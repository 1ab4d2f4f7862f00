import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { makeValidator } from 'envalid';
import ipaddr from 'ipaddr.js';

const MIN_SECRET_LENGTH = 32;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function createUrlValidator(protocols: string[]) {
  return makeValidator((value) => {
    if (!protocols.includes(URL.parse(value)?.protocol ?? '')) {
      throw new Error(`must be a URL that starts with ${protocols.join('// or ')}//`);
    }
    return value;
  });
}

export function createPublicUrlValidator(allowsHttp: boolean) {
  return makeValidator((value) => {
    const url = URL.parse(value);
    const isHttpAllowed = allowsHttp || LOOPBACK_HOSTS.includes(url?.hostname ?? '');
    if (!url || !(url.protocol === 'https:' || (url.protocol === 'http:' && isHttpAllowed))) {
      throw new Error('must start with https:// (http:// is accepted only for a loopback host)');
    }
    if (url.href !== `${url.origin}/`) throw new Error('must be an origin, with no path or query');
    return url.origin;
  });
}

function createPatternValidator(pattern: RegExp, expectation: string) {
  return makeValidator((value) => {
    if (!pattern.test(value)) throw new Error(`must be ${expectation}`);
    return value;
  });
}

function createIntegerValidator(minimum: number) {
  return makeValidator((value) => {
    if (!/^\d+$/.test(value) || Number(value) < minimum) {
      throw new Error(`must be an integer of at least ${minimum}`);
    }
    return Number(value);
  });
}

function splitList(value: string): string[] {
  return value.split(/[\s,]+/).filter(Boolean);
}

export const postgresUrl = createUrlValidator(['postgres:', 'postgresql:']);
export const positiveInteger = createIntegerValidator(1);
export const list = makeValidator(splitList);

export const fingerprintList = makeValidator((value) => {
  const fingerprints = splitList(value.toUpperCase());
  if (!fingerprints.every((fingerprint) => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(fingerprint))) {
    throw new Error('must list SHA-256 fingerprints, each 32 hex bytes separated by colons');
  }
  return fingerprints;
});

export const serviceAccountFile = makeValidator((path) => {
  const key: Record<string, string | undefined> = JSON.parse(readFileSync(path, 'utf8'));
  if (!key.client_email || !key.private_key || !key.token_uri) {
    throw new Error('must be a JSON key with client_email, private_key and token_uri');
  }
  return { clientEmail: key.client_email, privateKey: key.private_key, tokenUrl: key.token_uri };
});

export const appleAppId = createPatternValidator(/^[A-Z0-9]{10}\.[\w.-]+$/, 'TEAM_ID.BUNDLE_ID');

export const smtpUrl = createUrlValidator(['smtp:', 'smtps:']);
export const mailbox = createPatternValidator(/\S@\S/, 'an address, or Name <address>');
export const nonNegativeInteger = createIntegerValidator(0);

export const secret = createPatternValidator(
  new RegExp(`.{${MIN_SECRET_LENGTH}}`),
  `at least ${MIN_SECRET_LENGTH} characters long (openssl rand -base64 32)`,
);

export const networkList = makeValidator((value) => {
  const networks = splitList(value);
  if (!networks.every((network) => ipaddr.isValid(network) || ipaddr.isValidCIDR(network))) {
    throw new Error('must list IP addresses or CIDR ranges');
  }
  return networks;
});

export const certificateFile = makeValidator((path) => {
  try {
    return new X509Certificate(readFileSync(path)).raw;
  } catch (cause) {
    throw new Error('must be the path of a certificate in DER or PEM', { cause });
  }
});
