// Weights, symptoms, documents and appointments are stored alike. Only their free text and lists differ.
import { ENTRY_TABLES, type Entry, type EntryName, type EntryTable } from '@pet-care/core';
import type { Sealed } from '../database/cipher';
import { preparedWhere } from '../database/prepared';
import { upsert, type Filter } from '../database/queries';
import type { Store } from '../services';
import type { Write } from '../writes/transaction';

const COLUMNS: { [Table in EntryTable]: Record<'sealed' | 'lists', (keyof Entry<Table>)[]> } = {
  weights: { sealed: ['note'], lists: [] },
  symptoms: { sealed: ['note'], lists: ['photoKeys'] },
  documents: { sealed: ['title'], lists: [] },
  appointments: { sealed: ['title', 'clinic', 'notes'], lists: [] },
};

const SELECT = Object.fromEntries(
  ENTRY_TABLES.map((table) => [
    table,
    preparedWhere((db, filter: Filter<EntryTable>) => db.selectFrom(table).selectAll().where(filter)),
  ]),
);

export async function readEntries<Table extends EntryTable, Values>(
  { db, cipher }: Store,
  table: Table,
  filter: Filter<EntryTable, Values>,
  values?: Values,
): Promise<Entry<Table>[]> {
  const rows = await SELECT[table]!(db, filter, values);
  return rows.map(({ change: _change, ...row }) => {
    const entry: Record<PropertyKey, unknown> = row;
    for (const column of COLUMNS[table].sealed) entry[column] = cipher.open(entry[column] as Sealed | null);
    for (const column of COLUMNS[table].lists) entry[column] = JSON.parse(entry[column] as string);
    return entry as Entry<Table>;
  });
}

export function saveEntry({ db, cipher, change }: Write, table: EntryTable, entry: Entry): Promise<void> {
  const row: Record<PropertyKey, unknown> = { ...entry, change };
  for (const column of COLUMNS[table].sealed) row[column] = cipher.seal(row[column] as string | null);
  for (const column of COLUMNS[table].lists) row[column] = JSON.stringify(row[column]);
  return upsert(db, table, row as never);
}

export async function removeEntry({ db, householdId, change }: Write, { table, id }: EntryName): Promise<void> {
  await db.deleteFrom(table).where('id', '=', id).execute();
  await db.insertInto('deletedEntries').values({ entryTable: table, id, householdId, change }).execute();
}
