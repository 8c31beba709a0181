// The saved queue of writes, replayed in order within each household.
import { COMMANDS, Refusal, doseHeading, parseInput, type Command, type User } from '@pet-care/core';
import { z } from 'zod';
import type { Backend } from './backend';
import { activeUser, tell, type Device } from './device';
import type { QueuedWrite } from './queued-write';
import { withCommand, withQueue } from './overlay';
import { forgetWrites, saveWrite } from './saved-data';
import { coalesced } from './turns';
import { describeWrite } from './write-label';

/** Trying again can't change these answers. Any other failure leaves the write waiting. */
const FINAL_STATUSES = [400, 403, 404, 409, 413];

const recordReply = z.object({ id: z.string() });

export interface Queue {
  /** Resolves once the write is saved on the device. Rejects with a Refusal if it breaks a rule. */
  submit(build: () => Command): Promise<void>;
  flush(): Promise<void>;
  discardRefused(id: string): Promise<void>;
}

export function createQueue(device: Device, backend: Backend): Queue {
  const { ports, store } = device;

  const submit: Queue['submit'] = (build) =>
    device.inTurn(async () => {
      const user = activeUser(device);
      if (!user) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
      const built = build();
      const command = { ...built, body: parseInput(COMMANDS[built.name].input, built.body) } as Command;
      const { records: before, queue } = store.getState();
      const now = ports.now();
      const records = withCommand(before, user, command, now);
      const write: QueuedWrite = {
        ...(describeWrite(records, command) ?? describeWrite(before, command))!,
        id: ports.newId(),
        idempotencyKey: ports.newId(),
        order: (queue.at(-1)?.order ?? 0) + 1,
        madeAt: now,
        command,
      };
      await saveWrite(ports.storage, user.id, write).catch(() => {
        throw new Error("This device couldn't save that, so nothing was recorded. Free some storage and try again.");
      });
      store.setState({ queue: [...store.getState().queue, write], records, now });
    });

  function setQueue(user: User, queue: QueuedWrite[]): void {
    store.setState({ queue, records: withQueue(store.getState().synced, user, queue), now: ports.now() });
  }

  /** Somebody else settled the dose first. */
  async function yieldDose(user: User, write: QueuedWrite, refusal: Refusal): Promise<void> {
    const { queue, records } = store.getState();
    const { command } = write;
    const actionId = 'actionId' in command.body ? command.body.actionId : undefined;
    const undos = queue.filter(
      ({ command: later }) => later.name === 'undoDoseAction' && later.body.actionId === actionId,
    );
    const wasTakenBack = command.name !== 'settleReport' && undos.length > 0;

    if (command.name === 'takeDose' && !wasTakenBack) {
      const report: QueuedWrite = {
        ...write,
        idempotencyKey: ports.newId(),
        command: { ...command, name: 'reportDose' },
      };
      await saveWrite(ports.storage, user.id, report);
      setQueue(
        user,
        queue.map((queued) => (queued === write ? report : queued)),
      );
    } else {
      const dropped = wasTakenBack ? [write, ...undos] : [write];
      await forgetWrites(ports.storage, user.id, dropped);
      // Until the next sync brings the winning action, the dose must not look open again.
      store.setState({ queue: queue.filter((queued) => !dropped.includes(queued)) });
    }
    const dose = records.doseEvents[command.id];
    if (wasTakenBack) return;
    await tell(device, {
      id: `answer:${command.id}`,
      title: refusal.message,
      body: dose ? doseHeading(records, dose) : write.label,
    });
  }

  async function refuse(user: User, write: QueuedWrite, refusal: Refusal): Promise<void> {
    const refused = { ...write, refusal: refusal.message };
    await saveWrite(ports.storage, user.id, refused);
    store.setState({ refused: [...store.getState().refused, refused] });
    setQueue(
      user,
      store.getState().queue.filter((queued) => queued !== write),
    );
    await tell(device, { id: `refused:${write.id}`, title: `Not saved: ${write.label}`, body: refusal.message });
  }

  /** Resolves to false if the write is still waiting. */
  async function send(user: User, write: QueuedWrite): Promise<boolean> {
    const { name, id, body } = write.command;
    const { method, path } = COMMANDS[name];
    const request = {
      method,
      path: path.replace(':id', id),
      body,
      headers: { 'idempotency-key': write.idempotencyKey },
    };
    let refusal: Refusal | undefined;
    try {
      await backend.call(request, recordReply);
    } catch (error) {
      if (!(error instanceof Refusal && FINAL_STATUSES.includes(error.status))) return false;
      refusal = error;
    }
    await device.inTurn(async () => {
      const { queue } = store.getState();
      if (activeUser(device)?.id !== user.id || !queue.includes(write)) return;
      if (refusal) return (refusal.code.startsWith('already_') ? yieldDose : refuse)(user, write, refusal);
      store.setState({ queue: queue.map((queued) => (queued === write ? { ...write, accepted: true } : queued)) });
    });
    return true;
  }

  async function flushHousehold(householdId: string): Promise<void> {
    for (;;) {
      const user = activeUser(device);
      const next = store.getState().queue.find((write) => write.householdId === householdId && !write.accepted);
      if (!user || !next || !(await send(user, next))) return;
    }
  }

  const flush = coalesced(async () => {
    const householdIds = new Set(store.getState().queue.map((write) => write.householdId));
    const results = await Promise.allSettled([...householdIds].map(flushHousehold));
    if (results.some(({ status }) => status === 'rejected')) store.setState({ hasStorageTrouble: true });
  });

  const discardRefused: Queue['discardRefused'] = (id) =>
    device.inTurn(async () => {
      const { user, refused } = store.getState();
      await forgetWrites(
        ports.storage,
        user!.id,
        refused.filter((write) => write.id === id),
      );
      store.setState({ refused: refused.filter((write) => write.id !== id) });
    });

  return { submit, flush, discardRefused };
}
