import type { Command } from '@pet-care/core';

export interface QueuedWrite {
  id: string;
  order: number;
  idempotencyKey: string;
  householdId: string;
  madeAt: number;
  label: string;
  command: Command;
  /** The server has it, and the local copy doesn't yet. Not saved: after a restart it is sent again, harmlessly. */
  accepted?: boolean;
  /** Why the server turned it down for good. */
  refusal?: string;
}
