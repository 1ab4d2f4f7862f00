import { formatHex } from '@/adapters/format-hex';
import type {
  Crypto,
  Files,
  Links,
  Location,
  Network,
  Passkeys,
  Printer,
  Sharing,
} from '@/services';
import { dialogs } from './dialogs';
import { PREVIEW_PATHS } from './paths';

export const printer: Printer = {
  async printHtml(html) {
    const response = await fetch(PREVIEW_PATHS.print, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ html }),
    });
    if (!response.ok) throw new Error(`The print server answered status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};

/** A shared file is downloaded, and a shared text shows as a toast. */
export function createSharing(files: Files): Sharing {
  return {
    async shareFile({ path, fileName, mimeType }) {
      const blob = new Blob([Uint8Array.from(await files.readFile(path))], { type: mimeType });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = fileName;
      link.click();
    },
    shareText: async (text) => dialogs.showToast(text),
    deleteSharedFiles: () => Promise.resolve(),
  };
}

export const crypto: Crypto = {
  createUuid: () => window.crypto.randomUUID(),
  getRandomBytes: (byteCount) => window.crypto.getRandomValues(new Uint8Array(byteCount)),
  hashSha256: async (bytes) =>
    formatHex(await window.crypto.subtle.digest('SHA-256', new Uint8Array(bytes))),
};

export const network: Network = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

export const location: Location = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ code, message, PERMISSION_DENIED }) =>
          code === PERMISSION_DENIED ? resolve('denied') : reject(new Error(message)),
      ),
    ),
};

async function toCredentialJson(request: Promise<Credential | null>): Promise<object | null> {
  try {
    const credential = await request;
    return credential instanceof PublicKeyCredential ? credential.toJSON() : null;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

export const passkeys: Passkeys = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential: (options: PublicKeyCredentialCreationOptionsJSON) =>
    toCredentialJson(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  getCredential: (options: PublicKeyCredentialRequestOptionsJSON) =>
    toCredentialJson(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};

export const links: Links = {
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openDirections: async ({ lat, lng }) => dialogs.showToast(`geo:${lat},${lng}`),
};
