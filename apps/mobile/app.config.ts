import 'tsx/cjs';
import { PALETTES } from '@tajhiz/look';
import { BRAND } from '@tajhiz/rules';
import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'ma.tajhiz.app';

const config: ExpoConfig = {
  name: BRAND.fr,
  slug: 'tajhiz',
  scheme: 'tajhiz',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { CFBundleLocalizations: ['fr', 'ar'], CFBundleDevelopmentRegion: 'fr' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would carry one user's cached orders to another phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', lang: 'fr', themeColor: PALETTES.light.page },
  plugins: [
    'expo-router',
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { backgroundColor: PALETTES.light.page, dark: { backgroundColor: PALETTES.dark.page } },
    ],
  ],
  experiments: { reactCompiler: true, baseUrl: process.env.WEB_BASE_PATH },
};

export default config;
