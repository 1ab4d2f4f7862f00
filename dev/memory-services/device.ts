import type { Coordinates } from '@/domain/types';
import type {
  Clock,
  Dialogs,
  Display,
  Haptics,
  Links,
  Location,
  Network,
  Passkeys,
  Sharing,
} from '@/services';

export type MemoryClock = Clock & { timeZone: string; setNow(now: Date | string): void };

/** Starts at `start` and then advances with `Date.now()`, so it follows Jest's fake timers. */
export function createMemoryClock(start: Date | string): MemoryClock {
  let offsetMs = 0;
  const clock: MemoryClock = {
    timeZone: 'Europe/Madrid',
    getTimeZone: () => clock.timeZone,
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(now) {
      offsetMs = new Date(now).getTime() - Date.now();
    },
  };
  clock.setNow(start);
  return clock;
}

export type MemoryNetwork = Network & {
  isConnected: boolean;
  setConnected(isConnected: boolean): void;
};

export function createMemoryNetwork(): MemoryNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  const network: MemoryNetwork = {
    isConnected: true,
    setConnected(isConnected) {
      network.isConnected = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(network.isConnected);
      return () => void listeners.delete(listener);
    },
  };
  return network;
}

export type MemoryLocation = Location & { result: Coordinates | 'denied' | Error };

export function createMemoryLocation(): MemoryLocation {
  const location: MemoryLocation = {
    result: { lat: 41.119, lng: 1.245 },
    async getCurrentPosition() {
      if (location.result instanceof Error) throw location.result;
      return location.result;
    },
  };
  return location;
}

export type MemoryPasskeys = Passkeys & {
  isAvailable: boolean;
  /** What the authenticator returns. Null is a cancellation. */
  result: object | null | Error;
  requestedOptions: object[];
};

export function createMemoryPasskeys(): MemoryPasskeys {
  async function requestCredential(options: object) {
    passkeys.requestedOptions.push(options);
    if (passkeys.result instanceof Error) throw passkeys.result;
    return passkeys.result;
  }

  const passkeys: MemoryPasskeys = {
    isAvailable: true,
    result: null,
    requestedOptions: [],
    isSupported: () => passkeys.isAvailable,
    createCredential: requestCredential,
    getCredential: requestCredential,
  };
  return passkeys;
}

export type MemoryDialogs = Dialogs & {
  toasts: string[];
  questions: Parameters<Dialogs['confirmAction']>[0][];
  /** The answer to every question. */
  answer: boolean;
};

export function createMemoryDialogs(): MemoryDialogs {
  const dialogs: MemoryDialogs = {
    toasts: [],
    questions: [],
    answer: true,
    showToast: (message) => void dialogs.toasts.push(message),
    async confirmAction(question) {
      dialogs.questions.push(question);
      return dialogs.answer;
    },
  };
  return dialogs;
}

export function createMemorySharing() {
  const sharedFiles: Parameters<Sharing['shareFile']>[0][] = [];
  const sharedTexts: string[] = [];
  const sharing: Sharing = {
    shareFile: async (file) => void sharedFiles.push(file),
    shareText: async (text) => void sharedTexts.push(text),
    deleteSharedFiles: async () => void sharedFiles.splice(0),
  };
  return { ...sharing, sharedFiles, sharedTexts };
}

export function createMemoryHaptics() {
  const playedKinds: Parameters<Haptics['playFeedback']>[0][] = [];
  const haptics: Haptics = { playFeedback: (kind) => void playedKinds.push(kind) };
  return { ...haptics, playedKinds };
}

export function createMemoryLinks() {
  const openedUrls: string[] = [];
  const openedDirections: Coordinates[] = [];
  const links: Links = {
    openUrl: async (url) => void openedUrls.push(url),
    openDirections: async (destination) => void openedDirections.push(destination),
  };
  return { ...links, openedUrls, openedDirections };
}

export type MemoryDisplay = Display & {
  orientation: 'portrait' | 'landscape';
  isFullBrightness: boolean;
  isSplashScreenVisible: boolean;
  theme?: Parameters<Display['applyTheme']>[0];
};

export function createMemoryDisplay(): MemoryDisplay {
  const display: MemoryDisplay = {
    orientation: 'portrait',
    isFullBrightness: false,
    isSplashScreenVisible: true,
    async lockOrientation(orientation) {
      display.orientation = orientation;
    },
    holdFullBrightness() {
      display.isFullBrightness = true;
      return () => {
        display.isFullBrightness = false;
      };
    },
    applyTheme(theme) {
      display.theme = theme;
    },
    hideSplashScreen() {
      display.isSplashScreenVisible = false;
    },
  };
  return display;
}
