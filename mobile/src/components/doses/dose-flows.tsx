// What follows a tap on Taken, Skip or Snooze: any question first, then the action, then Undo.
import {
  capitalise,
  cautionFor,
  countFromGiving,
  dateAt,
  describeCaution,
  describeDay,
  doseHeading,
  findDose,
  may,
  wordsFor,
  zoneOf,
  type Caution,
  type Dose,
} from '@pet-care/core';
import { currentView, type View } from '@/components/shell/use-device';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { ask } from '@/components/ui/question';
import { closeSheet, openSheet } from '@/components/ui/sheet';
import { Caption } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast-store';
import { lightTap } from '@/lib/haptics';
import { engine } from '@/state/current-engine';
import type { Acted, Giving } from '@/state/dose-actions';

const SNOOZE_MINUTES = [10, 30, 60];

export const NOT_ADVICE = "This app can't tell you whether to give it. If in doubt, ask your vet.";

export const cautionAt = ({ records }: View, dose: Dose, at: number): Caution | undefined =>
  cautionFor(records, records.tasks[dose.taskId]!, dose, at);

export const warnedOf = (caution?: Caution): string[] | undefined =>
  caution?.givings.slice(0, 50).map(({ actionId }) => actionId);

function announce(message: string, dose: Dose, acted: Acted): void {
  closeSheet();
  lightTap();
  showToast({
    message,
    detail: doseHeading(engine.store.getState().records, dose),
    undo: () => engine.doses.undo(acted),
  });
}

/** Set for the owner after a dose was given on a later day than its own. */
export function recountOffer(
  { records, now, userId }: View,
  dose: Dose,
): { from: string; next: string; apply(): Promise<void> } | undefined {
  const task = records.tasks[dose.taskId]!;
  const edit = !task.deletedAt && may(records, task.householdId, userId, 'manage') && countFromGiving(task, dose);
  if (!edit) return undefined;
  const zone = zoneOf(records, task.householdId);
  const today = dateAt(now, zone);
  if (edit.startDate < today) return undefined;
  return {
    from: describeDay(dateAt(Date.parse(dose.givenAt!), zone), today),
    next: describeDay(edit.startDate, today),
    apply: () => engine.submit({ name: 'editTask', id: task.id, body: edit }),
  };
}

export async function recordGiving(dose: Dose, giving: Giving): Promise<void> {
  const acted = await engine.doses.take(dose, giving);
  const view = currentView();
  const recount = recountOffer(view, findDose(view.records, acted.doseId, view.now)!);
  if (recount) {
    const message = `It was given late. Counting from ${recount.from} moves the next dose to ${recount.next}.`;
    const question = {
      title: 'When is the next one?',
      message,
      confirm: `Count from ${recount.from}`,
      cancel: 'Keep the schedule',
    };
    if (await ask(question)) await recount.apply();
  }
  announce(capitalise(wordsFor(view.records.tasks[dose.taskId]!).past), dose, acted);
}

/** Taken, now. It asks once if that is too soon, and never blocks. */
export async function confirmDose(dose: Dose): Promise<void> {
  const view = currentView();
  const caution = dose.status === 'taken' ? undefined : cautionAt(view, dose, view.now);
  if (caution) {
    const message = `${describeCaution(view.records, caution, view.now, view.now)}\n\n${NOT_ADVICE}`;
    const title = `Record ${doseHeading(view.records, dose)}?`;
    if (!(await ask({ title, message, confirm: 'Record anyway', cancel: "Don't record" }))) return;
  }
  await recordGiving(dose, { warnedOf: warnedOf(caution) });
}

export async function skipDose(dose: Dose, note?: string): Promise<void> {
  announce('Skipped', dose, await engine.doses.skip(dose, note));
}

export function openSnoozeSheet(dose: Dose): void {
  const snooze = async (minutes: number): Promise<void> =>
    announce(`Snoozed for ${minutes} min`, dose, await engine.doses.snooze(dose, minutes));
  const content = (
    <>
      <Caption>The reminder waits on everyone’s phone.</Caption>
      <Row wrap>
        {SNOOZE_MINUTES.map((minutes) => (
          <Button key={minutes} label={`${minutes} min`} look="soft" grow onPress={() => snooze(minutes)} />
        ))}
      </Row>
    </>
  );
  openSheet({ title: `Snooze ${doseHeading(currentView().records, dose)}`, content });
}
