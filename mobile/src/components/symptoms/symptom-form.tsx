import { zodResolver } from '@hookform/resolvers/zod';
import {
  MOST_SYMPTOM_PHOTOS,
  SEVERITY_WORDS,
  findSign,
  signLabel,
  toIso,
  type Pet,
  type Symptom,
} from '@pet-care/core';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { PhotoField } from '@/components/media/photo-field';
import { DeleteEntryButton } from '@/components/pets/delete-entry-button';
import { useHouseholdDay } from '@/components/pets/use-household-day';
import { currentView } from '@/components/shell/use-device';
import { Card } from '@/components/ui/card';
import { changedFields } from '@/components/ui/changed-fields';
import { Field } from '@/components/ui/field';
import { FormChoice, FormPicker, FormText } from '@/components/ui/form-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { Row } from '@/components/ui/layout';
import { goBack } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast-store';
import { engine } from '@/state/current-engine';
import { SignField } from './sign-field';
import { symptomFormSchema, valuesOf, type Opening, type SymptomEntry, type SymptomValues } from './symptom-values';

const SEVERITIES = SEVERITY_WORDS.map((word, index) => [String(index + 1), word] as const);

const BLANK = { severity: null, durationSeconds: null, note: null, photoKeys: [] };

/** `type` is a sign that was chosen on the way here. */
export function SymptomForm({ pet, symptom, type = '' }: { pet: Pet; symptom?: Symptom; type?: string }): ReactNode {
  const { zone } = useHouseholdDay(pet);
  const [id] = useState(() => symptom?.id ?? engine.newId());
  const [opening] = useState<Opening>(
    () => symptom ?? { ...BLANK, type: findSign(type)?.type ?? '', occurredAt: toIso(Date.now()) },
  );
  const form = useForm<SymptomValues, unknown, SymptomEntry>({
    resolver: zodResolver(symptomFormSchema(opening, zone, () => currentView().now)),
    defaultValues: valuesOf(opening, zone),
  });
  const sign = findSign(useWatch({ control: form.control, name: 'type' }));
  const { field: photos } = useController({ control: form.control, name: 'photoKeys' });

  async function save(entry: SymptomEntry): Promise<() => void> {
    if (symptom) {
      const body = changedFields(opening as SymptomEntry, entry);
      if (body) await engine.submit({ name: 'editSymptom', id, body });
    } else {
      await engine.submit({ name: 'createSymptom', id, body: { ...entry, id, petId: pet.id } });
      const undo = (): Promise<void> => engine.submit({ name: 'deleteSymptom', id, body: {} });
      showToast({ message: `Logged for ${pet.name}`, detail: signLabel(pet, entry.type), undo });
    }
    return goBack;
  }

  return (
    <FormScreen title={`${pet.name}: ${symptom ? 'edit entry' : 'log a symptom'}`} form={form} save={save}>
      <Card>
        <SignField pet={pet} />
        {sign && !sign.isEvent && <FormChoice name="severity" label="Severity" options={SEVERITIES} />}
        {sign?.takesDuration && (
          <Field label="How long it lasted (optional)">
            <Row>
              <FormText name="minutes" label="Minutes" inputMode="numeric" grow />
              <FormText name="seconds" label="Seconds" inputMode="numeric" grow />
            </Row>
          </Field>
        )}
      </Card>
      <Card>
        <FormPicker name="date" mode="date" label="Date" />
        <FormPicker
          name="time"
          mode="time"
          label="Time"
          hint={zone === engine.timeZone() ? undefined : `Times are in ${zone}.`}
        />
        <FormText name="note" label="Note (optional)" multiline />
        <PhotoField
          householdId={pet.householdId}
          value={photos.value}
          onChange={photos.onChange}
          most={MOST_SYMPTOM_PHOTOS}
        />
      </Card>
      {symptom && <DeleteEntryButton noun="entry" command={{ name: 'deleteSymptom', id, body: {} }} />}
    </FormScreen>
  );
}
