// The device's saved format. Records are sharded, because Android can't read back a value over 2 MB.
import {
  COMMANDS,
  TABLES,
  preferencesSchema,
  recordListsSchema,
  userSchema,
  withRecords,
  withoutOrphans,
  type Command,
  type CommandName,
  type Preferences,
  type RecordLists,
  type Records,
  type Table,
  type User,
} from '@pet-care/core';
import { z } from 'zod';
import { emptyUserData, type UserData } from './device';
import type { QueuedWrite } from './queued-write';
import type { Storage } from './ports';

const FORMAT = 'v1';
const USER_KEY = `${FORMAT}/user`;

export const keyFor = (userId: string, name: string): string => `${FORMAT}/${userId}/${name}`;

const positionSchema = z.object({
  cursor: z.string(),
  syncedAt: z.number(),
  hasOlderToFetch: z.boolean().default(false),
});
const noticesSchema = z.object({ announcedNotices: z.array(z.string()), dismissedNotices: z.array(z.string()) });

const writeSchema = z.object({
  id: z.string(),
  order: z.number(),
  idempotencyKey: z.string(),
  householdId: z.string(),
  madeAt: z.number(),
  label: z.string(),
  refusal: z.string().optional(),
  command: z
    .object({ name: z.enum(Object.keys(COMMANDS) as CommandName[]), id: z.string(), body: z.unknown() })
    .refine(({ name, body }) => COMMANDS[name].input.safeParse(body).success)
    .transform((command) => command as Command),
});

function parse<Value>(schema: z.ZodType<Value>, text: string | null | undefined): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

export async function loadUser(storage: Storage): Promise<User | null> {
  const [entry] = await storage.read([USER_KEY]);
  return parse(userSchema, entry?.[1]) ?? null;
}

export const saveUser = (storage: Storage, user: User | null): Promise<void> =>
  user ? storage.write([[USER_KEY, JSON.stringify(user)]]) : storage.remove([USER_KEY]);

const keysUnder = async (storage: Storage, prefix: string): Promise<string[]> =>
  (await storage.keys()).filter((key) => key.startsWith(prefix));

export async function loadUserData(storage: Storage, userId: string): Promise<UserData> {
  const prefix = keyFor(userId, '');
  const data = emptyUserData();
  const lists: Record<string, unknown[]> = {};
  let isWhole = true;

  for (const [key, text] of await storage.read(await keysUnder(storage, prefix))) {
    const [kind, table] = key.slice(prefix.length).split('/') as [string, Table];
    if (kind === 'copy') {
      const shard = parse<unknown[]>(recordListsSchema.shape[table], text);
      (lists[table] ??= []).push(...(shard ?? []));
      isWhole &&= !!shard;
    } else if (kind === 'write') {
      const write = parse(writeSchema, text);
      if (write) (write.refusal ? data.refused : data.queue).push(write);
    } else if (kind === 'preferences') {
      data.preferences = parse(preferencesSchema, text) ?? data.preferences;
    } else if (kind === 'position' || kind === 'notices') {
      Object.assign(data, kind === 'position' ? parse(positionSchema, text) : parse(noticesSchema, text));
    }
  }
  for (const writes of [data.queue, data.refused]) writes.sort((a, b) => a.order - b.order);
  data.synced = withoutOrphans(withRecords(data.synced, lists as Partial<RecordLists>));
  // The server has the records, so a damaged copy is mended by syncing from the start.
  return isWhole ? data : { ...data, cursor: undefined };
}

type Row = RecordLists[Table][number];

function shardOf(row: Row): string {
  if ('actions' in row) return row.date;
  // Entries pile up over the years, so they get 256 shards.
  return row.id.slice(0, 'createdBy' in row ? 2 : 1);
}

function changedShards(table: Table, before: Record<string, Row>, after: Record<string, Row>): Map<string, Row[]> {
  const shards = new Map<string, Row[]>();
  if (before === after) return shards;
  for (const row of Object.values(before)) if (after[row.id] !== row) shards.set(shardOf(row), []);
  for (const row of Object.values(after)) if (before[row.id] !== row) shards.set(shardOf(row), []);
  for (const row of Object.values(after)) shards.get(shardOf(row))?.push(row);
  return new Map([...shards].map(([shard, rows]) => [`copy/${table}/${shard}`, rows]));
}

/** The cursor goes last, so that a kill midway leaves it behind the records and never ahead. */
export async function saveCopy(
  storage: Storage,
  userId: string,
  before: Records | undefined,
  { synced, cursor, syncedAt, hasOlderToFetch }: UserData,
): Promise<void> {
  const saved = before ?? emptyUserData().synced;
  const shards = TABLES.flatMap((table) => [...changedShards(table, saved[table], synced[table])]).map(
    ([name, rows]) => ({ key: keyFor(userId, name), rows }),
  );
  const filled = shards.filter(({ rows }) => rows.length > 0);
  const touched = before ? shards.map(({ key }) => key) : await keysUnder(storage, keyFor(userId, 'copy/'));
  const emptied = touched.filter((key) => !filled.some((shard) => shard.key === key));
  if (!before) await storage.remove([keyFor(userId, 'position')]);
  if (emptied.length > 0) await storage.remove(emptied);
  await storage.write([
    ...filled.map(({ key, rows }): [string, string] => [key, JSON.stringify(rows)]),
    [keyFor(userId, 'position'), JSON.stringify({ cursor, syncedAt, hasOlderToFetch })],
  ]);
}

export const saveWrite = (storage: Storage, userId: string, write: QueuedWrite): Promise<void> =>
  storage.write([[keyFor(userId, `write/${write.id}`), JSON.stringify(write)]]);

export async function forgetWrites(storage: Storage, userId: string, writes: QueuedWrite[]): Promise<void> {
  if (writes.length > 0) await storage.remove(writes.map(({ id }) => keyFor(userId, `write/${id}`)));
}

export const saveNotices = (
  storage: Storage,
  userId: string,
  { announcedNotices, dismissedNotices }: UserData,
): Promise<void> =>
  storage.write([[keyFor(userId, 'notices'), JSON.stringify({ announcedNotices, dismissedNotices })]]);

export const savePreferences = (storage: Storage, userId: string, preferences: Preferences): Promise<void> =>
  storage.write([[keyFor(userId, 'preferences'), JSON.stringify(preferences)]]);

/** Unsent writes stay, to go out when their author signs in again. */
export async function forgetCopy(storage: Storage, userId: string): Promise<void> {
  await storage.remove([keyFor(userId, 'position'), keyFor(userId, 'notices')]);
  const shards = await keysUnder(storage, keyFor(userId, 'copy/'));
  if (shards.length > 0) await storage.remove(shards);
}

/** Everything, unsent writes and preferences too. */
export async function forgetUserData(storage: Storage, userId: string): Promise<void> {
  const keys = await keysUnder(storage, keyFor(userId, ''));
  if (keys.length > 0) await storage.remove(keys);
}
