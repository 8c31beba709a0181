// Alarms on phones. Only this file and the notifee folder know the library.
import notifee, { AlarmType, EventType, TriggerType, type Event } from '@notifee/react-native';
import { capitalise, type Alarm } from '@pet-care/core';
import type { AlarmEvent, AlarmSystem } from '@/state/ports';
import { alarmNotification, heldAlarm, messageNotification, prepare } from './notifee/notifications';
import { system } from './notifee/system';

/** Without the exact-alarm permission, notifee accepts an exact alarm and arms nothing. */
function alarmType({ isPersistent }: Alarm, mayBeExact: boolean): AlarmType {
  if (!mayBeExact) return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return isPersistent ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export const alarms: AlarmSystem = {
  ...system,
  inspect: (sounds) => prepare().then(() => system.inspect(sounds)),

  scheduled: async () =>
    (await notifee.getTriggerNotifications()).flatMap(({ notification }) => heldAlarm(notification)),
  displayed: async () =>
    (await notifee.getDisplayedNotifications()).flatMap(({ notification }) => heldAlarm(notification)),

  async schedule(alarm, signature, mayBeExact) {
    await notifee.createTriggerNotification(alarmNotification(alarm, signature), {
      type: TriggerType.TIMESTAMP,
      // iOS drops milliseconds, and an alarm that rang early would be set again.
      timestamp: Math.ceil(alarm.at / 1000) * 1000,
      alarmManager: { type: alarmType(alarm, mayBeExact) },
    });
  },

  remove: (ids) => notifee.cancelAllNotifications(ids),
  clear: () => notifee.cancelAllNotifications(),

  async show(message) {
    await prepare();
    await notifee.displayNotification(messageNotification(message));
  },

  // As a notification, so that it is as loud as the reminders will be.
  play: (sound) =>
    alarms.show({ id: 'sound', title: capitalise(sound), body: 'Reminders will sound like this.', sound }),
};

function eventOf({ type, detail }: Event): AlarmEvent | undefined {
  const [alarm] = heldAlarm(detail.notification);
  const kind = detail.pressAction?.id;
  if (type === EventType.PRESS) return { kind: 'opened', appointmentId: alarm?.appointmentId };
  if (!alarm) return undefined;
  if (type === EventType.DELIVERED) return { kind: 'delivered' };
  const isButton = type === EventType.ACTION_PRESS && (kind === 'taken' || kind === 'snooze' || kind === 'check');
  return isButton ? { kind, doseIds: alarm.doseIds } : undefined;
}

export function onAlarmEvent(handler: (event: AlarmEvent) => Promise<void>): void {
  const handle = async (raw: Event): Promise<void> => {
    const event = eventOf(raw);
    if (event) await handler(event);
  };
  notifee.onBackgroundEvent(handle);
  notifee.onForegroundEvent((event) => void handle(event));
  // The tap that started the app may have come before these listeners. Opening twice does no harm.
  void notifee.getInitialNotification().then((detail) => {
    if (detail?.pressAction?.id === 'default') void handle({ type: EventType.PRESS, detail });
  });
}
