// What `expo prebuild` makes of the app's configuration. It runs on a copy, so it leaves nothing in the project.
import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { BUNDLED_SOUNDS } from '@pet-care/core';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ROOT } from './step.js';
import { MOBILE, tool } from './tools';

const MODULES = path.join(ROOT, 'node_modules');
/** notifee's Android core comes packed in an archive. This is what version 9.1.8 declares. */
const NOTIFEE_CORE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

const project = mkdtempSync(path.join(tmpdir(), 'pet-care-prebuild-'));
const read = (file) => readFileSync(path.resolve(project, file), 'utf8');
const readPlist = (file) => (plist.default ?? plist).parse(read(`ios/PetCareReminder/${file}`));
const readManifest = async (file) => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
const permissionsIn = (manifest, keep = () => true) =>
  (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => keep($))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
let manifest;

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'public']) {
    cpSync(path.join(MOBILE, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(MODULES, path.join(project, 'node_modules'), 'junction');
  const [node, ...args] = tool('expo', 'prebuild', '--no-install');
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: '1',
    EXPO_PUBLIC_API_URL: 'https://pets.example',
  };
  await promisify(execFile)(node, args, { cwd: project, env });
  manifest = await readManifest(path.join(project, 'android/app/src/main/AndroidManifest.xml'));
}, 180_000);
afterAll(() => rmSync(project, { recursive: true }));

test("Android asks only for permissions that the app uses, with the libraries' manifests merged in", async () => {
  const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
    .map((name) => path.join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const asked = [manifest, ...(await Promise.all(libraries.map(readManifest)))].flatMap((each) => permissionsIn(each));
  const removed = permissionsIn(manifest, (permission) => permission['tools:node'] === 'remove');
  expect(
    [...new Set([...asked, ...NOTIFEE_CORE_PERMISSIONS])].filter((name) => !removed.includes(name)).sort(),
  ).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
    // For the camera on Android 9 and older.
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(JSON.parse(read('package.json')).dependencies['@notifee/react-native']).toBe('9.1.8');
});

test('Android makes no backups, sends no plain HTTP, and has a service that may last', () => {
  const [{ $, service }] = manifest.application;
  expect($).toMatchObject({ 'android:allowBackup': 'false', 'android:usesCleartextTraffic': 'false' });
  expect(service.find((each) => each.$['android:name'] === 'app.notifee.core.ForegroundService')).toMatchObject({
    $: { 'android:foregroundServiceType': 'specialUse', 'tools:replace': 'android:foregroundServiceType' },
    property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' } }],
  });
});

test("Gradle can find notifee's core, and storage has room", () => {
  const properties = read('android/gradle.properties');
  const [{ url }] = JSON.parse(/^android\.extraMavenRepos=(.+)$/m.exec(properties)[1]);
  expect(readdirSync(path.join(url, 'app/notifee/core'))).toContain('maven-metadata.xml');
  expect(properties).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
});

test('iOS has time-sensitive alerts, no push, no plain HTTP, and asks only for the camera and photos', () => {
  expect(readPlist('PetCareReminder.entitlements')).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  const info = readPlist('Info.plist');
  expect(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
  expect(info.UIBackgroundModes).toContain('processing');
  // With scenes, iOS may start no JavaScript for a lock-screen button.
  expect(info.UIApplicationSceneManifest).toBeUndefined();
});

test('both projects have every sound, and Android has the notification icon', () => {
  for (const sound of BUNDLED_SOUNDS) {
    expect(read(`android/app/src/main/res/raw/${sound}.wav`)).toMatch(/^RIFF/);
    expect(read(`ios/PetCareReminder/${sound}.wav`)).toMatch(/^RIFF/);
    expect(read('ios/PetCareReminder.xcodeproj/project.pbxproj')).toContain(`${sound}.wav in Resources`);
  }
  expect(read('android/app/src/main/res/drawable/notification_icon.xml')).toContain('<vector');
});
