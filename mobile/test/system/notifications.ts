// The system behind notifee's native module, so that notifee's own JavaScript and the app's adapter both run.
import { androidRules } from './android-notifications';
import { iosRules } from './ios-notifications';

export const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2, delivered: 3 };
export const NOTIFEE_EVENT = 'app.notifee.notification-event';
export const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
/** After an exact alarm or a button, Android lets an app in the background start a service for this long. */
const SERVICE_EXEMPTION = 10_000;

/** The phone of somebody who has allowed what the app asks for. A new Android has `exactAlarms: false`. */
export const usualSettings = () => ({
  notifications: 'allowed',
  exactAlarms: true,
  isSilenced: false,
  isBatteryLimited: true,
  refusesChanges: false,
});

/** `host` is the phone: `isInFront()`, and `runService(notification)` for Android's foreground service. */
export function createNotifications(platform, settings, host) {
  const pending = new Map();
  const shown = new Map();
  const rung = [];
  const violations = [];
  let changeCount = 0;
  let onChange;
  let service;
  let launchedBy = null;
  let exemptUntil = 0;

  /** The app catches a rejection, so a broken rule is also kept for the test to fail on. */
  function violate(rule) {
    violations.push(rule);
    throw new Error(rule);
  }
  const rules = (platform === 'ios' ? iosRules : androidRules)(settings, violate);
  const heldIds = () => [...pending.keys(), ...shown.keys()];

  function onScreen() {
    for (const [id, { endsAt }] of shown) if (endsAt <= Date.now()) shown.delete(id);
    return [...shown.values()];
  }

  /** A notification that is blocked, or one too many, is dropped without an error. */
  function show(notification) {
    const presented = settings.notifications === 'allowed' && rules.present(notification, heldIds());
    if (!presented || (!shown.has(notification.id) && onScreen().length >= rules.mostShown)) return false;
    const { actions, lastsFor = Infinity, ...seen } = presented;
    const alert = { ...seen, hasSound: !!seen.sound, at: Date.now(), buttons: actions.map(({ title }) => title) };
    shown.delete(notification.id);
    shown.set(notification.id, { notification, actions, alert, endsAt: Date.now() + lastsFor });
    rung.push(alert);
    return true;
  }

  function startService(notification) {
    rules.checkService(notification);
    if (!host.isInFront() && settings.isBatteryLimited && Date.now() > exemptUntil) {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    if (!service) host.runService(notification);
    service = notification;
  }

  function noteChange() {
    if (settings.refusesChanges) throw new Error('The system refused.');
    changeCount++;
    onChange?.();
    onChange = undefined;
  }

  function cancel(ids) {
    noteChange();
    for (const id of ids) {
      pending.delete(id);
      shown.delete(id);
    }
  }

  const methods = {
    ...rules.methods,
    getNotificationSettings: rules.currentSettings,
    requestPermission() {
      if (settings.notifications === 'unasked') settings.notifications = 'allowed';
      return rules.currentSettings();
    },
    createTriggerNotification(notification, trigger) {
      noteChange();
      pending.delete(notification.id);
      rules.accept(notification, [...pending.keys()]);
      const request = { notification, trigger, setInZone: settings.timeZone };
      pending.set(notification.id, { ...request, firesAt: rules.firingTime(request) });
    },
    displayNotification: (notification) =>
      void (notification.android?.asForegroundService ? startService : show)(notification),
    stopForegroundService: () => void (service = undefined),
    getInitialNotification: () => launchedBy,
    getTriggerNotifications: () =>
      [...pending.values()].map(({ notification, trigger }) => ({ notification, trigger })),
    getDisplayedNotifications: () => onScreen().map(({ notification }) => ({ id: notification.id, notification })),
    cancelAllNotificationsWithIds: cancel,
    cancelAllNotifications: () => cancel(heldIds()),
  };

  /** Soonest first. */
  const armed = () => [...pending.values()].filter(({ firesAt }) => firesAt).sort((a, b) => a.firesAt - b.firesAt);

  function armAgain() {
    for (const [id, request] of pending) {
      request.firesAt = rules.firingTime(request);
      if (!request.firesAt && !rules.ringsMissedAlarms) pending.delete(id);
    }
  }

  /** Takes the newest alert that fits off the screen. */
  function take(fits, wanted) {
    const found = onScreen().findLast(({ alert, notification }) => fits(alert, notification));
    if (!found) throw new Error(`No alert on the lock screen has ${wanted}.`);
    shown.delete(found.notification.id);
    return found;
  }

  return {
    violations,
    /** Every alert so far, oldest first. */
    rung,
    /** How often the app has set or cancelled anything. */
    changeCount: () => changeCount,
    afterNextChange: (listener) => void (onChange = listener),
    showing: () => onScreen().map(({ alert }) => alert),
    armedTimes: () => armed().map(({ firesAt }) => firesAt),
    armedAlerts: () =>
      armed().map(({ notification, firesAt }) => ({ ...rules.present(notification, []), at: firesAt })),
    hasService: () => !!service,
    reportsDeliveryInBackground: rules.reportsDeliveryInBackground,
    nativeModule: (app) => ({ ...rules.constants, ...app.expose(methods), addListener() {}, removeListeners() {} }),

    /** Fires all that is due, before the app can do anything about it. Returns the notifications that showed. */
    fireDue() {
      const due = armed().filter(({ firesAt }) => firesAt <= Date.now());
      for (const { notification } of due) pending.delete(notification.id);
      if (due.some(({ trigger }) => rules.isExact?.(trigger))) exemptUntil = Date.now() + SERVICE_EXEMPTION;
      return due.map(({ notification }) => notification).filter(show);
    },

    /** Presses a button of the newest alert that has it, which also dismisses that alert. */
    press(button, title = '') {
      const fits = (alert) => alert.buttons.includes(button) && alert.title.includes(title);
      const { notification, actions } = take(fits, `a "${button}" button`);
      exemptUntil = Date.now() + SERVICE_EXEMPTION;
      return { notification, pressAction: { id: actions.find((action) => action.title === button).id } };
    },

    /** Touches the alert itself, to open it or to swipe it away. */
    touch(title) {
      const { notification } = take((alert) => alert.title.includes(title), `the title "${title}"`);
      return { notification, pressAction: { id: 'default' } };
    },

    noteLaunchBy: (detail) => void (launchedBy = detail),

    /** Android's service dies with the app's process. */
    noteAppEnded() {
      service = undefined;
      launchedBy = null;
    },

    /** Android's triggers stay in notifee's own database, which is what it lists. */
    wipe() {
      shown.clear();
      if (platform === 'ios') pending.clear();
      for (const request of pending.values()) request.firesAt = undefined;
    },

    switchOff() {
      if (platform === 'android') shown.clear();
      for (const request of pending.values()) request.firesAt = undefined;
    },

    /** After a boot, a change of zone or a change of the exact-alarm permission. */
    armAgain,
  };
}
