// Finds the encryption key. One is made only for an empty database, since a new key would orphan stored text.
import { randomBytes } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Kysely } from 'kysely';
import { syncFolder } from '../media/disk';
import { SHORTEST_KEY, SetupError, type StorageSettings } from '../settings';
import { createCipher, type Cipher } from './cipher';
import { readMeta, settleMeta } from './meta';
import type { Tables } from './tables';

/** A link appears whole or not at all, so servers that start together agree on one key. */
function makeKeyFile(file: string): void {
  const draft = `${file}.${randomBytes(4).toString('hex')}`;
  writeFileSync(draft, `${randomBytes(32).toString('base64')}\n`, { mode: 0o600, flush: true });
  try {
    linkSync(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    rmSync(draft);
  }
}

export const keyFile = ({ dataDir }: StorageSettings): string => path.join(dataDir, 'encryption.key');

export function findKey(settings: StorageSettings): string | undefined {
  const file = keyFile(settings);
  return settings.encryptionKey ?? (existsSync(file) ? readFileSync(file, 'utf8').trim() : undefined);
}

export async function loadCipher(db: Kysely<Tables>, settings: StorageSettings): Promise<Cipher> {
  const file = keyFile(settings);
  if (findKey(settings) === undefined) {
    if (await readMeta(db, 'keyId')) {
      throw new SetupError(
        `The database is encrypted, and its key is missing. Set ENCRYPTION_KEY, or restore ${file}.`,
      );
    }
    makeKeyFile(file);
    await syncFolder(settings.dataDir);
  }
  const key = findKey(settings)!;
  if (key.length < SHORTEST_KEY)
    throw new SetupError(`${file} must hold a key of at least ${SHORTEST_KEY} characters.`);
  const cipher = createCipher(key);
  if ((await settleMeta(db, 'keyId', cipher.keyId)) !== cipher.keyId) {
    throw new SetupError(
      `The encryption key in ${settings.encryptionKey ? 'ENCRYPTION_KEY' : file} is not this database's key.`,
    );
  }
  return cipher;
}
