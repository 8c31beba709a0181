import { randomUUID } from 'node:crypto';
import { toThousandths, type Medication, type StockChange } from '@pet-care/core';
import { prepared, preparedWhere } from '../database/prepared';
import { fromThousandths, insert, upsert, type Filter } from '../database/queries';
import type { Store } from '../services';
import type { Write } from '../writes/transaction';

const selectMedications = preparedWhere((db, filter: Filter<'medications'>) =>
  db.selectFrom('medications').selectAll().where(filter),
);

const updateStock = prepared((db, { id, stock, change }: { id: string; stock: number; change: number }) =>
  db.updateTable('medications').set({ stock, change }).where('id', '=', id),
);

export async function readMedications<Values>(
  { db, cipher }: Store,
  filter: Filter<'medications', Values>,
  values?: Values,
): Promise<Medication[]> {
  const rows = await selectMedications(db, filter, values);
  return rows.map(({ change: _change, stock, ...row }) => ({
    ...row,
    name: cipher.open(row.name),
    unit: cipher.open(row.unit),
    stockDoses: fromThousandths(stock),
  }));
}

export async function saveMedication(
  { db, cipher, change, records }: Write,
  { stockDoses, ...details }: Medication,
): Promise<void> {
  const stock = toThousandths(stockDoses);
  const stored: Record<string, unknown> = records.medications[details.id] ?? {};
  if (Object.entries(details).every(([name, value]) => stored[name] === value)) {
    await updateStock(db, { id: details.id, stock, change });
  } else {
    const [name, unit] = [cipher.seal(details.name), cipher.seal(details.unit)];
    await upsert(db, 'medications', { ...details, name, unit, stock, change });
  }
}

/** The id starts with the time, so that new rows lie together in its index. */
export function saveStockChange({ db, now }: Write, change: StockChange): Promise<void> {
  return insert(db, 'stockChanges', { ...change, id: `${now}-${randomUUID()}`, amount: toThousandths(change.amount) });
}

export async function refilledSince({ db }: Store, medicationId: string, since: string): Promise<number> {
  const { moved } = await db
    .selectFrom('stockChanges')
    .select((row) => row.fn.sum<number | string | null>('amount').as('moved'))
    .where('medicationId', '=', medicationId)
    .where('happenedAt', '>', since)
    .where('cause', '=', 'refill')
    .executeTakeFirstOrThrow();
  return fromThousandths(moved ?? 0);
}
