import { DAY } from '@pet-care/core';
import { expect, test } from 'vitest';
import { onEachDatabase } from './each-database';
import { setUpHousehold } from './harness';

onEachDatabase((server) => {
  test('an invite works however it is typed, until it is replaced, expires or someone is revoked', async () => {
    const { ann, ben, household } = await setUpHousehold(server);
    const newCode = async () => (await ann.post(`/households/${household.id}/invite`, { role: 'sitter' })).inviteCode;
    const join = async (inviteCode) =>
      (await (await server.signIn('Cy')).request('POST', '/households/join', { inviteCode })).status;

    const [replaced, code] = [await newCode(), await newCode()];
    expect([await join(replaced), await join(` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase())]).toEqual([
      404, 200,
    ]);
    await ann.post('/households/join', { inviteCode: code });
    expect((await ann.get('/sync')).memberships.map(({ role }) => role).sort()).toEqual(['member', 'owner', 'sitter']);
    await ann.delete(`/households/${household.id}/members/${ben.id}`);
    expect(await join(code)).toBe(404);
    const expired = await newCode();
    server.setClock(server.now() + 7 * DAY);
    expect(await join(expired)).toBe(404);
  });

  test('wrong invite codes are limited to ten in a quarter of an hour', async () => {
    const guesser = await server.signIn('Cy');
    const guess = async () => (await guesser.request('POST', '/households/join', { inviteCode: '000000' })).status;
    const statuses = await Promise.all(Array.from({ length: 12 }, guess));
    expect(statuses.filter((status) => status === 429)).toHaveLength(2);
    server.setClock(server.now() + 16 * 60_000);
    expect(await guess()).toBe(404);
  });

  test('a preview names the household without joining it, and a wrong one counts as a guess', async () => {
    const { ann, ben, household } = await setUpHousehold(server);
    const code = await ann.post(`/households/${household.id}/invite`, { role: 'sitter' });
    const cy = await server.signIn('Cy');
    const preview = (person, body) => person.request('POST', '/households/join/preview', body);

    const shown = { householdName: 'Home', ownerName: 'Ann', role: 'sitter', isMember: false };
    expect((await preview(cy, code)).body).toEqual(shown);
    expect((await preview(ben, code)).body).toEqual({ ...shown, isMember: true });
    expect((await cy.get('/sync')).households).toEqual([]);

    for (let guess = 0; guess < 10; guess++) expect((await preview(cy, { inviteCode: '000000' })).status).toBe(404);
    expect((await cy.request('POST', '/households/join', code)).status).toBe(429);
  });

  test("a member can leave and come back by invite, and the owner can't leave", async () => {
    const { ann, ben, household } = await setUpHousehold(server);
    const code = await ann.post(`/households/${household.id}/invite`, { role: 'sitter' });
    const leave = async (person) =>
      (await person.request('DELETE', `/households/${household.id}/members/${person.id}`)).status;
    expect([await leave(ann), await leave(ben), await leave(ben)]).toEqual([409, 200, 404]);
    await ben.post('/households/join', code);
    expect((await ben.get('/sync')).memberships).toContainEqual(
      expect.objectContaining({ userId: ben.id, role: 'sitter', leftAt: null }),
    );
  });
});
