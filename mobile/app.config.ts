// Lets this file import the palette, which is TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';
import { palettes } from './src/theme/palette';

const { light, dark } = palettes;
const IDENTIFIER = 'app.ayahgrove';

const config: ExpoConfig = {
  name: 'Ayah Grove',
  slug: 'ayah-grove',
  scheme: 'ayahgrove',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: dark.canvas,
  primaryColor: light.action,
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: light.forest,
    },
  },
  plugins: [
    'expo-font',
    'expo-system-ui',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: light.action }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 136,
        // The phone picks the splash before the app's own theme is known, so neither is bright.
        backgroundColor: light.forest,
        dark: { image: './assets/splash.png', backgroundColor: dark.canvas },
      },
    ],
  ],
};

/** AsyncStorage's default of 6 MB on Android would fill after a few months of offline study. */
const ANDROID_STORAGE_MB = 64;

const withStorageLimit: ConfigPlugin = expoConfig =>
  withGradleProperties(expoConfig, gradleConfig => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_MB),
    );
    return gradleConfig;
  });

export default withStorageLimit(config);
