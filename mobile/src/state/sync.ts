// Brings the local copy up to date with the server.
import {
  Refusal,
  TABLES,
  filterTable,
  syncPageSchema,
  withRecords,
  withoutEntries,
  withoutOldDoses,
  withoutOrphans,
  type Records,
  type SyncPage,
} from '@pet-care/core';
import type { Backend } from './backend';
import { activeUser, type Device } from './device';
import type { QueuedWrite } from './queued-write';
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

function withoutHouseholds(records: Records, ids: string[]): Records {
  if (ids.length === 0) return records;
  const isOfOthers = (row: object): boolean => !('householdId' in row && ids.includes(row.householdId as string));
  return Object.fromEntries(TABLES.map((table) => [table, filterTable<object>(records[table], isOfOthers)])) as Records;
}

function withPages(before: Records, pages: SyncPage[], since: string | undefined, now: number): Records {
  let records = before;
  for (const [index, page] of pages.entries()) {
    // A page with nothing new is empty. Any other has all the households, memberships and entitlements.
    if (page.cursor === (pages[index - 1]?.cursor ?? since)) continue;
    const kept = withoutHouseholds(records, page.restarted);
    records = withRecords({ ...kept, households: {}, memberships: {}, entitlements: {} }, page);
    records = withoutEntries(records, page.deletedEntries);
    records = { ...records, pets: filterTable(records.pets, ({ id }) => !page.deletedPetIds.includes(id)) };
  }
  if (records === before) return before;
  // Only now, because a dose may come a page before its task.
  const hasLostSome =
    pages.some((page) => page.deletedPetIds.length > 0) ||
    [before.households, ...pages.map((page) => page.households)]
      .flatMap(Object.values)
      .some(({ id }) => !(id in records.households));
  return withoutOldDoses(hasLostSome ? withoutOrphans(records) : records, now);
}

/** An expired household's changes are held back, so its pages cover no write. */
const isHeld =
  (householdId: string) =>
  (page: SyncPage): boolean =>
    page.entitlements.some(({ id, status }) => id === householdId && status === 'expired');

export function createSync(device: Device, backend: Backend): Sync {
  const { ports, store } = device;
  /** Writes that are done, and stay saved until the copy that holds them is. */
  let stillSaved: QueuedWrite[] = [];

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
      const { cursor, hasMore: hasOlderToFetch } = pages.at(-1)!;
      const keys = new Set([
        ...pages.flatMap((page) => page.appliedWrites),
        ...covered.map((write) => write.idempotencyKey),
      ]);
      stillSaved = [...stillSaved, ...before.queue.filter((write) => keys.has(write.idempotencyKey))];
      const queue = before.queue.filter((write) => !keys.has(write.idempotencyKey));
      const synced = withPages(before.synced, pages, since, now);
      const records = withQueue(synced, user, queue);
      store.setState({ synced, cursor, syncedAt: now, hasOlderToFetch, queue, records, now, connection: 'live' });

      try {
        const saved = since && !before.hasStorageTrouble ? before.synced : undefined;
        await saveCopy(ports.storage, userId, saved, store.getState());
        await forgetWrites(ports.storage, userId, stillSaved);
        stillSaved = [];
        if (before.hasStorageTrouble) store.setState({ hasStorageTrouble: false });
      } catch {
        store.setState({ hasStorageTrouble: true });
      }
      return true;
    });

  const pull = coalesced(async () => {
    let isBackfilling = false;
    for (let user = activeUser(device); user; user = activeUser(device)) {
      const { cursor: since, queue } = store.getState();
      const pages: SyncPage[] = [];
      // Today is shown as soon as it is whole. The older entries of a first sync go in together afterwards.
      const isEnough = ({ isCurrent, hasMore }: SyncPage): boolean => !hasMore || (isCurrent && !isBackfilling);
      try {
        do pages.push(await fetchPage(pages.at(-1)?.cursor ?? since));
        while (!isEnough(pages.at(-1)!));
      } catch {
        return false;
      }
      const covered = queue.filter(({ accepted, householdId }) => accepted && !pages.some(isHeld(householdId)));
      if (!(await commit(user.id, since, pages, covered))) continue;
      if (!pages.at(-1)!.hasMore) return true;
      isBackfilling = true;
    }
    return false;
  });

  return {
    pull,
    async feed(waitSeconds, signal) {
      // The first sync is the large one, so it is fetched once.
      if (!store.getState().cursor) await pull();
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
