// Keeps track of which records name which files.
import { badInput, isImage, mediaKeysOf, type Changes, type PetDocument, type StoredFile } from '@pet-care/core';
import type { Write } from '../writes/transaction';

const NAMERS = [
  { table: 'pets', column: 'petId', field: 'photoKey' },
  { table: 'symptoms', column: 'symptomId', field: 'photoKeys' },
  { table: 'documents', column: 'documentId', field: 'storageKey' },
] as const;

/** Also locks the file's row, so that no sweep takes it before this write commits. */
async function keepFile({ db, householdId }: Write, key: string, field: string): Promise<Omit<StoredFile, 'key'>> {
  const stored = await db
    .updateTable('media')
    .set({ keepUntil: null })
    .where('key', '=', key)
    .where('householdId', '=', householdId)
    .returning(['mimeType', 'sizeBytes'])
    .executeTakeFirst();
  if (!stored) throw badInput(field, 'This household has no such file. Upload it first.');
  return stored;
}

/** The stored file decides a document's type and size, whatever its author claimed. */
export async function describeByStoredFile(write: Write, document: PetDocument): Promise<void> {
  Object.assign(document, await keepFile(write, document.storageKey, 'storageKey'));
}

/** Runs after the changed records are saved. `write.records` still has them as they were. */
export async function linkMedia(write: Write, changes: Changes): Promise<void> {
  const { db, records } = write;
  for (const { table, column, field } of NAMERS) {
    for (const record of changes[table] ?? []) {
      const [before, after] = [mediaKeysOf(records[table][record.id] ?? {}), mediaKeysOf(record)];
      for (const key of new Set(after.filter((named) => !before.includes(named)))) {
        const { mimeType } = await keepFile(write, key, field);
        if (table !== 'documents' && !isImage(mimeType)) throw badInput(field, 'A photo must be a JPEG, PNG or HEIC.');
        await db
          .insertInto('mediaUses')
          .values({ key, [column]: record.id })
          .execute();
      }
      for (const key of before.filter((named) => !after.includes(named))) {
        await db
          .updateTable('mediaUses')
          .set(column, null)
          .where('key', '=', key)
          .where(column, '=', record.id)
          .execute();
      }
    }
  }
}
