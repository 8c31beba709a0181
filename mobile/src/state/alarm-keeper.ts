// One serial step that makes the system's alarms match the plan.
import {
  MINUTE,
  findDose,
  wantsAnswer,
  isRunning,
  noticesFor,
  planAlarms,
  type Alarm,
  type Records,
} from '@pet-care/core';
import { activeUser, type Device } from './device';
import type { HeldAlarm } from './ports';
import { saveNotices } from './saved-data';
import { coalesced } from './turns';

/** Alerts say when the phone last checked. An older time is safe, so they are rewritten for it only this often. */
const RESTAMP_AFTER = 15 * MINUTE;

export interface AlarmKeeper {
  match(): Promise<void>;
  /** Android lists alarms that a force stop has disarmed, so the first opening sets them all again. */
  rearmAll(): void;
  /** Has the next match write the latest sync time into the alerts. */
  restamp(): void;
  noteSettled(doseIds: string[]): void;
}

function isAwaited(records: Records, doseId: string, now: number): boolean {
  const dose = findDose(records, doseId, now);
  if (!dose || !wantsAnswer(dose, now) || !isRunning(records, records.tasks[dose.taskId]!, now)) return false;
  return dose.snoozeUntil ? Date.parse(dose.snoozeUntil) <= now : !dose.untracked;
}

/** Of the alarms whose time has come, each dose that is still awaited keeps its newest. */
function stillWanted(records: Records, past: HeldAlarm[], now: number): Set<string> {
  const wanted = new Set<string>();
  const covered = new Set<string>();
  for (const alarm of [...past].sort((a, b) => b.at - a.at)) {
    if (alarm.doseIds.some((id) => !covered.has(id) && isAwaited(records, id, now))) wanted.add(alarm.id);
    for (const id of alarm.doseIds) covered.add(id);
  }
  return wanted;
}

export function createAlarmKeeper(device: Device): AlarmKeeper {
  const { ports, store } = device;
  const { alarms } = ports;
  let knownAt: number | null = null;
  let mustRearm = false;
  let settledIds: string[] = [];

  async function matchAlarms(): Promise<void> {
    for (const doseId of settledIds.splice(0)) await ports.push.cancelNags(doseId);
    const [access, scheduled, displayed] = await Promise.all([alarms.access(), alarms.scheduled(), alarms.displayed()]);
    const { records, syncedAt, isOpen, alarmAccess } = store.getState();
    if (access !== alarmAccess) store.setState({ alarmAccess: access });
    if (knownAt === null || syncedAt === null || Math.abs(syncedAt - knownAt) >= RESTAMP_AFTER) knownAt = syncedAt;

    const now = ports.now();
    const deviceZone = ports.timeZone();
    const plan = planAlarms({ records, now, budget: alarms.budget, knownAt, deviceZone });
    // The system may be late with an alarm, and removing it then would lose the ring.
    const late = scheduled.filter(({ at, doseIds }) => at <= now && doseIds.every((id) => isAwaited(records, id, now)));
    const wanted = stillWanted(records, [...displayed, ...late], now);
    for (const { id } of plan) wanted.add(id);
    const removable = [...scheduled, ...displayed.filter(({ doseIds }) => isOpen || doseIds.length > 0)];
    const unwanted = removable.map(({ id }) => id).filter((id) => !wanted.has(id));
    // Removing comes first: iOS drops alarms past its limit, and may freeze the app at any point.
    if (unwanted.length > 0) await alarms.remove(unwanted);

    // iOS keeps clock times and not instants, so a new zone must set every alarm again.
    const signatureOf = (alarm: Alarm): string => JSON.stringify([alarm, deviceZone, access]);
    const signatures = new Set(mustRearm ? [] : scheduled.map(({ signature }) => signature));
    mustRearm = false;
    let hasAlarmTrouble = false;
    for (const alarm of plan) {
      const signature = signatureOf(alarm);
      if (signatures.has(signature)) continue;
      await alarms.schedule(alarm, signature, access).catch(() => (hasAlarmTrouble ||= alarm.at > ports.now()));
    }
    if (hasAlarmTrouble !== store.getState().hasAlarmTrouble) store.setState({ hasAlarmTrouble });
  }

  /** A notice is announced once while it stands. Once it has gone, as after a refill, it can be announced anew. */
  const announceNotices = (): Promise<void> =>
    device.inTurn(async () => {
      const user = activeUser(device);
      if (!user) return;
      const { records, announcedNotices, dismissedNotices } = store.getState();
      const notices = noticesFor(records, user.id, ports.now());
      const ids = notices.map(({ id }) => id);
      const fresh = notices.filter(({ id }) => !announcedNotices.includes(id));
      if (fresh.length === 0 && ids.length === announcedNotices.length) return;
      for (const { id, title, body } of fresh) await alarms.show({ id, title, body });
      store.setState({ announcedNotices: ids, dismissedNotices: dismissedNotices.filter((id) => ids.includes(id)) });
      await saveNotices(ports.storage, user.id, store.getState()).catch(() =>
        store.setState({ hasStorageTrouble: true }),
      );
    });

  return {
    match: coalesced(async () => {
      // Data that can't be read is not data that says "no alarms".
      if (store.getState().phase !== 'ready') return;
      await matchAlarms()
        .then(announceNotices)
        .catch(() => store.setState({ hasAlarmTrouble: true }));
    }),
    rearmAll: () => void (mustRearm = true),
    restamp: () => void (knownAt = null),
    noteSettled: (doseIds) => void (settledIds = [...settledIds, ...doseIds]),
  };
}
