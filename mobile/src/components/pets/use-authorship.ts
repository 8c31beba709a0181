import { isShared, mayChangeEntry, nameOf, type Entry, type EntryTable, type Pet } from '@pet-care/core';
import { useDevice } from '@/components/shell/use-device';

/** Who made an entry, unless that is plain, and whether this user may change it. */
export const useAuthorship = (table: EntryTable, entry: Entry): { author?: string; mayChange: boolean } =>
  useDevice(({ records, user }) => {
    if (!user) return { mayChange: false };
    const isPlain = entry.createdBy === user.id && !isShared(records, entry.householdId);
    return {
      author: isPlain ? undefined : nameOf(records, entry.householdId, entry.createdBy),
      mayChange: mayChangeEntry(records, table, entry, user.id),
    };
  });

/** An entry and its pet, if this user may change it. */
export const useEditableEntry = <Table extends EntryTable>(
  table: Table,
  id: string,
): { entry: Entry<Table>; pet: Pet } | undefined =>
  useDevice(({ records, user }) => {
    const entry = records[table][id] as Entry<Table> | undefined;
    const pet = entry && records.pets[entry.petId];
    return pet && user && mayChangeEntry(records, table, entry, user.id) ? { entry, pet } : undefined;
  });
