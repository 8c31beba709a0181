import { isExpired, plural } from '@pet-care/core';
import { ask } from '@/components/ui/question';
import { forgetExportedPdf } from '@/lib/print';
import { engine } from '@/state/current-engine';

/** Tries to send what is waiting, and counts what still is: for one household, or for all. */
export async function countUnsent(householdId?: string): Promise<number> {
  const count = (): number =>
    engine.store
      .getState()
      .queue.filter((write) => !write.accepted && (!householdId || write.householdId === householdId)).length;
  if (count() > 0) await engine.sync();
  return count();
}

/** What signing out would lose, if anything. */
async function losses(): Promise<{ title: string; message: string } | undefined> {
  const unsent = await countUnsent();
  const { records } = engine.store.getState();
  const isHeld = Object.values(records.pets).some(({ householdId }) => isExpired(records, householdId));
  const held = isHeld ? "This device won't get its records and reminders back until the subscription is renewed." : '';
  if (unsent === 0) return isHeld ? { title: 'Sign out with no subscription?', message: held } : undefined;
  const message = `Signing out clears this device, so the others will never see what you recorded. ${held}`.trim();
  return { title: `${plural(unsent, 'change')} not sent yet`, message };
}

export async function signOut(): Promise<void> {
  const warning = await losses();
  if (warning && !(await ask({ ...warning, confirm: 'Sign out anyway', isDestructive: true }))) return;
  await engine.signOut();
  forgetExportedPdf();
}
