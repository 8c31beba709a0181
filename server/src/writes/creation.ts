// The checks on a new record, whose id the client made.
import { isDeepStrictEqual } from 'node:util';
import { Refusal, type Changes, type EntryTable } from '@pet-care/core';
import { LRUCache } from 'lru-cache';
import { preparedFor } from '../database/prepared';
import type { Write } from './transaction';

export const MOST_IN_HOUSEHOLD = {
  pets: 100,
  medications: 500,
  tasks: 500,
  weights: 50_000,
  symptoms: 50_000,
  documents: 2000,
  appointments: 5000,
};

const COUNTS_KEPT = 1000;

/** Set from the clock, so they differ between two tries at the same creation. */
const TIMED_FIELDS = { createdAt: null, revisions: null, uploadedAt: null };

export const idInUse = (): Refusal => new Refusal(409, 'id_in_use', 'id: Another record already has this id.');

export const limitReached = (message: string): Refusal => new Refusal(409, 'limit_reached', message);

/** True for a second try at making the very same record. */
export function isRepeat(stored: object | undefined, made: object | undefined): boolean {
  return !!stored && isDeepStrictEqual({ ...stored, ...TIMED_FIELDS }, { ...made, ...TIMED_FIELDS });
}

type Limited = keyof typeof MOST_IN_HOUSEHOLD;

const selectHolders = preparedFor(
  (table: Limited) =>
    (db, { id }: { id: string }) =>
      db
        .selectFrom(table)
        .select('id')
        .where('id', '=', id)
        .unionAll(db.selectFrom('deletedPets').select('id').where('id', '=', id))
        .unionAll(
          db
            .selectFrom('deletedEntries')
            .select('id')
            .where('entryTable', '=', table as EntryTable)
            .where('id', '=', id),
        ),
);

const selectCount = preparedFor(
  (table: Limited) =>
    (db, { householdId }: Write) =>
      db
        .selectFrom(table)
        .select((row) => row.fn.countAll().as('count'))
        .where('householdId', '=', householdId)
        .$if(table === 'medications' || table === 'tasks', (query) => query.where('deletedAt', 'is', null)),
);

export function admitNew(table: Limited): (write: Write, changes: Changes, id: string) => Promise<boolean> {
  // A write adds one record at most, so a count that leaves room for n holds for the household's next n changes.
  const roomIn = new LRUCache<string, { from: number; until: number }>({ max: COUNTS_KEPT });

  return async (write, changes, id) => {
    const { db, records, householdId, change } = write;
    if (isRepeat(records[table][id], changes[table]?.[0])) return false;
    if ((await selectHolders(table)(db, { id })).length > 0) throw idInUse();

    const known = roomIn.get(householdId);
    if (known && known.from <= change && change < known.until) return true;
    const room = MOST_IN_HOUSEHOLD[table] - Number((await selectCount(table)(db, write))[0]!.count);
    if (room <= 0) throw limitReached(`A household holds at most ${MOST_IN_HOUSEHOLD[table]} ${table}.`);
    roomIn.set(householdId, { from: change, until: change + room });
    return true;
  };
}
