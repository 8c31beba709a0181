import type { z } from 'zod';
import { PET_DEFAULTS, type Pet, type newPetInput, type petEditInput } from '../records/pet';
import { zoneOf } from '../records/records';
import { badInput } from '../refusal';
import { authorise } from '../roles';
import { dateAt } from '../time/zones';
import { editedFields, subject, type Changes, type Situation } from './decision';

function checked({ records, now }: Situation, pet: Pet): Changes {
  if (pet.birthDate && pet.birthDate > dateAt(now, zoneOf(records, pet.householdId))) {
    throw badInput('birthDate', 'The birth date is in the future.');
  }
  return { pets: [pet] };
}

export function createPet(situation: Situation, _id: string, input: z.output<typeof newPetInput>): Changes {
  authorise(situation.records, input.householdId, situation.actor.id, 'manage');
  return checked(situation, { ...PET_DEFAULTS, ...input });
}

export function editPet(situation: Situation, id: string, edit: z.output<typeof petEditInput>): Changes {
  return checked(situation, { ...subject(situation, 'pets', id, 'manage'), ...editedFields(edit) });
}

export function deletePet(situation: Situation, id: string): Changes {
  return { deletedPetIds: [subject(situation, 'pets', id, 'manage').id] };
}
