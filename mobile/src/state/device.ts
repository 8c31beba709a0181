// One device's state, and what the engine's parts share.
import { emptyRecords, preferencesSchema, type Preferences, type Records, type User } from '@pet-care/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Findings, Message, Ports } from './ports';
import type { QueuedWrite } from './queued-write';
import { oneAtATime } from './turns';

/** What is saved for one user. */
export interface UserData {
  /** The records as the server last sent them. */
  synced: Records;
  cursor: string | undefined;
  syncedAt: number | null;
  /** A first sync has brought Today, but not yet all the older weights, symptoms and documents. */
  hasOlderToFetch: boolean;
  queue: QueuedWrite[];
  refused: QueuedWrite[];
  announcedNotices: string[];
  dismissedNotices: string[];
  preferences: Preferences;
}

export interface DeviceState extends UserData {
  /** `elsewhere`: another browser tab has taken over. */
  phase: 'loading' | 'ready' | 'unreadable' | 'elsewhere';
  user: User | null;
  /** The session ended. The user's data, queue and alarms stay until they sign in again. */
  needsSignIn: boolean;
  /** What the screens show: the synced records with the queue laid over them. */
  records: Records;
  /** When the screens last read the clock. */
  now: number;
  connection: 'checking' | 'live' | 'offline';
  isOpen: boolean;
  /** The system keeps the app running and listening while it is closed. */
  isStayingConnected: boolean;
  alarmFindings: Findings;
  /** When the alarms that are set run out. Null if none lies beyond them. */
  alarmsSetUntil: number | null;
  /** A notification was tapped, and the screens haven't yet gone to what it is about. */
  opened: { appointmentId?: string } | null;
  hasAlarmTrouble: boolean;
  hasStorageTrouble: boolean;
  /** The server's latest word on something that this user did, such as "Already given". */
  answer: Message | null;
}

export interface Device {
  ports: Ports;
  store: StoreApi<DeviceState>;
  /** Changes to saved data take turns. */
  inTurn<Result>(change: () => Promise<Result>): Promise<Result>;
}

export const emptyUserData = (): UserData => ({
  synced: emptyRecords(),
  cursor: undefined,
  syncedAt: null,
  hasOlderToFetch: false,
  queue: [],
  refused: [],
  announcedNotices: [],
  dismissedNotices: [],
  preferences: preferencesSchema.parse({}),
});

export function createDevice(ports: Ports): Device {
  const store = createStore<DeviceState>(() => ({
    ...emptyUserData(),
    phase: 'loading',
    user: null,
    needsSignIn: false,
    records: emptyRecords(),
    now: ports.now(),
    connection: 'checking',
    isOpen: false,
    isStayingConnected: false,
    alarmFindings: {},
    alarmsSetUntil: null,
    opened: null,
    hasAlarmTrouble: false,
    hasStorageTrouble: false,
    answer: null,
  }));
  return { ports, store, inTurn: oneAtATime() };
}

/** Sets small plain values, and redraws nothing if they are as they were. */
export function update({ store }: Device, part: Partial<DeviceState>): void {
  const before = store.getState();
  const names = Object.keys(part) as (keyof DeviceState)[];
  if (names.some((name) => JSON.stringify(part[name]) !== JSON.stringify(before[name]))) store.setState(part);
}

/** The user whose data this device may touch now. An answer that arrives for anyone else is dropped. */
export function activeUser({ store }: Device): User | null {
  const { phase, user } = store.getState();
  return phase === 'ready' ? user : null;
}

/** Tells the user something: on screen while the app is open, and otherwise as a notification. */
export async function tell({ store, ports }: Device, message: Message): Promise<void> {
  if (store.getState().isOpen) store.setState({ answer: message });
  else await ports.alarms.show(message).catch(() => store.setState({ hasAlarmTrouble: true }));
}
