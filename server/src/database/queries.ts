// Query parts that the subjects share.
import type { EntryTable } from '@pet-care/core';
import type { Expression, ExpressionBuilder, Insertable, Kysely, SqlBool } from 'kysely';
import type { Tables } from './tables';

export type Filter<Table extends keyof Tables> = (where: ExpressionBuilder<Tables, Table>) => Expression<SqlBool>;

type KeyedById = 'households' | 'pets' | 'medications' | 'tasks' | 'doses' | EntryTable;

export async function upsert<Table extends KeyedById>(
  db: Kysely<Tables>,
  table: Table,
  row: Insertable<Tables[Table]>,
): Promise<void> {
  // Leaving the key out of the update spares a check of every row that refers to it.
  const { id: _id, ...columns } = row as Record<string, never>;
  await db
    .insertInto(table as KeyedById)
    .values(row as never)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}

export function groupBy<Row>(rows: Row[], keyOf: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}

/** PostgreSQL hands back a bigint as text. */
export const fromThousandths = (stored: number | string): number => Number(stored) / 1000;
