// Alarms on phones. This is the only file that knows notifee.
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { LOCK_SCREEN_SNOOZE_MINUTES, MISSED_AFTER, type Alarm } from '@pet-care/core';
import { Linking, Platform } from 'react-native';
import type { AlarmAccess, AlarmEvent, AlarmSystem, HeldAlarm, Message } from '@/state/ports';

const CHANNELS = [
  { id: 'doses', name: 'Doses and care', importance: AndroidImportance.HIGH, sound: 'default' },
  { id: 'notices', name: 'Warnings and answers', importance: AndroidImportance.HIGH, sound: 'default' },
];

type Buttons = Pick<Alarm, 'buttons' | 'isShared'>;

function buttonsOf({ buttons, isShared }: Buttons): { id: string; title: string }[] {
  const isForOne = buttons === 'medicine' || buttons === 'chore';
  const answers = [
    { id: 'taken', title: buttons === 'chore' ? 'Done' : 'Taken' },
    { id: 'snooze', title: `Snooze ${LOCK_SCREEN_SNOOZE_MINUTES} min` },
  ];
  return [...(isForOne ? answers : []), ...(isShared ? [{ id: 'check', title: 'Check' }] : [])];
}

const categoryOf = ({ buttons, isShared }: Buttons): string => `${buttons}${isShared ? '-shared' : ''}`;

const CATEGORIES = (['medicine', 'chore', 'several', 'none'] as const)
  .flatMap((buttons) => [true, false].map((isShared) => ({ buttons, isShared })))
  .map((kind) => ({ id: categoryOf(kind), actions: buttonsOf(kind) }));

let prepared: Promise<unknown> | undefined;

function prepare(): Promise<unknown> {
  prepared ??= Promise.all([notifee.createChannels(CHANNELS), notifee.setNotificationCategories(CATEGORIES)]);
  return prepared.catch((error: unknown) => {
    prepared = undefined;
    throw error;
  });
}

/** Android reads a notification's text as HTML, and iOS doesn't. */
function asPlainText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;').replaceAll('\n', '<br>');
}

function notificationOf({ id, title, body }: Message, channelId: string): Notification {
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    android: {
      channelId,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) },
      // A private notification hides its buttons on the lock screen.
      visibility: AndroidVisibility.PUBLIC,
    },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  };
}

function heldAlarm({ id, data }: Notification = {}): HeldAlarm[] {
  if (!id || typeof data?.signature !== 'string') return [];
  return [
    { id, at: Number(data.at), doseIds: String(data.doseIds).split(' ').filter(Boolean), signature: data.signature },
  ];
}

/** Without the exact-alarm permission, notifee accepts an exact alarm and arms nothing. */
function alarmType({ isPersistent }: Alarm, access: AlarmAccess): AlarmType {
  if (access !== 'granted') return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return isPersistent ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function access(): Promise<AlarmAccess> {
  await prepare();
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  if (authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked('doses'))) return 'blocked';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
}

export const alarms: AlarmSystem = {
  budget: Platform.OS === 'ios' ? 60 : 300,
  access,

  async requestAccess() {
    const before = await access();
    if (before === 'inexact') return notifee.openAlarmPermissionSettings();
    // Android reports "denied" before it has ever asked, so asking always comes first.
    await notifee.requestPermission();
    if (before === 'blocked' && (await access()) === 'blocked') await Linking.openSettings();
  },

  scheduled: async () =>
    (await notifee.getTriggerNotifications()).flatMap(({ notification }) => heldAlarm(notification)),
  displayed: async () =>
    (await notifee.getDisplayedNotifications()).flatMap(({ notification }) => heldAlarm(notification)),

  async schedule(alarm, signature, granted) {
    const base = notificationOf(alarm, 'doses');
    const notification: Notification = {
      ...base,
      data: { at: String(alarm.at), doseIds: alarm.doseIds.join(' '), signature },
      android: {
        ...base.android,
        category: AndroidCategory.REMINDER,
        timeoutAfter: MISSED_AFTER,
        actions: buttonsOf(alarm).map(({ id, title }) => ({ title, pressAction: { id } })),
      },
      ios: { ...base.ios, categoryId: categoryOf(alarm) },
    };
    const alarmManager = { type: alarmType(alarm, granted) };
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      // iOS drops milliseconds, and an alarm that rang early would be set again.
      timestamp: Math.ceil(alarm.at / 1000) * 1000,
      alarmManager,
    });
  },

  remove: (ids) => notifee.cancelAllNotifications(ids),

  async show(message) {
    await prepare();
    await notifee.displayNotification(notificationOf(message, 'notices'));
  },
};

function eventOf({ type, detail }: Event): AlarmEvent | undefined {
  const [alarm] = heldAlarm(detail.notification);
  const kind = detail.pressAction?.id;
  if (type === EventType.PRESS) return { kind: 'opened' };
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
}
