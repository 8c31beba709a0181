// The double-dose guard.
import type { DoseAction, DoseRecord } from '../records/dose';
import { nameOf, zoneOf, type Records } from '../records/records';
import { wordsFor } from '../records/task';
import { Refusal } from '../refusal';
import { describeMoment } from '../time/wording';
import { settlingAction } from './actions';

/** The refusal that an action of this kind meets, if the dose is already past it. */
export function alreadySettled(
  records: Records,
  dose: DoseRecord,
  kind: DoseAction['kind'],
  now: number,
): Refusal | undefined {
  const earlier = settlingAction(dose.actions);
  if (!earlier || (earlier.kind === 'skip' && kind === 'taken')) return undefined;
  const actedByName = nameOf(records, dose.householdId, earlier.userId);
  const when = describeMoment(earlier.givenAt ?? earlier.actedAt, zoneOf(records, dose.householdId), now);
  const details = { actedBy: earlier.userId, actedByName, actedAt: earlier.actedAt, givenAt: earlier.givenAt };
  if (earlier.kind === 'skip') {
    return new Refusal(409, 'already_skipped', `Already skipped by ${actedByName} ${when}`, details);
  }
  const { past } = wordsFor(records.tasks[dose.taskId]!);
  return new Refusal(409, 'already_given', `Already ${past} by ${actedByName} ${when}`, details);
}
