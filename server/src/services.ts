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

export interface Services extends Store {
  settings: Settings;
  wakeups: Wakeups;
  /** Changes when the database is replaced, which voids every cursor. */
  epoch: string;
  now(): number;
}
