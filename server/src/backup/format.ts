// A backup is a folder that both engines can load:
//   backup.json           what it holds. It is written last
//   tables/<name>.jsonl   one row a line, with free text still encrypted
//   media.jsonl           each stored file's name and checksum
//   media/<name>          the files, as they are stored
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { SetupError } from '../settings';

const CHARACTERS_PER_WRITE = 1 << 16;

const manifestSchema = z.object({
  format: z.literal(1),
  madeAt: z.string(),
  /** Tells the right key from a wrong one, and reveals nothing of it. */
  keyId: z.string(),
  /** The last migration that the database had run. */
  migration: z.string(),
  /** The checksums of the lists. */
  tables: z.record(z.string().regex(/^\w+$/), z.string()),
  media: z.string(),
});
export type Manifest = z.output<typeof manifestSchema>;

export const savedFileSchema = z.object({ name: z.guid(), sha256: z.string() });
export type SavedFile = z.output<typeof savedFileSchema>;

export const manifestIn = (folder: string): string => path.join(folder, 'backup.json');
export const tablesIn = (folder: string): string => path.join(folder, 'tables');
export const tableIn = (folder: string, table: string): string => path.join(tablesIn(folder), `${table}.jsonl`);
export const mediaListIn = (folder: string): string => path.join(folder, 'media.jsonl');
export const mediaIn = (folder: string, name = ''): string => path.join(folder, 'media', name);

export const damaged = (file: string): SetupError =>
  new SetupError(`The backup is damaged: ${file} is missing or has changed.`);

export function readManifest(folder: string): Manifest {
  const file = manifestIn(folder);
  if (!existsSync(file)) throw new SetupError(`${folder} is not a finished backup: it has no backup.json.`);
  try {
    return manifestSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch {
    throw new SetupError(`${file} is damaged, or comes from a later version.`);
  }
}

/** Resolves to the list's checksum, once it is on the disk. */
export async function writeList(file: string, rows: AsyncIterable<object>): Promise<string> {
  const hash = createHash('sha256');
  async function* chunks(): AsyncGenerator<string> {
    let chunk = '';
    for await (const row of rows) {
      const line = JSON.stringify(row);
      hash.update(line);
      chunk += `${line}\n`;
      if (chunk.length < CHARACTERS_PER_WRITE) continue;
      yield chunk;
      chunk = '';
    }
    yield chunk;
  }
  await pipeline(chunks, createWriteStream(file, { flush: true }));
  return hash.digest('hex');
}

/** Throws before the first row unless the whole list has its checksum. */
export async function* readList<Row>(file: string, checksum: string): AsyncGenerator<Row> {
  if (!existsSync(file)) throw damaged(file);
  const lines = (): AsyncIterable<string> => createInterface({ input: createReadStream(file), crlfDelay: Infinity });
  const hash = createHash('sha256');
  for await (const line of lines()) hash.update(line);
  if (hash.digest('hex') !== checksum) throw damaged(file);
  for await (const line of lines()) yield JSON.parse(line) as Row;
}
