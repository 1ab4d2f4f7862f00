import once from 'lodash/once';
import { create } from 'zustand';
import type { Network, Services } from '@/services';
import { createFakeBilling, type BillingOutcome } from './fake-billing';
import { applyFault, type Fault, type Route } from './faults';
import { matchRoute } from './faults/route-pattern';
import { createMemoryServer } from './memory-server';

/** The switches of the preview's panel and the phone's dev menu. */
export type Controls = {
  server: 'real' | 'memory';
  isOffline: boolean;
  isStorageFull: boolean;
  billingOutcome: BillingOutcome;
  faultRoute: Route | '*';
  fault: Fault | null;
};

export const INITIAL_CONTROLS: Controls = {
  server: 'real',
  isOffline: false,
  isStorageFull: false,
  billingOutcome: 'succeed',
  faultRoute: '*',
  fault: null,
};

export const useControls = create<Controls>(() => INITIAL_CONTROLS);

type BaseServices = Omit<Services, 'billing'>;

/** The memory server sends no mail, so its codes show as toasts. */
function createMemoryFetch({ crypto, dialogs }: BaseServices): typeof fetch {
  const server = createMemoryServer({ crypto });
  return async (input, init) => {
    const response = await server.fetch(input, init);
    const sentCode = server.outbox.at(-1);
    const isCodeRequest = input instanceof Request && matchRoute('POST /auth/code', input);
    if (isCodeRequest && sentCode) dialogs.showToast(`Code: ${sentCode.code}`);
    return response;
  };
}

function createControlledFetch(services: BaseServices): typeof fetch {
  const { fetch: realFetch } = services;
  const getMemoryFetch = once(() => createMemoryFetch(services));
  return (input, init) => {
    const { server, isOffline, fault, faultRoute } = useControls.getState();
    const sendRequest = () => (server === 'memory' ? getMemoryFetch() : realFetch)(input, init);
    if (isOffline) return applyFault({ type: 'dropRequest' }, sendRequest);
    const request = input instanceof Request ? input : new Request(input, init);
    const hasFault = fault && (faultRoute === '*' || matchRoute(faultRoute, request));
    return hasFault ? applyFault(fault, sendRequest, init?.signal) : sendRequest();
  };
}

function createControlledNetwork(network: Network): Network {
  return {
    subscribe(listener) {
      let isConnected = true;
      const reportState = () => listener(isConnected && !useControls.getState().isOffline);
      const unsubscribeFromControls = useControls.subscribe(reportState);
      const unsubscribeFromNetwork = network.subscribe((isNowConnected) => {
        isConnected = isNowConnected;
        reportState();
      });
      return () => {
        unsubscribeFromControls();
        unsubscribeFromNetwork();
      };
    },
  };
}

function guardWrite<Value>(write: (key: string, value: Value) => Promise<void>) {
  return async (key: string, value: Value) => {
    if (useControls.getState().isStorageFull) throw new Error('No space left on device');
    await write(key, value);
  };
}

/** Returns `services` with the fake billing, and obeying `useControls`. */
export function applyControls(services: BaseServices): Services {
  const { keyValueStore, files } = services;
  const billing = createFakeBilling(services.crypto.createUuid);
  useControls.subscribe(({ billingOutcome }) => {
    billing.outcome = billingOutcome;
  });
  return {
    ...services,
    billing,
    fetch: createControlledFetch(services),
    network: createControlledNetwork(services.network),
    keyValueStore: { ...keyValueStore, setItem: guardWrite(keyValueStore.setItem) },
    files: { ...files, writeFile: guardWrite(files.writeFile) },
  };
}
