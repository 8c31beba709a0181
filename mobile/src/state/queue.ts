// The saved queue of writes, replayed in order within each household.
import { COMMANDS, Refusal, doseHeading, parseInput, type Command, type User } from '@pet-care/core';
import { z } from 'zod';
import { isFinal, type Backend } from './backend';
import { activeUser, tell, type Device, type UserData } from './device';
import type { QueuedWrite } from './queued-write';
import { withCommand, withQueue } from './overlay';
import { forgetWrites, saveWrite } from './saved-data';
import { coalesced } from './turns';
import { createUploads, withPhotoApart } from './files-upload';
import { describeWrite } from './write-label';

const recordReply = z.object({ id: z.string() });

/** Refused writes count too, since they are read back in this order. */
const nextOrder = ({ queue, refused }: UserData): number =>
  Math.max(queue.at(-1)?.order ?? 0, ...refused.map(({ order }) => order)) + 1;

export interface Queue {
  /** Resolves once the write is saved on the device. Rejects with a Refusal if it breaks a rule. */
  submit(build: () => Command): Promise<void>;
  /** Sends what can go now. Uploads are started, and never waited for. */
  flush(): Promise<void>;
  /** Queues a refused write again, with the later ones to the same record. */
  retryRefused(id: string): Promise<void>;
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
      const { records: before } = store.getState();
      const now = ports.now();
      const records = withCommand(before, user, command, now);
      const writes = withPhotoApart(command).map((part, index): QueuedWrite => ({
        ...(describeWrite(records, part) ?? describeWrite(before, part))!,
        id: ports.newId(),
        idempotencyKey: ports.newId(),
        order: nextOrder(store.getState()) + index,
        madeAt: now,
        command: part,
      }));
      try {
        for (const write of writes) await saveWrite(ports.storage, user.id, write);
      } catch {
        await forgetWrites(ports.storage, user.id, writes).catch(() => undefined);
        throw new Error("This device couldn't save that, so nothing was recorded. Free some storage and try again.");
      }
      store.setState({ queue: [...store.getState().queue, ...writes], records, now });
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

  const isQueued = (user: User, write: QueuedWrite): boolean =>
    activeUser(device)?.id === user.id && store.getState().queue.includes(write);

  const uploads = createUploads(device, backend, async (user, write, refusal) => {
    await device.inTurn(async () => refusal && isQueued(user, write) && refuse(user, write, refusal));
    void flush();
  });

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
      if (!isFinal(error)) return false;
      refusal = error;
    }
    await device.inTurn(async () => {
      const { queue } = store.getState();
      if (!isQueued(user, write)) return;
      if (refusal) return (refusal.code.startsWith('already_') ? yieldDose : refuse)(user, write, refusal);
      store.setState({ queue: queue.map((queued) => (queued === write ? { ...write, accepted: true } : queued)) });
    });
    return true;
  }

  async function flushHousehold(householdId: string): Promise<void> {
    for (;;) {
      const user = activeUser(device);
      const next = uploads.nextReadyWrite(householdId);
      if (!user || !next || !(await send(user, next))) return;
    }
  }

  const flush: Queue['flush'] = coalesced(async () => {
    const householdIds = new Set(store.getState().queue.map((write) => write.householdId));
    const results = await Promise.allSettled([...householdIds].map(flushHousehold));
    if (results.some(({ status }) => status === 'rejected')) store.setState({ hasStorageTrouble: true });
    // Last, so that a household made offline exists before its files arrive.
    uploads.send().catch(() => store.setState({ hasStorageTrouble: true }));
  });

  const retryRefused: Queue['retryRefused'] = (id) =>
    device.inTurn(async () => {
      const { user, queue, refused } = store.getState();
      const first = refused.findIndex((write) => write.id === id);
      const chosen = refused.filter(
        ({ command }, index) => index >= first && command.id === refused[first]?.command.id,
      );
      const writes = chosen.map((write, index) => ({
        ...write,
        refusal: undefined,
        order: nextOrder(store.getState()) + index,
      }));
      for (const write of writes) await saveWrite(ports.storage, user!.id, write);
      setQueue(user!, [...queue, ...writes]);
      store.setState({ refused: refused.filter((write) => !chosen.includes(write)) });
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

  return { submit, flush, retryRefused, discardRefused };
}
