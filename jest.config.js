const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = ['@shopify/flash-list', 'fast-check', 'pure-rand'];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
  ),
};

const createPhoneProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
});

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a file transpiles the app when the cache is cold.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', isServer: true } }],
      },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
