// A cursor is opaque to devices. It holds the database's epoch and a position in each household.
import { hash } from 'node:crypto';
import { badInput, entitlementAt } from '@pet-care/core';
import { z } from 'zod';
import type { Counter } from '../households/store';

const counter = z
  .int()
  .min(0)
  .max(2 ** 31 - 1);

const cursorSchema = z.object({
  epoch: z.string(),
  households: z.record(
    z.string(),
    z.object({
      /** The last change sent. */
      reached: counter,
      /** The counter when the device first synced. Doses and entries up to here are sent apart from the rest. */
      firstSeen: counter,
      /** While those doses are being sent: the last task whose doses were, or nothing before the first. */
      lastTask: z.literal('').or(z.guid()).optional(),
      /** The last change whose old entries were sent. */
      backfilled: counter.default(0),
    }),
  ),
});
export type Cursor = z.output<typeof cursorSchema>;
export type Position = Cursor['households'][string];

/** Ends the cursor of a device that has everything. While it is still the same, nothing is new. */
export function sealOf(epoch: string, counters: Counter[], now: number): string {
  const states = counters.map((each) => `${each.id} ${each.change} ${Object.values(entitlementAt(each, now))}`);
  return `.${hash('sha256', `${epoch} ${states.sort()}`, 'base64url').slice(0, 22)}`;
}

export const writeCursor = (cursor: Cursor, seal = ''): string =>
  Buffer.from(JSON.stringify(cursor)).toString('base64url') + seal;

export function readCursor(since: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(since.split('.')[0]!, 'base64url').toString()));
  } catch {
    throw badInput('since', 'This is not a cursor from /sync. Leave it out to start over.');
  }
}
