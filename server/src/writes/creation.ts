// The checks on a new record, whose id the client made.
import { isDeepStrictEqual } from 'node:util';
import { Refusal, type Changes, type EntryTable } from '@pet-care/core';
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

/** Set from the clock, so they differ between two tries at the same creation. */
const TIMED_FIELDS = { createdAt: null, revisions: null, uploadedAt: null };

export const idInUse = (): Refusal => new Refusal(409, 'id_in_use', 'id: Another record already has this id.');

export const limitReached = (message: string): Refusal => new Refusal(409, 'limit_reached', message);

/** True for a second try at making the very same record. */
export function isRepeat(stored: object | undefined, made: object | undefined): boolean {
  return !!stored && isDeepStrictEqual({ ...stored, ...TIMED_FIELDS }, { ...made, ...TIMED_FIELDS });
}

export const admitNew =
  (table: keyof typeof MOST_IN_HOUSEHOLD) =>
  async ({ db, records, householdId }: Write, changes: Changes, id: string): Promise<boolean> => {
    if (isRepeat(records[table][id], changes[table]?.[0])) return false;
    const holder = await db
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
      )
      .executeTakeFirst();
    if (holder) throw idInUse();

    const { count } = await db
      .selectFrom(table)
      .select((row) => row.fn.countAll().as('count'))
      .where('householdId', '=', householdId)
      .$if(table === 'medications' || table === 'tasks', (query) => query.where('deletedAt', 'is', null))
      .executeTakeFirstOrThrow();
    if (Number(count) >= MOST_IN_HOUSEHOLD[table]) {
      throw limitReached(`A household holds at most ${MOST_IN_HOUSEHOLD[table]} ${table}.`);
    }
    return true;
  };
