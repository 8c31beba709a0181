// A schedule changes by adding a revision. Slot ids carry over, so a dose keeps its id when its time moves.
import type { Schedule } from '../records/schedule';
import type { Revision, Task } from '../records/task';
import { minutesOfTime, toIso } from '../time/calendar';
import { dayAt } from '../time/zones';
import { phaseFrom, phasesOf } from './phases';

type SlotIds = Revision['slotIds'][number];

export const latestRevision = (task: Task): Revision => task.revisions[task.revisions.length - 1]!;

/** Unchanged times keep their ids, changed ones pair off nearest first, and the rest get new ids. */
function carrySlots(times: string[], previous: SlotIds, suffix: string): SlotIds {
  const pairs = times
    .flatMap((time) => Object.keys(previous).map((oldTime) => ({ time, oldTime })))
    .map((pair) => ({ ...pair, distance: Math.abs(minutesOfTime(pair.time) - minutesOfTime(pair.oldTime)) }))
    .sort((a, b) => a.distance - b.distance);
  const carried = new Map<string, string>();
  const spent = new Set<string>();
  for (const { time, oldTime } of pairs) {
    if (carried.has(time) || spent.has(oldTime)) continue;
    carried.set(time, previous[oldTime]!);
    spent.add(oldTime);
  }
  return Object.fromEntries(times.map((time) => [time, carried.get(time) ?? time.replace(':', '') + suffix]));
}

function slotsAround(revision: Revision, day: number): SlotIds {
  const phase = phaseFrom(revision.schedule, day);
  return revision.slotIds[phase?.index ?? revision.slotIds.length - 1] ?? {};
}

export function firstRevision(schedule: Schedule, timeZone: string, effectiveAt: number): Revision {
  const slotIds = phasesOf(schedule).map((phase) => carrySlots(phase.times, {}, ''));
  return { effectiveAt: toIso(effectiveAt), timeZone, schedule, slotIds };
}

/**
 * New slot ids are made from `editedAt`, the device's own time of the edit,
 * so that a device that is offline and the server arrive at the same ids.
 */
export function revise(task: Task, schedule: Schedule, timeZone: string, editedAt: number, now: number): Task {
  const previous = latestRevision(task);
  const effectiveAt = Math.max(Math.min(editedAt, now), Date.parse(previous.effectiveAt));
  const today = dayAt(effectiveAt, timeZone);
  const slotIds = phasesOf(schedule).map((phase) =>
    carrySlots(
      phase.times,
      slotsAround(previous, Math.min(Math.max(today, phase.firstDay), phase.lastDay)),
      `-${editedAt.toString(36)}`,
    ),
  );
  const revision = { effectiveAt: toIso(effectiveAt), timeZone, schedule, slotIds };
  return { ...task, ...schedule, revisions: [...task.revisions, revision] };
}
