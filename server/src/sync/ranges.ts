// A household's rows, by the changes that last wrote them.
import type { EntryTable } from '@pet-care/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { preparedFor } from '../database/prepared';
import type { Store } from '../services';

export const ROWS_PER_TABLE = 1000;

export interface Range {
  householdId: string;
  after: number;
  upTo: number;
}

export const inRange = (_where: unknown, { householdId, after, upTo }: Range): Expression<SqlBool> =>
  sql`household_id = ${householdId} and change > ${after} and change <= ${upTo}`;

type PagedTable = EntryTable | 'doses' | 'deletedEntries';

const selectChangeAt = preparedFor(
  (table: PagedTable) => (db, values: Range & { offset: number }) =>
    db.selectFrom(table).select('change').where(inRange(db, values)).orderBy('change').limit(1).offset(values.offset),
);

/** The range, cut where one of the tables has filled a page. The rows of one change are never parted. */
export async function onePageOf(
  { db }: Store,
  tables: readonly PagedTable[],
  range: Range,
  rows = ROWS_PER_TABLE,
): Promise<Range> {
  let { upTo } = range;
  for (const table of tables) {
    // Nearly every write changes one such row at most.
    if (upTo - range.after <= rows) break;
    const [last] = await selectChangeAt(table)(db, { ...range, upTo, offset: rows - 1 });
    upTo = last?.change ?? upTo;
  }
  return { ...range, upTo };
}
