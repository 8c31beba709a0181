// What is particular to iOS. Its sibling is for Android.
import notifee, { AuthorizationStatus, IOSNotificationSetting } from '@notifee/react-native';
import { Linking } from 'react-native';
import type { AlarmSystem } from '@/state/ports';

export const system: Pick<AlarmSystem, 'budget' | 'inspect' | 'fix' | 'stayConnected'> = {
  // iOS holds 64.
  budget: 60,

  async inspect() {
    const { authorizationStatus, ios } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return { permission: 'unasked' };
    if (authorizationStatus === AuthorizationStatus.DENIED) return { permission: 'failed' };
    const isHidden = [ios.sound, ios.lockScreen].includes(IOSNotificationSetting.DISABLED);
    return { permission: 'passed', sound: isHidden ? 'failed' : 'passed' };
  },

  async fix() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) await notifee.requestPermission();
    else await Linking.openSettings();
  },
};
