import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { subscriptionRoutes } from '../subscriptions/routes';
import { deleteAccount } from './deletion';

export function accountRoutes(app: FastifyInstance, services: Services): void {
  subscriptionRoutes(app, services);

  app.delete('/account', async (request) => {
    await deleteAccount(services, request.user.id);
    return {};
  });
}
