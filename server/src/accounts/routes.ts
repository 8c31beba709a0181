import { field, parseInput } from '@pet-care/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { rateLimit } from '../http/rate-limits';
import type { Services } from '../services';
import type { IdentityProvider } from './identity';
import { openSession, revokeAllSessions, revokeSession } from './sessions';

export const signInInput = z.object({
  idToken: field.text(8192, 'Send the Google ID token.'),
  nonce: field.text(200).optional(),
});

export function signInRoutes(app: FastifyInstance, services: Services, provider: IdentityProvider): void {
  const limitSignIns = rateLimit(services, 'sign-ins', services.settings.limits.signInsPerMinute);

  app.get('/auth/config', () => provider.describe());

  app.post('/auth/google', async (request) => {
    await limitSignIns(request.ip);
    const { idToken, nonce } = parseInput(signInInput, request.body ?? {});
    return openSession(services, await provider.verify(idToken, nonce));
  });
}

export function sessionRoutes(app: FastifyInstance, services: Services): void {
  app.delete('/auth/session', async (request) => {
    await revokeSession(services, request);
    return {};
  });

  app.delete('/auth/sessions', async (request) => {
    await revokeAllSessions(services, request.user.id);
    return {};
  });
}
