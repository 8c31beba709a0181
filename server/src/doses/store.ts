import {
  latestActivity,
  owningAction,
  toThousandths,
  unsettledReports,
  type DoseAction,
  type DoseRecord,
} from '@pet-care/core';
import type { Cipher } from '../database/cipher';
import { preparedWhere } from '../database/prepared';
import { fromThousandths, groupById, upsert, type Filter } from '../database/queries';
import type { Tables } from '../database/tables';
import type { Store } from '../services';
import type { Write } from '../writes/transaction';

const selectActions = preparedWhere((db, filter: Filter<'doses'>) =>
  db
    .selectFrom(db.selectFrom('doses').selectAll().where(filter).as('dose'))
    .innerJoin('doseActions as action', 'doseId', 'dose.id')
    .select(['dose.id', 'householdId', 'taskId', 'date', 'scheduledAt', 'title', 'amount', 'medicationId'])
    .select(['action.id as actionId', 'kind', 'userId', 'actedAt', 'action.givenAt', 'snoozeUntil', 'note'])
    .select(['stockTaken', 'closeTo', 'undoneBy', 'undoneAt', 'settledBy', 'settledAt', 'verdict'])
    .orderBy('position'),
);

function actionOfRow(row: Awaited<ReturnType<typeof selectActions>>[number], cipher: Cipher): DoseAction {
  const action: DoseAction = { id: row.actionId, kind: row.kind, userId: row.userId, actedAt: row.actedAt };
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

export async function readDoses<Values>(
  { db, cipher }: Store,
  filter: Filter<'doses', Values>,
  values?: Values,
): Promise<DoseRecord[]> {
  return groupById(await selectActions(db, filter, values)).map((rows) => {
    const [row] = rows;
    return {
      id: row.id,
      householdId: row.householdId,
      taskId: row.taskId,
      date: row.date,
      scheduledAt: row.scheduledAt,
      title: cipher.open(row.title),
      amount: fromThousandths(row.amount),
      medicationId: row.medicationId,
      actions: rows.map((action) => actionOfRow(action, cipher)),
    };
  });
}

export async function saveDose({ db, cipher, change, records }: Write, dose: DoseRecord): Promise<void> {
  await upsert(db, 'doses', rowOfDose(dose, change, cipher));
  const stored = records.doseEvents[dose.id]?.actions ?? [];
  for (const [position, action] of dose.actions.entries()) {
    if (stored.includes(action)) continue;
    await upsert(db, 'doseActions', rowOfAction(action, dose.id, position, cipher), ['doseId', 'id']);
  }
}
