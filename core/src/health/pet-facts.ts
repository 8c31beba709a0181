// Who a pet is, as the profile and the summary list it.
import type { Pet } from '../records/pet';
import { ID_LABELS, describeAge, idsFor, kindLabel, kindOf } from '../species';
import { capitalise } from '../time/wording';
import { formatDate } from '../time/zones';

export type Fact = readonly [name: string, value: string | null | undefined];

export function petFacts(pet: Pet, today: string): { about: Fact[]; ids: Fact[] } {
  const born = pet.birthDate && !pet.birthDateIsApproximate && `born ${formatDate(pet.birthDate, 'D MMMM YYYY')}`;
  const group: Fact[] = pet.groupSize
    ? [[capitalise(kindOf(pet).groupNoun ?? 'group'), `${pet.groupSize} animals`]]
    : [];
  return {
    about: [
      ['Kind', kindLabel(pet)],
      ...group,
      ['Breed', pet.breed],
      ['Age', capitalise([describeAge(pet, today), born].filter(Boolean).join(', '))],
      ['Sex', pet.sex && capitalise(pet.sex)],
    ],
    ids: idsFor(pet).map((id) => [ID_LABELS[id], pet[id]]),
  };
}
