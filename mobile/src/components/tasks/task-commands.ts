// The writes that saving the task form makes, and what they would lead to.
import { decide, withChanges, type Command, type Records } from '@pet-care/core';
import type { View } from '@/components/shell/use-device';
import { changedFields } from '@/components/ui/changed-fields';
import type { TaskEntry } from './task-values';

/** `before` is the entry that an edit began from. */
export function commandsFor({ task, medication }: TaskEntry, before?: TaskEntry): Command[] {
  const stock: Command[] = medication ? [{ name: 'createMedication', id: medication.id, body: medication }] : [];
  if (!before) return [...stock, { name: 'createTask', id: task.id, body: task }];
  const body = changedFields(before.task, task);
  const hasChanges = body && Object.values(body).some((value) => value !== undefined);
  return hasChanges ? [...stock, { name: 'editTask', id: task.id, body }] : [];
}

export function recordsAfter({ records, now, userId }: View, commands: Command[]): Records {
  const actor = { id: userId, displayName: '' };
  return commands.reduce(
    (before, command) => withChanges(before, decide({ records: before, actor, now }, command)),
    records,
  );
}
