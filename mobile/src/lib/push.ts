// The real PushService. There is no vendor: our own backend holds a request open until something changes.
import { LONGEST_WAIT_SECONDS, MINUTE } from '@pet-care/core';
import type { AlarmSystem, ChangeFeed, Listening, PushService, RemoteEvent } from '@/state/ports';

const POLL_INTERVAL = 3000;
/** With nobody looking, failures double the wait, to spare the battery. */
const LONGEST_BACK_OFF: Record<Listening, number> = { 'in front': POLL_INTERVAL, 'in background': 5 * MINUTE };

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
  let listener: AbortController | undefined;

  /** Holds while holding works, and polls while it doesn't. */
  async function listen(feed: ChangeFeed, listening: Listening, signal: AbortSignal): Promise<void> {
    let failures = 0;
    while (!signal.aborted) {
      const isHolding = failures === 0;
      const startedAt = Date.now();
      const event: RemoteEvent | undefined = await feed(isHolding ? LONGEST_WAIT_SECONDS : 0, signal).catch(
        () => undefined,
      );
      if (event && !signal.aborted) await handler?.(event);
      // A failure, or a hold that came back empty too early, waits out the interval.
      const mustWait = !event || (isHolding && event.page.cursor === event.since);
      const interval = event ? POLL_INTERVAL : Math.min(POLL_INTERVAL * 2 ** failures, LONGEST_BACK_OFF[listening]);
      if (mustWait) await pause(Math.min(interval, startedAt + interval - Date.now()), signal);
      failures = event ? 0 : failures + 1;
    }
  }

  return {
    register(feed, listening) {
      listener?.abort();
      listener = new AbortController();
      void listen(feed, listening, listener.signal);
    },
    unregister: () => listener?.abort(),
    onRemoteEvent: (given) => void (handler = given),
    async cancelNags(eventId) {
      const held = [...(await alarms.scheduled()), ...(await alarms.displayed())];
      const own = held.filter(({ doseIds }) => doseIds.length === 1 && doseIds[0] === eventId);
      if (own.length > 0) await alarms.remove(own.map(({ id }) => id));
    },
  };
}
