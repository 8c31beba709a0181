import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../../server/test/harness';
import { liveAMonth } from './month';

const SEED = Number(process.env.MONTH_SEED ?? 1);

test(`in 30 days no alert is missed or doubled, and none rings for a dose known to be settled (seed ${SEED})`, async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const month = await liveAMonth(server, (instant) => vi.setSystemTime(instant), SEED);
  if (process.env.MONTH_SEED) console.log(month);

  const { faults, mishaps, doses, onIphone, onAndroid, onConnected } = month;
  expect(faults).toEqual([]);
  expect(doses).toBe(30 * 16);
  expect(Math.min(...Object.values(mishaps))).toBeGreaterThan(3);
  for (const { firstAlerts, appointmentAlerts } of [onIphone, onAndroid, onConnected]) {
    expect(firstAlerts).toBeGreaterThan(200);
    expect(appointmentAlerts).toBeGreaterThan(10);
  }
  // The iPhone lies untouched for four days, and runs out of alarms only after it has said so.
  expect(onIphone.lostAfterNotice).toBeGreaterThan(0);
  expect([onAndroid.lostAfterNotice, onConnected.lostAfterNotice]).toEqual([0, 0]);
  expect(onConnected.whileConnected).toBe(0);
}, 600_000);
