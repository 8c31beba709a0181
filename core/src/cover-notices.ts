// Tells a household's members that its owner's trial or subscription is about to end, or has ended.
import { coverEnd } from './records/entitlement';
import { isShared, nameOf, type Records } from './records/records';
import { HOUR } from './time/calendar';
import { describeMoment } from './time/wording';

const WARNING_TIME = 48 * HOUR;

export interface CoverNotice {
  kind: 'cover_ending' | 'cover_ended';
  id: string;
  title: string;
  body: string;
  householdId: string;
}

export function coverNotices(records: Records, userId: string, now: number): CoverNotice[] {
  return Object.values(records.households).flatMap(({ id: householdId, name, ownerId, timeZone }): CoverNotice[] => {
    const entitlement = records.entitlements[householdId];
    if (!entitlement) return [];
    const { noun, at } = coverEnd(entitlement);
    const renewal = ownerId === userId ? '' : ` ${nameOf(records, householdId, ownerId)} can renew it.`;
    const hasOthers = isShared(records, householdId);

    if (entitlement.status === 'expired') {
      const title = hasOthers ? "Doses aren't being shared" : "Doses aren't being synced";
      const advice = hasOthers ? 'Check with the others before you give a dose.' : 'Reminders go on.';
      // A device that signed in after the end has been sent nothing.
      const effect = Object.values(records.pets).some((pet) => pet.householdId === householdId)
        ? `${advice} What you record is sent after renewal.`
        : 'Its pets and reminders reach this device only after renewal.';
      const body = `The ${noun} for ${name} has ended.${renewal} ${effect}`;
      return [{ kind: 'cover_ended', id: `ended:${householdId}:${at}`, title, body, householdId }];
    }
    const left = Date.parse(at) - now;
    if (left <= 0 || left > WARNING_TIME) return [];
    const title = `The ${noun} ends ${describeMoment(at, timeZone, now)}`;
    const body = `After that, doses in ${name} aren't ${hasOthers ? 'shared' : 'synced'}. Reminders go on.${renewal}`;
    return [{ kind: 'cover_ending', id: `ending:${householdId}:${at}`, title, body, householdId }];
  });
}
