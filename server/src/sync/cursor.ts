// A cursor is opaque to devices. It holds the database's epoch and a position in each household.
import { badInput } from '@pet-care/core';
import { z } from 'zod';

const counter = z
  .int()
  .min(0)
  .max(2 ** 31 - 1);

const cursorSchema = z.object({
  epoch: z.string(),
  /** `reached` is the last change sent. Up to `firstSeen`, old doses are left out. */
  households: z.record(z.string(), z.object({ reached: counter, firstSeen: counter })),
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
