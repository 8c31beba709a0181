import path from 'node:path';
import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'app.petcarereminder';

// notifee's Android core is a Maven folder inside its package, wherever npm has put that.
const notifeeRepository = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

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
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-background-task',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-build-properties', { android: { extraMavenRepos: [notifeeRepository] } }],
  ],
};

export default config;
