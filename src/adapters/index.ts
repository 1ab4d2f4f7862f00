import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '@/services';
import { billing } from './billing';
import { buildSettings, clock, createConfig } from './config';
import { crypto } from './crypto';
import { dialogs } from './dialogs';
import { display } from './display';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { location } from './location';
import { network } from './network';
import { passkeys } from './passkeys';
import { createPrinter } from './printer';
import { secureStore } from './secure-store';
import { sharing } from './sharing';
import { DateTimePicker } from './views/DateTimePicker';
import { PdfViewer } from './views/PdfViewer';
import { createRouteMap } from './views/RouteMap';
import { Sheet } from './views/Sheet';
import { Tabs, useTabBarInset } from './views/Tabs';

export function createNativeServices({ allowsHttpUrls = false } = {}): Services {
  const { mapboxAccessToken } = buildSettings;
  return {
    config: createConfig({ allowsHttpUrls }),
    fetch,
    clock,
    keyValueStore: AsyncStorage,
    secureStore,
    files,
    printer: createPrinter(),
    sharing,
    crypto,
    network,
    location,
    passkeys,
    billing,
    dialogs,
    haptics,
    display,
    links,
    views: {
      Tabs,
      useTabBarInset,
      Sheet,
      DateTimePicker,
      PdfViewer,
      RouteMap: mapboxAccessToken ? createRouteMap(mapboxAccessToken) : undefined,
    },
  };
}
