import * as ExpoSecureStore from 'expo-secure-store';
import type { SecureStore } from '@/services';

// A background upload reads the token while the phone is locked, and a backup restored on another
// phone must not carry the device id that number blocks are bound to.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** expo-secure-store rejects a key with a character outside `[\w.-]`. */
function encodeKey(key: string): string {
  return key.replace(/[^\w.]/g, (character) => `-${character.charCodeAt(0).toString(16)}-`);
}

export const secureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(encodeKey(key), OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(encodeKey(key), value, OPTIONS),
  removeItem: (key) => ExpoSecureStore.deleteItemAsync(encodeKey(key), OPTIONS),
};
