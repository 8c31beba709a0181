import { findZoneName } from '@pet-care/core';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';

export const newId = (): string => randomUUID();

/** Asked of the system each time, because Hermes misses a zone change while it runs. */
export const timeZone = (): string => findZoneName(getCalendars()[0]?.timeZone ?? '') ?? 'UTC';
