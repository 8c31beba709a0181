import type { Kysely } from 'kysely';
import { prepared } from './prepared';
import type { Tables } from './tables';

const selectValue = prepared((db, { key }: { key: string }) =>
  db.selectFrom('meta').select('value').where('key', '=', key),
);

export async function readMeta(db: Kysely<Tables>, key: string): Promise<string | undefined> {
  return (await selectValue(db, { key }))[0]?.value;
}

/** Stores the value unless the key has one, and returns whichever stands. */
export async function settleMeta(db: Kysely<Tables>, key: string, value: string): Promise<string> {
  await db
    .insertInto('meta')
    .values({ key, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await readMeta(db, key))!;
}
