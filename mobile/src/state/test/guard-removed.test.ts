import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../../server/test/harness';
import { threeDevices } from './three-devices';

vi.mock('../../../../core/src/doses/guard', () => ({ alreadySettled: () => undefined }));

test('the three-device property fails once the double-dose guard is removed', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const { errorInstance } = await fc.check(threeDevices(server), { numRuns: 60, seed: 1, endOnFailure: true });
  expect(String(errorInstance)).toContain('a dose has at most one owner');
});
