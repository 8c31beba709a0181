// A cursor is opaque to devices. It holds the database's epoch and a position in each household.
import { badInput } from '@pet-care/core';
import { z } from 'zod';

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
      /** Up to here, old doses are left out, and old entries follow after everything else. */
      firstSeen: counter,
      /** The last change whose old entries were sent. */
      backfilled: counter.default(0),
      /** While the household is expired, its counter. It makes a change of members a change of cursor. */
      heldAt: counter.optional(),
    }),
  ),
});
export type Cursor = z.output<typeof cursorSchema>;
export type Position = Cursor['households'][string];

export const writeCursor = (cursor: Cursor): string => Buffer.from(JSON.stringify(cursor)).toString('base64url');

export function readCursor(since: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(since, 'base64url').toString()));
  } catch {
    throw badInput('since', 'This is not a cursor from /sync. Leave it out to start over.');
  }
}
