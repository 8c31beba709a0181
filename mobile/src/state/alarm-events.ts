// What happens when an alarm is delivered, opened or answered. No screen need be mounted.
import {
  LOCK_SCREEN_SNOOZE_MINUTES,
  NOT_BEING_SHARED,
  Refusal,
  alreadySettled,
  describeCaution,
  describeOutcome,
  doseRow,
  isExpired,
  isRunning,
  doseHeading,
  findDose,
  isSettled,
  owningAction,
  type Dose,
} from '@pet-care/core';
import type { AlarmKeeper } from './alarm-keeper';
import type { Device } from './device';
import type { DoseActions } from './dose-actions';
import type { AlarmEvent } from './ports';

const CANNOT_TELL = "Couldn't find out. Check with the others";

interface Parts {
  doses: DoseActions;
  keeper: AlarmKeeper;
  sync(): Promise<boolean>;
}

export async function handleAlarmEvent(
  device: Device,
  { doses, keeper, sync }: Parts,
  event: AlarmEvent,
): Promise<void> {
  const { ports, store } = device;
  const current = (id: string): Dose | undefined => findDose(store.getState().records, id, ports.now());

  async function act(kind: 'taken' | 'snooze', id: string): Promise<void> {
    const dose = current(id);
    if (!dose) throw new Error('Open the app and record it there.');
    // The alert showed the dose as open, whatever this phone has learned since.
    if (kind === 'snooze') return void (await doses.snooze(dose, LOCK_SCREEN_SNOOZE_MINUTES));
    await doses.take({ ...dose, actions: [] });
    keeper.noteSettled([id]);
  }

  /** An answer of ours to a button. It takes the place of an earlier one for the same dose. */
  function answer(id: string, title: string, detail?: string): Promise<void> {
    const dose = current(id);
    const lines = [dose && doseHeading(store.getState().records, dose), detail];
    return ports.alarms.show({ id: `answer:${id}`, title, body: lines.filter(Boolean).join('\n') });
  }

  function answerCheck(id: string, isUpToDate: boolean): Promise<void> {
    const { records } = store.getState();
    const now = ports.now();
    const dose = current(id);
    if (dose && isSettled(dose)) return answer(id, describeOutcome(records, dose, now)!);
    if (!dose || dose.untracked || !isRunning(records, records.tasks[dose.taskId]!, now)) {
      return answer(id, 'No longer scheduled', 'The schedule has changed. Open the app to see it.');
    }
    // It may have been given and recorded on another row.
    const { caution } = doseRow(records, dose, now);
    if (caution) return answer(id, describeCaution(records, caution, now, now));
    if (isExpired(records, dose.householdId)) return answer(id, CANNOT_TELL, NOT_BEING_SHARED);
    return answer(id, isUpToDate ? 'Nobody has recorded it' : CANNOT_TELL);
  }

  /** While a Taken waits in the queue, the server can't say what this phone may already know. */
  async function answerUnsentTaken(id: string): Promise<void> {
    const { records, queue, user, needsSignIn } = store.getState();
    const dose = current(id);
    const isUnsent = queue.some(
      ({ command, accepted }) => command.name === 'takeDose' && command.id === id && !accepted,
    );
    const owner = dose && owningAction(dose.actions);
    if (isUnsent && owner && owner.userId !== user?.id) {
      await answer(id, alreadySettled(records, dose, 'taken', ports.now())!.message);
    } else if (needsSignIn) {
      const body = "It is saved on this phone, but the others can't see it until you do.";
      await ports.alarms.show({ id: 'sign-in', title: 'Sign in again to share this dose', body });
    }
  }

  if (event.kind === 'opened') store.setState({ opened: { appointmentId: event.appointmentId } });
  const doseIds = 'doseIds' in event ? event.doseIds : [];
  const [doseId = ''] = doseIds;
  // The system may freeze the app at any point, so: save first, silence second, the network last.
  if (event.kind === 'taken' || event.kind === 'snooze') {
    await act(event.kind, doseId).catch((error: Error) =>
      error instanceof Refusal && error.status === 409
        ? answer(doseId, error.message)
        : answer(doseId, 'Not recorded', error.message),
    );
  }
  await keeper.match();
  const isUpToDate = await sync();
  if (event.kind === 'taken') await answerUnsentTaken(doseId);
  if (event.kind === 'check') for (const id of doseIds) await answerCheck(id, isUpToDate);
}
