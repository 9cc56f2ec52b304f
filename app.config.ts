// Lets this file and the plugins import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { DARK_THEME } from './constants/colors/darkTheme';
import { LIGHT_THEME } from './constants/colors/lightTheme';
import { version } from './package.json';
import { checkedFeedUrl } from './plugins/feedUrl';

const APP_ID = 'app.snowblaze.mobile';
const feedUrl = checkedFeedUrl(process.env);

const config: ExpoConfig = {
  name: 'Snowblaze',
  slug: 'snowblaze',
  scheme: 'snowblaze',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    icon: { light: './assets/icons/icon.png', dark: './assets/icons/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    // MapLibre asks this host for a default style each time it makes a map. Left unset, it is theirs.
    infoPlist: { MLNTileServerBaseURL: feedUrl ?? 'http://localhost' },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/adaptive-icon-monochrome.png',
      backgroundColor: LIGHT_THEME.background,
    },
    // The template and expo-file-system ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    'expo-background-task',
    'expo-localization',
    'expo-web-browser',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Snowblaze shows where you are on the map, lists the nearest places first and guides you along a tour. Your position stays on this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 180,
        backgroundColor: LIGHT_THEME.background,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: DARK_THEME.background },
      },
    ],
    './plugins/withBackupRules.ts',
    './plugins/withMapAssets.ts',
  ],
};

export default config;
