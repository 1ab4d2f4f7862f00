import { loadConfig } from '../src/config.ts';

export const testEnvironment = {
  DATABASE_URL: 'postgres://127.0.0.1/unused',
  PUBLIC_URL: 'https://arriero.example',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Arriero <no-reply@arriero.example>',
  AUTH_SECRET: 'test-secret-of-at-least-32-characters',
  LOG_LEVEL: 'error',
  MAX_EVENT_LOOP_DELAY_MS: '0',
};

export const testConfig = loadConfig(testEnvironment);
