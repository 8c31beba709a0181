// Lookups by key that arrive together share one query. Each still reads the database after its request came.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { remembered } from '@pet-care/core';
import { sql, type Compilable, type Expression, type Kysely } from 'kysely';
import { prepared } from './prepared';
import type { Tables } from './tables';

/** The query always has this many places, so that it is built and planned once. */
const PLACES = Array.from({ length: 12 }, (_, place) => place);

/** `build` gets the list to put after `in`, and selects each row's key as `key`. */
export function sharedLookup<Row extends { key: string }>(
  build: (db: Kysely<Tables>, keys: Expression<string>) => Compilable<Row>,
): (db: Kysely<Tables>, key: string) => Promise<Row[]> {
  const select = prepared((db, keys: (string | null)[]) => build(db, sql`(${sql.join(PLACES.map((at) => keys[at]))})`));
  const gatheringOn = remembered((_db: Kysely<Tables>): { group?: { keys: string[]; rows: Promise<Row[]> } } => ({}));

  return async (db, key) => {
    const gathering = gatheringOn(db);
    if (!gathering.group || gathering.group.keys.length === PLACES.length) {
      const keys: string[] = [];
      const rows = nextTurn().then(() => {
        if (gathering.group?.keys === keys) gathering.group = undefined;
        return select(
          db,
          PLACES.map((place) => keys[place] ?? null),
        );
      });
      gathering.group = { keys, rows };
    }
    gathering.group.keys.push(key);
    return (await gathering.group.rows).filter((row) => row.key === key);
  };
}
