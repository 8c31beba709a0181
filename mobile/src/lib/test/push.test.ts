import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createBackendPush } from '../push';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function secondsBetweenTries(listening) {
  const tries = [];
  const push = createBackendPush();
  push.register(async () => {
    tries.push(Date.now());
    throw new Error('Offline');
  }, listening);
  await vi.advanceTimersByTimeAsync(1_000_000);
  push.unregister();
  return tries.slice(1).map((at, index) => (at - tries[index]) / 1000);
}

test('offline, a closed app backs off to one try in five minutes', async () => {
  expect(await secondsBetweenTries('in background')).toEqual([3, 6, 12, 24, 48, 96, 192, 300, 300]);
});

test('offline, an open app keeps trying every 3 s', async () => {
  expect(new Set(await secondsBetweenTries('in front'))).toEqual(new Set([3]));
});
