import type { Kysely } from 'kysely';
import type { Cipher } from './database/cipher';
import type { Tables } from './database/tables';
import type { Wakeups } from './database/wakeups';
import type { Settings } from './settings';

/** The database, or one transaction on it, with the cipher for its free text. */
export interface Store {
  db: Kysely<Tables>;
  cipher: Cipher;
}

/** Does all of the work or none of it, and resolves once it is on disk. */
export type Transact = <Result>(work: (transaction: Kysely<Tables>) => Promise<Result>) => Promise<Result>;

export interface Services extends Store {
  settings: Settings;
  transact: Transact;
  wakeups: Wakeups;
  now(): number;
}
