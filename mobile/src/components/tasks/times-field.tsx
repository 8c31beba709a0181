import { HOURS_APART, minutesOfTime, timeOfMinutes, timesEvery } from '@pet-care/core';
import { useState, type ReactNode } from 'react';
import { useController, type FieldError } from 'react-hook-form';
import { Button, IconButton } from '@/components/ui/button';
import { Choice } from '@/components/ui/chips';
import { Field } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/layout';
import { Picker } from '@/components/ui/picker';

const FIRST_TIME = '08:00';

/** Twelve hours on from a single time, and otherwise an hour on from the last. */
function suggestedTime(times: string[]): string {
  const last = times.at(-1);
  return last ? timeOfMinutes(minutesOfTime(last) + (times.length === 1 ? 720 : 60)) : FIRST_TIME;
}

export function TimesField({ name, label = 'Time' }: { name: string; label?: string }): ReactNode {
  const { field, fieldState } = useController({ name });
  const [showsIntervals, setShowsIntervals] = useState(false);
  const times = field.value as string[];
  const failure = fieldState.error as FieldError | FieldError[] | undefined;
  const error = Array.isArray(failure) ? failure.find(Boolean) : (failure?.root ?? failure);
  const [first = FIRST_TIME] = times.filter(Boolean);

  return (
    <Field label={times.length > 1 ? `${label}s` : label} error={error?.message}>
      <Column gap="sm">
        {times.map((time, index) => (
          <Row key={index}>
            <Column gap="none" grow>
              <Picker
                mode="time"
                label={`${label} ${index + 1}`}
                value={time}
                hasError={!!error}
                onChange={(changed) => field.onChange(times.map((each, at) => (at === index ? changed : each)))}
              />
            </Column>
            <IconButton
              icon="x"
              colour="muted"
              label={`Remove ${label.toLowerCase()} ${index + 1}`}
              onPress={() => field.onChange(times.filter((_, at) => at !== index))}
            />
          </Row>
        ))}
        <Row wrap>
          <Button
            label="Add a time"
            icon="plus"
            look="link"
            compact
            onPress={() => field.onChange([...times, suggestedTime(times)])}
          />
          <Button
            label="Every N hours"
            icon="clock"
            look="link"
            compact
            onPress={() => setShowsIntervals(!showsIntervals)}
          />
        </Row>
        {showsIntervals && (
          <Field label={`Fill in the times, from ${first}, every`}>
            <Choice
              label="Hours apart"
              options={HOURS_APART.map((hours) => [hours, `${hours} h`])}
              value={HOURS_APART.find((hours) => String(timesEvery(hours, first)) === String(times))}
              onChange={(hours) => field.onChange(timesEvery(hours!, first))}
            />
          </Field>
        )}
      </Column>
    </Field>
  );
}
