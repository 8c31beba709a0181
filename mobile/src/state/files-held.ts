// What the device's files are called, and which of them its records name.
import { MINUTE, mediaKeysOf, type Records } from '@pet-care/core';
import type { QueuedWrite } from './queued-write';

/** Enough for the largest file at about 140 kbit/s. */
export const TRANSFER_TIMEOUT = 5 * MINUTE;

/** Each user's files are kept apart, as their records are. */
export const fileName = (userId: string, key: string): string => `${userId}_${key}`;
export const holderOf = (name: string): string => name.slice(0, name.indexOf('_'));

export const keysInRecords = ({ pets, symptoms, documents }: Records): string[] =>
  [pets, symptoms, documents].flatMap((table) => Object.values<object>(table).flatMap(mediaKeysOf));

export const keysInWrite = ({ command }: QueuedWrite): string[] => mediaKeysOf(command.body);

export const hasFiles = (write: QueuedWrite): boolean => keysInWrite(write).length > 0;

/** The pet's photo, then its documents and its symptoms' photos, newest first. */
export function keysOfPet({ pets, documents, symptoms }: Records, petId: string): string[] {
  const newestFirst = <Row extends { petId: string }>(
    table: Record<string, Row>,
    timeOf: (row: Row) => string,
  ): Row[] =>
    Object.values(table)
      .filter((row) => row.petId === petId)
      .sort((a, b) => Date.parse(timeOf(b)) - Date.parse(timeOf(a)));
  return [
    pets[petId] ?? {},
    ...newestFirst(documents, ({ uploadedAt }) => uploadedAt),
    ...newestFirst(symptoms, ({ occurredAt }) => occurredAt),
  ].flatMap(mediaKeysOf);
}
