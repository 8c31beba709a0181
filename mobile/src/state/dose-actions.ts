// What a person can do to a dose. Each binds to the dose as it was shown.
import {
  alreadySettled,
  findDose,
  isAsNeededDose,
  newAsNeededDose,
  owningAction,
  toIso,
  type CommandBody,
  type Dose,
  type Verdict,
} from '@pet-care/core';
import type { Device } from './device';
import type { Queue } from './queue';

export interface Giving {
  /** For a dose that was given earlier than the tap. */
  givenAt?: number;
  note?: string;
  /** The action ids of the givings that the person was warned about. */
  warnedOf?: string[];
}

/** Enough to undo an action. */
export interface Acted {
  doseId: string;
  actionId: string;
}

export interface DoseActions {
  take(shown: Dose, giving?: Giving): Promise<Acted>;
  skip(shown: Dose, note?: string): Promise<Acted>;
  snooze(shown: Dose, minutes: number): Promise<Acted>;
  undo(acted: Acted): Promise<void>;
  settle(acted: Acted, verdict: Verdict): Promise<void>;
}

export function createDoseActions({ ports, store }: Device, submit: Queue['submit']): DoseActions {
  function tapOn({ scheduledAt, title, amount, medicationId }: Dose): CommandBody<'skipDose'> {
    // A tap comes after any count that this device has seen, whatever its clock says.
    const countedAt = store.getState().records.medications[medicationId ?? '']?.countedAt;
    return {
      actionId: ports.newId(),
      actedAt: toIso(Math.max(ports.now(), countedAt ? Date.parse(countedAt) : 0)),
      shown: { scheduledAt, title, amount, medicationId },
    };
  }

  /**
   * A dose shown as given, or one that this person has just given, answers "Already given".
   * One that somebody else gave while it still showed as open goes to the server, and ends as a second report.
   */
  function checkNotKnownGiven(shown: Dose): void {
    const { records, user } = store.getState();
    const current = findDose(records, shown.id, ports.now());
    const isOwn = current && owningAction(current.actions)?.userId === user?.id;
    const refusal = alreadySettled(records, isOwn ? current : shown, 'taken', ports.now());
    if (refusal) throw refusal;
  }

  return {
    async take(shown, { givenAt, note, warnedOf } = {}) {
      const task = store.getState().records.tasks[shown.taskId];
      const isNew = task && isAsNeededDose(shown) && shown.actions.length === 0;
      const dose = isNew ? newAsNeededDose(task, ports.newId(), givenAt ?? ports.now()) : shown;
      const body = { ...tapOn(dose), givenAt: givenAt === undefined ? undefined : toIso(givenAt), note, warnedOf };
      await submit(() => {
        checkNotKnownGiven(dose);
        return { name: 'takeDose', id: dose.id, body };
      });
      return { doseId: dose.id, actionId: body.actionId };
    },

    async skip(shown, note) {
      const body = { ...tapOn(shown), note };
      await submit(() => ({ name: 'skipDose', id: shown.id, body }));
      return { doseId: shown.id, actionId: body.actionId };
    },

    async snooze(shown, minutes) {
      const body = { ...tapOn(shown), minutes };
      await submit(() => ({ name: 'snoozeDose', id: shown.id, body }));
      return { doseId: shown.id, actionId: body.actionId };
    },

    undo: ({ doseId, actionId }) =>
      submit(() => ({ name: 'undoDoseAction', id: doseId, body: { actionId, actedAt: toIso(ports.now()) } })),

    settle: ({ doseId, actionId }, verdict) =>
      submit(() => ({ name: 'settleReport', id: doseId, body: { actionId, verdict, actedAt: toIso(ports.now()) } })),
  };
}
