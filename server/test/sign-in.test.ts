import { DAY } from '@pet-care/core';
import { expect, test } from 'vitest';
import { onEachDatabase } from './each-database';
import { clientFor, startGoogle } from './harness';

onEachDatabase((server) => {
  const signIn = (idToken, nonce) => clientFor(server.url).request('POST', '/auth/google', { idToken, nonce });

  test('both spellings of the issuer are one user, and the same e-mail with another subject is not', async () => {
    const userWith = async (claims) => (await signIn(await server.idToken('Ann', claims))).body.user;
    const ann = await userWith({});
    expect(ann).toMatchObject({ displayName: 'Ann', email: 'Ann@example.com' });
    expect(await userWith({ iss: server.google.issuer.url.replace('http://', '') })).toEqual(ann);
    expect((await userWith({ sub: 'another' })).id).not.toBe(ann.id);
  });

  test.each([
    ['another audience', { aud: 'another-app' }],
    ['another issuer', { iss: 'https://example.com' }],
    ['an expiry in the past', { exp: Math.floor(Date.now() / 1000) - 120 }],
    ['no expiry', { exp: undefined }],
    ['an unverified e-mail', { email_verified: false }],
    ["another sign-in's nonce", { nonce: 'theirs' }],
  ])('a token with %s is refused', async (_, claims) => {
    expect((await signIn(await server.idToken('Ann', { nonce: 'ours' }), 'ours')).status).toBe(200);
    expect((await signIn(await server.idToken('Ann', { nonce: 'ours', ...claims }), 'ours')).status).toBe(401);
  });

  test('a token that the issuer did not sign is refused', async () => {
    const other = await startGoogle();
    const foreign = await other.idToken('Ann', { iss: server.google.issuer.url });
    await other.google.stop();
    const [header, payload] = (await server.idToken('Ann')).split('.');
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${payload}.`;
    for (const token of [foreign, `${header}.${payload}.${foreign.split('.')[2]}`, unsigned, 'nonsense']) {
      expect((await signIn(token)).status).toBe(401);
    }
  });

  test('a session is stored hashed, lasts while it is used, and then expires', async () => {
    const ann = await server.signIn('Ann');
    expect(JSON.stringify(await server.services.db.selectFrom('sessions').selectAll().execute())).not.toContain(
      ann.token,
    );
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [91, 401],
    ]) {
      server.setClock(server.now() + days * DAY);
      expect((await ann.request('GET', '/sync')).status).toBe(status);
    }
  });

  test('signing out revokes that session alone', async () => {
    const phone = await server.signIn('Ann');
    const laptop = await server.signIn('Ann', phone.subject);
    await phone.delete('/auth/session');
    expect([(await phone.request('GET', '/sync')).status, (await laptop.request('GET', '/sync')).status]).toEqual([
      401, 200,
    ]);
  });
});
