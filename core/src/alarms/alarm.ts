import type { Sound } from '../records/preferences';
import { MINUTE } from '../time/calendar';

export const LOCK_SCREEN_SNOOZE_MINUTES = 10;
const COVER_NOTICE_LEAD = 30 * MINUTE;

export interface Alarm {
  id: string;
  /** `alert` is a dose's first ring or the end of its snooze. `cover` says that the alarms are running out. */
  kind: 'alert' | 'nag' | 'appointment' | 'cover' | 'test';
  at: number;
  title: string;
  body: string;
  doseIds: string[];
  appointmentId?: string;
  /** Which buttons it has. One for several doses has no Taken. */
  buttons: 'medicine' | 'chore' | 'several' | 'none';
  /** Somebody else may have given the dose, so it also offers Check. */
  isShared: boolean;
  /** It must ring on the minute, even on a dozing phone. */
  isPersistent: boolean;
  sound: Sound;
}

/** An alarm that is about no dose. */
export const plainAlarm = (fields: Pick<Alarm, 'id' | 'kind' | 'at' | 'title' | 'body' | 'appointmentId'>): Alarm => ({
  ...fields,
  doseIds: [],
  buttons: 'none',
  isShared: false,
  isPersistent: true,
  sound: 'default',
});

/** Undefined when there is no time left to warn. */
export function coverNotice(uncoveredAt: number, now: number): Alarm | undefined {
  const at = [uncoveredAt - COVER_NOTICE_LEAD, uncoveredAt - MINUTE].find((candidate) => candidate > now);
  if (!at) return undefined;
  const title = 'Open the app to keep reminders coming';
  const body = 'This phone holds only so many reminders. Opening the app sets the next ones.';
  return plainAlarm({ id: `cover:${at}`, kind: 'cover', at, title, body });
}
