// The real PushService. There is no vendor: our own backend holds a request open until something changes.
import { LONGEST_WAIT_SECONDS } from '@pet-care/core';
import type { AlarmSystem, ChangeFeed, PushService, RemoteEvent } from '@/state/ports';

const POLL_INTERVAL = 3000;

function pause(length: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const finish = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, signal.aborted ? 0 : length);
    signal.addEventListener('abort', finish);
  });
}

export function createBackendPush(alarms: AlarmSystem): PushService {
  let handler: ((event: RemoteEvent) => Promise<void>) | undefined;
  let listening: AbortController | undefined;

  /** Holds while holding works, and polls while it doesn't. */
  async function listen(feed: ChangeFeed, signal: AbortSignal): Promise<void> {
    let isHolding = true;
    while (!signal.aborted) {
      const startedAt = Date.now();
      const event: RemoteEvent | undefined = await feed(isHolding ? LONGEST_WAIT_SECONDS : 0, signal).catch(
        () => undefined,
      );
      if (event && !signal.aborted) await handler?.(event);
      // A failure, or a hold that came back empty too early, waits out the interval.
      const mustWait = !event || (isHolding && event.page.cursor === event.since);
      if (mustWait) await pause(Math.min(POLL_INTERVAL, startedAt + POLL_INTERVAL - Date.now()), signal);
      isHolding = !!event;
    }
  }

  return {
    register(feed) {
      listening?.abort();
      listening = new AbortController();
      void listen(feed, listening.signal);
    },
    unregister: () => listening?.abort(),
    onRemoteEvent: (given) => void (handler = given),
    async cancelNags(eventId) {
      const held = [...(await alarms.scheduled()), ...(await alarms.displayed())];
      const own = held.filter(({ doseIds }) => doseIds.length === 1 && doseIds[0] === eventId);
      if (own.length > 0) await alarms.remove(own.map(({ id }) => id));
    },
  };
}
