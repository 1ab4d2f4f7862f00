import { Mutex } from 'async-mutex';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import { AppState, Platform } from 'react-native';

const KEEP_AWAKE_TAG = 'full-brightness';

// Shared by all holders, so that a new one never reads a level that is about to be restored.
const mutex = new Mutex();

/**
 * Android overrides the brightness of the app's window only. iOS changes the whole phone's, so the
 * user's level is saved, and also restored while the app is not in front.
 */
export function holdFullBrightness(): () => void {
  let userLevel: number | undefined;

  async function raiseBrightness() {
    userLevel ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  }

  async function restoreBrightness() {
    if (userLevel === undefined) return;
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(userLevel);
    userLevel = undefined;
  }

  // The QR code stays readable if the phone refuses.
  const enqueue = (change: () => Promise<void>) => void mutex.runExclusive(change).catch(noop);

  enqueue(raiseBrightness);
  enqueue(() => activateKeepAwakeAsync(KEEP_AWAKE_TAG));
  const subscription = AppState.addEventListener('change', (state) =>
    enqueue(state === 'active' ? raiseBrightness : restoreBrightness),
  );

  return () => {
    subscription.remove();
    enqueue(restoreBrightness);
    enqueue(() => deactivateKeepAwake(KEEP_AWAKE_TAG));
  };
}
