import type { ExpoConfig } from 'expo/config';
import englishText from './assets/locales/en.json';
import packageJson from './package.json';

const { API_URL, APP_ID, MAPBOX_ACCESS_TOKEN, NODE_ENV } = process.env;
const applicationId = APP_ID || 'com.arriero.app';

/** A development build takes its API from `npm run dev`, so only a release needs the setting. */
function getApiUrl(): URL | undefined {
  if (!API_URL && NODE_ENV !== 'production') return undefined;
  const url = URL.parse(API_URL ?? '');
  if (url?.protocol === 'https:' && url.href === `${url.origin}/`) return url;
  throw new Error(`API_URL must be an https:// origin with no path, but is "${API_URL ?? ''}"`);
}

const apiUrl = getApiUrl();

const config: ExpoConfig = {
  name: 'Arriero',
  slug: 'arriero',
  scheme: 'arriero',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { es: './assets/locales/es.json', en: './assets/locales/en.json' },
  extra: { apiUrl: apiUrl?.origin, mapboxAccessToken: MAPBOX_ACCESS_TOKEN || undefined },
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: apiUrl && [`webcredentials:${apiUrl.hostname}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS rotates the signature pad only to an orientation that is listed here.
      UISupportedInterfaceOrientations: [
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ],
    },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: '#121212',
    },
    // Expo's template and the libraries ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    '@rnmapbox/maps',
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    // Its backup rules keep the token, the records and the PDFs out of Android's backups.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishText.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#000000' },
      },
    ],
    ['./plugins/with-async-storage-size', { megabytes: 512 }],
  ],
};

export default config;
