// Brings the local copy up to date with the server.
import {
  Refusal,
  filterTable,
  syncPageSchema,
  withRecords,
  withoutOldDoses,
  withoutOrphans,
  type Records,
  type SyncPage,
} from '@pet-care/core';
import type { Backend } from './backend';
import { activeUser, type Device, type QueuedWrite } from './device';
import { withQueue } from './overlay';
import type { ChangeFeed, RemoteEvent } from './ports';
import { forgetWrites, saveCopy } from './saved-data';
import { coalesced } from './turns';

const ANSWER_TIMEOUT = 10_000;

export interface Sync {
  /** Resolves to whether the device is now up to date. */
  pull(): Promise<boolean>;
  feed: ChangeFeed;
  receive(event: RemoteEvent): Promise<void>;
}

function withPages(before: Records, pages: SyncPage[], now: number): Records {
  let records = before;
  for (const page of pages) {
    if (page.restarted.length > 0) {
      const keep = ({ householdId }: { householdId: string }): boolean => !page.restarted.includes(householdId);
      const { pets, medications, tasks, doseEvents } = records;
      records = {
        ...records,
        pets: filterTable(pets, keep),
        medications: filterTable(medications, keep),
        tasks: filterTable(tasks, keep),
        doseEvents: filterTable(doseEvents, keep),
      };
    }
    // Every page has all the households and memberships.
    records = withRecords({ ...records, households: {}, memberships: {} }, page);
    records = { ...records, pets: filterTable(records.pets, ({ id }) => !page.deletedPetIds.includes(id)) };
  }
  return withoutOldDoses(withoutOrphans(records), now);
}

export function createSync(device: Device, backend: Backend): Sync {
  const { ports, store } = device;

  async function fetchPage(since: string | undefined, waitSeconds = 0, signal?: AbortSignal): Promise<SyncPage> {
    const path = `/sync?wait=${waitSeconds}${since ? `&since=${since}` : ''}`;
    try {
      return await backend.call(
        { method: 'GET', path, signal, timeout: waitSeconds * 1000 + ANSWER_TIMEOUT },
        syncPageSchema,
      );
    } catch (error) {
      if (since && error instanceof Refusal && error.status === 400) return fetchPage(undefined, 0, signal);
      // A held request may be cut by a proxy while plain ones get through.
      if (waitSeconds === 0 && !signal?.aborted) store.setState({ connection: 'offline' });
      throw error;
    }
  }

  /** Pages go in together, with the writes that they cover coming out, so the screen never shows a state between. */
  const commit = (
    userId: string,
    since: string | undefined,
    pages: SyncPage[],
    covered: QueuedWrite[],
  ): Promise<boolean> =>
    device.inTurn(async () => {
      const user = activeUser(device);
      const before = store.getState();
      if (user?.id !== userId || before.cursor !== since) return false;

      const now = ports.now();
      const { cursor } = pages.at(-1)!;
      const keys = new Set([
        ...pages.flatMap((page) => page.appliedWrites),
        ...covered.map((write) => write.idempotencyKey),
      ]);
      const done = before.queue.filter((write) => keys.has(write.idempotencyKey));
      const queue = before.queue.filter((write) => !keys.has(write.idempotencyKey));
      const synced = cursor === since ? before.synced : withPages(before.synced, pages, now);
      const records = withQueue(synced, user, queue);
      store.setState({ synced, cursor, syncedAt: now, queue, records, now, connection: 'live' });

      try {
        const saved = since && !before.hasStorageTrouble ? before.synced : undefined;
        await saveCopy(ports.storage, userId, saved, store.getState());
        await forgetWrites(ports.storage, userId, done);
        if (before.hasStorageTrouble) store.setState({ hasStorageTrouble: false });
      } catch {
        store.setState({ hasStorageTrouble: true });
      }
      return true;
    });

  const pull = coalesced(async () => {
    for (let user = activeUser(device); user; user = activeUser(device)) {
      const { cursor: since, queue } = store.getState();
      const pages: SyncPage[] = [];
      try {
        do pages.push(await fetchPage(pages.at(-1)?.cursor ?? since));
        while (pages.at(-1)!.hasMore);
      } catch {
        return false;
      }
      if (
        await commit(
          user.id,
          since,
          pages,
          queue.filter((write) => write.accepted),
        )
      )
        return true;
    }
    return false;
  });

  return {
    pull,
    async feed(waitSeconds, signal) {
      const since = store.getState().cursor;
      return { since, page: await fetchPage(since, waitSeconds, signal) };
    },
    async receive({ since, page }) {
      const user = activeUser(device);
      // Without a cursor, nothing shows whose page this is.
      if (page.hasMore || !since) await pull();
      else if (user) await commit(user.id, since, [page], []);
    },
  };
}
