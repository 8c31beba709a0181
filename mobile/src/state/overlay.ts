// Lays queued writes over the synced records, by the same rules that the server will apply.
import { Refusal, decide, withChanges, type Command, type Records, type User } from '@pet-care/core';
import type { QueuedWrite } from './queued-write';

export function withCommand(records: Records, actor: User, command: Command, now: number): Records {
  // A Taken that loses the race is sent again as a second report, so it shows as one from the start.
  const outcome: Command = command.name === 'takeDose' ? { ...command, name: 'reportDose' } : command;
  return withChanges(records, decide({ records, actor, now }, outcome));
}

export function withQueue(synced: Records, actor: User, queue: QueuedWrite[]): Records {
  return queue.reduce((records, { command, madeAt }) => {
    try {
      return withCommand(records, actor, command, madeAt);
    } catch (error) {
      // The server will give its own answer to this write.
      if (error instanceof Refusal) return records;
      throw error;
    }
  }, synced);
}
