// The real engine, push service, alarm adapter and notifee on a simulated system, with no screens.
// It starts in milliseconds, and several of either system can run in one process.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import * as core from '@pet-care/core';
import { buildSync } from 'esbuild';
import { MOBILE } from '../../../test/system/bundled';
import {
  EVENT_TYPES,
  NOTIFEE_EVENT,
  SERVICE_TASK,
  createNotifications,
  usualSettings,
} from '../../../test/system/notifications';
import { createHttp } from '../../lib/http';
import { createBackendPush } from '../../lib/push';
import { createEngine } from '../engine';
import { memoryFiles } from './memory-files';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

/** Gives a function that loads the adapter and notifee afresh, over a stand-in for React Native. */
function compileAdapter(platform) {
  const [{ text }] = buildSync({
    entryPoints: [path.join(MOBILE, 'src/lib/alarms.ts')],
    bundle: true,
    write: false,
    format: 'cjs',
    define: { __DEV__: 'false' },
    external: ['react-native', '@pet-care/core'],
    resolveExtensions: [`.${platform}.ts`, '.ts', '.js'],
  }).outputFiles;
  const run = new Function('require', 'module', text);
  return (nativeModule, events, headlessTasks) => {
    const native = {
      Platform: { OS: platform },
      NativeModules: { NotifeeApiModule: nativeModule },
      AppRegistry: { registerHeadlessTask: (name, provider) => headlessTasks.set(name, provider) },
      NativeEventEmitter: class {
        addListener = (name, listener) => events.on(name, listener);
      },
    };
    const module = {};
    run((name) => ({ 'react-native': native, '@pet-care/core': core })[name] ?? EventEmitter, module);
    return module.exports;
  };
}

/** Signs `person` in, and leaves the app closed. */
export async function openBarePhone(server, person, platform, timeZone) {
  const settings = { ...usualSettings(), timeZone };
  const loadAdapter = compileAdapter(platform);
  const http = createHttp(server.url);
  const saved = new Map();
  let secret = null;
  let connection = new AbortController();
  let app;

  const notifications = createNotifications(platform, settings, {
    isInFront: () => !!app?.engine.store.getState().isOpen,
    runService: (notification) => void app.headlessTasks.get(SERVICE_TASK)()({ notification }),
  });

  function kill() {
    app?.push.unregister();
    app?.end();
    app = undefined;
    notifications.noteAppEnded();
  }

  function launch() {
    const life = { events: new EventEmitter(), headlessTasks: new Map(), busy: 0, callsLeft: Infinity };
    life.ended = new Promise((resolve) => (life.end = resolve));
    const never = new Promise(() => undefined);
    const mortal =
      (job) =>
      async (...args) => {
        if (app === life && life.callsLeft-- <= 0) kill();
        if (app !== life) return never;
        const isWork = !/wait=[1-9]/.test(args[0]?.path);
        life.busy += isWork;
        try {
          return await job(...args);
        } finally {
          life.busy -= isWork;
        }
      };
    const expose = (methods) => mapValues(methods, mortal);

    app = life;
    const { alarms, onAlarmEvent } = loadAdapter(
      notifications.nativeModule({ expose }),
      life.events,
      life.headlessTasks,
    );
    life.push = createBackendPush(alarms);
    life.engine = phone.engine = createEngine({
      storage: expose({
        keys: () => [...saved.keys()],
        read: (keys) => keys.map((key) => [key, saved.get(key) ?? null]),
        write: (entries) => entries.forEach(([key, value]) => saved.set(key, value)),
        remove: (keys) => keys.forEach((key) => saved.delete(key)),
      }),
      vault: expose({ read: () => secret, write: (value) => void (secret = value) }),
      http: mortal((request) =>
        http({ ...request, signal: AbortSignal.any([connection.signal, ...(request.signal ? [request.signal] : [])]) }),
      ),
      files: memoryFiles(new Map()),
      alarms,
      push: life.push,
      claimSavedData: async () => undefined,
      now: () => Date.now(),
      timeZone: () => settings.timeZone,
      newId: randomUUID,
    });
    onAlarmEvent(life.engine.onAlarmEvent);
  }

  /** Runs the app for a job. Resolves to false if the system froze it first, after `frozenAfter` native calls. */
  async function wake(job, frozenAfter = Infinity) {
    if (!app) launch();
    const life = app;
    life.callsLeft = frozenAfter;
    await Promise.race([job(life.engine), life.ended]);
    for (let quiet = 0; quiet < 2 && app === life; quiet = life.busy > 0 ? 0 : quiet + 1) await nextTurn();
    if (app !== life) return false;
    life.callsLeft = Infinity;
    phone.knownRecords = life.engine.store.getState().records;
    phone.wokeAt = Date.now();
    if (!notifications.hasService()) kill();
    return true;
  }

  const report = (event) =>
    platform === 'android'
      ? app.headlessTasks.get(NOTIFEE_EVENT)()(event)
      : app.events.emit(`${NOTIFEE_EVENT}-background`, event);

  const phone = {
    platform,
    person,
    settings,
    notifications,
    /** The latest engine, alive or not. */
    engine: undefined,
    /** What the app knew when it last ran to the end, and when that was. */
    knownRecords: undefined,
    wokeAt: undefined,
    kill,
    wake,
    isOnline: () => !connection.signal.aborted,

    use: (job = () => undefined) =>
      wake(async (engine) => {
        await engine.open();
        await job(engine);
        await engine.close();
      }),

    tap(button, title, frozenAfter) {
      const detail = notifications.press(button, title);
      return wake(() => report({ type: EVENT_TYPES.actionPress, detail }), frozenAfter);
    },

    deliver: (delivered, frozenAfter) =>
      wake(
        () =>
          Promise.all(
            delivered.map((notification) => report({ type: EVENT_TYPES.delivered, detail: { notification } })),
          ),
        frozenAfter,
      ),

    async setOnline(isOnline) {
      connection.abort();
      if (isOnline) connection = new AbortController();
      if (isOnline && app) await wake((engine) => engine.sync());
    },
  };

  await phone.use(async (engine) => engine.signIn(await server.idToken(person.name, { sub: person.subject })));
  return phone;
}
