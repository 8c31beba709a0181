// An owner's trial or subscription, which covers their households.
import { z } from 'zod';
import { Refusal } from '../refusal';
import { toIso } from '../time/calendar';

export const entitlementSchema = z.object({
  status: z.enum(['trial', 'active', 'expired']),
  trialEndsAt: z.string(),
  expiresAt: z.string().nullable(),
});
export type Entitlement = z.output<typeof entitlementSchema>;

/** As `/sync` sends it, under the household's id. */
export const householdEntitlementSchema = entitlementSchema.extend({ id: z.string() });

export function entitlementAt({ trialEndsAt, expiresAt }: Omit<Entitlement, 'status'>, now: number): Entitlement {
  const isAhead = (end: string | null): boolean => end !== null && end > toIso(now);
  return { status: isAhead(expiresAt) ? 'active' : isAhead(trialEndsAt) ? 'trial' : 'expired', trialEndsAt, expiresAt };
}

/** Whichever of the two lasts longer. */
export function coverEnd({ trialEndsAt, expiresAt }: Entitlement): { noun: 'trial' | 'subscription'; at: string } {
  return expiresAt && expiresAt > trialEndsAt
    ? { noun: 'subscription', at: expiresAt }
    : { noun: 'trial', at: trialEndsAt };
}

export const subscriptionNeeded = (): Refusal =>
  new Refusal(402, 'subscription_needed', "This household's trial or subscription has ended. Its owner can renew it.");
