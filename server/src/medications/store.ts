import { randomUUID } from 'node:crypto';
import { toThousandths, type Medication, type StockChange } from '@pet-care/core';
import { fromThousandths, upsert, type Filter } from '../database/queries';
import type { Store } from '../services';
import type { Write } from '../writes/transaction';

export async function readMedications({ db, cipher }: Store, filter: Filter<'medications'>): Promise<Medication[]> {
  const rows = await db.selectFrom('medications').selectAll().where(filter).execute();
  return rows.map(({ change: _change, stock, ...row }) => ({
    ...row,
    name: cipher.open(row.name),
    unit: cipher.open(row.unit),
    stockDoses: fromThousandths(stock),
  }));
}

export function saveMedication(
  { db, cipher, change }: Write,
  { stockDoses, ...medication }: Medication,
): Promise<void> {
  return upsert(db, 'medications', {
    ...medication,
    change,
    name: cipher.seal(medication.name),
    unit: cipher.seal(medication.unit),
    stock: toThousandths(stockDoses),
  });
}

export async function saveStockChange({ db }: Write, change: StockChange): Promise<void> {
  await db
    .insertInto('stockChanges')
    .values({ ...change, id: randomUUID(), amount: toThousandths(change.amount) })
    .execute();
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
