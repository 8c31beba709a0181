// A pet with its medications and tasks is the unit that most requests work on.
import { authorise, notFound, withRecords, type EntryTable, type Records } from '@pet-care/core';
import type { FastifyRequest } from 'fastify';
import { preparedFor } from '../database/prepared';
import { byId, ofPet } from '../database/queries';
import { loadHousehold } from '../households/store';
import { readMedications } from '../medications/store';
import type { Store } from '../services';
import { readTasks } from '../tasks/store';
import type { Place } from '../writes/transaction';
import { readPets } from './store';

type PetTable = 'pets' | 'medications' | 'tasks';

const selectPlace = preparedFor(
  (table: PetTable | EntryTable) =>
    (db, { id }: { id: string }) =>
      db
        .selectFrom(table)
        .select(['householdId', table === 'pets' ? 'id as petId' : 'petId'])
        .where('id', '=', id),
);

export async function locate({ db }: Store, table: PetTable | EntryTable, id: string): Promise<Required<Place>> {
  const [place] = await selectPlace(table)(db, { id });
  if (!place) throw notFound('record');
  return place;
}

/** Adds the pet's records, if the pet is in the household that `records` holds. */
export async function loadPetRecords(store: Store, records: Records, petId: string): Promise<Records> {
  const pets = await readPets(store, byId, { id: petId });
  if (!pets.some((pet) => pet.householdId in records.households)) return records;
  return withRecords(records, {
    pets,
    medications: await readMedications(store, ofPet, { petId }),
    tasks: await readTasks(store, ofPet, { petId }),
  });
}

export async function loadForReading(
  store: Store,
  request: FastifyRequest,
  table: PetTable,
  id: string,
): Promise<Records> {
  const { householdId, petId } = await locate(store, table, id);
  const household = await loadHousehold(store, householdId);
  authorise(household, householdId, request.user.id, 'care');
  const records = await loadPetRecords(store, household, petId);
  if (!records[table][id]) throw notFound('record');
  return records;
}
