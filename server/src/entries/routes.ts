import { authorise, notFound, type EntryTable, type Records } from '@pet-care/core';
import type { FastifyInstance } from 'fastify';
import { byId } from '../database/queries';
import { loadHousehold } from '../households/store';
import { describeByStoredFile } from '../media/links';
import { locate } from '../pets/records';
import type { Services, Store } from '../services';
import { idOf, serveCommand } from '../writes/commands';
import { admitNew } from '../writes/creation';
import { readEntries } from './store';

const NOUNS = { weights: 'Weight', symptoms: 'Symptom', documents: 'Document', appointments: 'Appointment' } as const;

function serveEntries(app: FastifyInstance, services: Services, table: EntryTable): void {
  const read = (store: Store, id: string): ReturnType<typeof readEntries> => readEntries(store, table, byId, { id });
  const existing = {
    locate: (id: string): ReturnType<typeof locate> => locate(services, table, id),
    load: async (store: Store, id: string): Promise<object> => ({ [table]: await read(store, id) }),
    reply: (records: Records, id: string): object => records[table][id] ?? { id },
  };

  serveCommand(app, services, `create${NOUNS[table]}`, {
    ...existing,
    locate: (_id, { petId }) => locate(services, 'pets', petId),
    async admit(write, changes, id) {
      for (const document of changes.documents ?? []) await describeByStoredFile(write, document);
      return admitNew(table)(write, changes, id);
    },
  });
  serveCommand(app, services, `edit${NOUNS[table]}`, existing);
  serveCommand(app, services, `delete${NOUNS[table]}`, existing);

  app.get(`/${table}/:id`, async (request) => {
    const [entry] = await read(services, idOf(request));
    if (!entry) throw notFound('record');
    authorise(await loadHousehold(services, entry.householdId), entry.householdId, request.user.id, 'care');
    return entry;
  });
}

export function entryRoutes(app: FastifyInstance, services: Services): void {
  for (const table of Object.keys(NOUNS) as EntryTable[]) serveEntries(app, services, table);
}
