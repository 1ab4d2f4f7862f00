import { cleanEnv, email, port, str, type CleanOptions } from 'envalid';
import {
  appleAppId,
  certificateFile,
  createPublicUrlValidator,
  fingerprintList,
  list,
  mailbox,
  networkList,
  nonNegativeInteger,
  positiveInteger,
  postgresUrl,
  secret,
  serviceAccountFile,
  smtpUrl,
} from './config-validators.ts';

export type AppleBillingConfig = {
  bundleId: string;
  productIds: string[];
  environments: string[];
  /** Apple Root CA - G3, in DER. */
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

const cleanOptions: CleanOptions<Record<string, unknown>> = {
  reporter({ errors }) {
    const problems = Object.entries(errors).map(
      ([name, error]) =>
        `  ${name} ${error?.name === 'EnvMissingError' ? 'is not set' : error?.message}`,
    );
    if (problems.length > 0) {
      throw new Error(`Invalid settings (see .env.example):\n${problems.join('\n')}`);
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
      APPLE_ROOT_CERTIFICATE_FILE: certificateFile(),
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

/** Throws an error that names each missing or invalid setting. */
export function loadConfig(rawEnvironment = process.env, { allowsHttp = false } = {}): Config {
  const environment = omitEmptyValues(rawEnvironment);
  const settings = cleanEnv(
    environment,
    {
      DATABASE_URL: postgresUrl(),
      PUBLIC_URL: createPublicUrlValidator(allowsHttp)(),
      SMTP_URL: smtpUrl(),
      MAIL_FROM: mailbox(),
      AUTH_SECRET: secret(),
      HOST: str({ default: '127.0.0.1' }),
      PORT: port({ default: 3000 }),
      DATABASE_POOL_SIZE: positiveInteger({ default: 10 }),
      LOG_LEVEL: str({ choices: ['silent', 'error', 'warn', 'info', 'debug'], default: 'info' }),
      TRUSTED_PROXIES: networkList({ default: [] }),
      MAX_EVENT_LOOP_DELAY_MS: nonNegativeInteger({ default: 1000 }),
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
