import type { z } from 'zod';
import { FUTURE_BIRTH, PET_DEFAULTS, type Pet, type newPetInput, type petEditInput } from '../records/pet';
import { zoneOf } from '../records/records';
import { badInput } from '../refusal';
import { authorise } from '../roles';
import { CATALOGUE, kindFits, kindOf, type Animal, type KindId } from '../species';
import { dateAt } from '../time/zones';
import { editedFields, subject, type Changes, type Situation } from './decision';

/** A kind that is given sets the species. A species that is given alone drops a kind that no longer fits it. */
function animalAfter(before: Animal, given: { species?: Animal['species']; kind?: KindId | null }): Animal {
  const { species = before.species, kind } = given;
  if (kind === undefined)
    return { species, kind: species === before.species || species === kindOf(before).species ? before.kind : null };
  if (kind === null) return { species, kind };
  if (given.species && !kindFits({ species, kind })) {
    throw badInput('kind', `The kind ${kind} belongs to the species ${CATALOGUE[kind].species}, not ${species}.`);
  }
  return { species: kindOf({ species: given.species ?? 'other', kind }).species, kind };
}

function checked({ records, now }: Situation, pet: Pet): Changes {
  if (pet.birthDate && pet.birthDate > dateAt(now, zoneOf(records, pet.householdId))) {
    throw badInput('birthDate', FUTURE_BIRTH);
  }
  return { pets: [pet] };
}

export function createPet(situation: Situation, _id: string, input: z.output<typeof newPetInput>): Changes {
  authorise(situation.records, input.householdId, situation.actor.id, 'manage');
  return checked(situation, { ...PET_DEFAULTS, ...input, ...animalAfter(PET_DEFAULTS, input) });
}

export function editPet(situation: Situation, id: string, edit: z.output<typeof petEditInput>): Changes {
  const pet = subject(situation, 'pets', id, 'manage');
  return checked(situation, { ...pet, ...editedFields(edit), ...animalAfter(pet, edit) });
}

export function deletePet(situation: Situation, id: string): Changes {
  return { deletedPetIds: [subject(situation, 'pets', id, 'manage').id] };
}
