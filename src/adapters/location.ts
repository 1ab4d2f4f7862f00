import * as ExpoLocation from 'expo-location';
import type { Location } from '@/services';
import { withTimeout } from './with-timeout';

const MAX_POSITION_AGE_MS = 120_000;
const POSITION_TIMEOUT_MS = 20_000;

export const location: Location = {
  async getCurrentPosition() {
    const { granted } = await ExpoLocation.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } =
      (await ExpoLocation.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // It has no timeout of its own, and waits for a fix indoors.
      (await withTimeout(
        ExpoLocation.getCurrentPositionAsync({ accuracy: ExpoLocation.Accuracy.Balanced }),
        'getCurrentPosition',
        POSITION_TIMEOUT_MS,
      ));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
