import type { Language } from '@/domain/types';
import type { AppConfig, Services } from '@/services';
import { createFakeBilling } from '../fake-billing';
import { SAMPLE_NOW } from '../sample-time';
import { createMemoryCrypto } from './crypto';
import {
  createMemoryClock,
  createMemoryDialogs,
  createMemoryDisplay,
  createMemoryHaptics,
  createMemoryLinks,
  createMemoryLocation,
  createMemoryNetwork,
  createMemoryPasskeys,
  createMemorySharing,
} from './device';
import { createMemoryPrinter } from './printer';
import { createMemoryFiles, createMemoryKeyValueStore } from './storage';

export { createBlankPdf, createMemoryPrinter } from './printer';

export type MemoryServicesOptions = {
  /** Answers the app's requests while `network.isConnected`. By default none is answered. */
  fetch?: typeof fetch;
  apiUrl?: string;
  language?: Language;
  now?: Date | string;
  /** Makes ids and random bytes repeatable. */
  seed?: string;
};

async function rejectRequest(): Promise<never> {
  throw new TypeError('Network request failed');
}

/** Returns every service but the views. Each records its calls and can be set to fail. */
export function createMemoryServices(options: MemoryServicesOptions = {}) {
  const network = createMemoryNetwork();
  const crypto = createMemoryCrypto(options.seed);
  const sendRequest: typeof fetch = (input, init) =>
    network.isConnected && options.fetch ? options.fetch(input, init) : rejectRequest();
  const config: AppConfig = {
    apiUrl: options.apiUrl ?? 'https://arriero.example',
    appVersion: '1.0.0',
    deviceLanguage: options.language ?? 'en',
    allowsHttpUrls: true,
  };

  return {
    config,
    fetch: sendRequest,
    clock: createMemoryClock(options.now ?? SAMPLE_NOW),
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemoryKeyValueStore(),
    files: createMemoryFiles(sendRequest),
    printer: createMemoryPrinter(),
    sharing: createMemorySharing(),
    crypto,
    network,
    location: createMemoryLocation(),
    passkeys: createMemoryPasskeys(),
    billing: createFakeBilling(crypto.createUuid),
    dialogs: createMemoryDialogs(),
    haptics: createMemoryHaptics(),
    display: createMemoryDisplay(),
    links: createMemoryLinks(),
  } satisfies Omit<Services, 'views'>;
}

export type MemoryServices = ReturnType<typeof createMemoryServices>;
