import { Linking, Platform } from 'react-native';
import type { Links } from '@/services';

export const links: Links = {
  openUrl: (url) => Linking.openURL(url),
  openDirections({ lat, lng }) {
    const position = `${lat},${lng}`;
    // A geo: URI lets an Android user choose a truck navigation app.
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${position}&dirflg=d`
        : `geo:${position}?q=${position}`,
    );
  },
};
