// The repeat rule, with only the fields that the chosen rule needs.
import { WEEKDAY_NAMES, type Repeat } from '@pet-care/core';
import type { ReactNode } from 'react';
import { useController, useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, type Option } from '@/components/ui/chips';
import { Field } from '@/components/ui/field';
import { FormChoice, FormPicker, FormText } from '@/components/ui/form-fields';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { TaskValues } from './task-values';
import { TimesField } from './times-field';

const REPEAT_OPTIONS: Option<Repeat>[] = [
  ['daily', 'Daily'],
  ['weekly', 'Weekly'],
  ['monthly', 'Monthly'],
  ['custom', 'Custom'],
  ['taper', 'Taper'],
  ['as_needed', 'As needed'],
];

const INTERVAL_UNITS = [
  ['days', 'Days'],
  ['weeks', 'Weeks'],
] as const;

function Weekdays(): ReactNode {
  const { field, fieldState } = useController<TaskValues, 'task.weekdays'>({ name: 'task.weekdays' });
  const toggle = (weekday: number): void =>
    field.onChange(
      field.value.includes(weekday) ? field.value.filter((each) => each !== weekday) : [...field.value, weekday],
    );
  return (
    <Field label="Days of the week" error={fieldState.error?.message}>
      <Row wrap>
        {WEEKDAY_NAMES.map((name, index) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isChosen={field.value.includes(index + 1)}
            onPress={() => toggle(index + 1)}
          />
        ))}
      </Row>
    </Field>
  );
}

function TaperSteps(): ReactNode {
  const { getValues } = useFormContext<TaskValues>();
  const { fields, append, remove } = useFieldArray<TaskValues, 'task.steps'>({ name: 'task.steps' });
  const addStep = (): void => append({ ...getValues('task.steps').at(-1)!, days: '', dosesPerIntake: '' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} role="group" aria-label={`Step ${index + 1}`}>
          <Row style={{ justifyContent: 'space-between' }}>
            <Text look="strong">Step {index + 1}</Text>
            {fields.length > 1 && (
              <IconButton
                icon="trash"
                colour="muted"
                label={`Remove step ${index + 1}`}
                onPress={() => remove(index)}
              />
            )}
          </Row>
          <Row>
            <FormText name={`task.steps.${index}.dosesPerIntake`} label="Amount" inputMode="decimal" grow />
            <FormText name={`task.steps.${index}.days`} label="For (days)" inputMode="numeric" grow />
            <FormText name={`task.steps.${index}.everyNDays`} label="Days apart" inputMode="numeric" grow />
          </Row>
          <TimesField name={`task.steps.${index}.times`} />
        </Card>
      ))}
      {fields.length < 30 && <Button label="Add a step" icon="plus" look="soft" compact onPress={addStep} />}
    </>
  );
}

export const MinimumGapField = ({ hint }: { hint: string }): ReactNode => (
  <FormText name="minGapHours" label="Minimum gap (hours)" hint={hint} inputMode="decimal" />
);

/** These rules count from the start date, so it belongs beside them. */
export const countsFromStart = (repeat: Repeat | ''): boolean => ['monthly', 'custom', 'taper'].includes(repeat);

export function RepeatFields(): ReactNode {
  const repeat = useWatch<TaskValues, 'task.repeat'>({ name: 'task.repeat' });
  return (
    <>
      <FormChoice
        name="task.repeat"
        label="Repeat"
        options={REPEAT_OPTIONS}
        hint={repeat ? undefined : 'From the label or your vet.'}
      />
      {repeat === 'weekly' && <Weekdays />}
      {repeat === 'monthly' && (
        <Row>
          <FormText name="task.monthDay" label="Day of the month" inputMode="numeric" grow />
          <FormText name="task.everyNMonths" label="Months apart" inputMode="numeric" grow />
        </Row>
      )}
      {repeat === 'custom' && (
        <Row>
          <FormText name="task.everyNDays" label="Every" inputMode="numeric" grow />
          <FormChoice name="intervalUnit" label="Counted in" options={INTERVAL_UNITS} grow />
        </Row>
      )}
      {countsFromStart(repeat) && <FormPicker name="task.startDate" mode="date" label="Start date" />}
      {repeat === 'taper' && <TaperSteps />}
      {repeat === 'as_needed' && (
        <>
          <MinimumGapField hint="Optional. From the label or your vet." />
          <FormText
            name="task.maxPerDay"
            label="Most doses in 24 hours"
            hint="Optional. From the label or your vet."
            inputMode="numeric"
          />
        </>
      )}
      {!['', 'taper', 'as_needed'].includes(repeat) && <TimesField name="task.times" />}
    </>
  );
}
