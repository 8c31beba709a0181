import { Refusal } from '@pet-care/core';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { entitlementOf } from './cover';
import { SUBSCRIPTION_DAYS, subscribe } from './subscribe';

const NOT_CONNECTED = "Store billing isn't connected to this server. Ask whoever runs it for a subscription.";

export function subscriptionRoutes(app: FastifyInstance, services: Services): void {
  app.get('/account/subscription', (request) => entitlementOf(services, request.user.id, services.now()));

  // No store vouches for this purchase, so a real deployment must never honour it.
  app.post('/account/subscription/purchase', (request) => {
    const { signIn, freePurchases } = services.settings;
    if (signIn !== 'demo' && !freePurchases) throw new Refusal(409, 'billing_not_connected', NOT_CONNECTED);
    return subscribe(services, request.user.id, SUBSCRIPTION_DAYS);
  });
}
