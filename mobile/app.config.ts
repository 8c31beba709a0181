import path from 'node:path';
import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'app.petcarereminder';
const isDevelopment = !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://');

// notifee's Android core is a Maven folder inside its package, wherever npm has put that.
const notifeeRepository = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

const CAMERA_USE = 'The camera photographs pets and documents, and scans invite codes.';
const androidPermissions = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Pet Care Reminder',
  slug: 'pet-care-reminder',
  version: '0.1.0',
  // Google's sign-in returns to "<application id>:/oauthredirect".
  scheme: APP_ID,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // A build for an HTTPS server allows no plain HTTP. Any other may reach a development server on the local network.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: androidPermissions(
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
    ),
    // Expo's template or a library asks for these, and the app doesn't use them.
    blockedPermissions: androidPermissions(
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'ACCESS_WIFI_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-background-task',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USE,
        photosPermission: "Photos that you choose are added to a pet's profile, diary or documents.",
        microphonePermission: false,
      },
    ],
    // Android's debug manifest turns plain HTTP back on.
    ['expo-build-properties', { android: { extraMavenRepos: [notifeeRepository], usesCleartextTraffic: false } }],
    './plugins/with-reminders',
    ['./plugins/with-storage-size', { megabytes: 64 }],
  ],
};

export default config;
