import type { Command } from '@pet-care/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { ask } from '@/components/ui/question';
import { goBack } from '@/components/ui/screen';
import { engine } from '@/state/current-engine';

/** Deletes the entry that a form shows, after asking, and leaves the form. */
export function DeleteEntryButton({ noun, command }: { noun: string; command: Command }): ReactNode {
  async function remove(): Promise<void> {
    const question = { title: `Delete this ${noun}?`, message: 'It goes for everyone.', confirm: 'Delete' };
    if (!(await ask({ ...question, isDestructive: true }))) return;
    await engine.submit(command);
    goBack();
  }
  return <Button label={`Delete ${noun}`} icon="trash" look="danger" onPress={remove} />;
}
