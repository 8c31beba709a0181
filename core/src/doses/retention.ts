// Which dose records a device keeps. Older history is read from the server when someone asks for it.
import type { DoseRecord } from '../records/dose';
import { filterTable, type Records } from '../records/records';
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
  const dropped = new Set<string>();
  const newestFirst = Object.values(records.doseEvents)
    .map((dose) => ({ dose, activity: latestActivity(dose) }))
    .sort((a, b) => (a.activity < b.activity ? 1 : -1));
  for (const { dose, activity } of newestFirst) {
    const count = (countByTask.get(dose.taskId) ?? 0) + 1;
    countByTask.set(dose.taskId, count);
    const isAmongLatest = count <= KEPT_PER_TASK && !records.tasks[dose.taskId]?.deletedAt;
    if (activity < since && !isAmongLatest && unsettledReports(dose.actions).length === 0) dropped.add(dose.id);
  }
  return { ...records, doseEvents: filterTable(records.doseEvents, (dose) => !dropped.has(dose.id)) };
}
