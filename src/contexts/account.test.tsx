import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Services } from '@/services';
import { getSession } from '@/sync/session';
import { createMemoryServer } from '@dev/memory-server';
import { createMemoryServices } from '@dev/memory-services';
import { samples } from '@dev/samples';
import { storeSession } from '@dev/store-session';
import { testViews } from '@dev/testing/views';
import { useAccountState, useShipment } from './account';
import { ServicesContext } from './services';
import { SessionProvider, useSession } from './session';

const { delivered } = samples;

/** The hook stays mounted after a sign-out, like a screen that is animating away. */
async function renderAccountHook<Result>(useHook: () => Result) {
  jest.useFakeTimers();
  const server = createMemoryServer();
  const services: Services = { ...createMemoryServices({ fetch: server.fetch }), views: testViews };
  const { account: serverAccount, token } = server.createAccount();
  await storeSession(services, { token });

  function SessionGate({ children }: { children: ReactNode }) {
    return useSession().status === 'loading' ? null : children;
  }
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <SessionProvider>
        <SessionGate>{children}</SessionGate>
      </SessionProvider>
    </ServicesContext>
  );
  const { result } = await renderHook(useHook, { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { result, serverAccount, session: getSession(services) };
}

test('the account hooks keep working after a sign-out', async () => {
  const { result, session } = await renderAccountHook(() => ({
    status: useSession().status,
    email: useAccountState((state) => state.email),
  }));
  await act(session.signOut);
  expect(result.current).toEqual({ status: 'signedOut', email: 'marta@example.com' });
});

test("returning to the foreground shows another phone's shipment", async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  const { result, serverAccount } = await renderAccountHook(() => useShipment(delivered.id));
  expect(result.current).toEqual({ isLoading: false });

  serverAccount.setShipment(delivered);
  await act(async () => {
    addListener.mock.lastCall?.[1]('active');
    await jest.advanceTimersByTimeAsync(0);
  });
  expect(result.current).toMatchObject({ shipment: delivered, summary: { syncState: 'synced' } });
});
