import * as ExpoSecureStore from 'expo-secure-store';
import type { SecureStore } from '@/services';

// A background upload reads the token while the phone is locked, and a backup restored on another
// phone must not carry the device id that number blocks are bound to.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** expo-secure-store accepts only keys made of `[\w.-]`. */
export const secureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
