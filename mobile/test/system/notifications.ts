// The system behind notifee's native module, so that notifee's own JavaScript and the app's adapter both run.
import { androidRules } from './android-notifications';
import { iosRules } from './ios-notifications';

export function createNotifications(platform, settings) {
  const pending = new Map();
  const shown = new Map();
  const rung = [];
  const violations = [];

  /** The app catches a rejection, so a broken rule is also kept for the test to fail on. */
  function violate(rule) {
    violations.push(rule);
    throw new Error(rule);
  }
  const rules = (platform === 'ios' ? iosRules : androidRules)(settings, violate);

  function show(notification) {
    if (settings.notifications !== 'allowed') return false;
    if (!shown.has(notification.id) && shown.size >= rules.mostShown) violate('Too many notifications are showing.');
    const { actions, ...seen } = rules.present(notification);
    const alert = { ...seen, at: Date.now(), buttons: actions.map(({ title }) => title) };
    shown.delete(notification.id);
    shown.set(notification.id, { notification, actions, alert });
    rung.push(alert);
    return true;
  }

  const methods = {
    ...rules.methods,
    getNotificationSettings: rules.currentSettings,
    requestPermission() {
      if (settings.notifications === 'unasked') settings.notifications = 'allowed';
      return rules.currentSettings();
    },
    createTriggerNotification(notification, trigger) {
      const others = [...pending.keys()].filter((id) => id !== notification.id);
      pending.set(notification.id, { notification, trigger, firesAt: rules.firingTime(notification, trigger, others) });
    },
    displayNotification: (notification) => void show(notification),
    getTriggerNotifications: () =>
      [...pending.values()].map(({ notification, trigger }) => ({ notification, trigger })),
    getDisplayedNotifications: () => [...shown].map(([id, { notification }]) => ({ id, notification })),
    cancelAllNotificationsWithIds(ids) {
      for (const id of ids) {
        pending.delete(id);
        shown.delete(id);
      }
    },
  };

  /** Soonest first. */
  const armed = () => [...pending.values()].filter(({ firesAt }) => firesAt).sort((a, b) => a.firesAt - b.firesAt);

  return {
    violations,
    /** Every alert so far, oldest first. */
    rung,
    showing: () => [...shown.values()].map(({ alert }) => alert),
    armedTimes: () => armed().map(({ firesAt }) => firesAt),
    reportsDeliveryInBackground: rules.reportsDeliveryInBackground,
    nativeModule: (app) => ({ ...rules.constants, ...app.expose(methods), addListener() {}, removeListeners() {} }),

    /** Returns the notification, unless the person has turned them off. */
    fireNext() {
      const [{ notification }] = armed();
      pending.delete(notification.id);
      return show(notification) ? notification : undefined;
    },

    /** Presses a button of the newest alert that has it, which also dismisses that alert. */
    press(button) {
      const pressed = [...shown.values()].findLast(({ alert }) => alert.buttons.includes(button));
      if (!pressed) throw new Error(`No alert on the lock screen has a "${button}" button.`);
      shown.delete(pressed.notification.id);
      const { id } = pressed.actions.find(({ title }) => title === button);
      return { notification: pressed.notification, pressAction: { id } };
    },

    /** The triggers stay in notifee's own database, which is what it lists. */
    forceStop() {
      shown.clear();
      for (const trigger of pending.values()) trigger.firesAt = undefined;
    },
  };
}
