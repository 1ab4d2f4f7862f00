import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import 'expo-router/testing-library';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// expo-router mocks it with shared values that lack the listeners that gesture-handler adds.
jest.dontMock('react-native-reanimated');

// Under fake timers this is simulated time.
configure({ asyncUtilTimeout: 5000 });

afterEach(() => jest.useRealTimers());
