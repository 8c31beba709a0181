// Alarms that the app itself must show. Only the web adapter adds any: a phone's system shows its own.
import type { Alarm } from '@pet-care/core';
import { createStore } from 'zustand/vanilla';

export const ringing = createStore<{ alarms: Alarm[] }>(() => ({ alarms: [] }));

export function stopRinging(ids: string[]): void {
  ringing.setState(({ alarms }) => ({ alarms: alarms.filter(({ id }) => !ids.includes(id)) }));
}
