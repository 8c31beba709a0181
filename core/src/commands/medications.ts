import type { z } from 'zod';
import { addAmounts } from '../input/amount';
import { MOST_STOCK, type medicationEditInput, type newMedicationInput, type refillInput } from '../records/medication';
import type { DoseAction, DoseRecord } from '../records/dose';
import { Refusal, badInput } from '../refusal';
import { latestRevision, revise } from '../schedule/revisions';
import { isBeforeCount, moveStock, settleStock, withoutStockTaken, type Moved } from '../stock/movements';
import { toIso } from '../time/calendar';
import { editedFields, subject, tapTime, type Changes, type Situation } from './decision';

const changesOf = ({ medication, change }: Moved): Changes => ({ medications: [medication], stockChanges: [change] });

export function createMedication(
  situation: Situation,
  _id: string,
  input: z.output<typeof newMedicationInput>,
): Changes {
  const { householdId } = subject(situation, 'pets', input.petId, 'manage');
  const empty = { ...input, householdId, stockDoses: 0, countedAt: null, deletedAt: null };
  const happenedAt = toIso(situation.now);
  return changesOf(
    moveStock(empty, { cause: 'opening', amount: input.stockDoses, happenedAt, userId: situation.actor.id }),
  );
}

/** Setting `stockDoses` is a manual count. */
export function editMedication(situation: Situation, id: string, edit: z.output<typeof medicationEditInput>): Changes {
  const { stockDoses: counted, ...details } = editedFields(edit);
  const permission = Object.keys(details).length > 0 ? 'manage' : 'restock';
  const medication = { ...subject(situation, 'medications', id, permission), ...details };
  if (counted === undefined) return { medications: [medication] };

  const countedAt = toIso(tapTime(edit.editedAt, situation.now));
  if (isBeforeCount(medication, countedAt)) {
    throw new Refusal(409, 'counted_since', `${medication.name} has been counted again since, so that count stands.`);
  }
  const amount = addAmounts(addAmounts(counted, situation.refilledSinceCount ?? 0), -medication.stockDoses);
  const userId = situation.actor.id;
  const count = moveStock({ ...medication, countedAt }, { cause: 'count', amount, happenedAt: countedAt, userId });
  const changes = { medications: [count.medication], stockChanges: [count.change], doseEvents: [] as DoseRecord[] };

  // A count that arrives late didn't see the doses given since, so they are taken from it afresh.
  const isSinceCount = ({ givenAt = '' }: DoseAction): boolean => givenAt > countedAt;
  for (const dose of Object.values(situation.records.doseEvents)) {
    if (dose.medicationId !== id || !dose.actions.some(isSinceCount)) continue;
    const actions = dose.actions.map((action) => (isSinceCount(action) ? withoutStockTaken(action) : action));
    const settled = settleStock({ ...dose, actions }, changes.medications[0]!, userId);
    changes.medications = [settled.medication];
    changes.stockChanges.push(...settled.stockChanges);
    changes.doseEvents.push(settled.dose);
  }
  return changes;
}

export function refillMedication(situation: Situation, id: string, input: z.output<typeof refillInput>): Changes {
  const medication = subject(situation, 'medications', id, 'restock');
  const happenedAt = toIso(tapTime(input.editedAt, situation.now));
  if (isBeforeCount(medication, happenedAt)) return { medications: [medication] };
  if (medication.stockDoses + input.doses > MOST_STOCK) throw badInput('doses', `Stock can't go above ${MOST_STOCK}.`);
  return changesOf(
    moveStock(medication, { cause: 'refill', amount: input.doses, happenedAt, userId: situation.actor.id }),
  );
}

/** Its tasks carry on, with no stock behind them. */
export function deleteMedication(situation: Situation, id: string): Changes {
  const { records, now } = situation;
  const medication = subject(situation, 'medications', id, 'manage');
  const tasks = Object.values(records.tasks)
    .filter((task) => task.medicationId === id && !task.deletedAt)
    .map((task) => {
      const { schedule, timeZone } = latestRevision(task);
      return revise(task, { ...schedule, medicationId: null }, timeZone, now, now);
    });
  return { medications: [{ ...medication, deletedAt: toIso(now) }], tasks };
}
