import {
  latestActivity,
  owningAction,
  toThousandths,
  unsettledReports,
  type DoseAction,
  type DoseRecord,
} from '@pet-care/core';
import type { Cipher } from '../database/cipher';
import { fromThousandths, groupBy, upsert, type Filter } from '../database/queries';
import type { Tables } from '../database/tables';
import type { Store } from '../services';
import type { Write } from '../writes/transaction';

function actionOfRow(row: Tables['doseActions'], cipher: Cipher): DoseAction {
  const action: DoseAction = { id: row.id, kind: row.kind, userId: row.userId, actedAt: row.actedAt };
  if (row.givenAt) action.givenAt = row.givenAt;
  if (row.snoozeUntil) action.snoozeUntil = row.snoozeUntil;
  if (row.note) action.note = cipher.open(row.note);
  if (row.stockTaken !== null) action.stockTaken = fromThousandths(row.stockTaken);
  if (row.closeTo) action.closeTo = JSON.parse(row.closeTo) as DoseAction['closeTo'];
  if (row.undoneBy) action.undone = { userId: row.undoneBy, at: row.undoneAt! };
  if (row.settledBy) action.settled = { userId: row.settledBy, at: row.settledAt!, verdict: row.verdict! };
  return action;
}

export function rowOfAction(
  action: DoseAction,
  doseId: string,
  position: number,
  cipher: Cipher,
): Tables['doseActions'] {
  const { id, kind, userId, actedAt, stockTaken, closeTo, undone, settled } = action;
  return {
    doseId,
    id,
    position,
    kind,
    userId,
    actedAt,
    givenAt: action.givenAt ?? null,
    snoozeUntil: action.snoozeUntil ?? null,
    note: cipher.seal(action.note ?? null),
    stockTaken: stockTaken === undefined ? null : toThousandths(stockTaken),
    closeTo: closeTo ? JSON.stringify(closeTo) : null,
    undoneBy: undone?.userId ?? null,
    undoneAt: undone?.at ?? null,
    settledBy: settled?.userId ?? null,
    settledAt: settled?.at ?? null,
    verdict: settled?.verdict ?? null,
  };
}

export function rowOfDose(dose: DoseRecord, change: number, cipher: Cipher): Tables['doses'] {
  const { actions, ...columns } = dose;
  return {
    ...columns,
    change,
    title: cipher.seal(dose.title),
    amount: toThousandths(dose.amount),
    givenAt: owningAction(actions)?.givenAt ?? null,
    activeAt: latestActivity(dose),
    hasOpenReport: Number(unsettledReports(actions).length > 0),
  };
}

export async function readDoses({ db, cipher }: Store, filter: Filter<'doses'>): Promise<DoseRecord[]> {
  const matching = db.selectFrom('doses').where(filter);
  const rows = await matching
    .select(['id', 'householdId', 'taskId', 'date', 'scheduledAt', 'title', 'amount', 'medicationId'])
    .execute();
  if (rows.length === 0) return [];
  const actionRows = await db
    .selectFrom('doseActions')
    .selectAll()
    .where('doseId', 'in', matching.select('id'))
    .orderBy('position')
    .execute();
  const actionsByDose = groupBy(actionRows, ({ doseId }) => doseId);
  return rows.map((row) => ({
    ...row,
    title: cipher.open(row.title),
    amount: fromThousandths(row.amount),
    actions: (actionsByDose.get(row.id) ?? []).map((action) => actionOfRow(action, cipher)),
  }));
}

export async function saveDose({ db, cipher, change, records }: Write, dose: DoseRecord): Promise<void> {
  await upsert(db, 'doses', rowOfDose(dose, change, cipher));
  const stored = records.doseEvents[dose.id]?.actions ?? [];
  for (const [position, action] of dose.actions.entries()) {
    if (stored.includes(action)) continue;
    const row = rowOfAction(action, dose.id, position, cipher);
    await db
      .insertInto('doseActions')
      .values(row)
      .onConflict((conflict) => conflict.columns(['doseId', 'id']).doUpdateSet(row))
      .execute();
  }
}
