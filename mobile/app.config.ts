import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.sniffwell.mobile';
const BRAND_COLOR = '#825500';

// Apple's names for the data that the privacy policy lists. Keep the two in agreement.
const ACCOUNT_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'Name',
  'PhysicalAddress',
  'PhoneNumber',
  'PhotosorVideos',
  'OtherUserContent',
  'ProductInteraction',
  'CustomerSupport',
  'OtherDiagnosticData',
];
const ANONYMOUS_DATA_TYPES = ['CrashData'];

// The libraries declare these too, but Apple can miss the manifest of a statically linked one.
const REASON_CODES_BY_API_CATEGORY = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Sniffwell',
  slug: 'sniffwell',
  version: '1.0.0',
  scheme: 'sniffwell',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [...ACCOUNT_DATA_TYPES, ...ANONYMOUS_DATA_TYPES].map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: ACCOUNT_DATA_TYPES.includes(type),
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API_CATEGORY).map(
        ([category, reasonCodes]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasonCodes,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A backup would copy drafts and the private cache to other phones.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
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
    // The app is in English, so a phone set to a right-to-left language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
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
