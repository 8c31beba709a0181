// A simulated phone. It outlives the app: each launch loads the real entry file into a fresh module registry.
import { Platform } from 'react-native';
import { startProcess } from './app-process';
import { installDeviceModules } from './device-modules';
import { createKeychain } from './keychain';
import { createNetwork } from './network';
import { EVENT_TYPES, NOTIFEE_EVENT, SERVICE_TASK, createNotifications, usualSettings } from './notifications';
import { createStorage } from './storage';

export const platform = Platform.OS;

/** How long a handler in the background may run. */
const HANDLER_TIME = platform === 'ios' ? 15_000 : 60_000;

export function createPhone({ timeZone, setClock, settings: chosen }) {
  const settings = { ...usualSettings(), timeZone, ...chosen };
  const notifications = createNotifications(platform, settings, {
    isInFront: () => isInFront(),
    runService: (notification) => void app.headlessTasks.get(SERVICE_TASK)()({ notification }),
  });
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
  let hasFrozen = false;

  const isInFront = () => app?.native.AppState.currentState === 'active';

  function launch(state) {
    jest.resetModules();
    const native = require('react-native');
    app = { ...startProcess(freeze), native, headlessTasks: new Map(), stateListeners: new Set() };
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
    // On the settings page, the person does what the app has asked.
    native.Linking.openSettings = async () => Object.assign(settings, { notifications: 'allowed', isSilenced: false });
    network.connect(app);
    installDeviceModules({ settings, browserSheet, backgroundTasks });
    // Screens are mounted by the tests that want them.
    jest.doMock('expo-router/entry', () => ({}));
    require('../../index');
  }

  function kill() {
    app?.kill();
    network.disconnect();
    notifications.noteAppEnded();
    app = undefined;
  }

  function freeze() {
    hasFrozen = true;
    kill();
  }

  function moveTo(state) {
    if (!app) launch(state);
    else {
      app.native.AppState.currentState = state;
      for (const listener of app.stateListeners) listener(state);
    }
    return app.settle();
  }

  /** An app that was started only for this gets no time beyond it, unless it has started Android's service. */
  async function inBackground(job, calls) {
    const wasRunning = !!app;
    if (!wasRunning) launch('background');
    const running = app;
    running.allow({ calls, time: HANDLER_TIME });
    await Promise.race([job(), running.ended]);
    running.allow({});
    if (notifications.hasService()) await running.settle();
    else if (!wasRunning) kill();
  }

  function emit(name, event) {
    app.native.DeviceEventEmitter.emit(name, event);
    return app.settle();
  }

  /** Android waits for the handler's promise. iOS doesn't, and keeps the app awake for a while. */
  function report(event, calls) {
    if (isInFront()) return emit(NOTIFEE_EVENT, event);
    const handle = () =>
      platform === 'android'
        ? app.headlessTasks.get(NOTIFEE_EVENT)()(event)
        : emit(`${NOTIFEE_EVENT}-background`, event);
    return inBackground(handle, calls);
  }

  /** Moves the clock on, firing each alarm on the way. Resolves to the alerts that came. */
  async function waitUntil(instant) {
    const before = notifications.rung.length;
    for (let next; (next = notifications.armedTimes()[0]) <= instant;) {
      await setClock(Math.max(next, Date.now()));
      const delivered = notifications.fireDue();
      if (!isInFront() && !notifications.reportsDeliveryInBackground) continue;
      for (const notification of delivered) {
        await report({ type: EVENT_TYPES.delivered, detail: { notification } });
      }
    }
    await setClock(instant);
    return notifications.rung.slice(before);
  }

  return {
    settings,
    notifications,
    storage,
    network,
    browserSheet,
    kill,
    waitUntil,
    isAppRunning: () => !!app,
    settle: () => app.settle(),
    open: () => moveTo('active'),
    lock: () => moveTo('background'),
    wakeApp: () => inBackground(() => Promise.all([...backgroundTasks.values()].map((task) => task()))),

    /**
     * Presses a button of the alert with this title. On Android it runs only if the person `unlocks` the phone. The
     * system freezes the app for good after `frozenAfter` native calls. Resolves to whether the handler ended first.
     */
    async tap(button, { title, unlocks = true, frozenAfter } = {}) {
      if (platform === 'android' && !unlocks && !isInFront()) return false;
      hasFrozen = false;
      await report({ type: EVENT_TYPES.actionPress, detail: notifications.press(button, title) }, frozenAfter);
      return !hasFrozen;
    },

    swipeAway: (title) => report({ type: EVENT_TYPES.dismissed, detail: notifications.touch(title) }),

    /** Android hands a tap that starts the app to whoever asks for it. Any other comes as an event. */
    async openAlert(title) {
      const detail = notifications.touch(title);
      const isLaunch = !app && platform === 'android';
      if (isLaunch) notifications.noteLaunchBy(detail);
      await moveTo('active');
      if (!isLaunch) await emit(NOTIFEE_EVENT, { type: EVENT_TYPES.press, detail });
    },

    async setOnline(isOnline) {
      network.setOnline(isOnline);
      await app?.settle();
    },

    /** Android's force stop. iOS has none, so there the alarms are simply gone. */
    wipeAlarms() {
      kill();
      notifications.wipe();
    },

    /** Resolves to the alerts that come as it starts again. */
    async switchOffUntil(instant) {
      kill();
      notifications.switchOff();
      await setClock(instant);
      notifications.armAgain();
      return waitUntil(instant);
    },

    travelTo(zone) {
      settings.timeZone = zone;
      if (platform === 'ios') notifications.armAgain();
    },

    /** Android stops the app and deletes its exact alarms. */
    revokeExactAlarms() {
      kill();
      settings.exactAlarms = false;
      notifications.armAgain();
    },
  };
}
