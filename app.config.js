const nativeTexts = require('./config/nativeTexts');
const privacyManifest = require('./config/privacyManifest');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.quitus.mobile';
const BRAND_COLOR = '#F36031';
const RELEASE_PROFILES = ['preview', 'production'];

const buildProfile = process.env.EAS_BUILD_PROFILE;
const apiUrl = process.env.QUITUS_API_URL;

if (RELEASE_PROFILES.includes(buildProfile) && !apiUrl?.startsWith('https://')) {
  throw new Error(`The ${buildProfile} profile needs an https:// QUITUS_API_URL, got "${apiUrl}".`);
}

module.exports = {
  name: 'Quitus',
  slug: 'quitus',
  scheme: 'quitus',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: { en: { ios: nativeTexts.en }, fr: { ios: nativeTexts.fr } },
  extra: { apiUrl },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is allowed only on the local network, where the dev server runs.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: privacyManifest,
  },

  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // The server holds the account; a restored backup would replay an outdated offline queue.
    allowBackup: false,
    // Libraries request these for features that the app does not use. WRITE_EXTERNAL_STORAGE
    // stays, because expo-image-picker's camera requires it up to Android 9.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },

  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: nativeTexts.en.NSCameraUsageDescription,
        photosPermission: nativeTexts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(nativeTexts) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFF3EC',
        dark: { backgroundColor: '#0F1115' },
      },
    ],
    ['./config/withAsyncStorageSize', { sizeMegabytes: 200 }],
  ],
};
