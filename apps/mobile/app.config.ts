import 'tsx/cjs';
import { PALETTES } from '@tajhiz/look';
import { BRAND } from '@tajhiz/rules';
import type { ExpoConfig } from 'expo/config';
import { version } from '../../package.json';
import { assertReleaseAddress } from './src/lib/releaseAddress';

const APPLICATION_ID = 'ma.tajhiz.app';
const icon = (name: string): string => `./assets/icons/${name}.png`;

const config: ExpoConfig = {
  name: BRAND.fr,
  slug: 'tajhiz',
  scheme: 'tajhiz',
  version,
  icon: icon('store'),
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { CFBundleLocalizations: ['fr', 'ar'], CFBundleDevelopmentRegion: 'fr' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Google Play takes only a higher number than the last: 1.2.3 is 10203.
    versionCode: version.split('.').reduce((code, part) => code * 100 + parseInt(part, 10), 0),
    adaptiveIcon: {
      foregroundImage: icon('adaptive'),
      monochromeImage: icon('adaptive'),
      backgroundColor: PALETTES.light.accent,
    },
    // Android delivers Expo's pushes through this Firebase file, which is the publisher's own.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would carry one user's cached orders to another phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // The app schedules no notification of its own, so it has none to restore after a restart.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  web: { output: 'single', lang: 'fr', favicon: icon('favicon'), themeColor: PALETTES.light.page },
  plugins: [
    'expo-router',
    [
      'expo-notifications',
      { icon: icon('notification'), color: PALETTES.light.accent, defaultChannel: 'updates' },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: icon('splash'),
        imageWidth: 160,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
  ],
  experiments: { reactCompiler: true, baseUrl: process.env.WEB_BASE_PATH },
};

/** A function, because Expo settles NODE_ENV only after it has loaded this file. */
export default function appConfig(): ExpoConfig {
  // The app checks this too, but a build that fails is better than a release that cannot start.
  if (process.env.NODE_ENV === 'production' && !process.env.WEB_BASE_PATH) {
    assertReleaseAddress(process.env.EXPO_PUBLIC_API_URL ?? '');
  }
  return config;
}
