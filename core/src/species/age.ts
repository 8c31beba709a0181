// Age from a birth date, and a birth date from a rough age.
import type { Pet } from '../records/pet';
import { addDays, dateOfDay, dayInMonth, dayOfDate, monthDayOf, monthOf } from '../time/calendar';
import { plural } from '../time/wording';

export const AGE_UNITS = ['week', 'month', 'year'] as const;

export interface Age {
  count: number;
  unit: (typeof AGE_UNITS)[number];
}

/** In the unit that people use at that age, rounded down. */
export function ageOn(birthDate: string, date: string): Age {
  const [born, day] = [dayOfDate(birthDate), dayOfDate(date)];
  const months = monthOf(day) - monthOf(born) - (day < dayInMonth(monthOf(day), monthDayOf(born)) ? 1 : 0);
  if (months >= 24) return { count: Math.floor(months / 12), unit: 'year' };
  return months >= 4 ? { count: months, unit: 'month' } : { count: Math.floor((day - born) / 7), unit: 'week' };
}

export function birthDateAtAge({ count, unit }: Age, today: string): string {
  if (unit === 'week') return addDays(today, -Math.round(count * 7));
  const day = dayOfDate(today);
  return dateOfDay(dayInMonth(monthOf(day) - Math.round(unit === 'year' ? count * 12 : count), monthDayOf(day)));
}

/** "9 weeks", "14 months" or "About 3 years". Undefined with no birth date. */
export function describeAge(pet: Pick<Pet, 'birthDate' | 'birthDateIsApproximate'>, today: string): string | undefined {
  if (!pet.birthDate || pet.birthDate > today) return undefined;
  const { count, unit } = ageOn(pet.birthDate, today);
  if (count === 0) return 'Under a week';
  return `${pet.birthDateIsApproximate ? 'About ' : ''}${plural(count, unit)}`;
}
