// The local PushService. It records its calls, and delivers a remote event when told to.
import type { ChangeFeed, PushService, RemoteEvent } from '@/state/ports';

export interface LocalPush extends PushService {
  calls: { name: 'register' | 'unregister' | 'cancelNags'; eventId?: string }[];
  /** Delivers the event or, with none, whatever the backend has now. */
  fire(event?: RemoteEvent): Promise<void>;
}

export function createLocalPush(): LocalPush {
  const calls: LocalPush['calls'] = [];
  let handler: ((event: RemoteEvent) => Promise<void>) | undefined;
  let feed: ChangeFeed | undefined;

  return {
    calls,
    register(given) {
      feed = given;
      calls.push({ name: 'register' });
    },
    unregister() {
      feed = undefined;
      calls.push({ name: 'unregister' });
    },
    onRemoteEvent: (given) => void (handler = given),
    cancelNags: async (eventId) => void calls.push({ name: 'cancelNags', eventId }),
    async fire(event) {
      const delivered = event ?? (await feed?.(0, new AbortController().signal));
      if (delivered) await handler?.(delivered);
    },
  };
}
