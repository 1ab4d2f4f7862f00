import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import type { Profile } from '@/api/schemas';
import { createSyncApi } from '@/api/sync-api';
import { ServicesContext } from '@/contexts/services';
import type { Language, Shipment } from '@/domain/types';
import { createTranslator } from '@/lang';
import type { Views } from '@/services';
import { getSession } from '@/sync/session';
import { createFaultInjector } from '../faults';
import { createMemoryServer, type MemoryServer } from '../memory-server';
import { createMemoryServices } from '../memory-services';
import { seedAccount, type Seed } from '../seed';
import { storeSession } from '../store-session';
import { testViews } from './views';

export type RenderAppOptions = Seed & {
  /** Defaults to true. False opens the sign-in screen and ignores the seed. */
  isSignedIn?: boolean;
  /** False starts the app before it has downloaded the account, as on a new phone. */
  isRestored?: boolean;
  /** Applied to the account after the seed, for example `{ freeUsed: 10 }`. */
  profile?: Partial<Profile>;
  language?: Language;
  now?: Date | string;
  initialUrl?: string;
  /** Another phone's server, to share its account. */
  server?: MemoryServer;
  views?: Partial<Views>;
  /** Runs after sign-in and before the first render. */
  beforeLaunch?(environment: TestEnvironment): unknown;
};

type TestEnvironment = Awaited<ReturnType<typeof createEnvironment>>;

async function createEnvironment(options: RenderAppOptions) {
  const { isSignedIn = true, language = 'en', now, server = createMemoryServer() } = options;
  const faults = createFaultInjector(server.fetch);
  const services = {
    ...createMemoryServices({ fetch: faults.fetch, language, now }),
    views: { ...testViews, ...options.views },
  };
  const { account, token } = server.createAccount();
  let shipments: Shipment[] = [];
  if (isSignedIn) {
    const serverServices = { config: services.config, fetch: server.fetch };
    shipments = await seedAccount(
      createSyncApi({ services: serverServices, getToken: () => token }),
      options,
    );
    Object.assign(account.profile, options.profile);
    await storeSession(services, { token, isRestored: options.isRestored });
  }
  return { services, server, faults, serverAccount: account, shipments };
}

/** Renders the real routes on in-memory services, with Jest's fake timers on. */
export async function renderApp(options: RenderAppOptions = {}) {
  const environment = await createEnvironment(options);
  await options.beforeLaunch?.(environment);
  // A session lives as long as its Services object, so each launch gets a copy.
  let launchedServices = environment.services;

  async function launch(initialUrl = '/') {
    const services = { ...environment.services };
    launchedServices = services;
    const wrapper = ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    );
    const router = await renderRouter('./src/app', { initialUrl, wrapper });
    await waitFor(() => expect(getSession(services).store.getState().status).not.toBe('loading'));
    await advanceTime(0);
    return router;
  }

  let router = await launch(options.initialUrl);

  return {
    ...environment,
    t: createTranslator(options.language ?? 'en').t,
    getPathname: () => router.getPathname(),

    /** Returns what `useAccount()` gives the screens. */
    getAccount() {
      const { account } = getSession(launchedServices).store.getState();
      if (!account) throw new Error('No account is signed in');
      return account;
    },

    setOffline: (isOffline: boolean) =>
      act(async () => environment.services.network.setConnected(!isOffline)),

    /** Force-closes the app, so that nothing is saved on the way out, and opens it again. */
    async relaunch(initialUrl?: string) {
      const { keyValueStore } = environment.services;
      const { beforeWrite } = keyValueStore;
      keyValueStore.beforeWrite = (key) => {
        throw new Error(`The app was closed before it wrote ${key}`);
      };
      await screen.unmount();
      await advanceTime(0);
      keyValueStore.beforeWrite = beforeWrite;
      router = await launch(initialUrl);
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Confirms `value` in the open date picker. */
export async function pickDate(value: Date | string): Promise<void> {
  await fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', new Date(value));
}
