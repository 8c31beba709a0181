import type { FastifyInstance } from 'fastify';
import { sweepMedia } from '../media/sweep';
import type { Services } from '../services';
import { subscriptionRoutes } from '../subscriptions/routes';
import { deleteAccount } from './deletion';

export function accountRoutes(app: FastifyInstance, services: Services): void {
  subscriptionRoutes(app, services);

  app.delete('/account', async (request) => {
    await deleteAccount(services, request.user.id);
    // The account is gone either way, and the hourly sweep tries again.
    await sweepMedia(services).catch((error: unknown) => request.log.error(error));
    return {};
  });
}
