import type { Config } from '../src/config.ts';

export const testConfig: Config = {
  databaseUrl: 'postgres://127.0.0.1/unused',
  publicUrl: 'https://arriero.example',
  smtpUrl: 'smtp://127.0.0.1:1025',
  mailFrom: 'Arriero <no-reply@arriero.example>',
  authSecret: 'test-secret-of-at-least-32-characters',
};
