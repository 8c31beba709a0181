// The rule as typed so far, in plain words, with its next doses.
import {
  Refusal,
  capitalise,
  describeMoment,
  doseAmountInWords,
  upcomingDoses,
  zoneOf,
  type Records,
} from '@pet-care/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useView, type View } from '@/components/shell/use-device';
import { Banner } from '@/components/ui/banner';
import { engine } from '@/state/current-engine';
import { commandsFor, recordsAfter } from './task-commands';
import { summariseTask } from './task-summary';
import { taskFormSchema, type TaskEntry, type TaskValues } from './task-values';

const DOSES_PREVIEWED = 3;

function recordsIfSaved(view: View, { task, stock, ...values }: TaskValues, before?: TaskEntry): Records | undefined {
  // The schedule can be previewed before the title, the amount and the stock are filled in.
  const noAmount = task.dosesPerIntake === '' && task.repeat !== 'taper' && { dosesPerIntake: '1', medicationId: '' };
  const draft = {
    ...values,
    task: { ...task, ...noAmount, title: task.title.trim() || '…' },
    stock: { ...stock, stockDoses: '0' },
  };
  const { data: entry } = taskFormSchema.safeParse(draft);
  try {
    return entry && recordsAfter(view, commandsFor(entry, before));
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

export function SchedulePreview({ before }: { before?: TaskEntry }): ReactNode {
  const view = useView();
  const values = useWatch() as TaskValues;
  const records = recordsIfSaved(view, values, before);
  const task = records?.tasks[values.task.id];
  if (!records || !task)
    return <Banner tone="muted" icon="clock" message="The next doses show here once the schedule is complete." />;

  const { now } = view;
  const zone = zoneOf(records, task.householdId);
  const { rule, status } = summariseTask({ records, now }, task);
  const lines: string[] = [];
  for (const dose of upcomingDoses(records, task, now)) {
    const when = describeMoment(dose.scheduledAt, zone, now).replace(/^at/, 'today at').replace(/^on /, '');
    if (
      lines.push([capitalise(when), doseAmountInWords(records, dose)].filter(Boolean).join(' · ')) === DOSES_PREVIEWED
    )
      break;
  }
  const message = [...(lines.length > 0 ? lines : [status]), zone !== engine.timeZone() && `Times are in ${zone}.`]
    .filter(Boolean)
    .join('\n');
  return <Banner tone="sky" icon="clock" title={rule} message={message} />;
}
