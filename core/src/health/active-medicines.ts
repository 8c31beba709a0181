// The medicines that a pet is on, as a vet would want them listed.
import { describeAmount } from '../input/amount';
import type { Pet } from '../records/pet';
import type { Records } from '../records/records';
import { isMedicine, type Task } from '../records/task';
import { describeSchedule } from '../schedule/describe';
import { isPausedOn, phaseFrom } from '../schedule/phases';
import { dayOfDate } from '../time/calendar';

export interface ActiveMedicine {
  name: string;
  /** A taper has its amounts in its schedule. */
  amount?: string;
  schedule: string;
  instructions?: string;
}

const hasEnded = (task: Task, today: string): boolean =>
  task.repeat === 'as_needed' ? !!task.endDate && task.endDate < today : !phaseFrom(task, dayOfDate(today));

/** Those running, paused, yet to start or given as needed, and stock that has never had a schedule. */
export function activeMedicines(records: Records, pet: Pet, today: string): ActiveMedicine[] {
  const tasks = Object.values(records.tasks).filter(({ petId }) => petId === pet.id);
  const scheduled = tasks
    .filter((task) => isMedicine(task) && !task.deletedAt && !hasEnded(task, today))
    .map((task) => {
      const { name = task.title, unit = 'dose' } = records.medications[task.medicationId ?? ''] ?? {};
      const rule = describeSchedule(task, today, unit);
      return {
        name: name === task.title ? name : `${task.title} (${name})`,
        amount: task.steps ? undefined : describeAmount(task.dosesPerIntake, unit),
        schedule: isPausedOn(task, dayOfDate(today)) ? `Paused. ${rule}` : rule,
        instructions: task.instructions ?? undefined,
      };
    });
  const linked = new Set(tasks.map(({ medicationId }) => medicationId));
  const unscheduled = Object.values(records.medications)
    .filter(({ id, petId, deletedAt }) => petId === pet.id && !deletedAt && !linked.has(id))
    .map(({ name }) => ({ name, schedule: 'No schedule' }));
  return [...scheduled, ...unscheduled].sort((a, b) => a.name.localeCompare(b.name));
}
