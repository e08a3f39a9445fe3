import type { ExpoConfig } from 'expo/config';

const BRAND_TEAL = '#0B4D64';
const BRAND_AMBER = '#F59E0B';

// The camera's and the picker's plugins write the same keys, so both get these values.
const CAMERA_PERMISSIONS = {
  cameraPermission: 'يستخدم دوسيه الكاميرا لتصوير أوراق القضايا وحفظها في ملفاتها.',
  microphonePermission: false,
};

const {
  API_URL,
  OPERATOR_NAME,
  OPERATOR_CONTACT,
  DATA_PROTECTION_OFFICER,
  HOSTING_COUNTRY,
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST,
}: Record<string, string | undefined> = process.env;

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
  ios: { bundleIdentifier: 'app.dosseh', googleServicesFile: GOOGLE_SERVICES_PLIST },
  android: {
    package: 'app.dosseh',
    // A restored backup would bring the files without their key.
    allowBackup: false,
    // Without these, Android delays reminders.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: BRAND_AMBER },
    googleServicesFile: GOOGLE_SERVICES_JSON,
  },
  plugins: [
    ['expo-localization', { supportsRTL: true, forcesRTL: true }],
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
    ['expo-local-authentication', { faceIDPermission: 'يستخدم دوسيه بصمة الوجه لفتح قفل التطبيق.' }],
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
