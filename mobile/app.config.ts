import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.sniffwell.mobile';

const config: ExpoConfig = {
  name: 'Sniffwell',
  slug: 'sniffwell',
  version: '1.0.0',
  scheme: 'sniffwell',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A backup would copy drafts and the private cache to other phones.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: '#825500',
    },
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-font',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Sniffwell uses the photos you choose for your profile, pets, reviews, posts and product requests.',
        cameraPermission:
          'Sniffwell uses the camera when you take a photo for your profile, a pet, a review, a post or a product request.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#1A1714' },
      },
    ],
  ],
};

export default config;
