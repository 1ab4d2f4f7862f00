import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { testEnvironment } from '../test/config.ts';
import { loadConfig, loadDatabaseUrl } from './config.ts';

const example = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));

test('one message names every missing setting', () => {
  expect(() => loadConfig({})).toThrow(
    /DATABASE_URL is not set.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM.*AUTH_SECRET/s,
  );
});

test.each([
  ['PUBLIC_URL', 'http://arriero.example'],
  ['PUBLIC_URL', 'http://192.168.1.20:3000'],
  ['PUBLIC_URL', 'http://localhost.example'],
  ['PUBLIC_URL', 'arriero.example'],
  ['PUBLIC_URL', 'https://arriero.example/api'],
  ['AUTH_SECRET', 'x'.repeat(31)],
  ['DATABASE_URL', 'mysql://127.0.0.1/arriero'],
  ['SMTP_URL', 'mail.example:25'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['CODE_LIMIT_PER_IP', '0'],
  ['LOG_LEVEL', 'verbose'],
  ['APPLE_APP_ID', 'example.arriero'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => loadConfig({ ...testEnvironment, [name]: value })).toThrow(name);
});

test.each(['http://localhost:3000', 'http://127.0.0.1:3000', 'https://arriero.example'])(
  'PUBLIC_URL=%s/ is accepted without its trailing slash',
  (url) => {
    expect(loadConfig({ ...testEnvironment, PUBLIC_URL: `${url}/` }).publicUrl).toBe(url);
  },
);

test('the dev entry may use http on the LAN', () => {
  const environment = { ...testEnvironment, PUBLIC_URL: 'http://192.168.1.20:3000' };
  expect(loadConfig(environment, { allowsHttp: true }).publicUrl).toBe(environment.PUBLIC_URL);
});

test.each([
  ['APPLE_PRODUCT_IDS', 'APPLE_ROOT_CERTIFICATE_FILE'],
  ['GOOGLE_PRODUCT_IDS', 'GOOGLE_SERVICE_ACCOUNT_FILE'],
])('%s requires %s', (name, requiredName) => {
  expect(() => loadConfig({ ...testEnvironment, [name]: 'monthly' })).toThrow(requiredName);
});

test('.env.example states the defaults', () => {
  expect(loadConfig({ ...example, ...testEnvironment })).toEqual(loadConfig(testEnvironment));
});

test('.env.example has no usable secret', () => {
  expect(() => loadConfig(example)).toThrow('AUTH_SECRET is not set');
});

test('operator commands need DATABASE_URL only', () => {
  const { DATABASE_URL } = testEnvironment;
  expect(loadDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL);
});
