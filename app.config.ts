import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { ios as permissionTexts } from './src/i18n/locales/en/permissions.json';

const APP_ID = 'app.shiftjar';
const LANGUAGES = ['en', 'es', 'fr', 'pt'];

// docs/releasing.md describes the environment variables.
const privacyUrl = process.env.PRIVACY_URL;
const termsUrl = process.env.TERMS_URL;

if (process.env.EAS_BUILD_PROFILE === 'production' && !(privacyUrl && termsUrl)) {
  throw new Error('PRIVACY_URL and TERMS_URL must be set when EAS_BUILD_PROFILE is "production"');
}

const config: ExpoConfig = {
  name: 'Shiftjar',
  slug: 'shiftjar',
  scheme: 'shiftjar',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./src/i18n/locales/${language}/permissions.json`]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // The widget takes its build number from here, and the App Store expects it to equal the app's.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
    // Buttons in a Live Activity need 17.0, and StoreKit's Transaction.offer needs 17.2.
    deploymentTarget: '17.2',
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
    infoPlist: {
      ...permissionTexts,
      CFBundleAllowMixedLocalizations: true,
      NSSupportsLiveActivities: true,
      // By default a new iPhone would get the photos and none of the shifts.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFFFFF',
    },
    // Libraries declare these, and the app uses none. DETECT_SCREEN_CAPTURE has to stay: without
    // it, expo-screen-capture throws at launch on Android 14 and later.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so these two are listed before the plugins that they correct.
    './plugins/withoutBackgroundFetch',
    './plugins/withoutPushEntitlement',
    './plugins/withAndroidAccentColor',
    './plugins/withAndroidBackupRules',
    './plugins/withAsyncStorageSize',
    './plugins/withOptionalCamera',
    './plugins/withSharedSwiftSources',
    './plugins/withSingleTopLaunchMode',
    'expo-background-task',
    // Without scene support, an app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#EF7725' }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#1E1F22' },
      },
    ],
    '@bacons/apple-targets',
  ],
  extra: {
    store: {
      monthlyProductId: 'shiftjar_pro_monthly',
      lifetimeProductId: 'shiftjar_pro_lifetime',
      termsUrl,
      privacyUrl,
    },
  },
};

export default config;
