// Records a dose with its real time and a note.
import { zodResolver } from '@hookform/resolvers/zod';
import {
  dateAt,
  describeCaution,
  doseNote,
  field,
  instantOf,
  isAsNeededDose,
  timeAt,
  wordsFor,
  zoneOf,
  type Dose,
} from '@pet-care/core';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useView } from '@/components/shell/use-device';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormChoice, FormPicker, FormText } from '@/components/ui/form-fields';
import { Row } from '@/components/ui/layout';
import { Caption, ErrorText } from '@/components/ui/text';
import { failureMessage } from '@/components/ui/toast-store';
import { engine } from '@/state/current-engine';
import { NOT_ADVICE, cautionAt, recordGiving, skipDose, warnedOf } from './dose-flows';

const WHEN = [
  ['now', 'Just now'],
  ['earlier', 'Earlier'],
] as const;

const recordSchema = z.discriminatedUnion('when', [
  z.object({ when: z.literal('now'), note: doseNote }),
  z.object({ when: z.literal('earlier'), note: doseNote, date: field.date, time: field.timeOfDay }),
]);
type Entry = z.output<typeof recordSchema>;

export function RecordForm({ dose }: { dose: Dose }): ReactNode {
  const view = useView();
  const { records, now } = view;
  const zone = zoneOf(records, dose.householdId);
  const suggested = Math.min(Date.parse(dose.scheduledAt), now);
  const form = useForm<z.input<typeof recordSchema>, unknown, Entry>({
    resolver: zodResolver(recordSchema),
    defaultValues: { when: 'now', note: '', date: dateAt(suggested, zone), time: timeAt(suggested, zone) } as z.input<
      typeof recordSchema
    >,
  });
  const values = useWatch({ control: form.control });

  const typedTime = (entry?: Entry): number | undefined =>
    entry?.when === 'earlier' ? instantOf(entry.date, entry.time, zone) : undefined;
  const at = typedTime(recordSchema.safeParse(values).data) ?? now;
  const caution = cautionAt(view, dose, at);
  const submitWith = (save: (entry: Entry) => Promise<void>): (() => Promise<void>) =>
    form.handleSubmit((entry) =>
      save(entry).catch((error) => form.setError('root', { message: failureMessage(error) })),
    );
  const take = submitWith((entry) =>
    recordGiving(dose, { givenAt: typedTime(entry), note: entry.note ?? undefined, warnedOf: warnedOf(caution) }),
  );
  const skip = submitWith((entry) => skipDose(dose, entry.note ?? undefined));
  const { button, past } = wordsFor(records.tasks[dose.taskId]!);

  return (
    <FormProvider {...form}>
      <FormChoice name="when" label={`When was it ${past}?`} options={WHEN} />
      {values.when === 'earlier' && (
        <Row>
          <FormPicker name="date" mode="date" label="Date" grow />
          <FormPicker name="time" mode="time" label="Time" grow />
        </Row>
      )}
      <Caption>{values.when === 'earlier' && zone !== engine.timeZone() && `Times are in ${zone}.`}</Caption>
      <FormText name="note" label="Note (optional)" placeholder="Spat out, refused…" />
      {caution && (
        <Banner
          tone="attention"
          icon="triangleAlert"
          message={`${describeCaution(records, caution, at, now)} ${NOT_ADVICE}`}
        />
      )}
      <ErrorText>{form.formState.errors.root?.message}</ErrorText>
      <Row wrap>
        <Button label={caution ? 'Record anyway' : button} icon="check" grow onPress={take} />
        {dose.status !== 'skipped' && !isAsNeededDose(dose) && <Button label="Skip" look="plain" grow onPress={skip} />}
      </Row>
    </FormProvider>
  );
}
