// A simulated phone. It outlives the app: each launch loads the real entry file into a fresh module registry.
import { Platform } from 'react-native';
import { startProcess } from './app-process';
import { installDeviceModules } from './device-modules';
import { createKeychain } from './keychain';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createStorage } from './storage';

export const platform = Platform.OS;

const EVENT_TYPES = { actionPress: 2, delivered: 3 };
const NOTIFEE_EVENT = 'app.notifee.notification-event';

export function createPhone({ timeZone, setClock, settings: chosen }) {
  const settings = { notifications: 'allowed', exactAlarms: true, ...chosen };
  const notifications = createNotifications(platform, settings);
  const network = createNetwork();
  const storage = createStorage();
  const keychain = createKeychain(() => platform === 'ios' && !isInFront());
  const backgroundTasks = new Map();
  /** Follows the sign-in page's redirect, as a person who agrees does. */
  const browserSheet = jest.fn(async (url) => {
    const { headers } = await app.call(() => network.send(url));
    return { type: 'success', url: headers.location };
  });
  let app;

  const isInFront = () => app?.native.AppState.currentState === 'active';

  function launch(state) {
    jest.resetModules();
    const native = require('react-native');
    app = { ...startProcess(), native, headlessTasks: new Map(), stateListeners: new Set() };
    const { headlessTasks, stateListeners } = app;

    native.NativeModules.NotifeeApiModule = notifications.nativeModule(app);
    native.NativeModules.RNCAsyncStorage = storage.nativeModule(app);
    globalThis.expo.modules.ExpoSecureStore = keychain.nativeModule(app);
    native.AppRegistry.registerHeadlessTask = (name, provider) => headlessTasks.set(name, provider);
    native.AppState.currentState = state;
    native.AppState.addEventListener = (type, listener) => {
      if (type === 'change') stateListeners.add(listener);
      return { remove: () => stateListeners.delete(listener) };
    };
    network.connect(app);
    installDeviceModules({ timeZone, browserSheet, backgroundTasks });
    // Screens are mounted by the tests that want them.
    jest.doMock('expo-router/entry', () => ({}));
    require('../../index');
  }

  function kill() {
    app?.kill();
    network.disconnect();
    app = undefined;
  }

  function moveTo(state) {
    if (!app) launch(state);
    else {
      app.native.AppState.currentState = state;
      for (const listener of app.stateListeners) listener(state);
    }
    return app.settle();
  }

  /** An app that was started only for this gets no time beyond it. */
  async function inBackground(job) {
    const wasRunning = !!app;
    if (!wasRunning) launch('background');
    await job();
    if (!wasRunning) kill();
  }

  function emit(name, event) {
    app.native.DeviceEventEmitter.emit(name, event);
    return app.settle();
  }

  /** Android waits for the handler's promise. iOS doesn't, and keeps the app awake for a while. */
  function report(event) {
    if (isInFront()) return emit(NOTIFEE_EVENT, event);
    return inBackground(() =>
      platform === 'android'
        ? app.headlessTasks.get(NOTIFEE_EVENT)()(event)
        : emit(`${NOTIFEE_EVENT}-background`, event),
    );
  }

  return {
    settings,
    notifications,
    storage,
    browserSheet,
    kill,
    isAppRunning: () => !!app,
    settle: () => app.settle(),
    open: () => moveTo('active'),
    lock: () => moveTo('background'),
    wakeApp: () => inBackground(() => Promise.all([...backgroundTasks.values()].map((task) => task()))),
    tap: (button) => report({ type: EVENT_TYPES.actionPress, detail: notifications.press(button) }),

    async setOnline(isOnline) {
      network.setOnline(isOnline);
      await app?.settle();
    },

    forceStop() {
      kill();
      notifications.forceStop();
    },

    /** Moves the clock on, firing each alarm on the way. Resolves to the alerts that came. */
    async waitUntil(instant) {
      const before = notifications.rung.length;
      for (let next; (next = notifications.armedTimes()[0]) <= instant;) {
        await setClock(Math.max(next, Date.now()));
        const notification = notifications.fireNext();
        if (notification && (isInFront() || notifications.reportsDeliveryInBackground)) {
          await report({ type: EVENT_TYPES.delivered, detail: { notification } });
        }
      }
      await setClock(instant);
      return notifications.rung.slice(before);
    },
  };
}
