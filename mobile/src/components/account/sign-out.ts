import { plural } from '@pet-care/core';
import { ask } from '@/components/ui/question';
import { engine } from '@/state/current-engine';

export async function signOut(): Promise<void> {
  const unsent = engine.store.getState().queue.filter(({ accepted }) => !accepted).length;
  const question = {
    title: `${plural(unsent, 'change')} not sent yet`,
    message: "The others won't see what you recorded until you sign in again on this device.",
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
    isDestructive: true,
  };
  if (unsent === 0 || (await ask(question))) await engine.signOut();
}
