// Stock moves only by recorded changes, and never below 0.
import { owningAction } from '../doses/actions';
import { addAmounts } from '../input/amount';
import type { DoseAction, DoseRecord } from '../records/dose';
import type { Medication, StockChange } from '../records/medication';

export interface Moved {
  medication: Medication;
  change: StockChange;
}

export function moveStock(medication: Medication, change: Omit<StockChange, 'medicationId'>): Moved {
  const stockDoses = Math.max(0, addAmounts(medication.stockDoses, change.amount));
  return {
    medication: { ...medication, stockDoses },
    change: { ...change, medicationId: medication.id, amount: addAmounts(stockDoses, -medication.stockDoses) },
  };
}

export const isBeforeCount = ({ countedAt }: Medication, happenedAt: string): boolean =>
  !!countedAt && happenedAt < countedAt;

export const withoutStockTaken = ({ stockTaken: _taken, ...action }: DoseAction): DoseAction => action;

/** Brings stock in line with a dose's givings: the owning one counts, and so does any found "both given". */
export function settleStock(
  dose: DoseRecord,
  before: Medication,
  userId: string,
): { dose: DoseRecord; medication: Medication; stockChanges: StockChange[] } {
  const owner = owningAction(dose.actions);
  const stockChanges: StockChange[] = [];
  let medication = before;

  const move = (cause: StockChange['cause'], amount: number, happenedAt: string): number => {
    const moved = moveStock(medication, { cause, amount, happenedAt, userId });
    medication = moved.medication;
    stockChanges.push(moved.change);
    return Math.abs(moved.change.amount);
  };

  const actions = dose.actions.map((action): DoseAction => {
    if (!action.givenAt || isBeforeCount(medication, action.givenAt)) return action;
    const counts = action === owner || (!action.undone && action.settled?.verdict === 'both_given');
    const { stockTaken } = action;
    if (counts && stockTaken === undefined)
      return { ...action, stockTaken: move('dose', -dose.amount, action.givenAt) };
    if (counts || stockTaken === undefined) return action;
    move('undo', stockTaken, action.givenAt);
    return withoutStockTaken(action);
  });
  return { dose: { ...dose, actions }, medication, stockChanges };
}
