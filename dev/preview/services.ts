import Constants from 'expo-constants';
import noop from 'lodash/noop';
import type { Services } from '@/services';
import { applyControls } from '../controls';
import {
  createSharing,
  crypto,
  links,
  location,
  network,
  passkeys,
  printer,
} from './browser-services';
import { dialogs } from './dialogs';
import { display } from './display';
import { PREVIEW_PATHS } from './paths';
import { createFiles, createKeyValueStore } from './storage';
import type { TestSetup } from './test-bridge';
import { DateTimePicker } from './views/DateTimePicker';
import { PdfViewer } from './views/PdfViewer';
import { RouteMap } from './views/RouteMap';
import { Sheet } from './views/Sheet';
import { Tabs, useTabBarInset } from './views/Tabs';

/** Adds the prefix that the preview server proxies, since the API's paths overlap the app's. */
const fetchThroughProxy: typeof fetch = async (input, init) => {
  // Loopback keeps working when the browser is offline, and a phone's API would not.
  if (!navigator.onLine) throw new TypeError('The browser is offline');
  const request = new Request(input, init);
  const { pathname, search } = new URL(request.url);
  const { method, headers, signal } = request;
  const body = request.body && (await request.blob());
  return fetch(PREVIEW_PATHS.api + pathname + search, { method, headers, signal, body });
};

export function createPreviewServices({
  clockOffsetMs = 0,
  hasMap = true,
}: Partial<TestSetup> = {}): Services {
  const files = createFiles((input, init) => services.fetch(input, init));
  const services: Services = applyControls({
    config: {
      apiUrl: window.location.origin,
      appVersion: Constants.expoConfig?.version ?? '',
      deviceLanguage: navigator.language.startsWith('es') ? 'es' : 'en',
      allowsHttpUrls: true,
    },
    fetch: fetchThroughProxy,
    clock: {
      getNow: () => new Date(Date.now() + clockOffsetMs),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    keyValueStore: createKeyValueStore('key-value-store'),
    secureStore: createKeyValueStore('secure-store'),
    files,
    printer,
    sharing: createSharing(files),
    crypto,
    network,
    location,
    passkeys,
    dialogs,
    haptics: { playFeedback: noop },
    display,
    links,
    views: {
      Tabs,
      useTabBarInset,
      Sheet,
      DateTimePicker,
      PdfViewer,
      RouteMap: hasMap ? RouteMap : undefined,
    },
  });
  return services;
}
