// docs/store-builds.md describes the settings and the reason for each permission.
import type { ExpoConfig } from 'expo/config';

const BRAND_TEAL = '#0B4D64';
const BRAND_AMBER = '#F59E0B';
const DISPLAY_NAME = 'دوسيه';

// Two plugins write each of these keys, so both get the same values.
const FACE_ID_PERMISSION = { faceIDPermission: 'يستخدم دوسيه بصمة الوجه لفتح قفل التطبيق.' };
const CAMERA_PERMISSIONS = {
  cameraPermission: 'يستخدم دوسيه الكاميرا لتصوير أوراق القضايا وحفظها في ملفاتها.',
  microphonePermission: false,
};

const {
  API_URL,
  APP_ID,
  BUILD_NUMBER,
  OPERATOR_NAME,
  OPERATOR_CONTACT,
  DATA_PROTECTION_OFFICER,
  HOSTING_COUNTRY,
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST,
}: Record<string, string | undefined> = process.env;

const appId = APP_ID || 'app.dosseh';
const buildNumber = BUILD_NUMBER || '1';
if (!/^[1-9]\d{0,8}$/.test(buildNumber)) throw new Error('BUILD_NUMBER must be a positive integer');

// These plugins throw without the Google services files, which only a native build needs.
const firebasePlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
  name: 'Dosseh',
  slug: 'dosseh',
  scheme: 'dosseh',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { ar: { android: { app_name: DISPLAY_NAME } } },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    // The app calls only the system's own cryptography.
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'ar',
      CFBundleDisplayName: DISPLAY_NAME,
      // A development build reaches its server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: { NSPrivacyTracking: false },
    googleServicesFile: GOOGLE_SERVICES_PLIST,
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    // A restored backup would bring the files without their key.
    allowBackup: false,
    // Without these, Android delays reminders.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template and libraries declare these by default.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: BRAND_AMBER },
    googleServicesFile: GOOGLE_SERVICES_JSON,
  },
  plugins: [
    './plugins/withReleaseCheck',
    './plugins/withDataProtection',
    // A plugin's changes apply after those of the plugins that follow it.
    './plugins/withoutPushEntitlement',
    ['expo-localization', { supportsRTL: true, forcesRTL: true, supportedLocales: { ios: ['ar'] } }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_TEAL },
    ],
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ['expo-camera', { ...CAMERA_PERMISSIONS, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      {
        ...CAMERA_PERMISSIONS,
        photosPermission: 'يستخدم دوسيه الصور التي تختارها فقط، لحفظها في ملفات المكتب.',
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_TEAL }],
    'expo-background-task',
    ['expo-local-authentication', FACE_ID_PERMISSION],
    // Its rules keep the app's files out of Android's device-to-device transfer, which ignores `allowBackup`.
    ['expo-secure-store', FACE_ID_PERMISSION],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ...firebasePlugins,
  ],
  extra: {
    apiUrl: API_URL,
    operator: {
      name: OPERATOR_NAME,
      contact: OPERATOR_CONTACT,
      dataProtectionOfficer: DATA_PROTECTION_OFFICER,
      hostingCountry: HOSTING_COUNTRY,
    },
  },
};

export default config;
