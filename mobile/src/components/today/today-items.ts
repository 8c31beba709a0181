// Arranges a day's doses into the headings and rows of one flat list.
import { timeAt, zoneOf, type DayView, type DoseRow, type Records } from '@pet-care/core';

export type TodayItem = { key: string } & (
  | { kind: 'heading'; title: string; isUrgent: boolean }
  | { kind: 'fold'; count: number }
  | { kind: 'row'; row: DoseRow; isFirst: boolean; isLast: boolean }
);

export const partOfDay = (time: string): string =>
  time < '12:00' ? 'Morning' : time < '17:00' ? 'Afternoon' : 'Evening';

const rowItems = (rows: DoseRow[]): TodayItem[] =>
  rows.map((row, index) => ({
    kind: 'row',
    key: row.dose.id,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));

export function todayItems(
  records: Records,
  day: DayView,
  petId: string | undefined,
  showsSkipped: boolean,
): TodayItem[] {
  const ofPet = (rows: DoseRow[]): DoseRow[] => rows.filter(({ pet }) => !petId || pet.id === petId);
  const group = (title: string, rows: DoseRow[]): TodayItem[] =>
    rows.length === 0 ? [] : [{ kind: 'heading', key: title, title, isUrgent: title === 'Overdue' }, ...rowItems(rows)];

  const skipped = ofPet(day.scheduled).filter(({ dose }) => dose.status === 'skipped');
  const listed = ofPet(day.scheduled).filter(({ dose }) => dose.status !== 'skipped');
  const partOf = ({ dose }: DoseRow): string =>
    partOfDay(timeAt(Date.parse(dose.scheduledAt), zoneOf(records, dose.householdId)));
  const parts = listed.map(partOf);
  return [
    ...group('Overdue', ofPet(day.overdue)),
    ...group('From earlier', ofPet(day.carriedOver)),
    ...['Morning', 'Afternoon', 'Evening'].flatMap((part) =>
      group(
        part,
        listed.filter((_, index) => parts[index] === part),
      ),
    ),
    ...group('As needed', ofPet(day.asNeeded)),
    ...(skipped.length > 0 ? [{ kind: 'fold', key: 'skipped', count: skipped.length } as const] : []),
    ...(showsSkipped ? rowItems(skipped) : []),
  ];
}
