import { createApiClient } from '@/api/client';
import { createSyncApi } from '@/api/sync-api';
import { createMemoryServices } from '../memory-services';
import { startChildProcess } from './child-process';
import type { Inbox } from './inbox';
import { SERVER_DIRECTORY } from './paths';

type ServerOptions = {
  databaseUrl: string;
  host: string;
  port: number;
  publicUrl: string;
  previewUrl: string;
  inbox: Inbox;
  settings?: Record<string, string>;
};

function createServerSettings(options: ServerOptions): Record<string, string> {
  return {
    DATABASE_URL: options.databaseUrl,
    HOST: options.host,
    PORT: String(options.port),
    PUBLIC_URL: options.publicUrl,
    SMTP_URL: options.inbox.smtpUrl,
    MAIL_FROM: 'Arriero <no-reply@arriero.example>',
    SUPPORT_EMAIL: 'soporte@arriero.example',
    AUTH_SECRET: crypto.randomUUID(),
    PASSKEY_RP_ID: new URL(options.previewUrl).hostname,
    PASSKEY_ORIGINS: options.previewUrl,
    LOG_LEVEL: 'warn',
    // Every request comes from one address, and Metro competes for the processor.
    CODE_LIMIT_PER_IP: '100000',
    SIGN_IN_LIMIT_PER_IP: '100000',
    MAX_EVENT_LOOP_DELAY_MS: '0',
    ...options.settings,
  };
}

/** Starts server/dev/main.ts, which migrates the database and adds the sample stops. */
export function startApiServer(disposer: AsyncDisposableStack, options: ServerOptions) {
  return startChildProcess(disposer, {
    name: 'server',
    nodeArguments: ['dev/main.ts'],
    cwd: SERVER_DIRECTORY,
    env: createServerSettings(options),
    readinessUrl: `http://127.0.0.1:${options.port}/health`,
  });
}

/** Signs in as the app does, with the e-mailed code, and returns clients that send the token. */
export async function signInThroughApi(apiUrl: string, inbox: Inbox, email: string) {
  const services = createMemoryServices({ apiUrl, fetch });
  const publicClient = createApiClient({ services });
  const codeResult = await publicClient.POST('/auth/code', { body: { email } });
  if (codeResult.error) throw new Error(`POST /auth/code failed: ${codeResult.error.message}`);
  const code = await inbox.readCode(email);
  const { data, error } = await publicClient.POST('/auth/verify', { body: { email, code } });
  if (error) throw new Error(`POST /auth/verify failed: ${error.message}`);

  const options = { services, getToken: () => data.token };
  return { token: data.token, api: createApiClient(options), syncApi: createSyncApi(options) };
}
