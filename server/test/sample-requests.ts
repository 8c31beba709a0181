// One request that succeeds for each operation of the API, and the check of a reply against the OpenAPI document.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { openApiDocument } from '../src/openapi/document';
import { OPERATIONS, subjectOf } from '../src/openapi/operations';
import { TODAY } from './each-database';
import { setUpHousehold } from './harness';
import { PNG, upload } from './sample-files';

export const DOCUMENT = JSON.parse(JSON.stringify(openApiDocument('')));
const AT = `${TODAY}T00:00:00.000Z`;

export const describedAs = (name) =>
  Object.values(DOCUMENT.paths)
    .flatMap(Object.values)
    .find(({ operationId }) => operationId === name);

export const bodySchemaOf = (name) => describedAs(name).requestBody?.content['application/json']?.schema;

/** Reads the document as a client's generator would, from its JSON. */
export function replySchemaOf(name, status) {
  const { content } = status === 200 ? describedAs(name).responses[200] : DOCUMENT.components.responses.Error;
  if (!content['application/json']) return z.instanceof(Buffer);
  const json = { ...content['application/json'].schema, $defs: DOCUMENT.components.schemas };
  return z.fromJSONSchema(JSON.parse(JSON.stringify(json).replaceAll('#/components/schemas/', '#/$defs/')));
}

const form = (bytes) =>
  Buffer.concat([
    Buffer.from('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'),
    bytes,
    Buffer.from('\r\n--edge--\r\n'),
  ]);

/** Makes a new household with what the operation needs. */
export async function sampleRequest(server, name) {
  const { ann, ben, household, pet, medication, task, dosesOn } = await setUpHousehold(server);
  const [householdId, petId] = [household.id, pet.id];
  const [dose] = await dosesOn(TODAY);
  const shown = { scheduledAt: dose.scheduledAt, title: 'Tablet', amount: 1, medicationId: medication.id };
  const stored = async () => (await upload(server, ann, householdId)).body;
  const invite = () => ann.post(`/households/${householdId}/invite`, { role: 'sitter' });
  async function giving(person, verb, actionId = randomUUID()) {
    await person.post(`/dose-events/${dose.id}/${verb}`, { actionId });
    return actionId;
  }
  const step = { days: 3, times: ['08:00', '20:00'], dosesPerIntake: 0.5, everyNDays: 1 };
  const records = {
    households: () => ({ name: 'Farm', timeZone: 'Europe/Paris' }),
    pets: () => ({ householdId, name: 'Pip', species: 'cat', allergies: ['Fish'], birthDate: '2020-02-29' }),
    medications: () => ({ petId, name: 'Drops', unit: 'ml', stockDoses: 7.5 }),
    tasks: () => ({ petId, type: 'drops', title: 'Drops', repeat: 'taper', steps: [step], startDate: TODAY }),
    weights: () => ({ petId, grams: 4200, measuredAt: AT }),
    symptoms: async () => ({ petId, type: 'vomiting', severity: 2, occurredAt: AT, photoKeys: [(await stored()).key] }),
    appointments: () => ({ petId, type: 'vet', title: 'Check', startsAt: AT }),
    documents: async () => {
      const { key, ...facts } = await stored();
      return { petId, category: 'lab', title: 'Panel', storageKey: key, ...facts };
    },
    'dose-events': () => ({ actedAt: AT, note: 'Note', shown }),
  };
  const special = {
    signIn: async () => ({ body: { idToken: await server.idToken('Cy') } }),
    sync: async () => ({ query: { since: (await ben.get('/sync')).cursor, wait: '0' } }),
    getInvite: () => invite().then(() => ({})),
    createInvite: () => ({ body: { role: 'member' } }),
    previewInvite: async () => ({ body: { inviteCode: (await invite()).inviteCode } }),
    joinHousehold: async () => ({ body: { inviteCode: (await invite()).inviteCode } }),
    removeMember: () => ({ params: { id: householdId, userId: ben.id } }),
    refillMedication: () => ({ body: { doses: 5 } }),
    snoozeDose: () => ({ body: { minutes: 10, shown } }),
    reportDose: () => giving(ben, 'taken').then(() => ({})),
    undoDoseAction: async () => ({ body: { actionId: await giving(ann, 'taken') } }),
    async settleReport() {
      await giving(ann, 'taken');
      return { body: { actionId: await giving(ben, 'report'), verdict: 'both_given' } };
    },
    listDoseEvents: () => giving(ann, 'taken').then(() => ({ query: { from: TODAY, to: '2027-01-10' } })),
    uploadFile: () => ({
      query: { householdId },
      body: form(PNG),
      headers: { 'content-type': 'multipart/form-data; boundary=edge' },
    }),
    downloadFile: async () => ({ params: { key: (await stored()).key } }),
  };

  const { path, body } = OPERATIONS[name];
  const subject = subjectOf(path);
  const fields = await records[subject]?.();
  const known = { households: household, pets: pet, medications: medication, tasks: task, 'dose-events': dose };
  const params = path.includes(':id') ? { id: (known[subject] ?? (await ann.post(`/${subject}`, fields))).id } : {};
  const request = { params, query: {}, headers: {}, body: body && fields, ...(await special[name]?.()) };
  return { ann, ben, request, ids: [householdId, petId, medication.id, task.id, dose.id, ben.id] };
}

/** Half of a surrogate pair can't be encoded, so it goes as the bytes that a careless client would send. */
const encode = (value) =>
  String(value).isWellFormed() ? encodeURIComponent(value) : `${encodeURIComponent(value.toWellFormed())}%ED%A0%80`;

/** A body that is text or bytes goes as it is. */
export async function send(server, person, name, { params, query, headers, body }) {
  const { method, path } = OPERATIONS[name];
  const search = Object.entries(query).flatMap(([key, values]) =>
    [values].flat().map((one) => `${key}=${encode(one)}`),
  );
  const response = await server.app.inject({
    method,
    url: `${path.replace(/:(\w+)/g, (_, key) => encode(params[key]))}?${search.join('&')}`,
    headers: { authorization: `Bearer ${person.token}`, 'content-type': 'application/json', ...headers },
    payload: typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  const isJson = response.headers['content-type']?.includes('json');
  return { status: response.statusCode, body: isJson ? response.json() : response.rawPayload };
}
