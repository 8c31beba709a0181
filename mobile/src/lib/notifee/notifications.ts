// Our alarms and messages in notifee's terms, and back.
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import {
  DAY,
  LOCK_SCREEN_SNOOZE_MINUTES,
  MISSED_AFTER,
  SOUNDS,
  capitalise,
  type Alarm,
  type Sound,
} from '@pet-care/core';
import type { HeldAlarm, Message } from '@/state/ports';
import { asPlainText } from './text';

/** A channel's sound is fixed once it exists, so each sound has its own. */
export const doseChannel = (sound: Sound): string => (sound === 'default' ? 'doses' : `doses-${sound}`);

const ringing = (id: string, name: string, sound: Sound = 'default'): AndroidChannel => ({
  id,
  name,
  sound,
  importance: AndroidImportance.HIGH,
});

const CHANNELS = [
  ...SOUNDS.map((sound) =>
    ringing(doseChannel(sound), `Doses and care${sound === 'default' ? '' : `: ${capitalise(sound)}`}`, sound),
  ),
  ringing('appointments', 'Appointments'),
  ringing('notices', 'Warnings and answers'),
  { id: 'connection', name: 'Stay connected', importance: AndroidImportance.LOW, vibration: false, badge: false },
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

/** Registers Android's channels and iOS's buttons, once in each run. */
export function prepare(): Promise<unknown> {
  prepared ??= Promise.all([notifee.createChannels(CHANNELS), notifee.setNotificationCategories(CATEGORIES)]);
  return prepared.catch((error: unknown) => {
    prepared = undefined;
    throw error;
  });
}

export const ANDROID_LOOK = { smallIcon: 'notification_icon', color: '#0D678A', pressAction: { id: 'default' } };

export function messageNotification({ id, title, body, sound }: Message): Notification {
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    android: {
      ...ANDROID_LOOK,
      channelId: sound ? doseChannel(sound) : 'notices',
      style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) },
      // A private notification hides its buttons on the lock screen.
      visibility: AndroidVisibility.PUBLIC,
      // With 50 on screen, Android drops new ones.
      timeoutAfter: DAY,
    },
    ios: { sound: !sound || sound === 'default' ? 'default' : `${sound}.wav`, interruptionLevel: 'timeSensitive' },
  };
}

export function alarmNotification(alarm: Alarm, signature: string): Notification {
  const { kind, at, doseIds, appointmentId = '' } = alarm;
  const { android, ios, ...words } = messageNotification(alarm);
  return {
    ...words,
    data: { kind, at: String(at), doseIds: doseIds.join(' '), appointmentId, signature },
    android: {
      ...android,
      // A missed dose's Taken must not linger, to be pressed for the next dose.
      ...(appointmentId ? { channelId: 'appointments' } : { timeoutAfter: MISSED_AFTER }),
      category: AndroidCategory.REMINDER,
      showTimestamp: true,
      timestamp: at,
      actions: buttonsOf(alarm).map(({ id, title }) => ({ title, pressAction: { id } })),
    },
    ios: { ...ios, categoryId: categoryOf(alarm) },
  };
}

/** Empty for a notification that isn't an alarm. */
export function heldAlarm({ id, data }: Notification = {}): HeldAlarm[] {
  if (!id || typeof data?.signature !== 'string') return [];
  return [
    {
      id,
      kind: data.kind as Alarm['kind'],
      at: Number(data.at),
      doseIds: String(data.doseIds).split(' ').filter(Boolean),
      appointmentId: String(data.appointmentId ?? '') || undefined,
      signature: data.signature,
    },
  ];
}
