import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../src/server';
import { readSettings } from '../src/settings';
import { TODAY, onEachDatabase } from './each-database';
import { clientFor, setUpHousehold } from './harness';

onEachDatabase((server) => {
  test('no free text is stored in the clear, and a second start reads it all back', async () => {
    const { ann, pet, medication, dosesOn } = await setUpHousehold(server, {
      title: 'Secret title',
      instructions: 'Secret steps',
    });
    const text = {
      name: 'Secret name',
      breed: 'Secret breed',
      microchipId: 'Secret chip',
      allergies: ['Secret allergy'],
      notes: 'Secret notes',
    };
    await ann.patch(`/pets/${pet.id}`, text, { 'idempotency-key': 'kept' });
    await ann.patch(`/medications/${medication.id}`, { name: 'Secret pills', unit: 'Secret unit' });
    await ann.post(`/dose-events/${(await dosesOn(TODAY))[0].id}/taken`, { note: 'Secret note' });
    await (await server.signIn('Secret person')).post('/households', { name: 'Secret home', timeZone: 'UTC' });

    const { db } = server.services;
    const tables = await db.introspection.getTables();
    expect(tables.length).toBeGreaterThan(10);
    for (const { name } of tables)
      expect(JSON.stringify(await db.selectFrom(name).selectAll().execute()), name).not.toMatch(/Secret |@example/);

    const again = await startServer(server.settings, { now: server.now });
    onTestFinished(again.close);
    expect(await clientFor(again.url, ann.token).get('/sync')).toEqual(await ann.get('/sync'));
  });

  test('a wrong key stops the server with a clear message', async () => {
    await expect(startServer({ ...server.settings, encryptionKey: 'x'.repeat(32) })).rejects.toThrow(
      "ENCRYPTION_KEY is not this database's key",
    );
  });
});

test('a missing key stops the server, and no new one is made', async () => {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'pet-care-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const settings = { ...readSettings({ PORT: '0' }, true), dataDir };
  await (await startServer(settings)).close();
  rmSync(path.join(dataDir, 'encryption.key'));
  await expect(startServer(settings)).rejects.toThrow('its key is missing');
  expect(existsSync(path.join(dataDir, 'encryption.key'))).toBe(false);
});
