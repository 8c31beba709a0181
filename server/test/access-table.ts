// Who may use each route. The rows run in order, so those that delete come after those that need the record.
import { randomUUID } from 'node:crypto';
import { addDays } from '@pet-care/core';
import { TODAY } from './each-database';
import { invite } from './harness';
import { download, pdfFile, upload } from './sample-files';

/**
 * `least` is the lowest role let in, or `anyone`, or `account` for whoever is signed in.
 * `ids` fill the route's parameters. In an expired household a row that is `paid` answers 402.
 */
const row = (least, route, ids = [], body = undefined, more = {}) => ({
  least,
  route,
  paid: !route.startsWith('GET') && !['anyone', 'account'].includes(least),
  send(caller) {
    const [method, pattern] = route.split(' ');
    const left = [...ids];
    return caller.request(method, pattern.replace(/:\w+/g, () => left.shift()) + (more.query ?? ''), body);
  },
  ...more,
});

async function entryRows(server, { ann, household, pet }) {
  const at = `${TODAY}T00:00:00Z`;
  const { key, ...file } = (await upload(server, ann, household.id, pdfFile())).body;
  const entries = {
    weights: [{ grams: 4200, measuredAt: at }, { grams: 4300 }],
    symptoms: [{ type: 'pain', severity: 1, occurredAt: at }, { severity: 2 }],
    documents: [{ category: 'lab', title: 'Blood', storageKey: key, ...file }, { title: 'Urine' }],
    appointments: [{ type: 'vet', title: 'Check', startsAt: at }, { title: 'Teeth' }],
  };
  const rows = [
    row('sitter', 'POST /media', [], undefined, { send: (caller) => upload(server, caller, household.id) }),
    row('sitter', 'GET /media/:key', [], undefined, { send: (caller) => download(server, caller, key) }),
  ];
  for (const [table, [fields, edit]] of Object.entries(entries)) {
    const body = { petId: pet.id, ...fields };
    const { id } = await ann.post(`/${table}`, body);
    rows.push(
      row(table === 'symptoms' ? 'sitter' : 'member', `POST /${table}`, [], body),
      row('sitter', `GET /${table}/:id`, [id]),
      row('owner', `PATCH /${table}/:id`, [id], edit),
      row('owner', `DELETE /${table}/:id`, [id]),
    );
  }
  return rows;
}

async function doseRows({ ann, ben, task, dosesOn }) {
  const [open, toSkip, toSnooze, given, twice] = (await dosesOn(TODAY, addDays(TODAY, 4))).map(({ id }) => id);
  const [actionId, reportId] = [randomUUID(), randomUUID()];
  await ann.post(`/dose-events/${given}/taken`, { actionId });
  await ann.post(`/dose-events/${twice}/taken`);
  await ben.post(`/dose-events/${twice}/report`, { actionId: reportId });
  return [
    row('sitter', 'GET /tasks/:id/dose-events', [task.id], undefined, { query: `?from=${TODAY}&to=${TODAY}` }),
    row('sitter', 'POST /dose-events/:id/taken', [open]),
    row('sitter', 'POST /dose-events/:id/report', [given]),
    row('sitter', 'POST /dose-events/:id/skip', [toSkip]),
    row('sitter', 'POST /dose-events/:id/snooze', [toSnooze], { minutes: 10 }),
    row('sitter', 'POST /dose-events/:id/settle', [twice], { actionId: reportId, verdict: 'same_dose' }),
    row('owner', 'POST /dose-events/:id/undo', [given], { actionId }),
  ];
}

export async function accessTable(server, home) {
  const { ann, household, pet, medication, task } = home;
  const toRevoke = await invite(ann, household, await server.signIn('Dee'), 'sitter');
  const neighbour = await server.signIn('Eve');
  const nextDoor = await neighbour.post('/households', { name: 'Next door', timeZone: 'UTC' });
  const code = await neighbour.post(`/households/${nextDoor.id}/invite`, { role: 'sitter' });
  const newTask = { petId: pet.id, type: 'meal', title: 'Meal', repeat: 'daily', times: ['07:00'], startDate: TODAY };

  return [
    row('anyone', 'GET /health'),
    row('anyone', 'GET /auth/config'),
    row('anyone', 'POST /auth/google', [], { idToken: await server.idToken('Fay') }),

    ...(await entryRows(server, home)),
    ...(await doseRows(home)),
    row('sitter', 'GET /pets/:id', [pet.id]),
    row('sitter', 'GET /medications/:id', [medication.id]),
    row('sitter', 'GET /tasks/:id', [task.id]),
    row('member', 'POST /medications/:id/refill', [medication.id], { doses: 10 }),
    row('member', 'PATCH /medications/:id', [medication.id], { stockDoses: 3 }),
    row('owner', 'PATCH /medications/:id', [medication.id], { name: 'Other' }),
    row('owner', 'POST /medications', [], { petId: pet.id, name: 'Other', stockDoses: 1 }),
    row('owner', 'POST /tasks', [], newTask),
    row('owner', 'PATCH /tasks/:id', [task.id], { times: ['09:00'] }),
    row('owner', 'POST /pets', [], { householdId: household.id, name: 'Stray' }),
    row('owner', 'PATCH /pets/:id', [pet.id], { name: 'Other' }),
    row('owner', 'PATCH /households/:id', [household.id], { timeZone: 'Asia/Tokyo' }),
    row('owner', 'GET /households/:id/invite', [household.id]),
    row('owner', 'POST /households/:id/invite', [household.id], { role: 'member' }),
    row('owner', 'DELETE /tasks/:id', [task.id]),
    row('owner', 'DELETE /medications/:id', [medication.id]),
    row('owner', 'DELETE /pets/:id', [pet.id]),
    row('owner', 'DELETE /households/:id/members/:userId', [household.id, toRevoke.id], undefined, { paid: false }),

    row('account', 'GET /sync'),
    row('account', 'POST /households', [], { name: 'Cottage', timeZone: 'UTC' }),
    row('account', 'POST /households/join/preview', [], code),
    row('account', 'POST /households/join', [], code),
    row('account', 'GET /account/subscription'),
    row('account', 'POST /account/subscription/purchase', [], undefined, { status: 409 }),
    row('account', 'DELETE /auth/session', [], undefined, { signsOut: true }),
    row('account', 'DELETE /auth/sessions', [], undefined, { signsOut: true }),
    row('account', 'DELETE /account'),
  ];
}
