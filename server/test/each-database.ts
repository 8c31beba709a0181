import { afterAll, beforeAll, beforeEach, describe } from 'vitest';
import { DATABASES, startTestServer } from './harness';

export const TODAY = '2027-01-04';

/** Declares the same tests for each database. Every test starts at midnight on TODAY. */
export function onEachDatabase(declareTests) {
  describe.each(DATABASES)('on %s', (database) => {
    const server = { database };
    beforeAll(async () => void Object.assign(server, await startTestServer({ database })));
    beforeEach(() => server.setClock(TODAY));
    afterAll(() => server.stop());
    declareTests(server);
  });
}
