// A task's rule and its next dose, in words.
import {
  capitalise,
  dateAt,
  dayOfDate,
  describeDay,
  describeMoment,
  describeSchedule,
  isPausedOn,
  upcomingDoses,
  zoneOf,
  type Dose,
  type Task,
} from '@pet-care/core';
import type { View } from '@/components/shell/use-device';
import type { Tone } from '@/theme';
import { describeWait } from './waiting-doses';

export interface TaskSummary {
  rule: string;
  state: 'running' | 'paused' | 'ended';
  status?: string;
  tone: Tone;
}

export function summariseTask(
  { records, now }: Pick<View, 'records' | 'now'>,
  task: Task,
  waiting: Dose[] = [],
): TaskSummary {
  const zone = zoneOf(records, task.householdId);
  const today = dateAt(now, zone);
  const rule = describeSchedule(task, today, records.medications[task.medicationId ?? '']?.unit);
  if (task.deletedAt) return { rule, state: 'ended', status: 'Deleted', tone: 'muted' };
  if (isPausedOn(task, dayOfDate(today))) {
    const status = task.resumeDate ? `Paused until ${describeDay(task.resumeDate, today)}` : 'Paused';
    return { rule, state: 'paused', status, tone: 'attention' };
  }
  const due = waiting.find(({ taskId }) => taskId === task.id);
  if (due)
    return { rule, state: 'running', status: capitalise(describeWait({ records, now }, due)), tone: 'attention' };
  const [next] = upcomingDoses(records, task, now);
  if (next)
    return { rule, state: 'running', status: `Next due ${describeMoment(next.scheduledAt, zone, now)}`, tone: 'sky' };
  const isOnOffer = task.repeat === 'as_needed' && (!task.endDate || task.endDate >= today);
  return isOnOffer
    ? { rule, state: 'running', tone: 'sky' }
    : { rule, state: 'ended', status: 'No more doses', tone: 'muted' };
}
