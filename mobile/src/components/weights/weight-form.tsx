import { zodResolver } from '@hookform/resolvers/zod';
import {
  MINUTE,
  WEIGHT_UNITS,
  dateAt,
  describeWeight,
  field,
  instantOf,
  pastTimeProblem,
  readWeight,
  timeAt,
  toIso,
  weightAsTyped,
  weightFields,
  type Pet,
  type Weight,
  type WeightUnit,
} from '@pet-care/core';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DeleteEntryButton } from '@/components/pets/delete-entry-button';
import { useHouseholdDay } from '@/components/pets/use-household-day';
import { currentView } from '@/components/shell/use-device';
import { Card } from '@/components/ui/card';
import { changedFields } from '@/components/ui/changed-fields';
import { FormPicker, FormText } from '@/components/ui/form-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { goBack } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { showToast } from '@/components/ui/toast-store';
import { engine } from '@/state/current-engine';
import { UNIT_OPTIONS, useWeights } from './use-weights';
import { confirmWeight } from './weight-question';

const typedFields = z.object({
  weight: z.string(),
  unit: z.enum(WEIGHT_UNITS),
  date: field.date,
  note: weightFields.note,
});
type Values = z.input<typeof typedFields>;
type Entry = Pick<Weight, 'grams' | 'measuredAt' | 'note'>;

/** The form asks only for the date. The present time of day keeps that date's weights in the order of typing. */
const momentOn = (date: string, zone: string, now: number): number =>
  date === dateAt(now, zone) ? now : instantOf(date, timeAt(now, zone), zone) + (now % MINUTE);

/** What wasn't touched keeps its stored value, which the form shows only rounded. */
const entrySchema = (zone: string, stored?: Weight): z.ZodType<Entry, Values> =>
  typedFields.transform(({ weight, unit, date, note }, context) => {
    const { now } = currentView();
    const reading = stored && weight === weightAsTyped(stored.grams, unit) ? stored : readWeight(weight, unit);
    const isSameDate = stored && date === dateAt(Date.parse(stored.measuredAt), zone);
    const refuse = (name: string, message: string): never => {
      context.addIssue({ code: 'custom', path: [name], message });
      return z.NEVER;
    };
    if ('problem' in reading) return refuse('weight', reading.problem);
    if (isSameDate) return { grams: reading.grams, measuredAt: stored.measuredAt, note };
    const problem = pastTimeProblem(momentOn(date, zone, now), now);
    return problem
      ? refuse('date', problem)
      : { grams: reading.grams, measuredAt: toIso(momentOn(date, zone, now)), note };
  });

export function WeightForm({ pet, weight, unit: asked }: { pet: Pet; weight?: Weight; unit?: string }): ReactNode {
  const { weights, usualUnit } = useWeights(pet);
  const { zone, today } = useHouseholdDay(pet);
  const [id] = useState(() => weight?.id ?? engine.newId());
  const [stored] = useState(weight);
  const firstUnit = WEIGHT_UNITS.find((unit) => unit === asked) ?? usualUnit;
  const form = useForm<Values, unknown, Entry>({
    resolver: zodResolver(entrySchema(zone, stored)),
    defaultValues: {
      weight: stored ? weightAsTyped(stored.grams, firstUnit) : '',
      unit: firstUnit,
      date: stored ? dateAt(Date.parse(stored.measuredAt), zone) : today,
      note: stored?.note ?? '',
    },
  });
  const unit = useWatch({ control: form.control, name: 'unit' });
  const latest = weights.find((other) => other.id !== id);

  function changeUnit(next: WeightUnit): void {
    if (stored && form.getValues('weight') === weightAsTyped(stored.grams, unit)) {
      form.setValue('weight', weightAsTyped(stored.grams, next));
    }
    form.setValue('unit', next, { shouldValidate: form.formState.isSubmitted });
  }

  async function save(typed: Entry): Promise<(() => void) | undefined> {
    const grams =
      typed.grams === stored?.grams ? typed.grams : await confirmWeight(pet, typed.grams, unit, latest?.grams);
    if (!grams) return undefined;
    const entry = { ...typed, grams };
    if (stored) {
      const body = changedFields<Entry>(stored, entry);
      if (body) await engine.submit({ name: 'editWeight', id, body });
    } else {
      await engine.submit({ name: 'createWeight', id, body: { ...entry, id, petId: pet.id } });
      showToast({
        message: `Weight saved for ${pet.name}`,
        undo: () => engine.submit({ name: 'deleteWeight', id, body: {} }),
      });
    }
    return goBack;
  }

  return (
    <FormScreen title={`${pet.name}: ${stored ? 'edit weight' : 'add a weight'}`} form={form} save={save}>
      <Card>
        <FormText
          name="weight"
          label="Weight"
          hint={latest && !stored ? `Last time: ${describeWeight(latest.grams, unit)}` : undefined}
          inputMode="decimal"
          autoFocus={!stored}
        />
        <Segments label="Unit" groups={[UNIT_OPTIONS]} value={unit} onChange={changeUnit} />
        <FormPicker name="date" mode="date" label="Date" />
        <FormText name="note" label="Note (optional)" multiline />
      </Card>
      {stored && <DeleteEntryButton noun="weight" command={{ name: 'deleteWeight', id, body: {} }} />}
    </FormScreen>
  );
}
