// The household's name and time zone.
import { ZONE_NAMES, newHouseholdInput, type Household } from '@pet-care/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { changedFields } from '@/components/ui/changed-fields';
import { Choice } from '@/components/ui/chips';
import { FormText } from '@/components/ui/form-fields';
import { closeSheet, openSheet } from '@/components/ui/sheet';
import { SmallForm } from '@/components/ui/small-form';
import { engine } from '@/state/current-engine';

const MOST_SUGGESTIONS = 4;

function ZoneSuggestions(): ReactNode {
  const { field } = useController<{ timeZone: string }>({ name: 'timeZone' });
  const typed = field.value.trim().toLowerCase().replaceAll(' ', '_');
  const matches = typed
    ? ZONE_NAMES.filter((name) => name.toLowerCase().includes(typed)).slice(0, MOST_SUGGESTIONS)
    : [];
  const options = [...new Set([engine.timeZone(), ...matches])].map((name) => [name, name] as const);
  return <Choice label="Suggested zones" options={options} value={field.value} onChange={field.onChange} />;
}

export function openHouseholdSheet({ id, name, timeZone }: Household): void {
  async function save(entry: Pick<Household, 'name' | 'timeZone'>): Promise<void> {
    const body = changedFields({ name, timeZone }, entry);
    if (body) await engine.submit({ name: 'editHousehold', id, body });
    closeSheet();
  }
  const content = (
    <SmallForm schema={newHouseholdInput.omit({ id: true })} initial={{ name, timeZone }} button="Save" save={save}>
      <FormText name="name" label="Household name" />
      <FormText
        name="timeZone"
        label="Time zone"
        autoCapitalize="none"
        autoCorrect={false}
        hint="Doses keep their clock times in the new zone, so the next ones may come sooner or later."
      />
      <ZoneSuggestions />
    </SmallForm>
  );
  openSheet({ title: 'Edit household', content });
}
