import { afterAll, afterEach, beforeAll } from 'vitest';
import { setUpHousehold, startTestServer } from '../../../../server/test/harness';
import { openDevice } from './test-device';

/** Each call gives a new household with a device for Ann and one for Ben, at midnight on 4 January 2027. */
export function twoPeopleForEachTest() {
  let server;
  const devices = [];
  beforeAll(async () => void (server = await startTestServer()));
  afterEach(() => devices.splice(0).forEach((device) => device.kill()));
  afterAll(() => server.stop());

  return async (fields = {}, options = {}) => {
    const goTo = (time) => server.setClock(`2027-01-04T${time}Z`);
    goTo('00:00');
    const home = await setUpHousehold(server, fields);
    const [a, b] = [await openDevice(server, home.ann, options), await openDevice(server, home.ben, options)];
    devices.push(a, b);
    async function reconnect(...inOrder) {
      for (const device of [...inOrder, ...inOrder]) {
        device.isOffline = false;
        await device.sync();
      }
    }
    const [dose, laterDose] = a.today().scheduled.map((row) => row.dose);
    const onServer = async () => (await home.dosesOn('2027-01-04'))[0];
    return { ...home, server, a, b, dose, laterDose, goTo, reconnect, onServer };
  };
}
