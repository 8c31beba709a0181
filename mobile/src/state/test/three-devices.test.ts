import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../server/test/harness';
import { threeDevices } from './three-devices';

const numRuns = Number(process.env.PROPERTY_RUNS ?? 60);
const seed = Number(process.env.PROPERTY_SEED ?? 1);

test(
  `three devices give every dose once, in ${numRuns} random runs`,
  { timeout: 30_000 + numRuns * 3000 },
  async () => {
    const server = await startTestServer();
    onTestFinished(server.stop);
    const tally = { secondReports: 0 };
    await fc.assert(threeDevices(server, tally), { numRuns, seed, includeErrorInReport: true });
    // The runs must reach the race that they are for.
    expect(tally.secondReports).toBeGreaterThanOrEqual(Math.floor(numRuns / 10));
  },
);
