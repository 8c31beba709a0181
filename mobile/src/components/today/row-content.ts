// Everything that a row of Today shows, as plain data.
import {
  MINUTE,
  dateAt,
  describeCaution,
  describeDay,
  describeLastGiven,
  doseAmountInWords,
  doseHeading,
  isAsNeededDose,
  isSettled,
  timeAt,
  timeHere,
  wordsFor,
  zoneOf,
  type Dose,
  type DoseRow,
  type Records,
} from '@pet-care/core';
import { isDue } from '@/components/doses/dose-status';

/** Any earlier, the shortest snooze would end before the dose is due. */
const SNOOZE_OFFERED_BEFORE = 10 * MINUTE;

export interface RowContent {
  dose: Dose;
  time: string;
  subject: string;
  details: string;
  instructions: string | null;
  lastGiven?: string;
  caution?: string;
  button: string;
  past: string;
  /** On other days a dose is recorded from its sheet, where the time is asked. */
  isToday: boolean;
  /** An as-needed dose that nobody has recorded. */
  isOffer: boolean;
  isWaiting: boolean;
  isUrgent: boolean;
  canSnooze: boolean;
}

export function rowContent(
  records: Records,
  { dose, task, pet, lastGiven, caution }: DoseRow,
  now: number,
  isToday: boolean,
  deviceZone: string,
): RowContent {
  const zone = zoneOf(records, dose.householdId);
  const dueAt = Date.parse(dose.scheduledAt);
  const isOffer = isAsNeededDose(dose) && dose.actions.length === 0;
  const isWaiting = isToday && !isSettled(dose);
  const time = isOffer ? 'Any' : timeAt(dueAt, zone);
  const today = dateAt(now, zone);
  const details = [
    pet.name,
    doseAmountInWords(records, dose),
    isToday && dose.date !== today && `due ${describeDay(dose.date, today)}`,
    !isOffer && timeHere(dueAt, zone, deviceZone),
  ];
  return {
    dose,
    time,
    subject: `${doseHeading(records, dose)}${isOffer ? '' : `, ${time}`}`,
    details: details.filter(Boolean).join(' · '),
    instructions: isSettled(dose) ? null : task.instructions,
    lastGiven: isWaiting && !caution && lastGiven ? describeLastGiven(records, lastGiven, now) : undefined,
    caution: isWaiting && caution ? describeCaution(records, caution, now, now) : undefined,
    ...wordsFor(task),
    isToday,
    isOffer,
    isWaiting,
    isUrgent: isDue(dose, now) && !caution,
    canSnooze: dose.status !== 'missed' && !isOffer && dueAt - now <= SNOOZE_OFFERED_BEFORE,
  };
}
