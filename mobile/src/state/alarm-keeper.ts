// One serial step that makes the system's alarms match the plan.
import {
  MINUTE,
  coverNotice,
  mayHearFromOthers,
  plainAlarm,
  planAlarms,
  settlingAction,
  soundsInUse,
  stillWanted,
  withDistinctHashes,
  type Alarm,
} from '@pet-care/core';
import { announceNotices } from './alarm-notices';
import { update, type Device } from './device';
import type { Findings, HeldAlarm } from './ports';
import { coalesced } from './turns';

/** Alerts say when the phone last checked. An older time is safe, so they are rewritten for it only this often. */
const RESTAMP_AFTER = 15 * MINUTE;
export const TEST_ALARM_SECONDS = 10;
const GUARD_ID = 'cover:interrupted';

export interface AlarmKeeper {
  match(): Promise<void>;
  /** Android lists alarms that a force stop has disarmed, so the first opening sets them all again. */
  rearmAll(): void;
  /** Has the next match write the latest sync time into the alerts. */
  restamp(): void;
  /** Has the next match silence these doses before it does anything else. */
  noteSettled(doseIds: string[]): void;
  /** Removes the last match's alarms whose doses are all settled. It asks the system nothing first, so it goes at once. */
  silenceSettled(): void;
  hasMatched(): boolean;
  /** Sets an alarm as a dose's would be set, a few seconds ahead. */
  ringTest(): Promise<void>;
}

const mayBeExact = ({ exact }: Findings): boolean => exact !== 'failed';

/** The system may freeze the app halfway through a change. This notice stands before the first alert yet to be set. */
function guardFor(plan: Alarm[], scheduled: HeldAlarm[], now: number): Alarm | undefined {
  const heldIds = new Set(scheduled.map(({ id }) => id));
  const missing = plan.find(({ id, kind }) => kind !== 'nag' && !heldIds.has(id));
  const notice = missing && coverNotice(missing.at, now);
  return notice && { ...notice, id: GUARD_ID };
}

export function createAlarmKeeper(device: Device): AlarmKeeper {
  const { ports, store } = device;
  const { alarms } = ports;
  let knownAt: number | null = null;
  let mustRearm = false;
  let settledIds: string[] = [];
  let matched: Pick<Alarm, 'id' | 'doseIds'>[] | undefined;
  let silencing: Promise<void> | undefined;

  function silenceSettled(): void {
    const { doseEvents } = store.getState().records;
    const isSettled = (id: string): boolean => !!settlingAction(doseEvents[id]?.actions ?? []);
    const needless = matched?.filter(({ doseIds }) => doseIds.length > 0 && doseIds.every(isSettled)) ?? [];
    if (needless.length === 0) return;
    matched = matched?.filter((alarm) => !needless.includes(alarm));
    // The match that follows makes up for a failure.
    silencing = alarms.remove(needless.map(({ id }) => id)).catch(() => undefined);
  }

  async function matchAlarms(): Promise<void> {
    await silencing;
    for (const doseId of settledIds.splice(0)) await ports.push.cancelNags(doseId);
    const [findings, scheduled, displayed] = await Promise.all([
      alarms.inspect(soundsInUse(store.getState().preferences.alarms)),
      alarms.scheduled(),
      alarms.displayed(),
    ]);
    const { records, preferences, syncedAt, isOpen } = store.getState();
    if (knownAt === null || syncedAt === null || Math.abs(syncedAt - knownAt) >= RESTAMP_AFTER) knownAt = syncedAt;

    const now = ports.now();
    const deviceZone = ports.timeZone();
    const situation = { records, choices: preferences.alarms, now };
    const late = scheduled.filter(({ at }) => at <= now);
    const past = stillWanted(situation, displayed, late);
    const budget = alarms.budget - past.filter((alarm) => late.includes(alarm)).length;
    const pastIds = past.filter(({ at }) => at <= now).map(({ id }) => id);
    const plan = withDistinctHashes(planAlarms({ ...situation, budget, knownAt, deviceZone }), pastIds);
    matched = [...past, ...plan];
    update(device, { alarmFindings: findings, alarmsSetUntil: plan.find(({ kind }) => kind === 'cover')?.at ?? null });

    let hasAlarmTrouble = false;
    // iOS keeps clock times and not instants, so a new zone must set every alarm again.
    const signatureOf = (alarm: Alarm): string => JSON.stringify([alarm, deviceZone, mayBeExact(findings)]);
    const set = (alarm: Alarm): Promise<unknown> =>
      alarms
        .schedule(alarm, signatureOf(alarm), mayBeExact(findings))
        .catch(() => (hasAlarmTrouble ||= alarm.at > ports.now()));

    const guard = guardFor(plan, scheduled, now);
    if (guard) await set(guard);

    const wanted = new Set([...past, ...plan, ...(guard ? [guard] : [])].map(({ id }) => id));
    const removable = [
      ...scheduled.filter(({ kind }) => kind !== 'test'),
      ...displayed.filter(({ kind }) => kind !== 'test' && (isOpen || kind !== 'cover')),
    ];
    const unwanted = removable.map(({ id }) => id).filter((id) => !wanted.has(id));
    // Removing comes before adding, because iOS drops alarms past its limit.
    if (unwanted.length > 0) await alarms.remove(unwanted);

    const signatures = new Set(mustRearm ? [] : scheduled.map(({ signature }) => signature));
    mustRearm = false;
    for (const alarm of plan) if (!signatures.has(signatureOf(alarm))) await set(alarm);
    if (guard && !hasAlarmTrouble) await alarms.remove([GUARD_ID]);
    update(device, { hasAlarmTrouble });
  }

  async function matchConnection(): Promise<void> {
    const { preferences, records, needsSignIn } = store.getState();
    const isWanted = !!preferences.stayConnected && !needsSignIn && mayHearFromOthers(records);
    update(device, { isStayingConnected: !!(await alarms.stayConnected?.(isWanted)) });
  }

  return {
    match: coalesced(async () => {
      // Data that can't be read is not data that says "no alarms".
      if (store.getState().phase !== 'ready') return;
      await matchAlarms()
        .then(matchConnection)
        .then(() => announceNotices(device))
        .catch(() => update(device, { hasAlarmTrouble: true }));
    }),
    rearmAll: () => void (mustRearm = true),
    restamp: () => void (knownAt = null),
    noteSettled: (doseIds) => void (settledIds = [...settledIds, ...doseIds]),
    silenceSettled,
    hasMatched: () => !!matched,

    async ringTest() {
      const words = { title: 'Test reminder', body: 'Reminders can ring on this device.' };
      const test = plainAlarm({ id: 'test', kind: 'test', at: ports.now() + TEST_ALARM_SECONDS * 1000, ...words });
      await alarms.remove([test.id]);
      await alarms.schedule(test, '', mayBeExact(store.getState().alarmFindings));
    },
  };
}
