// Removes the files that nothing names. Each step can be repeated, after a crash or by another process.
import { toIso } from '@pet-care/core';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Tables } from '../database/tables';
import type { Services } from '../services';
import { removeMediaFile } from './disk';

const BATCH = 200;

const isUnused = (where: ExpressionBuilder<Tables, 'media'>): Expression<SqlBool> =>
  where.not(where.exists(where.selectFrom('mediaUses').select('key').whereRef('mediaUses.key', '=', 'media.key')));

const hasEnded = (where: ExpressionBuilder<Tables, 'mediaUses'>): Expression<SqlBool> =>
  where.and([where('petId', 'is', null), where('symptomId', 'is', null), where('documentId', 'is', null)]);

/** A file whose last use has ended is due at once. */
async function closeEndedUses({ db, now }: Services): Promise<void> {
  const ended = db.selectFrom('mediaUses').select('key').where(hasEnded).limit(BATCH);
  for (let uses = await ended.execute(); uses.length > 0; uses = await ended.execute()) {
    const keys = uses.map(({ key }) => key);
    await db.transaction().execute(async (transaction) => {
      // Files first, as in a write that names one, so the two can't deadlock.
      await transaction
        .updateTable('media')
        .set({ keepUntil: toIso(now()) })
        .where('key', 'in', keys)
        .execute();
      await transaction.deleteFrom('mediaUses').where('key', 'in', keys).where(hasEnded).execute();
      await transaction
        .updateTable('media')
        .set({ keepUntil: null })
        .where('key', 'in', keys)
        .where((where) => where.not(isUnused(where)))
        .execute();
    });
  }
}

export async function discardFile(services: Services, file: string): Promise<void> {
  await removeMediaFile(services, file);
  await services.db.deleteFrom('media').where('file', '=', file).execute();
}

export async function sweepMedia(services: Services): Promise<void> {
  const { db, now } = services;
  await closeEndedUses(services);
  // Without its key a file can't be named or read, so it is safe to remove.
  const due = await db
    .updateTable('media')
    .set({ key: null, householdId: null })
    .where((where) => where('keepUntil', '<=', toIso(now())).or('householdId', 'is', null))
    .where(isUnused)
    .returning('file')
    .execute();
  for (const { file } of due) await discardFile(services, file);
}
