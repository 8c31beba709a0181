// Alarms in a browser, which can't schedule notifications. They ring only while the tab is open.
import type { Alarm } from '@pet-care/core';
import type { AlarmEvent, AlarmSystem, Message } from '@/state/ports';
import { ringing, stopRinging } from './ringing';

/** Long timers stop while a computer sleeps, so the clock is read this often instead. */
const CHECK_INTERVAL = 1000;
const CHIME_NOTES = [880, 1175];

const waiting = new Map<string, Alarm & { signature: string }>();
const notifications = new Map<string, Notification>();
let handler: (event: AlarmEvent) => Promise<void> = async () => undefined;
let audio: AudioContext | undefined;

const permission = (): NotificationPermission => globalThis.Notification?.permission ?? 'denied';

function notify({ id, title, body }: Message): void {
  if (permission() !== 'granted') return;
  try {
    const notification = new Notification(title, { body, tag: id, requireInteraction: true });
    notification.onclick = () => {
      window.focus();
      void handler({ kind: 'opened' });
    };
    notifications.set(id, notification);
  } catch {
    // Chrome on Android allows notifications only from a service worker. The in-app alert still shows.
  }
}

function chime(): void {
  // Browsers play nothing until the page has been touched.
  if (!navigator.userActivation?.hasBeenActive) return;
  audio ??= new AudioContext();
  for (const [index, frequency] of CHIME_NOTES.entries()) {
    const start = audio.currentTime + index * 0.2;
    const volume = new GainNode(audio, { gain: 0.2 });
    volume.gain.setTargetAtTime(0, start, 0.15);
    const note = new OscillatorNode(audio, { frequency });
    note.connect(volume).connect(audio.destination);
    note.start(start);
    note.stop(start + 0.8);
  }
}

function ringWhatIsDue(): void {
  const due = [...waiting.values()].filter(({ at }) => at <= Date.now());
  if (due.length === 0) return;
  for (const alarm of due) waiting.delete(alarm.id);
  // An open tab refills its own alarms, so it needs no notice that they are running out.
  const forDoses = due.filter(({ doseIds }) => doseIds.length > 0);
  forDoses.forEach(notify);
  ringing.setState(({ alarms: shown }) => ({ alarms: [...shown, ...forDoses] }));
  if (forDoses.length > 0) chime();
  void handler({ kind: 'delivered' });
}

export const alarms: AlarmSystem = {
  budget: 300,
  access: async () => (({ granted: 'granted', default: 'unasked', denied: 'blocked' }) as const)[permission()],
  requestAccess: async () => void (await globalThis.Notification?.requestPermission()),
  scheduled: async () => [...waiting.values()],
  displayed: async () => ringing.getState().alarms.map((alarm) => ({ ...alarm, signature: '' })),
  schedule: async (alarm, signature) => void waiting.set(alarm.id, { ...alarm, signature }),
  async remove(ids) {
    for (const id of ids) waiting.delete(id);
    stopRinging(ids);
  },
  show: async (message) => notify(message),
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
