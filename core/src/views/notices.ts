// What a member must be told. Notices are read from the records, so every device arrives at the same ones.
import { coverNotices, type CoverNotice } from '../cover-notices';
import { owningAction, standing, unsettledReports } from '../doses/actions';
import { doseHeading, whoAndWhen } from '../doses/wording';
import type { DoseAction, DoseRecord } from '../records/dose';
import { doseList, type Records } from '../records/records';
import { wordsFor } from '../records/task';
import { describeSupply, supplies } from '../stock/supply';
import { DAY, toIso } from '../time/calendar';

/** How long a notice that needs no answer stays up, counted from the tap. */
const NOTICE_LIFE = 7 * DAY;

export type Notice = { id: string; title: string; body: string } & (
  | { kind: 'recorded_twice'; dose: DoseRecord; report: DoseAction }
  | { kind: 'close_together' | 'skip_overridden'; dose: DoseRecord }
  | { kind: 'low_stock'; medicationId: string }
  | CoverNotice
);

function doseNotices(records: Records, dose: DoseRecord, userId: string, now: number, since: string): Notice[] {
  const owner = owningAction(dose.actions);
  if (!owner) return [];
  const heading = doseHeading(records, dose);
  const { past } = wordsFor(records.tasks[dose.taskId]!);
  const given = (giving: { userId: string; givenAt?: string }): string =>
    whoAndWhen(records, dose.householdId, giving.userId, giving.givenAt!, now);

  const notices = unsettledReports(dose.actions).map((report): Notice => ({
    kind: 'recorded_twice',
    id: `twice:${report.id}`,
    title: 'Recorded twice',
    body: `${heading} was recorded as ${past} ${given(owner)}, and ${given(report)}.`,
    dose,
    report,
  }));
  if (owner.actedAt < since) return notices;

  const { closeTo } = owner;
  const other = closeTo && records.doseEvents[closeTo.doseId]?.actions.find(({ id }) => id === closeTo.actionId);
  if (closeTo && !other?.undone) {
    const [first, second] = closeTo.givenAt <= owner.givenAt! ? [closeTo, owner] : [owner, closeTo];
    const body = `${heading} was given ${given(first)}, and again ${given(second)}.`;
    notices.push({ kind: 'close_together', id: `close:${owner.id}`, title: 'Given close together', body, dose });
  }
  if (owner.userId !== userId && standing(dose.actions, 'skip').some((skip) => skip.userId === userId)) {
    const body = `You skipped ${heading}, but it was ${past} ${given(owner)}.`;
    notices.push({ kind: 'skip_overridden', id: `skip:${owner.id}`, title: `Skipped, then ${past}`, body, dose });
  }
  return notices;
}

export function noticesFor(records: Records, userId: string, now: number): Notice[] {
  const since = toIso(now - NOTICE_LIFE);
  const aboutDoses = doseList(records.doseEvents)
    .filter(({ actions }) => actions.length > 1 || actions[0]?.closeTo)
    .flatMap((dose) => doseNotices(records, dose, userId, now, since));
  const aboutStock = supplies(records, now)
    .filter((supply) => supply.isLow)
    .map((supply): Notice => ({
      kind: 'low_stock',
      id: `low:${supply.medication.id}`,
      title: `Low stock: ${supply.medication.name}`,
      body: `${records.pets[supply.medication.petId]!.name} has ${describeSupply(supply)}.`,
      medicationId: supply.medication.id,
    }));
  return [...aboutDoses, ...coverNotices(records, userId, now), ...aboutStock];
}
