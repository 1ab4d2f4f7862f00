import { findChromiumExecutable } from './find-chromium';

test('CHROMIUM_PATH takes precedence over PATH', () => {
  const environment = { ...process.env, CHROMIUM_PATH: process.execPath };
  expect(findChromiumExecutable(environment)).toBe(process.execPath);
});

test('a CHROMIUM_PATH that does not exist is named in the error', () => {
  expect(() => findChromiumExecutable({ CHROMIUM_PATH: '/missing/chromium' })).toThrow(
    'CHROMIUM_PATH is "/missing/chromium"',
  );
});
