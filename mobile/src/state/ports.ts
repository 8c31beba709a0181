// What the engine needs from a device. `lib/` has one adapter for each.
import type { Alarm, SyncPage } from '@pet-care/core';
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

/** `inexact`: alarms show, but the system may delay them. */
export type AlarmAccess = 'granted' | 'unasked' | 'blocked' | 'inexact';

/** What the system remembers of an alarm. The signature changes whenever it must be set again. */
export type HeldAlarm = Pick<Alarm, 'id' | 'at' | 'doseIds'> & { signature: string };

export interface Message {
  id: string;
  title: string;
  body: string;
}

export interface AlarmSystem {
  budget: number;
  access(): Promise<AlarmAccess>;
  /** Asks for permission, or opens the settings page where it is given. */
  requestAccess(): Promise<void>;
  scheduled(): Promise<HeldAlarm[]>;
  displayed(): Promise<HeldAlarm[]>;
  /** Replaces any alarm with the same id. */
  schedule(alarm: Alarm, signature: string, access: AlarmAccess): Promise<void>;
  /** Removes alarms, whether waiting or on screen. */
  remove(ids: string[]): Promise<void>;
  show(message: Message): Promise<void>;
}

export type AlarmEvent = { kind: 'delivered' | 'opened' } | { kind: 'taken' | 'snooze' | 'check'; doseIds: string[] };

export interface RemoteEvent {
  since: string | undefined;
  page: SyncPage;
}

/** Asks the backend for changes, letting it hold the answer for `waitSeconds`. */
export type ChangeFeed = (waitSeconds: number, signal: AbortSignal) => Promise<RemoteEvent>;

export interface PushService {
  register(feed: ChangeFeed): void;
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
