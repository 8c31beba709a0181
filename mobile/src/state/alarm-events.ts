// What happens when an alarm is delivered, opened or answered. No screen need be mounted.
import {
  LOCK_SCREEN_SNOOZE_MINUTES,
  describeCaution,
  describeOutcome,
  doseRow,
  isRunning,
  doseHeading,
  findDose,
  isSettled,
  type Dose,
} from '@pet-care/core';
import type { Device } from './device';
import type { DoseActions } from './dose-actions';
import type { AlarmEvent, Message } from './ports';

interface Parts {
  doses: DoseActions;
  matchAlarms(): Promise<void>;
  sync(): Promise<boolean>;
}

export async function handleAlarmEvent(
  device: Device,
  { doses, matchAlarms, sync }: Parts,
  event: AlarmEvent,
): Promise<void> {
  const { ports, store } = device;
  const current = (id: string): Dose | undefined => findDose(store.getState().records, id, ports.now());

  async function act(kind: 'taken' | 'snooze', id: string): Promise<void> {
    const dose = current(id);
    if (!dose) throw new Error('Open the app and record it there.');
    // The alert showed the dose as open, whatever this phone has learned since.
    if (kind === 'taken') await doses.take({ ...dose, actions: [] });
    else await doses.snooze(dose, LOCK_SCREEN_SNOOZE_MINUTES);
  }

  function checkAnswer(id: string, isUpToDate: boolean): Message {
    const { records } = store.getState();
    const now = ports.now();
    const dose = current(id);
    const answer = (title: string, ...lines: (string | undefined)[]): Message => ({
      id: `answer:${id}`,
      title,
      body: [dose && doseHeading(records, dose), ...lines].filter(Boolean).join('\n'),
    });
    if (dose && isSettled(dose)) return answer(describeOutcome(records, dose, now)!);
    if (!dose || dose.untracked || !isRunning(records, records.tasks[dose.taskId]!, now)) {
      return answer('No longer scheduled', 'The schedule has changed. Open the app to see it.');
    }
    // It may have been given and recorded on another row.
    const { caution } = doseRow(records, dose, now);
    if (caution) return answer(describeCaution(records, caution, now, now));
    return answer(isUpToDate ? 'Nobody has recorded it' : "Couldn't find out. Check with the others");
  }

  // The system may freeze the app at any point, so: save first, silence second, the network last.
  if (event.kind === 'taken' || event.kind === 'snooze') {
    const [id = ''] = event.doseIds;
    await act(event.kind, id).catch((error: Error) =>
      ports.alarms.show({ id: `answer:${id}`, title: 'Not recorded', body: error.message }),
    );
  }
  await matchAlarms();
  const isUpToDate = await sync();
  if (event.kind === 'taken' && store.getState().needsSignIn) {
    const body = "It is saved on this phone, but the others can't see it until you do.";
    await ports.alarms.show({ id: 'sign-in', title: 'Sign in again to share this dose', body });
  }
  if (event.kind === 'check') for (const id of event.doseIds) await ports.alarms.show(checkAnswer(id, isUpToDate));
}
