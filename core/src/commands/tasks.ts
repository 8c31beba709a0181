import { zoneOf } from '../records/records';
import { scheduleProblems, tidySchedule, type Schedule } from '../records/schedule';
import { TASK_DEFAULTS, type NewTask, type TaskEdit } from '../records/task';
import { badInput } from '../refusal';
import { firstRevision, latestRevision, revise } from '../schedule/revisions';
import { toIso } from '../time/calendar';
import { editedFields, subject, tapTime, type Changes, type Situation } from './decision';

const MOST_REVISIONS = 1000;

function checkSchedule({ records }: Situation, petId: string, schedule: Schedule): void {
  const [problem] = scheduleProblems(schedule);
  if (problem) throw badInput(problem.field, problem.cause);
  if (!schedule.medicationId) return;
  const medication = records.medications[schedule.medicationId];
  if (medication?.petId !== petId || medication.deletedAt) {
    throw badInput('medicationId', "This isn't one of the pet's medicines.");
  }
}

export function createTask(situation: Situation, _id: string, input: NewTask): Changes {
  const { householdId } = subject(situation, 'pets', input.petId, 'manage');
  const schedule = tidySchedule(input);
  checkSchedule(situation, input.petId, schedule);
  const zone = zoneOf(situation.records, householdId);
  const revisions = [firstRevision(schedule, zone, tapTime(input.editedAt, situation.now))];
  return { tasks: [{ ...TASK_DEFAULTS, ...editedFields(input), ...schedule, householdId, revisions }] };
}

export function editTask(situation: Situation, id: string, edit: TaskEdit): Changes {
  const task = subject(situation, 'tasks', id, 'manage');
  // A custom rule goes by days apart or by weekdays, so setting one clears the other.
  const displaced = edit.everyNDays ? { weekdays: null } : edit.weekdays?.length ? { everyNDays: null } : {};
  // A new pause doesn't inherit the resume date of the last one.
  const resumeDate = edit.active === false ? null : task.resumeDate;
  const edited = { ...task, resumeDate, ...displaced, ...editedFields(edit) };
  const schedule = tidySchedule(edited);
  checkSchedule(situation, task.petId, schedule);

  const { schedule: current, timeZone } = latestRevision(task);
  if (JSON.stringify(schedule) === JSON.stringify(tidySchedule(current)))
    return { tasks: [{ ...edited, ...schedule }] };
  if (task.revisions.length >= MOST_REVISIONS) {
    throw badInput('revisions', `A schedule can change ${MOST_REVISIONS} times. Delete this task and add a new one.`);
  }
  const editedAt = edit.editedAt ? Date.parse(edit.editedAt) : situation.now;
  return { tasks: [revise(edited, schedule, timeZone, editedAt, situation.now)] };
}

/** The task stops for good and its history stays. */
export function deleteTask(situation: Situation, id: string): Changes {
  const { now } = situation;
  const task = subject(situation, 'tasks', id, 'manage');
  const { schedule, timeZone } = latestRevision(task);
  const stopped = revise(task, { ...schedule, active: false, resumeDate: null }, timeZone, now, now);
  return { tasks: [{ ...stopped, deletedAt: toIso(now) }] };
}
