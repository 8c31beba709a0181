// The kind's templates, at the head of a new task's form.
import { kindOf, type Pet, type Routine } from '@pet-care/core';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Field } from '@/components/ui/field';
import { SidewaysChoice } from '@/components/ui/sideways-choice';
import { routineValues, type TaskValues } from './task-values';

export function RoutineChoice({ pet }: { pet: Pet }): ReactNode {
  const { getValues, reset, formState } = useFormContext<TaskValues>();
  const [chosen, setChosen] = useState<string>();
  const { routines } = kindOf(pet);

  function fillIn(routine: Routine): void {
    const { task, stock } = getValues();
    const start = { id: task.id, petId: task.petId, startDate: formState.defaultValues!.task!.startDate! };
    const values = routineValues(routine, start, stock.id);
    reset({ ...values, task: { ...values.task, instructions: task.instructions } }, { keepDefaultValues: true });
    setChosen(routine.title);
  }

  return (
    <Field label="Start from a template">
      <SidewaysChoice
        label="Template"
        options={routines.map(({ title }) => [title, title])}
        value={chosen}
        onChange={(picked) => fillIn(routines.find(({ title }) => title === picked)!)}
      />
    </Field>
  );
}
