import type { Pet } from '@pet-care/core';
import { ask } from '@/components/ui/question';
import { showToast } from '@/components/ui/toast-store';
import { engine } from '@/state/current-engine';

const askToDelete = ({ name }: Pet): Promise<boolean> =>
  ask({
    title: `Delete ${name}?`,
    message: 'The tasks, medicines, history, photos and documents go too, for everyone.',
    confirm: 'Delete',
    isDestructive: true,
  });

export const restorePet = ({ id }: Pet): Promise<void> => engine.petRemoval.undo(id);

/** Resolves to whether the person went ahead. */
export async function removePet(pet: Pet): Promise<boolean> {
  if (!(await askToDelete(pet))) return false;
  await engine.petRemoval.start(pet.id);
  showToast({ message: `${pet.name} was deleted`, undo: () => restorePet(pet) });
  return true;
}

/** For a pet that is archived already. */
export async function deletePetForGood(pet: Pet): Promise<void> {
  if (await askToDelete(pet)) await engine.submit({ name: 'deletePet', id: pet.id, body: {} });
}
