// Alarms in a browser, which can't schedule notifications. They ring only while the tab is open.
import type { Alarm, Sound } from '@pet-care/core';
import type { AlarmEvent, AlarmSystem, Message } from '@/state/ports';
import { ringing, stopRinging } from './ringing';

/** Long timers stop while a computer sleeps, so the clock is read this often instead. */
const CHECK_INTERVAL = 1000;
const FINDINGS = { granted: 'passed', prompt: 'unasked', denied: 'failed' } as const;

const waiting = new Map<string, Alarm & { signature: string }>();
const notifications = new Map<string, Notification>();
const players = new Map<string, HTMLAudioElement>();
let handler: (event: AlarmEvent) => Promise<void> = async () => undefined;

function notify({ id, title, body, appointmentId }: Message & Pick<Alarm, 'appointmentId'>): void {
  if (globalThis.Notification?.permission !== 'granted') return;
  try {
    const notification = new Notification(title, { body, tag: id, requireInteraction: true });
    notification.onclick = () => {
      window.focus();
      void handler({ kind: 'opened', appointmentId });
    };
    notifications.set(id, notification);
  } catch {
    // Chrome on Android allows notifications only from a service worker. The in-app alert still shows.
  }
}

/** Making a player loads its sound, which must happen while there is still a connection. */
function playerOf(sound: Sound): HTMLAudioElement {
  const address = `/sounds/${sound === 'default' ? 'chime' : sound}.wav`;
  const player = players.get(address) ?? new Audio(address);
  players.set(address, player);
  return player;
}

async function play(sound: Sound): Promise<void> {
  const player = playerOf(sound);
  player.currentTime = 0;
  await player.play();
}

function ringWhatIsDue(): void {
  const due = [...waiting.values()].filter(({ at }) => at <= Date.now());
  if (due.length === 0) return;
  for (const alarm of due) waiting.delete(alarm.id);
  // An open tab refills its own alarms, so it needs no notice that they are running out.
  const heard = due.filter(({ kind }) => kind !== 'cover');
  heard.forEach(notify);
  ringing.setState(({ alarms: shown }) => ({ alarms: [...shown, ...heard] }));
  // Browsers refuse to play until the page has been touched.
  if (heard[0]) play(heard[0].sound).catch(() => undefined);
  void handler({ kind: 'delivered' });
}

export const alarms: AlarmSystem = {
  budget: 300,
  // Reading `Notification.permission` would hold up the first screen. A browser with no notifications rejects.
  inspect: () =>
    navigator.permissions.query({ name: 'notifications' }).then(
      ({ state }) => ({ permission: FINDINGS[state] }),
      () => ({ permission: 'failed' }),
    ),
  fix: async () => void (await globalThis.Notification?.requestPermission()),
  scheduled: async () => [...waiting.values()],
  displayed: async () => ringing.getState().alarms.map((alarm) => ({ ...alarm, signature: '' })),
  async schedule(alarm, signature) {
    playerOf(alarm.sound);
    waiting.set(alarm.id, { ...alarm, signature });
  },
  async remove(ids) {
    for (const id of ids) waiting.delete(id);
    stopRinging(ids);
  },
  async clear() {
    waiting.clear();
    ringing.setState({ alarms: [] });
    for (const notification of notifications.values()) notification.close();
  },
  show: async (message) => notify(message),
  play,
};

export function onAlarmEvent(given: (event: AlarmEvent) => Promise<void>): void {
  handler = given;
  setInterval(ringWhatIsDue, CHECK_INTERVAL);
  ringing.subscribe((state, before) => {
    for (const { id } of before.alarms.filter((alarm) => !state.alarms.includes(alarm))) {
      notifications.get(id)?.close();
      notifications.delete(id);
    }
  });
}
