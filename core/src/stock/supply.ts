// How long a medicine will last.
import { doseOfPlan, isOpen, isRunning } from '../doses/dose';
import { addAmounts, describeAmount } from '../input/amount';
import type { Medication } from '../records/medication';
import { zoneOf, type Records } from '../records/records';
import type { Task } from '../records/task';
import { phaseFrom, phasesOf } from '../schedule/phases';
import { plannedDosesFrom } from '../schedule/planned-doses';
import { plural } from '../time/wording';
import { dayAt } from '../time/zones';

export const LOW_STOCK_DAYS = 7;
export const REFILL_SIZES = [10, 30, 60] as const;

export interface Supply {
  medication: Medication;
  dailyUsage: number;
  /** Null when no schedule draws on it. */
  daysRemaining: number | null;
  isLow: boolean;
}

function coversCourse(records: Records, tasks: Task[], stock: number, today: number, now: number): boolean {
  if (tasks.some((task) => phasesOf(task).at(-1)?.lastDay === Infinity)) return false;
  let left = stock;
  for (const task of tasks) {
    for (const plan of plannedDosesFrom(task, today - 1)) {
      const dose = doseOfPlan(records, task, plan, now);
      if (isOpen(dose) && !dose.untracked) left = addAmounts(left, -plan.amount);
      if (left < 0) return false;
    }
  }
  return true;
}

export function supplyOf(
  records: Records,
  medication: Medication,
  now: number,
  allTasks = Object.values(records.tasks),
): Supply {
  const today = dayAt(now, zoneOf(records, medication.householdId));
  const tasks = allTasks.filter(
    (task) => task.medicationId === medication.id && isRunning(records, task, now) && phaseFrom(task, today),
  );
  const dailyUsage = tasks.reduce((sum, task) => {
    const { amount, times, daysApart } = phaseFrom(task, today)!;
    return sum + (amount * times.length) / daysApart;
  }, 0);
  if (dailyUsage === 0) return { medication, dailyUsage, daysRemaining: null, isLow: false };
  // The nudge keeps 80 ÷ ⅔ from rounding down to 119.
  const daysRemaining = Math.floor(medication.stockDoses / dailyUsage + 1e-9);
  const isLow = daysRemaining < LOW_STOCK_DAYS && !coversCourse(records, tasks, medication.stockDoses, today, now);
  return { medication, dailyUsage, daysRemaining, isLow };
}

export function supplies(records: Records, now: number): Supply[] {
  const tasksOf = new Map<string | null, Task[]>();
  for (const task of Object.values(records.tasks)) {
    if (!tasksOf.get(task.medicationId)?.push(task)) tasksOf.set(task.medicationId, [task]);
  }
  return Object.values(records.medications)
    .filter((medication) => !medication.deletedAt && records.pets[medication.petId]?.archived === false)
    .map((medication) => supplyOf(records, medication, now, tasksOf.get(medication.id) ?? []));
}

export function describeSupply({ medication, daysRemaining }: Supply): string {
  const stock = `${describeAmount(medication.stockDoses, medication.unit)} left`;
  return daysRemaining === null ? stock : `${stock} · ${plural(daysRemaining, 'day')} remaining`;
}
