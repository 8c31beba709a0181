// Deleting a pet archives it first. If the app closes during the Undo, it stays under "Removed".
import type { Pet } from '@pet-care/core';
import { ask } from '@/components/ui/question';
import { TOAST_LIFE } from '@/components/ui/toast';
import { showFailure, showToast } from '@/components/ui/toast-store';
import { engine } from '@/state/current-engine';

const countdowns = new Map<string, ReturnType<typeof setTimeout>>();

const setArchived = ({ id }: Pet, archived: boolean): Promise<void> =>
  engine.submit({ name: 'editPet', id, body: { archived } });

async function deleteIfArchived({ id }: Pet): Promise<void> {
  if (engine.store.getState().records.pets[id]?.archived) await engine.submit({ name: 'deletePet', id, body: {} });
}

const askToDelete = ({ name }: Pet): Promise<boolean> =>
  ask({
    title: `Delete ${name}?`,
    message: 'The tasks, medicines and history go too, for everyone.',
    confirm: 'Delete',
    isDestructive: true,
  });

export function restorePet(pet: Pet): Promise<void> {
  clearTimeout(countdowns.get(pet.id));
  return setArchived(pet, false);
}

/** Resolves to whether the person went ahead. */
export async function removePet(pet: Pet): Promise<boolean> {
  if (!(await askToDelete(pet))) return false;
  await setArchived(pet, true);
  showToast({ message: `${pet.name} was deleted`, undo: () => restorePet(pet) });
  countdowns.set(
    pet.id,
    setTimeout(() => void deleteIfArchived(pet).catch(showFailure), TOAST_LIFE),
  );
  return true;
}

export async function deletePetForGood(pet: Pet): Promise<void> {
  if (await askToDelete(pet)) await deleteIfArchived(pet);
}
