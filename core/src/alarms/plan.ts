// The alarms that should exist on a device, with their words.
import { cautionFor, indexGivings, lastGiven, type GivingIndex } from '../doses/givings';
import { describeCaution, describeLastGiven, doseAmountInWords, doseHeading } from '../doses/wording';
import { isShared, zoneOf, type Records } from '../records/records';
import { isMedicine } from '../records/task';
import { DAY, MINUTE } from '../time/calendar';
import { describeDay, describeMoment, listInWords } from '../time/wording';
import { dateAt, timeAt } from '../time/zones';
import { selectRings, type Selection, type Slot } from './budget';
import { ringingDoses, type RingingDose } from './rings';

export const LOCK_SCREEN_SNOOZE_MINUTES = 10;
const COVER_NOTICE_LEAD = 30 * MINUTE;
const MOST_NAMED_DOSES = 8;

export interface Alarm {
  id: string;
  at: number;
  title: string;
  body: string;
  doseIds: string[];
  /** Which buttons it has. One for several doses has no Taken. */
  buttons: 'medicine' | 'chore' | 'several' | 'none';
  /** Somebody else may have given the dose, so it also offers Check. */
  isShared: boolean;
  isPersistent: boolean;
}

export interface AlarmRequest {
  records: Records;
  now: number;
  /** How many alarms the platform can hold. */
  budget: number;
  /** When this device last heard from the server. */
  knownAt: number | null;
  deviceZone: string;
}

/** An alert can't know that nobody gave the dose. It says what this phone knew, and when. */
function whatWasKnown({ knownAt, deviceZone }: AlarmRequest, at: number): string {
  if (knownAt === null) return 'Not recorded on this phone. Check with the others.';
  const when =
    at - knownAt < DAY
      ? describeMoment(knownAt, deviceZone, at)
      : `(${describeDay(dateAt(knownAt, deviceZone), dateAt(at, deviceZone))})`;
  return `Not recorded when this phone last checked ${when}.`;
}

function linesForOne(
  { records, deviceZone }: AlarmRequest,
  index: GivingIndex,
  ringing: RingingDose,
  at: number,
): (string | null | undefined)[] {
  const { dose, task, dueAt } = ringing;
  const homeTime = timeAt(dueAt, zoneOf(records, dose.householdId));
  const timeHere = timeAt(dueAt, deviceZone);
  const due = `Due at ${homeTime}${timeHere === homeTime ? '' : ` (${timeHere} here)`}`;
  const caution = cautionFor(records, index, task, dose, at);
  const last = lastGiven(index, task, dose);
  // Further ahead, other doses will have come between, and "last given" would mislead.
  const isRecent = last && at - Date.parse(last.givenAt) < DAY;
  return [
    caution && describeCaution(records, caution, at, at),
    [due, doseAmountInWords(records, dose)].filter(Boolean).join(' · '),
    task.instructions?.slice(0, 300),
    !caution && isRecent ? `${describeLastGiven(records, last, at)}.` : null,
  ];
}

function linesForSeveral({ records, now }: AlarmRequest, index: GivingIndex, { doses, at }: Slot): string[] {
  const names = doses.slice(0, MOST_NAMED_DOSES).map(({ dose, task }) => {
    // This alert has no Taken and opens Today, which warns too, so only the next day's are worked out.
    const caution = at - now < DAY && cautionFor(records, index, task, dose, at);
    return (
      doseHeading(records, dose) +
      (caution ? ` (${describeLastGiven(records, caution.givings[0], at).replace('Last', 'too soon: last')})` : '')
    );
  });
  const unnamed = doses.length - names.length;
  return [`${listInWords(unnamed > 0 ? [...names, `${unnamed} more`] : names)}.`];
}

function lastNagLine({ records }: AlarmRequest, { doses, at, isNag }: Slot, { lastNagAt }: Selection): string | null {
  const ending = isNag ? doses.filter((dose) => lastNagAt.get(dose) === at) : [];
  if (ending.length === 0) return null;
  if (ending.length === doses.length) return 'This is the last reminder.';
  return `Last reminder for ${listInWords(ending.slice(0, MOST_NAMED_DOSES).map(({ dose }) => doseHeading(records, dose)))}.`;
}

function coverNotice({ alertAt = 0 }: RingingDose, now: number): Alarm[] {
  const at = [alertAt - COVER_NOTICE_LEAD, alertAt - MINUTE].find((candidate) => candidate > now);
  if (!at) return [];
  const title = 'Open the app to keep reminders coming';
  const body = 'This phone holds only so many reminders. Opening the app sets the next ones.';
  return [{ id: 'cover', at, title, body, doseIds: [], buttons: 'none', isShared: false, isPersistent: true }];
}

export function planAlarms(request: AlarmRequest): Alarm[] {
  const { records, now, budget } = request;
  const selection = selectRings(ringingDoses(records, now), now, budget - 1);
  const index = indexGivings(records);
  const sharedHouseholds = Object.keys(records.households).filter((id) => isShared(records, id));

  const alarms = selection.slots.map((slot): Alarm => {
    const { id, at, doses, isNag } = slot;
    const only = doses.length === 1 ? doses[0] : undefined;
    const shared = doses.some(({ task }) => sharedHouseholds.includes(task.householdId));
    const heading = only ? doseHeading(records, only.dose) : `${doses.length} care tasks`;
    const lines = [
      ...(only ? linesForOne(request, index, only, at) : linesForSeveral(request, index, slot)),
      shared && whatWasKnown(request, at),
      lastNagLine(request, slot, selection),
    ];
    return {
      id,
      at,
      title: isNag ? `Reminder · ${heading}` : heading,
      body: lines.filter(Boolean).join('\n'),
      doseIds: doses.map(({ dose }) => dose.id),
      buttons: !only ? 'several' : isMedicine(only.task) ? 'medicine' : 'chore',
      isShared: shared,
      isPersistent: doses.some(({ task }) => task.persistent),
    };
  });
  const notice = selection.firstUncovered ? coverNotice(selection.firstUncovered, now) : [];
  return [...alarms, ...notice].sort((a, b) => a.at - b.at);
}
