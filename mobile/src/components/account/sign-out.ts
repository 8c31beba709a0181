import { plural } from '@pet-care/core';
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

export async function signOut(): Promise<void> {
  const unsent = await countUnsent();
  const question = {
    title: `${plural(unsent, 'change')} not sent yet`,
    message: 'Signing out clears this device, so the others will never see what you recorded.',
    confirm: 'Sign out anyway',
    isDestructive: true,
  };
  if (unsent > 0 && !(await ask(question))) return;
  await engine.signOut();
  forgetExportedPdf();
}
