// A tab counts as open even while hidden, because its alarms must stop when somebody else confirms.
import type * as Phone from './lifecycle';

export const followLifecycle: typeof Phone.followLifecycle = ({ open, sync }) => {
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) void sync();
  });
  void open();
};

/** The newest tab takes the saved data, and the one that had it stands down. */
export const claimSavedData: typeof Phone.claimSavedData = (onLost) =>
  new Promise((resolve) => {
    const holdForever = (): Promise<void> => new Promise(() => resolve());
    navigator.locks.request('saved-data', { steal: true }, holdForever).catch(onLost);
  });

export const takeOver: typeof Phone.takeOver = () => location.reload();

export const alarmHelp: typeof Phone.alarmHelp = {
  limit: 'In a browser, reminders ring only while this tab is open.',
  whenBlocked: "Allow them in the browser's site settings. Until then, reminders show only inside this tab.",
  canAskAgain: false,
};
