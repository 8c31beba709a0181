// What the engine needs from a device. `lib/` has one adapter for each.
import type { Alarm, Sound, SyncPage } from '@pet-care/core';
import type { FileStore } from './file-port';
import type { Http } from './http-port';

export type * from './file-port';
export type * from './http-port';

export interface Storage {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  write(entries: [string, string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** Holds one secret. A read may throw while the phone is locked, which is not the same as having none. */
export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** `sound`: switched off in the system. `exact`: may ring on the minute. `maker`: the phone maker's battery saver. */
export type Check = 'permission' | 'sound' | 'exact' | 'battery' | 'maker';
export type Finding = 'passed' | 'failed' | 'unasked' | 'unknown';
/** A system leaves out the checks that don't apply to it. */
export type Findings = Partial<Record<Check, Finding>>;

/** What the system remembers of an alarm. The signature changes whenever it must be set again. */
export type HeldAlarm = Pick<Alarm, 'id' | 'kind' | 'at' | 'doseIds' | 'appointmentId'> & { signature: string };

export interface Message {
  id: string;
  title: string;
  body: string;
  sound?: Sound;
}

export interface AlarmSystem {
  budget: number;
  /** Looks for whatever would keep alarms with these sounds from ringing. */
  inspect(sounds: Sound[]): Promise<Findings>;
  /** Asks for the permission, or opens the settings page where it is given. */
  fix(check: Check, sounds: Sound[]): Promise<void>;
  scheduled(): Promise<HeldAlarm[]>;
  displayed(): Promise<HeldAlarm[]>;
  /** Replaces any alarm with the same id. */
  schedule(alarm: Alarm, signature: string, mayBeExact: boolean): Promise<void>;
  /** Removes alarms, whether waiting or on screen. */
  remove(ids: string[]): Promise<void>;
  /** Removes every alarm and message. */
  clear(): Promise<void>;
  show(message: Message): Promise<void>;
  play(sound: Sound): Promise<void>;
  /** Keeps the closed app running, where the system allows that. Resolves to whether it now is kept. */
  stayConnected?(isWanted: boolean): Promise<boolean>;
}

export type AlarmEvent =
  | { kind: 'delivered' }
  | { kind: 'opened'; appointmentId?: string }
  | { kind: 'taken' | 'snooze' | 'check'; doseIds: string[] };

export interface RemoteEvent {
  since: string | undefined;
  page: SyncPage;
}

/** Asks the backend for changes, letting it hold the answer for `waitSeconds`. */
export type ChangeFeed = (waitSeconds: number, signal: AbortSignal) => Promise<RemoteEvent>;

export type Listening = 'in front' | 'in background';

export interface PushService {
  /** Replaces any earlier registration. */
  register(feed: ChangeFeed, listening: Listening): void;
  unregister(): void;
  onRemoteEvent(handler: (event: RemoteEvent) => Promise<void>): void;
  cancelNags(eventId: string): Promise<void>;
}

export interface Ports {
  storage: Storage;
  vault: Vault;
  http: Http;
  files: FileStore;
  alarms: AlarmSystem;
  push: PushService;
  /** Resolves once this copy of the app owns the saved data. Another browser tab may take it away. */
  claimSavedData(onLost: () => void): Promise<void>;
  now(): number;
  timeZone(): string;
  newId(): string;
}
