import { zodResolver } from '@hookform/resolvers/zod';
import {
  TASK_TYPES,
  unusualGapAfterEdit,
  dateAt,
  describeDuration,
  describeMoment,
  type Routine,
  zoneOf,
  type Command,
  type Pet,
  type Task,
} from '@pet-care/core';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { currentView, useView } from '@/components/shell/use-device';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { Option } from '@/components/ui/chips';
import { FormChoice, FormPicker, FormSwitch, FormText } from '@/components/ui/form-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { Row } from '@/components/ui/layout';
import { ask } from '@/components/ui/question';
import { goBack } from '@/components/ui/screen';
import { engine } from '@/state/current-engine';
import { MinimumGapField, RepeatFields, countsFromStart } from './repeat-fields';
import { RoutineChoice } from './routine-choice';
import { SchedulePreview } from './schedule-preview';
import { commandsFor, recordsAfter } from './task-commands';
import { TASK_TYPE_LOOKS } from './task-types';
import {
  NEW_MEDICINE,
  initialValues,
  routineValues,
  takesAmount,
  taskFormSchema,
  type TaskEntry,
  type TaskValues,
} from './task-values';

const TYPE_OPTIONS = TASK_TYPES.map((type): Option<string> => [type, TASK_TYPE_LOOKS[type].label]);

function StockFields({ petId }: { petId: string }): ReactNode {
  const { records } = useView();
  const task = useWatch<TaskValues, 'task'>({ name: 'task' });
  const { repeat, medicationId } = task;
  const { errors } = useFormState<TaskValues>();
  if (!takesAmount(task) && !errors.task?.dosesPerIntake) return null;
  const medications = Object.values(records.medications).filter(
    (medication) => medication.petId === petId && !medication.deletedAt,
  );
  const options: Option<string>[] = [
    ['', 'Not tracked'],
    ...medications.map(({ id, name }) => [id, name] as const),
    [NEW_MEDICINE, 'Track stock'],
  ];
  const unit = records.medications[medicationId]?.unit;
  return (
    <Card>
      <FormChoice
        name="task.medicationId"
        label="Stock"
        options={options}
        hint="Tasks that share a medicine share its stock and its “last given”."
      />
      {medicationId === NEW_MEDICINE && (
        <Row>
          <FormText name="stock.stockDoses" label="In stock" inputMode="decimal" grow />
          <FormText name="stock.unit" label="Unit" hint="tablet, ml, dose…" autoCapitalize="none" grow />
        </Row>
      )}
      {repeat !== 'taper' && (
        <FormText
          name="task.dosesPerIntake"
          label="Amount each time"
          hint={`From the label or your vet.${unit ? ` Counted in: ${unit}` : ''}`}
          inputMode="decimal"
        />
      )}
    </Card>
  );
}

function MoreOptions(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const task = useWatch<TaskValues, 'task'>({ name: 'task' });
  const { repeat, persistent } = task;
  const { errors } = useFormState<TaskValues>();
  const hasError = !!(errors.minGapHours ?? errors.task?.startDate ?? errors.task?.endDate ?? errors.task?.nagMinutes);
  if (hasError && !isOpen) setOpen(true);
  if (!isOpen)
    return (
      <Button label="Dates, reminders and minimum gap" icon="chevronDown" look="link" onPress={() => setOpen(true)} />
    );
  const isScheduled = repeat !== 'as_needed';
  return (
    <Card>
      {!countsFromStart(repeat) && <FormPicker name="task.startDate" mode="date" label="Start date" />}
      <FormPicker
        name="task.endDate"
        mode="date"
        label="End date"
        hint="Optional. The last day with a dose."
        optional
      />
      {isScheduled && (
        <FormSwitch
          name="task.persistent"
          label="Repeat until confirmed"
          hint="The reminder comes back up to 12 times."
        />
      )}
      {isScheduled && persistent && (
        <FormText name="task.nagMinutes" label="Minutes between reminders" inputMode="numeric" />
      )}
      {isScheduled && (takesAmount(task) || errors.minGapHours) && (
        <MinimumGapField hint="Optional. Without it, a dose is “too soon” within half the usual interval." />
      )}
    </Card>
  );
}

async function acceptsUnusualGap(task: Task, commands: Command[]): Promise<boolean> {
  const view = currentView();
  const { records, now } = view;
  const gap = unusualGapAfterEdit(records, task, recordsAfter(view, commands).tasks[task.id]!, now);
  if (!gap) return true;
  const when = describeMoment(gap.nextAt, zoneOf(records, task.householdId), now);
  const message = `It would be due ${when}, ${describeDuration(gap.spacing)} after the one before. They are usually ${describeDuration(gap.usualSpacing)} apart.`;
  return ask({
    title: gap.spacing < gap.usualSpacing ? 'The next dose comes sooner' : 'This leaves a long gap',
    message,
    confirm: 'Save anyway',
    cancel: 'Keep editing',
  });
}

export function TaskForm({ pet, task, routine }: { pet: Pet; task?: Task; routine?: Routine }): ReactNode {
  const { records, now } = useView();
  const [initial] = useState(() => {
    const start = task ?? {
      id: engine.newId(),
      petId: pet.id,
      startDate: dateAt(now, zoneOf(records, pet.householdId)),
    };
    return routine ? routineValues(routine, start, engine.newId()) : initialValues(start, engine.newId());
  });
  const [before] = useState(() => task && taskFormSchema.parse(initial));
  const form = useForm<TaskValues, unknown, TaskEntry>({
    resolver: zodResolver(taskFormSchema),
    defaultValues: initial,
  });

  async function save(entry: TaskEntry): Promise<(() => void) | undefined> {
    const commands = commandsFor(entry, before);
    if (task && !(await acceptsUnusualGap(task, commands))) return undefined;
    for (const command of commands) await engine.submit(command);
    return goBack;
  }

  return (
    <FormScreen title={task ? `Edit ${task.title}` : `New task for ${pet.name}`} form={form} save={save}>
      {!task && !routine && <RoutineChoice pet={pet} />}
      <Card>
        <FormText name="task.title" label="Title" placeholder="What is given or done" />
        <RepeatFields />
        <SchedulePreview before={before} />
      </Card>
      <Card>
        <FormChoice name="task.type" label="Type" options={TYPE_OPTIONS} />
        <FormText
          name="task.instructions"
          label="Instructions"
          hint="Optional. Shown on Today and in the reminder."
          multiline
        />
      </Card>
      <StockFields petId={pet.id} />
      <MoreOptions />
    </FormScreen>
  );
}
