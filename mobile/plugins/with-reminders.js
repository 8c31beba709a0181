// Gives the native projects what reminders need and notifee has no plugin for: sounds, an icon and the service's type.
const { cpSync, mkdirSync, readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');

const SOUNDS = path.join(__dirname, '../public/sounds');
const ICON = path.join(__dirname, '../assets/notification_icon.xml');
const SERVICE = 'app.notifee.core.ForegroundService';

const withAndroidResources = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const resources = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res');
      cpSync(SOUNDS, path.join(resources, 'raw'), { recursive: true });
      mkdirSync(path.join(resources, 'drawable'), { recursive: true });
      cpSync(ICON, path.join(resources, 'drawable', path.basename(ICON)));
      // They are looked up by name, so the resource shrinker would take them for unused.
      const kept = [
        ...readdirSync(SOUNDS).map((file) => `@raw/${path.parse(file).name}`),
        '@drawable/notification_icon',
      ];
      writeFileSync(
        path.join(resources, 'raw/reminders_keep.xml'),
        `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="${kept.join(',')}" />\n`,
      );
      return mod;
    },
  ]);

/** notifee declares a "short service", which Android ends after three minutes. */
const withLastingService = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const purpose = "Receives other carers' confirmations, so that a medicine alarm stops and no dose is given twice.";
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE),
      {
        $: {
          'android:name': SERVICE,
          'android:foregroundServiceType': 'specialUse',
          'tools:replace': 'android:foregroundServiceType',
        },
        property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE', 'android:value': purpose } }],
      },
    ];
    return mod;
  });

const withIosSounds = (config) =>
  withXcodeProject(config, (mod) => {
    const { platformProjectRoot, projectName } = mod.modRequest;
    for (const file of readdirSync(SOUNDS)) {
      const filepath = path.join(projectName, file);
      cpSync(path.join(SOUNDS, file), path.join(platformProjectRoot, filepath));
      if (mod.modResults.hasFile(filepath)) continue;
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: projectName,
        isBuildFile: true,
        project: mod.modResults,
      });
    }
    return mod;
  });

module.exports = (config) => withPlugins(config, [withAndroidResources, withLastingService, withIosSounds]);
