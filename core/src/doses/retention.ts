// Which dose records a device keeps. Older history is read from the server when someone asks for it.
import type { DoseRecord } from '../records/dose';
import { doseList, filterTable, type Records } from '../records/records';
import { DAY, toIso } from '../time/calendar';
import { unsettledReports } from './actions';

export const KEPT_DAYS = 14;
/** However old they are, so that a yearly dose still has its "last given". */
export const KEPT_PER_TASK = 12;

export const keptSince = (now: number): string => toIso(now - (KEPT_DAYS + 2) * DAY);

export function latestActivity({ scheduledAt, actions }: DoseRecord): string {
  return actions.reduce((latest, { actedAt }) => (actedAt > latest ? actedAt : latest), scheduledAt);
}

export function withoutOldDoses(records: Records, now: number): Records {
  const since = keptSince(now);
  const countByTask = new Map<string, number>();
  const count = ({ taskId }: DoseRecord): number =>
    countByTask.set(taskId, (countByTask.get(taskId) ?? 0) + 1).get(taskId)!;
  const old: { dose: DoseRecord; activity: string }[] = [];
  for (const dose of doseList(records.doseEvents)) {
    const activity = latestActivity(dose);
    if (activity < since) old.push({ dose, activity });
    else count(dose);
  }

  const dropped = new Set<DoseRecord>();
  for (const { dose } of old.sort((a, b) => (a.activity < b.activity ? 1 : -1))) {
    const isAmongLatest = count(dose) <= KEPT_PER_TASK && !records.tasks[dose.taskId]?.deletedAt;
    if (!isAmongLatest && unsettledReports(dose.actions).length === 0) dropped.add(dose);
  }
  if (dropped.size === 0) return records;
  return { ...records, doseEvents: filterTable(records.doseEvents, (dose) => !dropped.has(dose)) };
}
