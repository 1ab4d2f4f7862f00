import type { ComponentType, ReactNode } from 'react';
import type { Coordinates, Language, Plan } from '@/domain/types';

/** Everything native or outside the app. Each entry point passes one to `<Root>`. */
export type Services = {
  config: AppConfig;
  fetch: typeof fetch;
  clock: Clock;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  files: Files;
  printer: Printer;
  sharing: Sharing;
  crypto: Crypto;
  network: Network;
  location: Location;
  passkeys: Passkeys;
  billing: Billing;
  dialogs: Dialogs;
  haptics: Haptics;
  display: Display;
  links: Links;
  views: Views;
};

export type AppConfig = {
  apiUrl: string;
  appVersion: string;
  deviceLanguage: Language;
  /** False in production, where the API and the QR codes must use https. */
  allowsHttpUrls: boolean;
};

export type Clock = {
  getNow(): Date;
  /** Returns an IANA name that both Intl and the server accept. */
  getTimeZone(): string;
};

/** The part of AsyncStorage that the app uses. */
export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

export type SecureStore = Pick<KeyValueStore, 'getItem' | 'setItem' | 'removeItem'>;

/** Paths are relative to the app's document directory, which moves on an iOS update. */
export type Files = {
  /** Creates the parent directories. After a crash the file is either whole or absent. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  hasFile(path: string): Promise<boolean>;
  /** Deletes a file or a directory tree, if it exists. */
  deletePath(path: string): Promise<void>;
  /** Streams a response to disk. Rejects on a status other than 200. */
  downloadFile(request: {
    url: string;
    headers: Record<string, string>;
    path: string;
    signal: AbortSignal;
    onProgress(byteCount: number): void;
  }): Promise<void>;
};

/** Prints HTML to an A4 PDF. Concurrent calls are queued. */
export type Printer = { printHtml(html: string): Promise<Uint8Array> };

export type Sharing = {
  shareFile(file: { path: string; fileName: string; mimeType: string }): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the copies that `shareFile` left in the cache. */
  deleteSharedFiles(): Promise<void>;
};

export type Crypto = {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns the digest in lowercase hex. */
  hashSha256(bytes: Uint8Array): Promise<string>;
};

/** What the operating system reports. It is a hint: only a request proves a connection. */
export type Network = {
  /** Calls the listener with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
};

export type Location = {
  /** Asks for the permission if needed. Rejects when the position is unavailable. */
  getCurrentPosition(): Promise<Coordinates | 'denied'>;
};

/** Options and results are WebAuthn JSON. A result is null when the user cancels. */
export type Passkeys = {
  isSupported(): boolean;
  createCredential(options: object): Promise<object | null>;
  getCredential(options: object): Promise<object | null>;
};

export type Receipt = { store: string; data: string };

export type PurchaseResult =
  | { status: 'purchased'; receipt: Receipt }
  | { status: 'cancelled' | 'refused' | 'notFound' | 'unreachable' | 'unavailable' };

export type Billing = {
  /** The plan according to the store. The server's plan decides the quota. */
  getPlan(): Promise<Plan | 'unavailable'>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
};

export type Dialogs = {
  showToast(message: string): void;
  confirmAction(question: {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel: string;
    isDestructive?: boolean;
  }): Promise<boolean>;
};

export type Haptics = { playFeedback(kind: 'selection' | 'success' | 'error'): void };

export type Display = {
  lockOrientation(orientation: 'portrait' | 'landscape'): Promise<void>;
  /** Sets full brightness and keeps the screen awake. Returns the function that restores both. */
  holdFullBrightness(): () => void;
  /** Applies the theme setting to native views, dialogs and the root background. */
  applyTheme(theme: { preference: 'system' | 'light' | 'dark'; backgroundColor: string }): void;
  hideSplashScreen(): void;
};

export type Links = {
  openUrl(url: string): Promise<void>;
  openDirections(destination: Coordinates): Promise<void>;
};

export type TabsProps = {
  tabs: { name: 'index' | 'stops' | 'fleet' | 'settings'; label: string }[];
};

export type SheetProps = {
  isOpen: boolean;
  /** `content` fits short content. `full` fills the screen, for lists that scroll and forms. */
  size: 'content' | 'full';
  /** The user dismissed the sheet. */
  onClose(): void;
  children: ReactNode;
};

export type DateTimePickerProps = {
  mode: 'date' | 'dateTime';
  title: string;
  value: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
};

export type RouteMapProps = {
  origin: Coordinates;
  destination: Coordinates;
  userPosition?: Coordinates;
  markers: (Coordinates & { id: string; view: ReactNode })[];
  /** The map centres on it. Without it, the map fits the route. */
  focus?: Coordinates;
  /** The heights that other views cover. */
  padding: { top: number; bottom: number };
  onSelectMarker(id: string): void;
};

export type Views = {
  Tabs: ComponentType<TabsProps>;
  /** Returns the height at the bottom of a tab screen that the tab bar covers. */
  useTabBarInset(): number;
  Sheet: ComponentType<SheetProps>;
  /** A modal picker, open while mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Fills its parent. */
  PdfViewer: ComponentType<{ path: string }>;
  /** Fills its parent. Absent when the build has no Mapbox token. */
  RouteMap?: ComponentType<RouteMapProps>;
};
