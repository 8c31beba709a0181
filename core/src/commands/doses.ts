import type { z } from 'zod';
import { decidingAction, secondReports } from '../doses/actions';
import { cautionFor } from '../doses/givings';
import { alreadySettled } from '../doses/guard';
import type {
  DoseAction,
  DoseRecord,
  settleInput,
  skipInput,
  snoozeInput,
  takenInput,
  undoInput,
} from '../records/dose';
import { nameOf } from '../records/records';
import { Refusal, badInput, notFound } from '../refusal';
import { mayUndo } from '../roles';
import { settleStock } from '../stock/movements';
import { MINUTE, toIso } from '../time/calendar';
import { tapTime, type Changes, type Situation } from './decision';
import { targetDose } from './dose-target';

const MOST_ACTIONS = 200;

type Taken = z.output<typeof takenInput>;

function withStock({ records, actor }: Situation, changed: DoseRecord): Changes {
  const before = changed.medicationId && records.medications[changed.medicationId];
  if (!before) return { doseEvents: [changed] };
  const { dose, medication, stockChanges } = settleStock(changed, before, actor.id);
  return { doseEvents: [dose], medications: stockChanges.length > 0 ? [medication] : [], stockChanges };
}

interface NewAction {
  kind: DoseAction['kind'];
  input: z.output<typeof skipInput>;
  happenedAt: number;
  isSecondReport?: boolean;
  details?(dose: DoseRecord): Partial<DoseAction>;
}

function addAction(situation: Situation, id: string, request: NewAction): Changes {
  const { records, actor, now } = situation;
  const { kind, input } = request;
  const dose = targetDose(situation, id, request.happenedAt, input.shown);

  const earlierTry = dose.actions.find((action) => action.id === input.actionId);
  if (earlierTry?.kind === kind && earlierTry.userId === actor.id) return {};
  const refusal = !request.isSecondReport && alreadySettled(records, dose, kind, now);
  if (refusal) throw refusal;
  if (earlierTry) throw badInput('actionId', 'This id belongs to another action.');
  if (dose.actions.length >= MOST_ACTIONS) throw badInput('actionId', `A dose holds at most ${MOST_ACTIONS} actions.`);

  const action: DoseAction = {
    id: input.actionId,
    kind,
    userId: actor.id,
    actedAt: toIso(tapTime(input.actedAt, now)),
    ...(input.note && { note: input.note }),
    ...request.details?.(dose),
  };
  return withStock(situation, { ...dose, actions: [...dose.actions, action] });
}

function timeGiven({ givenAt, actedAt }: Taken, now: number): number {
  // A typed time is judged by the clock that its author saw, which may be fast.
  const latest = Math.max(now, actedAt ? Date.parse(actedAt) : now) + MINUTE;
  if (givenAt && Date.parse(givenAt) > latest) throw badInput('givenAt', "A dose can't be given in the future.");
  return tapTime(givenAt ?? actedAt, now);
}

function addGiving(situation: Situation, id: string, input: Taken, isSecondReport: boolean): Changes {
  const { records, now } = situation;
  const happenedAt = timeGiven(input, now);
  const details = (dose: DoseRecord): Partial<DoseAction> => {
    const caution = cautionFor(records, records.tasks[dose.taskId]!, dose, happenedAt);
    const unknown = caution?.givings.find(({ actionId }) => !input.warnedOf?.includes(actionId));
    if (!unknown) return { givenAt: toIso(happenedAt) };
    const { dose: other, ...giving } = unknown;
    return { givenAt: toIso(happenedAt), closeTo: { doseId: other.id, ...giving } };
  };
  return addAction(situation, id, { kind: 'taken', input, happenedAt, isSecondReport, details });
}

export const takeDose = (situation: Situation, id: string, input: Taken): Changes =>
  addGiving(situation, id, input, false);

/** A Taken that lost the race. The pet may have had the dose twice, so it is kept beside the first. */
export const reportDose = (situation: Situation, id: string, input: Taken): Changes =>
  addGiving(situation, id, input, true);

export const skipDose = (situation: Situation, id: string, input: z.output<typeof skipInput>): Changes =>
  addAction(situation, id, { kind: 'skip', input, happenedAt: tapTime(input.actedAt, situation.now) });

export function snoozeDose(situation: Situation, id: string, input: z.output<typeof snoozeInput>): Changes {
  const happenedAt = tapTime(input.actedAt, situation.now);
  const details = (): Partial<DoseAction> => ({ snoozeUntil: toIso(happenedAt + input.minutes * MINUTE) });
  return addAction(situation, id, { kind: 'snooze', input, happenedAt, details });
}

function amendAction(situation: Situation, dose: DoseRecord, amended: DoseAction): Changes {
  const actions = dose.actions.map((action) => (action.id === amended.id ? amended : action));
  return withStock(situation, { ...dose, actions });
}

export function undoDoseAction(situation: Situation, id: string, input: z.output<typeof undoInput>): Changes {
  const { records, actor, now } = situation;
  const dose = targetDose(situation, id, now);
  const action = input.actionId
    ? dose.actions.find((each) => each.id === input.actionId)
    : decidingAction(dose.actions);
  if (!action)
    throw input.actionId ? notFound('action') : new Refusal(409, 'nothing_to_undo', 'There is nothing to undo.');
  if (!mayUndo(records, dose.householdId, actor.id, action.userId)) {
    const author = nameOf(records, dose.householdId, action.userId);
    throw new Refusal(403, 'forbidden', `Only ${author} or the household's owner can undo this.`);
  }
  if (action.undone) return {};
  return amendAction(situation, dose, {
    ...action,
    undone: { userId: actor.id, at: toIso(tapTime(input.actedAt, now)) },
  });
}

export function settleReport(situation: Situation, id: string, input: z.output<typeof settleInput>): Changes {
  const { records, actor, now } = situation;
  const dose = targetDose(situation, id, now);
  const report = secondReports(dose.actions).find((action) => action.id === input.actionId);
  if (!report) throw new Refusal(409, 'already_settled', 'This dose is no longer recorded twice.');
  if (report.settled?.verdict === input.verdict) return {};
  if (report.settled) {
    const settler = nameOf(records, dose.householdId, report.settled.userId);
    throw new Refusal(409, 'already_settled', `${settler} has already settled this the other way.`);
  }
  const settled = { userId: actor.id, at: toIso(tapTime(input.actedAt, now)), verdict: input.verdict };
  return amendAction(situation, dose, { ...report, settled });
}
