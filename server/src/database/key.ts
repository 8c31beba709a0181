// Finds the encryption key. One is made only for an empty database, since a new key would orphan stored text.
import { randomBytes } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Kysely } from 'kysely';
import { SetupError, type Settings } from '../settings';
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

export async function loadCipher(db: Kysely<Tables>, { encryptionKey, dataDir }: Settings): Promise<Cipher> {
  const file = path.join(dataDir, 'encryption.key');
  if (!encryptionKey && !existsSync(file)) {
    if (await readMeta(db, 'keyId')) {
      throw new SetupError(
        `The database is encrypted, and its key is missing. Set ENCRYPTION_KEY, or restore ${file}.`,
      );
    }
    makeKeyFile(file);
  }
  const cipher = createCipher(encryptionKey ?? readFileSync(file, 'utf8').trim());
  if ((await settleMeta(db, 'keyId', cipher.keyId)) !== cipher.keyId) {
    throw new SetupError(
      `The encryption key in ${encryptionKey ? 'ENCRYPTION_KEY' : file} is not this database's key.`,
    );
  }
  return cipher;
}
