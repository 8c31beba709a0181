// The tables' columns. Instants are ISO text, flags are 0 or 1, and amounts are whole thousandths.
import type { DoseAction, Entry, EntryTable, Pet, Role, StockChange, TaskType, Verdict } from '@pet-care/core';
import type { Generated } from 'kysely';
import type { MediaTables } from '../media/tables';
import type { Sealed } from './cipher';

/** A row that `/sync` sends. `change` is its household's counter at the row's last write. */
interface Synced {
  id: string;
  householdId: string;
  change: number;
}

/** An entry's row has the record's own fields. `Text` names those that are stored sealed. */
type EntryRow<Table extends EntryTable, Text extends keyof Entry<Table>> = Synced &
  Omit<Entry<Table>, Text | 'photoKeys'> &
  Record<Text, Sealed | null>;

export interface Tables extends MediaTables {
  meta: { key: string; value: string };
  users: {
    id: string;
    issuer: string;
    subject: string;
    email: Sealed;
    displayName: Sealed;
    createdAt: string;
    trialEndsAt: string;
    subscribedUntil: string | null;
    inviteGuesses: Generated<number>;
    inviteGuessesSince: Generated<string>;
  };
  requestCounts: { minute: string; caller: string; requests: number };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  households: { id: string; name: Sealed; ownerId: string; timeZone: string; createdAt: string; change: number };
  invites: { householdId: string; code: string; role: Role; expiresAt: string };
  memberships: { householdId: string; userId: string; role: Role; joinedAt: string; leftAt: string | null };
  pets: Synced &
    Pick<Pet, 'species' | 'kind' | 'groupSize' | 'birthDate' | 'sex' | 'photoKey'> & {
      name: Sealed;
      kindName: Sealed | null;
      birthDateIsApproximate: number;
      legBand: Sealed | null;
      tattoo: Sealed | null;
      breed: Sealed | null;
      microchipId: Sealed | null;
      allergies: Sealed;
      notes: Sealed | null;
      archived: number;
    };
  deletedPets: Synced;
  weights: EntryRow<'weights', 'note'>;
  symptoms: EntryRow<'symptoms', 'note'> & { photoKeys: string };
  documents: EntryRow<'documents', 'title'>;
  appointments: EntryRow<'appointments', 'title' | 'clinic' | 'notes'>;
  deletedEntries: Synced & { entryTable: EntryTable };
  medications: Synced & {
    petId: string;
    name: Sealed;
    unit: Sealed;
    stock: number;
    countedAt: string | null;
    deletedAt: string | null;
  };
  stockChanges: StockChange & { id: string };
  tasks: Synced & {
    petId: string;
    type: TaskType;
    title: Sealed;
    instructions: Sealed | null;
    persistent: number;
    nagMinutes: number;
    minGapMinutes: number | null;
    maxPerDay: number | null;
    deletedAt: string | null;
  };
  taskRevisions: {
    taskId: string;
    position: number;
    effectiveAt: string;
    timeZone: string;
    schedule: string;
    slotIds: string;
  };
  doses: Synced & {
    taskId: string;
    date: string;
    scheduledAt: string;
    title: Sealed;
    amount: number;
    medicationId: string | null;
    /** The last three are read from the actions, for lookups. */
    givenAt: string | null;
    activeAt: string;
    hasOpenReport: number;
  };
  doseActions: Pick<DoseAction, 'id' | 'kind' | 'userId' | 'actedAt'> & {
    doseId: string;
    position: number;
    givenAt: string | null;
    snoozeUntil: string | null;
    note: Sealed | null;
    stockTaken: number | null;
    closeTo: string | null;
    undoneBy: string | null;
    undoneAt: string | null;
    settledBy: string | null;
    settledAt: string | null;
    verdict: Verdict | null;
  };
  receipts: {
    userId: string;
    key: string;
    householdId: string;
    petId: string | null;
    change: number;
    fingerprint: string;
    reply: Sealed;
    createdAt: string;
  };
}
