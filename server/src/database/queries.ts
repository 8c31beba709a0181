// Query parts that the subjects share.
import { sql, type Expression, type ExpressionBuilder, type Insertable, type Kysely, type SqlBool } from 'kysely';
import { preparedFor } from './prepared';
import type { Tables } from './tables';

/** A condition on a table. One that is declared once, and takes what varies as `values`, is also built only once. */
export type Filter<Table extends keyof Tables, Values = void> = (
  where: ExpressionBuilder<Tables, Table>,
  values: Values,
) => Expression<SqlBool>;

export const byId = (_where: unknown, { id }: { id: string }): Expression<SqlBool> => sql`id = ${id}`;

export const ofPet = (_where: unknown, { petId }: { petId: string }): Expression<SqlBool> => sql`pet_id = ${petId}`;

type AnyRow = Record<string, unknown>;

/** The shape is "table columns key", with commas between the names in a list. */
const writeRow = preparedFor((shape: string) => (db, values: AnyRow) => {
  const [[table], columns, key] = shape.split(' ').map((list) => list.split(',')) as [[string], string[], string[]?];
  const insertion = (db as Kysely<never> as Kysely<Record<string, AnyRow>>)
    .insertInto(table)
    .values(Object.fromEntries(columns.map((column) => [column, values[column]])));
  if (!key) return insertion;
  // Leaving the key out of the update spares a check of every row that refers to it.
  const others = columns.filter((column) => !key.includes(column));
  const update = Object.fromEntries(others.map((column) => [column, sql.ref(`excluded.${column}`)]));
  return insertion.onConflict((conflict) => conflict.columns(key).doUpdateSet(update));
});

export async function insert<Table extends keyof Tables>(
  db: Kysely<Tables>,
  table: Table,
  row: Insertable<Tables[Table]>,
): Promise<void> {
  await writeRow(`${table} ${Object.keys(row)}`)(db, row);
}

export async function upsert<Table extends keyof Tables>(
  db: Kysely<Tables>,
  table: Table,
  row: Insertable<Tables[Table]>,
  key: string[] = ['id'],
): Promise<void> {
  await writeRow(`${table} ${Object.keys(row)} ${key}`)(db, row);
}

/** The rows of a join, gathered by the record that they belong to. */
export function groupById<Row extends { id: string }>(rows: Row[]): [Row, ...Row[]][] {
  const groups = new Map<string, [Row, ...Row[]]>();
  for (const row of rows) {
    const group = groups.get(row.id);
    if (group) group.push(row);
    else groups.set(row.id, [row]);
  }
  return [...groups.values()];
}

/** PostgreSQL hands back a bigint as text. */
export const fromThousandths = (stored: number | string): number => Number(stored) / 1000;
