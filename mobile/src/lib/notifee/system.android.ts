import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import type { Sound } from '@pet-care/core';
import type { Finding } from '@/state/ports';
import { ANDROID_LOOK, doseChannel } from './notifications';
import type * as Ios from './system';

const passedIf = (condition: boolean): Finding => (condition ? 'passed' : 'failed');

/** A channel that is in use, and that the person has turned off or made silent. */
async function silencedChannel(sounds: Sound[]): Promise<string | undefined> {
  const inUse = [...sounds.map(doseChannel), 'appointments', 'notices'];
  return (await notifee.getChannels()).find(
    ({ id, blocked, importance = AndroidImportance.HIGH }) =>
      inUse.includes(id) && (blocked || importance < AndroidImportance.DEFAULT),
  )?.id;
}

let isServiceRunning = false;
let endServiceTask: (() => void) | undefined;

// The engine does the listening. While this task is unfinished, Android keeps the process and its timers alive.
notifee.registerForegroundService(() => new Promise((resolve) => (endServiceTask = resolve)));

async function startService(): Promise<void> {
  await notifee.displayNotification({
    id: 'connection',
    title: 'Staying connected',
    body: 'Reminders stop here as soon as someone else confirms.',
    android: {
      ...ANDROID_LOOK,
      channelId: 'connection',
      ongoing: true,
      asForegroundService: true,
      // The manifest names the same type. Android 15 ends a "data sync" service after six hours a day.
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
    },
  });
  isServiceRunning = true;
}

async function stopService(): Promise<void> {
  await notifee.stopForegroundService();
  endServiceTask?.();
  isServiceRunning = false;
}

export const system: typeof Ios.system = {
  // Android throws past 500.
  budget: 300,

  async inspect(sounds) {
    const [{ authorizationStatus, android }, silenced, isOptimised, { activity: makersScreen }] = await Promise.all([
      notifee.getNotificationSettings(),
      silencedChannel(sounds),
      notifee.isBatteryOptimizationEnabled(),
      notifee.getPowerManagerInfo(),
    ]);
    return {
      permission: passedIf(authorizationStatus !== AuthorizationStatus.DENIED),
      sound: passedIf(!silenced),
      exact: passedIf(android.alarm !== AndroidNotificationSetting.DISABLED),
      battery: passedIf(!isOptimised),
      ...(makersScreen && { maker: 'unknown' }),
    };
  },

  async fix(check, sounds) {
    if (check === 'exact') return notifee.openAlarmPermissionSettings();
    if (check === 'battery') return notifee.openBatteryOptimizationSettings();
    if (check === 'maker') return notifee.openPowerManagerSettings();
    if (check === 'sound') return notifee.openNotificationSettings(await silencedChannel(sounds));
    // Android reports "denied" before it has ever asked, so asking always comes first.
    const { authorizationStatus } = await notifee.requestPermission();
    if (authorizationStatus === AuthorizationStatus.DENIED) await notifee.openNotificationSettings();
  },

  async stayConnected(isWanted) {
    // From the background, Android allows a start only just after an exact alarm or a button. A later wake tries again.
    if (isWanted && !isServiceRunning) await startService().catch(() => undefined);
    if (!isWanted && isServiceRunning) await stopService();
    return isServiceRunning;
  },
};
