// Doses whose time has come. They are named before any dose that is still to come.
import { buildDay, describeBareMoment, isOpen, zoneOf, type Dose } from '@pet-care/core';
import type { View } from '@/components/shell/use-device';

/** Oldest first, as on Today. */
export function waitingDoses({ records, now }: View): Dose[] {
  const { overdue, carriedOver, scheduled } = buildDay(records, 0, now);
  const due = [...carriedOver, ...scheduled].filter(
    ({ dose }) => isOpen(dose) && !dose.untracked && Date.parse(dose.scheduledAt) <= now,
  );
  return [...overdue, ...due].map(({ dose }) => dose);
}

/** "due since 08:00" or "overdue since Mon 4 Jan at 08:00" */
export function describeWait({ records, now }: Pick<View, 'records' | 'now'>, dose: Dose): string {
  const since = describeBareMoment(dose.scheduledAt, zoneOf(records, dose.householdId), now);
  return `${dose.status === 'missed' ? 'overdue' : 'due'} since ${since}`;
}
