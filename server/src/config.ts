import { readFileSync } from 'node:fs';
import { cleanEnv, email, makeValidator, port, str, type CleanOptions } from 'envalid';

export type AppleBillingConfig = {
  bundleId: string;
  productIds: string[];
  environments: string[];
  /** Apple Root CA - G3, in DER or PEM. */
  rootCertificate: Buffer;
};

export type GoogleBillingConfig = {
  packageName: string;
  productIds: string[];
  apiUrl: string;
  serviceAccount: { clientEmail: string; privateKey: string; tokenUrl: string };
};

export type Config = {
  databaseUrl: string;
  databasePoolSize: number;
  /** Has no trailing slash. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  authSecret: string;
  host: string;
  port: number;
  logLevel: string;
  trustedProxies: string[];
  /** 0 disables load shedding. */
  maxEventLoopDelayMs: number;
  supportEmail?: string;
  hourlyLimits: { codesPerAddress: number; codesPerIp: number; signInsPerIp: number };
  passkeys: { relyingPartyId: string; origins: string[] };
  appleAppId?: string;
  androidApp?: { packageName: string; certificateFingerprints: string[] };
  appleBilling?: AppleBillingConfig;
  googleBilling?: GoogleBillingConfig;
};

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

function createPublicUrlValidator(allowsHttp: boolean) {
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

const postgresUrl = createUrlValidator(['postgres:', 'postgresql:']);
const positiveInteger = createIntegerValidator(1);
const list = makeValidator(splitList);
const fileContent = makeValidator((path) => readFileSync(path));

const fingerprintList = makeValidator((value) => {
  const fingerprints = splitList(value.toUpperCase());
  if (!fingerprints.every((fingerprint) => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(fingerprint))) {
    throw new Error('must list SHA-256 fingerprints, each 32 hex bytes separated by colons');
  }
  return fingerprints;
});

const serviceAccountFile = makeValidator((path) => {
  const key: Record<string, string | undefined> = JSON.parse(readFileSync(path, 'utf8'));
  if (!key.client_email || !key.private_key || !key.token_uri) {
    throw new Error('must be a JSON key with client_email, private_key and token_uri');
  }
  return { clientEmail: key.client_email, privateKey: key.private_key, tokenUrl: key.token_uri };
});

export class ConfigError extends Error {}

const cleanOptions: CleanOptions<Record<string, unknown>> = {
  reporter({ errors }) {
    const problems = Object.entries(errors).map(
      ([name, error]) =>
        `  ${name} ${error?.name === 'EnvMissingError' ? 'is not set' : error?.message}`,
    );
    if (problems.length > 0) {
      throw new ConfigError(`Invalid settings (see .env.example):\n${problems.join('\n')}`);
    }
  },
};

/** `NAME=` in an env file means that the setting is not set. */
function omitEmptyValues(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
}

/** For the operator commands, which need no other setting. */
export function loadDatabaseUrl(environment = process.env): string {
  return cleanEnv(omitEmptyValues(environment), { DATABASE_URL: postgresUrl() }, cleanOptions)
    .DATABASE_URL;
}

const appleAppId = createPatternValidator(/^[A-Z0-9]{10}\.[\w.-]+$/, 'TEAM_ID.BUNDLE_ID');

function loadAndroidApp(environment: NodeJS.ProcessEnv): Config['androidApp'] {
  if (!environment.ANDROID_CERTIFICATE_FINGERPRINTS) return undefined;
  const settings = cleanEnv(
    environment,
    { ANDROID_PACKAGE_NAME: str(), ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintList() },
    cleanOptions,
  );
  return {
    packageName: settings.ANDROID_PACKAGE_NAME,
    certificateFingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
}

function loadAppleBilling(environment: NodeJS.ProcessEnv): Config['appleBilling'] {
  if (!environment.APPLE_PRODUCT_IDS) return undefined;
  const settings = cleanEnv(
    environment,
    {
      APPLE_APP_ID: appleAppId(),
      APPLE_PRODUCT_IDS: list(),
      APPLE_ENVIRONMENTS: list({ default: ['Production'] }),
      APPLE_ROOT_CERTIFICATE_FILE: fileContent(),
    },
    cleanOptions,
  );
  return {
    bundleId: settings.APPLE_APP_ID.slice(settings.APPLE_APP_ID.indexOf('.') + 1),
    productIds: settings.APPLE_PRODUCT_IDS,
    environments: settings.APPLE_ENVIRONMENTS,
    rootCertificate: settings.APPLE_ROOT_CERTIFICATE_FILE,
  };
}

function loadGoogleBilling(environment: NodeJS.ProcessEnv): Config['googleBilling'] {
  if (!environment.GOOGLE_PRODUCT_IDS) return undefined;
  const settings = cleanEnv(
    environment,
    {
      ANDROID_PACKAGE_NAME: str(),
      GOOGLE_PRODUCT_IDS: list(),
      GOOGLE_SERVICE_ACCOUNT_FILE: serviceAccountFile(),
    },
    cleanOptions,
  );
  return {
    packageName: settings.ANDROID_PACKAGE_NAME,
    productIds: settings.GOOGLE_PRODUCT_IDS,
    apiUrl: 'https://androidpublisher.googleapis.com',
    serviceAccount: settings.GOOGLE_SERVICE_ACCOUNT_FILE,
  };
}

/** An Android app's WebAuthn origin is the hash of its signing certificate. */
function formatAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

/** Throws a `ConfigError` that names each missing or invalid setting. */
export function loadConfig(rawEnvironment = process.env, { allowsHttp = false } = {}): Config {
  const environment = omitEmptyValues(rawEnvironment);
  const settings = cleanEnv(
    environment,
    {
      DATABASE_URL: postgresUrl(),
      PUBLIC_URL: createPublicUrlValidator(allowsHttp)(),
      SMTP_URL: createUrlValidator(['smtp:', 'smtps:'])(),
      MAIL_FROM: createPatternValidator(/\S@\S/, 'an address, or Name <address>')(),
      AUTH_SECRET: createPatternValidator(
        new RegExp(`.{${MIN_SECRET_LENGTH}}`),
        `at least ${MIN_SECRET_LENGTH} characters long (openssl rand -base64 32)`,
      )(),
      HOST: str({ default: '127.0.0.1' }),
      PORT: port({ default: 3000 }),
      DATABASE_POOL_SIZE: positiveInteger({ default: 10 }),
      LOG_LEVEL: str({ choices: ['silent', 'error', 'warn', 'info', 'debug'], default: 'info' }),
      TRUSTED_PROXIES: list({ default: [] }),
      MAX_EVENT_LOOP_DELAY_MS: createIntegerValidator(0)({ default: 1000 }),
      SUPPORT_EMAIL: email({ default: undefined }),
      CODE_LIMIT_PER_ADDRESS: positiveInteger({ default: 5 }),
      CODE_LIMIT_PER_IP: positiveInteger({ default: 60 }),
      SIGN_IN_LIMIT_PER_IP: positiveInteger({ default: 300 }),
      PASSKEY_RP_ID: str({ default: undefined }),
      PASSKEY_ORIGINS: list({ default: [] }),
      APPLE_APP_ID: appleAppId({ default: undefined }),
    },
    cleanOptions,
  );
  const relyingPartyId = settings.PASSKEY_RP_ID ?? new URL(settings.PUBLIC_URL).hostname;
  const androidApp = loadAndroidApp(environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    publicUrl: settings.PUBLIC_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    authSecret: settings.AUTH_SECRET,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES,
    maxEventLoopDelayMs: settings.MAX_EVENT_LOOP_DELAY_MS,
    supportEmail: settings.SUPPORT_EMAIL,
    hourlyLimits: {
      codesPerAddress: settings.CODE_LIMIT_PER_ADDRESS,
      codesPerIp: settings.CODE_LIMIT_PER_IP,
      signInsPerIp: settings.SIGN_IN_LIMIT_PER_IP,
    },
    passkeys: {
      relyingPartyId,
      origins: [
        `https://${relyingPartyId}`,
        ...(androidApp?.certificateFingerprints.map(formatAndroidOrigin) ?? []),
        ...settings.PASSKEY_ORIGINS,
      ],
    },
    appleAppId: settings.APPLE_APP_ID,
    androidApp,
    appleBilling: loadAppleBilling(environment),
    googleBilling: loadGoogleBilling(environment),
  };
}
