import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { createMemoryServices } from '@dev/memory-services';
import { advanceTime } from '@dev/testing';
import { testViews } from '@dev/testing/views';
import { ServicesContext } from '@/contexts/services';
import { SettingsProvider } from '@/contexts/settings';
import { SHEET_DISMISSAL_MS, recordSheetDismissal } from '../sheet-dismissal';
import { DateTimePicker } from './DateTimePicker';
import { Sheet } from './Sheet';

function mockNativeView(testID: string) {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: (props: object) => <View testID={testID} {...props} /> };
}

jest.mock('@expo/ui/community/bottom-sheet', () => mockNativeView('native-sheet'));
jest.mock('@expo/ui/community/datetime-picker', () => mockNativeView('native-picker'));

const services = { ...createMemoryServices(), views: testViews };

function Providers({ children }: { children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <SettingsProvider>{children}</SettingsProvider>
    </ServicesContext>
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  // Replaces the previous test's dismissal, whose timer was discarded.
  recordSheetDismissal();
  await advanceTime(SHEET_DISMISSAL_MS);
});

describe('Sheet', () => {
  const onClose = jest.fn();
  const createSheet = (isOpen: boolean, key?: string) => (
    <Sheet key={key} isOpen={isOpen} size="content" onClose={onClose}>
      {null}
    </Sheet>
  );
  const isPresented = () => screen.getByTestId('native-sheet').props.index === 0;

  beforeEach(async () => {
    onClose.mockClear();
    await render(createSheet(true), { wrapper: Providers });
    await advanceTime(0);
  });

  test('reports a swipe', async () => {
    await fireEvent(screen.getByTestId('native-sheet'), 'close');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('does not report the dismissal that its parent asked for', async () => {
    await screen.rerender(createSheet(false));
    await fireEvent(screen.getByTestId('native-sheet'), 'close');
    expect(onClose).not.toHaveBeenCalled();
  });

  test('comes back when its parent stays open after a swipe', async () => {
    await fireEvent(screen.getByTestId('native-sheet'), 'close');
    await advanceTime(SHEET_DISMISSAL_MS);
    expect(isPresented()).toBe(true);
  });

  test('waits for the previous sheet to slide out, on iOS only', async () => {
    await screen.rerender(createSheet(true, 'second'));
    await advanceTime(SHEET_DISMISSAL_MS - 1);
    expect(isPresented()).toBe(Platform.OS === 'android');
    await advanceTime(1);
    expect(isPresented()).toBe(true);
  });
});

test('DateTimePicker confirms the chosen day with the chosen time', async () => {
  const onConfirm = jest.fn();
  const expectedDate = new Date(2027, 0, 12, 18, 30);
  const changeValue = async (date: Date) =>
    fireEvent(await screen.findByTestId('native-picker'), 'valueChange', {}, date);
  await render(
    <DateTimePicker
      mode="dateTime"
      title="Loading"
      value={new Date(2027, 0, 10, 9, 40)}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
    { wrapper: Providers },
  );

  if (Platform.OS === 'ios') {
    await changeValue(expectedDate);
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  } else {
    await changeValue(new Date(2027, 0, 12, 9, 40));
    await changeValue(new Date(2027, 0, 10, 18, 30));
  }
  expect(onConfirm.mock.calls).toEqual([[expectedDate]]);
});
