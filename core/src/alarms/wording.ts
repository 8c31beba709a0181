// What the alarms for doses say.
import { cautionFor, lastGiven } from '../doses/givings';
import { describeCaution, describeLastGiven, doseAmountInWords, doseHeading } from '../doses/wording';
import { isExpired, isShared, zoneOf, type Records } from '../records/records';
import { wordsFor } from '../records/task';
import { remembered } from '../remembered';
import { DAY, HOUR } from '../time/calendar';
import { describeMoment, listInWords, timeInBothZones } from '../time/wording';
import type { Alarm } from './alarm';
import type { Selection, Slot } from './budget';
import type { RingingDose } from './rings';

const MOST_NAMED_DOSES = 8;
const LONGEST_EXCERPT = 300;

export const NOT_BEING_SHARED = "Doses aren't being shared, because the trial or subscription has ended.";

export interface Knowledge {
  records: Records;
  now: number;
  /** When this device last heard from the server. */
  knownAt: number | null;
  deviceZone: string;
}

/** Instructions that are cut short must show it. */
export function excerpt(text: string | null): string | null {
  if (!text || text.length <= LONGEST_EXCERPT) return text;
  return `${text.slice(0, LONGEST_EXCERPT).replace(/[\uD800-\uDBFF]$/, '')}… (more in the app)`;
}

const sharedHouseholds = remembered((records: Records): string[] =>
  Object.keys(records.households).filter((id) => isShared(records, id)),
);

/** An alert can't know that nobody gave the dose. It says what this phone knew, and when. */
function whatWasKnown({ records, knownAt, deviceZone }: Knowledge, slot: Slot, shared: boolean): string | null {
  const { at, doses } = slot;
  // An expired household's sync brings nobody else's doses, however recent it is.
  if (doses.some(({ task }) => isExpired(records, task.householdId))) {
    return shared ? `${NOT_BEING_SHARED} Check with the others.` : NOT_BEING_SHARED;
  }
  if (!shared) return null;
  if (knownAt === null) return 'Not recorded on this phone. Check with the others.';
  // An exact time in distant alerts would have every sync rewrite them all.
  const age = at - knownAt;
  const when =
    age <= 2 * HOUR ? ` ${describeMoment(knownAt, deviceZone, at)}` : `, over ${age > DAY ? 'a day' : '2 h'} ago`;
  return `Not recorded when this phone last checked${when}.`;
}

function linesForOne(
  { records, now, deviceZone }: Knowledge,
  { dose, task, dueAt }: RingingDose,
  at: number,
): unknown[] {
  const due = `Due at ${timeInBothZones(dueAt, zoneOf(records, dose.householdId), deviceZone)}`;
  const caution = cautionFor(records, task, dose, at);
  const last = at - now < DAY && lastGiven(records, task, dose);
  // Further ahead, other doses will have come between, and "last given" would mislead.
  const isRecent = last && at - Date.parse(last.givenAt) < DAY;
  return [
    caution && describeCaution(records, caution, at, at),
    [due, doseAmountInWords(records, dose)].filter(Boolean).join(' · '),
    excerpt(task.instructions),
    !caution && isRecent && `${describeLastGiven(records, last, at)}.`,
  ];
}

function linesForSeveral({ records, now }: Knowledge, { doses, at }: Slot): string[] {
  const names = doses.slice(0, MOST_NAMED_DOSES).map(({ dose, task }) => {
    // This alert has no Taken and opens Today, which warns too, so only the next day's are worked out.
    const caution = at - now < DAY && cautionFor(records, task, dose, at);
    return (
      doseHeading(records, dose) +
      (caution ? ` (${describeLastGiven(records, caution.givings[0], at).replace('Last', 'too soon: last')})` : '')
    );
  });
  const unnamed = doses.length - names.length;
  return [`${listInWords(unnamed > 0 ? [...names, `${unnamed} more`] : names)}.`];
}

function lastNagLine(records: Records, { doses, at, isNag }: Slot, { lastNagAt }: Selection): string | null {
  const ending = isNag ? doses.filter((dose) => lastNagAt.get(dose) === at) : [];
  if (ending.length === 0) return null;
  if (ending.length === doses.length) return 'This is the last reminder.';
  return `Last reminder for ${listInWords(ending.slice(0, MOST_NAMED_DOSES).map(({ dose }) => doseHeading(records, dose)))}.`;
}

export function doseAlarm(knowledge: Knowledge, slot: Slot, selection: Selection): Alarm {
  const { records } = knowledge;
  const { id, at, doses, isNag } = slot;
  const only = doses.length === 1 ? doses[0] : undefined;
  const shared = doses.some(({ task }) => sharedHouseholds(records).includes(task.householdId));
  const heading = only ? doseHeading(records, only.dose) : `${doses.length} care tasks`;
  const lines = [
    ...(only ? linesForOne(knowledge, only, at) : linesForSeveral(knowledge, slot)),
    whatWasKnown(knowledge, slot, shared),
    lastNagLine(records, slot, selection),
  ];
  return {
    id,
    kind: isNag ? 'nag' : 'alert',
    at,
    title: isNag ? `Reminder · ${heading}` : heading,
    body: lines.filter(Boolean).join('\n'),
    doseIds: doses.map(({ dose }) => dose.id),
    buttons: !only ? 'several' : wordsFor(only.task).button === 'Done' ? 'chore' : 'medicine',
    isShared: shared,
    isPersistent: doses.some(({ task, setting }) => task.persistent || setting.nag),
    sound: doses.find(({ setting }) => setting.sound !== 'default')?.setting.sound ?? 'default',
  };
}
