import { setImmediate as flushPromises } from 'node:timers/promises';
import { restoreSystemBrightnessAsync } from 'expo-brightness';
import { AppState, Platform } from 'react-native';
import { holdFullBrightness } from './brightness';

const USER_LEVEL = 0.3;
const mockScreen = { level: USER_LEVEL };

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.level,
  setBrightnessAsync: async (level: number) => void (mockScreen.level = level),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('react-native', () => ({
  Platform: {},
  AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
}));

beforeEach(() => {
  Platform.OS = 'ios';
  mockScreen.level = USER_LEVEL;
});

test('a hold sets full brightness', async () => {
  holdFullBrightness();
  await flushPromises();
  expect(mockScreen.level).toBe(1);
});

test('holds that are released at once still restore the level on iOS', async () => {
  holdFullBrightness()();
  holdFullBrightness()();
  await flushPromises();
  expect(mockScreen.level).toBe(USER_LEVEL);
});

test('leaving the app restores the level on iOS', async () => {
  holdFullBrightness();
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('inactive');
  await flushPromises();
  expect(mockScreen.level).toBe(USER_LEVEL);
});

test('a release gives the brightness back to the system on Android', async () => {
  Platform.OS = 'android';
  holdFullBrightness()();
  await flushPromises();
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});
