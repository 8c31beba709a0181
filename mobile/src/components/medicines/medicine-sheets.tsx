import { medicationFields, type CommandBody, type Medication } from '@pet-care/core';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { changedFields } from '@/components/ui/changed-fields';
import { FormText } from '@/components/ui/form-fields';
import { ask } from '@/components/ui/question';
import { closeSheet, openSheet } from '@/components/ui/sheet';
import { SmallForm } from '@/components/ui/small-form';
import { engine } from '@/state/current-engine';

const fields = z.object(medicationFields);

async function saveEdit(id: string, body: CommandBody<'editMedication'> | undefined): Promise<void> {
  if (body) await engine.submit({ name: 'editMedication', id, body });
  closeSheet();
}

export function openCountSheet({ id, name, unit }: Medication): void {
  const content = (
    <SmallForm
      schema={fields.pick({ stockDoses: true })}
      initial={{ stockDoses: '' }}
      button="Save"
      save={(count) => saveEdit(id, count)}
    >
      <FormText
        name="stockDoses"
        label={`In stock now (${unit})`}
        hint="Count what is there. Halves and quarters are fine."
        inputMode="decimal"
      />
    </SmallForm>
  );
  openSheet({ title: `Set stock: ${name}`, content });
}

export function openMedicineSheet({ id, name, unit }: Medication): void {
  async function stopTracking(): Promise<void> {
    const message = 'Its tasks and their history stay. Stock is no longer counted.';
    if (await ask({ title: `Stop tracking ${name}?`, message, confirm: 'Stop tracking', isDestructive: true })) {
      await engine.submit({ name: 'deleteMedication', id, body: {} });
    }
  }
  const content = (
    <>
      <SmallForm
        schema={fields.omit({ stockDoses: true })}
        initial={{ name, unit }}
        button="Save"
        save={(entry) => saveEdit(id, changedFields({ name, unit }, entry))}
      >
        <FormText name="name" label="Name" />
        <FormText name="unit" label="Unit" autoCapitalize="none" />
      </SmallForm>
      <Button label="Stop tracking stock" look="danger" onPress={stopTracking} />
    </>
  );
  openSheet({ title: `Edit ${name}`, content });
}
