// Follows the device's state: listens to the server while it can, and plans again when the alarms may be out of date.
import { MINUTE, affectsAlarms } from '@pet-care/core';
import type { AlarmKeeper } from './alarm-keeper';
import type { Device, DeviceState } from './device';
import type { ChangeFeed, Listening } from './ports';

/** Long enough for the screen to draw a change before the alarms are planned again. */
const MATCH_DELAY = 50;
/** While nothing changes, the plan still moves on with the clock. */
const IDLE_MATCH_INTERVAL = 5 * MINUTE;

function listeningOf({ phase, user, needsSignIn, isOpen, isStayingConnected }: DeviceState): Listening | undefined {
  if (phase !== 'ready' || !user || needsSignIn) return undefined;
  return isOpen ? 'in front' : isStayingConnected ? 'in background' : undefined;
}

const periodOf = ({ syncedAt }: DeviceState): number => Math.floor((syncedAt ?? 0) / IDLE_MATCH_INTERVAL);

const needsMatch = (state: DeviceState, before: DeviceState): boolean =>
  affectsAlarms(before.records, state.records) ||
  periodOf(state) !== periodOf(before) ||
  state.needsSignIn !== before.needsSignIn;

export function watchDevice({ ports, store }: Device, feed: ChangeFeed, { match, silenceSettled }: AlarmKeeper): void {
  let matchTimer: ReturnType<typeof setTimeout> | undefined;
  store.subscribe((state, before) => {
    const [listening, was] = [listeningOf(state), listeningOf(before)];
    // Another request has got through, so the listener needn't wait out its back-off.
    const isBackOnline =
      listening === 'in background' && before.connection === 'offline' && state.connection === 'live';
    if (listening && (listening !== was || isBackOnline)) ports.push.register(feed, listening);
    if (was && !listening) ports.push.unregister();

    if (!state.isOpen) {
      clearTimeout(matchTimer);
      // Before what was learned is even saved, because the system may freeze a closed app at any point.
      if (state.records.doseEvents !== before.records.doseEvents) silenceSettled();
      if (state.isStayingConnected && needsMatch(state, before)) void match();
    } else if (needsMatch(state, before)) {
      clearTimeout(matchTimer);
      matchTimer = setTimeout(() => void match(), MATCH_DELAY);
    }
  });
}
