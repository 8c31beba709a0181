import { expect, test } from 'vitest';
import { TODAY, onEachDatabase } from './each-database';
import { invite, setUpHousehold } from './harness';
import { addDocument, filesOnDisk, upload } from './sample-files';
import { untilWoken } from './woken';

onEachDatabase((server) => {
  /** Every row of every table, with its encrypted text opened. */
  async function everythingStored() {
    const { db, cipher } = server.services;
    const open = (_name, value) =>
      String(value).startsWith(`${cipher.keyId}.`) && typeof value === 'string' ? cipher.open(value) : value;
    let text = '';
    for (const { name } of await db.introspection.getTables()) {
      text += JSON.stringify(await db.selectFrom(name).selectAll().execute(), open);
    }
    return text;
  }

  test("an owner's households go with their rows and files, and a member hears at once", async () => {
    const other = await setUpHousehold(server);
    await addDocument(server, other.ann, other.pet);
    const [otherFiles, otherRecords] = [filesOnDisk(server), await other.ann.get('/sync')];
    const { ann, ben, household, pet, medication, task, dosesOn } = await setUpHousehold(server);
    await addDocument(server, ben, pet);
    await upload(server, ann, household.id);
    await ben.post(`/dose-events/${(await dosesOn(TODAY))[0].id}/taken`, {}, { 'idempotency-key': 'once' });
    expect(filesOnDisk(server)).toHaveLength(otherFiles.length + 2);

    const { cursor } = await ben.get('/sync');
    await untilWoken(server, [ben], () => ann.delete('/account'));
    expect(await ben.get(`/sync?since=${cursor}`)).toMatchObject({ households: [], memberships: [] });
    const stored = await everythingStored();
    for (const { id } of [household, pet, medication, task]) expect(stored).not.toContain(id);
    expect(filesOnDisk(server)).toEqual(otherFiles);
    expect(await other.ann.get('/sync')).toEqual(otherRecords);
  });

  test("a member's name and address are erased, and the household's history stays whole", async () => {
    const [home, former] = [await setUpHousehold(server), await setUpHousehold(server)];
    const zed = await invite(home.ann, home.household, await server.signIn('Zedekiah'));
    await invite(former.ann, former.household, zed);
    await former.ann.delete(`/households/${former.household.id}/members/${zed.id}`, {}, { 'idempotency-key': 'once' });
    await zed.post(`/dose-events/${(await home.dosesOn(TODAY))[0].id}/taken`, {}, { 'idempotency-key': 'zeds-key' });
    const document = await addDocument(server, zed, home.pet);
    const traces = new RegExp(`Zedekiah|zeds-key|${zed.subject}`, 'i');
    expect(await everythingStored()).toMatch(traces);

    const owners = [home.ann, former.ann];
    const before = await Promise.all(owners.map((owner) => owner.get('/sync')));
    await untilWoken(server, owners, () => zed.delete('/account'));
    for (const [index, owner] of owners.entries()) {
      const { memberships, cursor } = await owner.get(`/sync?since=${before[index].cursor}`);
      // A device takes in a page only if its cursor is new.
      expect(cursor).not.toBe(before[index].cursor);
      const erased = { userId: zed.id, displayName: 'Former member', leftAt: expect.any(String) };
      expect(memberships).toContainEqual(expect.objectContaining(erased));
    }
    expect(await everythingStored()).not.toMatch(traces);
    expect((await home.dosesOn(TODAY))[0]).toMatchObject({ status: 'taken', actedBy: zed.id });
    expect([await home.stock(), await home.ann.get(`/documents/${document.id}`)]).toEqual([9, document]);
  });

  test('every session ends, and signing in again makes a fresh account', async () => {
    const { ann } = await setUpHousehold(server);
    const otherPhone = await server.signIn('Ann', ann.subject);
    await untilWoken(server, [ann], () => ann.delete('/account'));
    for (const phone of [ann, otherPhone]) expect((await phone.request('GET', '/sync')).status).toBe(401);

    const again = await server.signIn('Ann', ann.subject);
    expect(again.id).not.toBe(ann.id);
    expect((await again.get('/sync')).households).toEqual([]);
  });

  test('a household made during the deletion is not left behind', async () => {
    const ann = await server.signIn('Ann');
    const create = () => ann.request('POST', '/households', { name: 'Late', timeZone: 'UTC' });
    const replies = await Promise.all([
      create(),
      create(),
      ann.request('DELETE', '/account'),
      create(),
      create(),
      create(),
    ]);
    for (const { status } of replies) expect([200, 401]).toContain(status);
    expect(
      await server.services.db.selectFrom('households').select('id').where('ownerId', '=', ann.id).execute(),
    ).toEqual([]);
  });
});
