import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

import permissionPrompts from './config/permissionPrompts.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.tinlet';
/** Both stores refuse an upload whose build number is not higher than the previous one. */
const BUILD_NUMBER = 2;
const ICON_BACKGROUND_COLOR = '#09090B';

/** Android's default of 6 MB is too small for a long offline edit queue. */
const ASYNC_STORAGE_SIZE_MB = '64';

const config: ExpoConfig = {
  name: 'Tinlet',
  // Also the name of the app's directory in iCloud Drive.
  slug: 'Tinlet',
  scheme: 'tinlet',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  // Keys outside `ios` would also reach Android and fail its release lint.
  locales: Object.fromEntries(
    Object.entries(permissionPrompts).map(([language, ios]) => [language, { ios }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      ...permissionPrompts.en,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    'expo-background-task',
    // An app built with the iOS 27 SDK asserts at launch unless it uses scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './config/withBackgroundLaunch',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionPrompts) }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
    ],
    'react-native-cloud-storage',
  ],
};

export default withGradleProperties(config, gradleConfig => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    'AsyncStorage_db_size_in_MB',
    ASYNC_STORAGE_SIZE_MB,
  );
  return gradleConfig;
});
