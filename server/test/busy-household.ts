// A household that never stops writing, and the check that all it was told is stored, with nothing half-written.
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { expect } from 'vitest';
import { everythingOf, today } from './deployment';
import { setUpHousehold } from './harness';
import { download, filesOnDisk, pdfFile, upload } from './sample-files';

const STOCK = 100_000;

/** Each finds what a write that was cut in two would leave. */
const HALF_WRITTEN = [
  'medications m where stock <> (select sum(amount) from stock_changes where medication_id = m.id)',
  'doses d where not exists (select 1 from dose_actions where dose_id = d.id)',
  'doses d where change > (select change from households where id = d.household_id)',
  'tasks t where not exists (select 1 from task_revisions where task_id = t.id)',
  'documents d where not exists (select 1 from media_uses where document_id = d.id)',
];

const fileFor = (key, bytes) => pdfFile({ pages: [key], bytes });

export async function busyHousehold(deployment, { fileBytes = 200_000 } = {}) {
  const home = await setUpHousehold(deployment, { repeat: 'as_needed', stockDoses: STOCK });
  const { ann, household, pet, task } = home;
  const acknowledged = { doseEvents: [], tasks: [], documents: [], files: [] };
  const unanswered = new Set();

  /** A write keeps its ids and its key, so that it can be sent again. */
  function send(table, id, request) {
    const attempt = async () => {
      const { status, body } = await request();
      if (status !== 200) throw new Error(`${table}: ${status} ${JSON.stringify(body)}`);
      acknowledged[table].push(id);
      unanswered.delete(attempt);
    };
    unanswered.add(attempt);
    return attempt();
  }
  const post = (table, id, route, body) =>
    send(table, id, () => ann.request('POST', route, body, { 'idempotency-key': `${table} ${id}` }));

  const giveDose = (id = `${task.id}_${today()}_${randomUUID()}`) =>
    post('doseEvents', id, `/dose-events/${id}/taken`, {});
  const addTask = (id = randomUUID()) =>
    post('tasks', id, '/tasks', {
      id,
      petId: pet.id,
      type: 'walk',
      title: id,
      repeat: 'as_needed',
      startDate: today(),
    });
  async function addDocument(key = randomUUID()) {
    await send('files', key, () => upload(deployment, ann, household.id, fileFor(key, fileBytes), { key }));
    const file = { storageKey: key, mimeType: 'application/pdf', sizeBytes: fileBytes };
    await post('documents', key, '/documents', { id: key, petId: pet.id, category: 'lab', title: key, ...file });
  }

  const checkedFiles = new Set();
  async function checkNothingHalfWritten(on = deployment) {
    for (const rows of HALF_WRITTEN) expect(await on.query(`select * from ${rows}`), rows).toEqual([]);
    const media = await on.query('select file, key from media');
    const onDisk = filesOnDisk(on).map((file) => path.basename(file, '.part'));
    expect(media.map(({ file }) => file)).toEqual(expect.arrayContaining(onDisk));
    for (const { file, key } of media.filter((row) => row.key && !checkedFiles.has(on.settings.dataDir + row.file))) {
      expect((await download(on, ann, key)).bytes.equals(fileFor(key, fileBytes)), key).toBe(true);
      checkedFiles.add(on.settings.dataDir + file);
    }
    const [{ doses }] = await on.query(`select count(*) as doses from doses where task_id = '${task.id}'`);
    expect((await on.as(ann).get(`/medications/${home.medication.id}`)).stockDoses).toBe(STOCK - doses);
  }

  async function checkNothingLost(on = deployment, { files, ...records } = acknowledged) {
    const stored = await everythingOf(on.as(ann));
    for (const [table, ids] of Object.entries(records)) {
      expect(
        ids.filter((id) => !stored[table][id]),
        table,
      ).toEqual([]);
    }
    expect((await on.query('select key from media')).map(({ key }) => key)).toEqual(expect.arrayContaining(files));
  }

  return {
    ...home,
    acknowledged,
    unanswered,
    giveDose,
    addDocument,
    checkNothingHalfWritten,
    checkNothingLost,

    /** Resolves once every kind of write is under way. The writers go on until `stop`, or until each fails. */
    async startWriting() {
      const writers = [giveDose, giveDose, addDocument, addDocument];
      let isStopped = false;
      await Promise.all(writers.map((write) => write()));
      const ended = Promise.allSettled([
        addTask(),
        ...writers.map(async (write) => {
          while (!isStopped) await write();
        }),
      ]);
      return { stop: () => ((isStopped = true), ended) };
    },

    /** Afterwards each write has been made exactly once. */
    async retryUnanswered() {
      for (const attempt of unanswered) await attempt();
      expect(await home.stock()).toBe(STOCK - acknowledged.doseEvents.length);
    },
  };
}
