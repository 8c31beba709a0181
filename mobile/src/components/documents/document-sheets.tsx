import {
  DOCUMENT_CATEGORIES,
  documentFields,
  titleFromFileName,
  toIso,
  type Pet,
  type PetDocument,
} from '@pet-care/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { currentView } from '@/components/shell/use-device';
import { changedFields } from '@/components/ui/changed-fields';
import { FormChoice, FormText } from '@/components/ui/form-fields';
import { ask } from '@/components/ui/question';
import { closeSheet, openSheet } from '@/components/ui/sheet';
import { SmallForm } from '@/components/ui/small-form';
import { Caption } from '@/components/ui/text';
import type { Picked } from '@/lib/pick';
import { engine } from '@/state/current-engine';
import { CATEGORIES, describeFile } from './document-words';

const detailsSchema = z.object(documentFields);
type Details = z.output<typeof detailsSchema>;

const CATEGORY_OPTIONS = DOCUMENT_CATEGORIES.map((category) => [category, CATEGORIES[category].label] as const);

function DetailsForm({ initial, save }: { initial: Details; save(details: Details): Promise<unknown> }): ReactNode {
  return (
    <SmallForm
      schema={detailsSchema}
      initial={initial}
      button="Save"
      save={(details) => save(details).then(closeSheet)}
    >
      <FormText name="title" label="Title" placeholder="Rabies certificate" />
      <FormChoice name="category" label="Category" options={CATEGORY_OPTIONS} />
    </SmallForm>
  );
}

/** Rejects, with nothing kept, if the file is too large or of the wrong kind. */
export async function openNewDocumentSheet(pet: Pet, { bytes, name = '' }: Picked): Promise<void> {
  const { key: storageKey, ...file } = await engine.files.add(bytes);
  const id = engine.newId();
  const save = (details: Details): Promise<void> =>
    engine.submit({
      name: 'createDocument',
      id,
      body: { ...details, ...file, id, petId: pet.id, storageKey, uploadedAt: toIso(currentView().now) },
    });
  const content = (
    <>
      <Caption>{describeFile(file)}</Caption>
      <DetailsForm initial={{ title: titleFromFileName(name), category: 'other' }} save={save} />
    </>
  );
  openSheet({ title: 'Add a document', content });
}

export function openEditDocumentSheet({ id, title, category }: PetDocument): void {
  async function save(details: Details): Promise<void> {
    const body = changedFields({ title, category }, details);
    if (body) await engine.submit({ name: 'editDocument', id, body });
  }
  openSheet({ title: 'Edit document', content: <DetailsForm initial={{ title, category }} save={save} /> });
}

/** Resolves to whether it was deleted. */
export async function deleteDocument({ id, title }: PetDocument): Promise<boolean> {
  const message = "Its file is removed for everyone in the household. This can't be undone.";
  const isAgreed = await ask({ title: `Delete “${title}”?`, message, confirm: 'Delete', isDestructive: true });
  if (isAgreed) await engine.submit({ name: 'deleteDocument', id, body: {} });
  return isAgreed;
}
