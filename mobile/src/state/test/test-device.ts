// A real engine on an in-memory device, with a network that can fail and an app that can be killed.
import { randomUUID } from 'node:crypto';
import { buildDay, findDose, noticesFor } from '@pet-care/core';
import { createHttp } from '../../lib/http';
import { createLocalPush } from '../../lib/local-push';
import { createBackendPush } from '../../lib/push';
import { createEngine } from '../engine';
import { memoryAlarms } from './memory-alarms';
import { memoryFiles } from './memory-files';

const MEGABYTE = 1024 * 1024;

/** With Android's limits. */
function memoryStorage(device) {
  const { saved } = device;
  return {
    keys: async () => [...saved.keys()],
    async read(keys) {
      if (device.isUnreadable) throw new Error('Locked');
      return keys.map((key) => [key, saved.get(key) ?? null]);
    },
    async write(entries) {
      const sizes = [...new Map([...saved, ...entries]).values()].map(({ length }) => length);
      const isTooBig = Math.max(...sizes) > 2 * MEGABYTE || sizes.reduce((sum, size) => sum + size) > 6 * MEGABYTE;
      if (device.isFull || isTooBig) throw new Error('Storage is full');
      for (const [key, value] of entries) saved.set(key, value);
    },
    remove: async (keys) => keys.forEach((key) => saved.delete(key)),
  };
}

/** Signs `person` in on a new device. `live` uses the real PushService in place of the local one. */
export async function openDevice(server, person, { live = false, http = createHttp(server.url) } = {}) {
  let secret = null;
  let life;

  const device = {
    person,
    saved: new Map(),
    files: new Map(),
    alarms: new Map(),
    messages: [],
    onScreen: new Set(),
    isOffline: false,
    repliesToLose: 0,
    clockError: 0,
    engine: undefined,
    push: undefined,
    now: () => server.now() + device.clockError,
    state: () => device.engine.store.getState(),
    today: (offset = 0) => buildDay(device.state().records, offset, device.now()),
    dose: (id) => findDose(device.state().records, id, device.now()),
    notices: () =>
      noticesFor(device.state().records, device.state().user.id, device.now()).filter(
        ({ kind }) => kind !== 'low_stock',
      ),
    stock: () => Object.values(device.state().records.medications)[0].stockDoses,
    rings: (doseId) =>
      [...device.alarms.values()].filter(({ doseIds }) => doseIds.includes(doseId)).sort((a, b) => a.at - b.at),
    sync: () => device.engine.sync(),

    kill() {
      life = undefined;
      device.push?.unregister();
    },

    async restart() {
      device.kill();
      const thisLife = (life = Symbol());
      // A killed app does nothing more, even in the middle of a step.
      const mortal =
        (call) =>
        (...args) =>
          life === thisLife ? call(...args) : new Promise(() => undefined);
      const mortalPort = (port) =>
        Object.fromEntries(
          Object.entries(port).map(([name, part]) => [name, typeof part === 'function' ? mortal(part) : part]),
        );
      const alarms = mortalPort(memoryAlarms(device));
      device.push = live ? createBackendPush(alarms) : createLocalPush();
      device.engine = createEngine({
        storage: mortalPort(memoryStorage(device)),
        vault: mortalPort({
          read: async () => secret,
          write: async (value) => void (secret = value),
          clear: async () => void (secret = null),
        }),
        http: mortal(async (request) => {
          if (device.isOffline) throw new Error('Offline');
          const reply = await http(request);
          if (request.method !== 'GET' && device.repliesToLose > 0 && device.repliesToLose--)
            throw new Error('Reply lost');
          return reply;
        }),
        files: mortalPort(memoryFiles(device.files)),
        alarms,
        push: device.push,
        claimSavedData: async () => undefined,
        now: device.now,
        timeZone: () => 'UTC',
        newId: randomUUID,
      });
      await device.engine.open();
    },

    signIn: async ({ name, subject } = person) => device.engine.signIn(await server.idToken(name, { sub: subject })),
  };

  await device.restart();
  await device.signIn();
  return device;
}
