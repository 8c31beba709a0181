import type { Pet } from '@pet-care/core';
import { preparedWhere } from '../database/prepared';
import { upsert, type Filter } from '../database/queries';
import type { Store } from '../services';
import type { Write } from '../writes/transaction';

const selectPets = preparedWhere((db, filter: Filter<'pets'>) => db.selectFrom('pets').selectAll().where(filter));

export async function readPets<Values>(
  { db, cipher }: Store,
  filter: Filter<'pets', Values>,
  values?: Values,
): Promise<Pet[]> {
  const rows = await selectPets(db, filter, values);
  return rows.map(({ change: _change, ...row }) => ({
    ...row,
    name: cipher.open(row.name),
    kindName: cipher.open(row.kindName),
    birthDateIsApproximate: row.birthDateIsApproximate === 1,
    legBand: cipher.open(row.legBand),
    tattoo: cipher.open(row.tattoo),
    breed: cipher.open(row.breed),
    microchipId: cipher.open(row.microchipId),
    allergies: JSON.parse(cipher.open(row.allergies)) as string[],
    notes: cipher.open(row.notes),
    archived: row.archived === 1,
  }));
}

export function savePet({ db, cipher, change }: Write, pet: Pet): Promise<void> {
  return upsert(db, 'pets', {
    ...pet,
    change,
    name: cipher.seal(pet.name),
    kindName: cipher.seal(pet.kindName),
    birthDateIsApproximate: Number(pet.birthDateIsApproximate),
    legBand: cipher.seal(pet.legBand),
    tattoo: cipher.seal(pet.tattoo),
    breed: cipher.seal(pet.breed),
    microchipId: cipher.seal(pet.microchipId),
    allergies: cipher.seal(JSON.stringify(pet.allergies)),
    notes: cipher.seal(pet.notes),
    archived: Number(pet.archived),
  });
}

export async function removePet({ db, householdId, change }: Write, id: string): Promise<void> {
  await db.deleteFrom('pets').where('id', '=', id).execute();
  await db.insertInto('deletedPets').values({ id, householdId, change }).execute();
}
