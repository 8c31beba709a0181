// Puts the server together and starts it.
import { HOUR, MINUTE } from '@pet-care/core';
import Fastify, { type FastifyInstance, type onRouteHookHandler } from 'fastify';
import { accountRoutes } from './accounts/account-routes';
import { createIdentityProvider, type Issuer } from './accounts/identity';
import { signInRoutes, sessionRoutes } from './accounts/routes';
import { authenticate, forgetExpiredSessions } from './accounts/sessions';
import { readMeta } from './database/meta';
import { openDatabase } from './database/open';
import { serveDemoIssuer } from './demo/issuer';
import { addSampleHousehold } from './demo/sample-household';
import { doseRoutes } from './doses/routes';
import { entryRoutes } from './entries/routes';
import { answerError, parseJsonBodies } from './errors';
import { inviteRoutes } from './households/invites';
import { householdRoutes } from './households/routes';
import { secureApi, securePages } from './http/headers';
import { forgetOldRequestCounts, rateLimit } from './http/rate-limits';
import { finishBeforeStopping } from './http/stopping';
import { LOGGER } from './log';
import { mediaRoutes } from './media/routes';
import { sweepMedia } from './media/sweep';
import { medicationRoutes } from './medications/routes';
import { petRoutes } from './pets/routes';
import type { Services } from './services';
import { SetupError, type Settings } from './settings';
import { syncRoutes } from './sync/routes';
import { taskRoutes } from './tasks/routes';
import { serveWebApp } from './web-app';
import { forgetOldReceipts } from './writes/receipts';

const MOST_BODY_BYTES = 64 * 1024;

const SIGNED_IN_ROUTES = [
  sessionRoutes,
  accountRoutes,
  householdRoutes,
  inviteRoutes,
  petRoutes,
  medicationRoutes,
  taskRoutes,
  doseRoutes,
  entryRoutes,
  mediaRoutes,
];

const TIDYING = [forgetExpiredSessions, forgetOldReceipts, forgetOldRequestCounts, sweepMedia];

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  services: Services;
  close(): Promise<void>;
}

interface Options {
  webRoot?: string;
  now?: () => number;
  onRoute?: onRouteHookHandler;
}

function serveApi(api: FastifyInstance, services: Services, issuer: Issuer): void {
  const limitRequests = rateLimit(services, 'requests', services.settings.limits.requestsPerMinute);
  secureApi(api);
  signInRoutes(api, services, createIdentityProvider(issuer));
  syncRoutes(api, services, limitRequests);
  api.register(async (signedIn) => {
    signedIn.decorateRequest('user');
    signedIn.addHook('onRequest', async (request) => {
      request.user = await authenticate(services, request);
      await limitRequests(request.user.id);
    });
    for (const addRoutes of SIGNED_IN_ROUTES) addRoutes(signedIn, services);
  });
}

async function buildApp(services: Services, { webRoot, onRoute }: Options): Promise<FastifyInstance> {
  const { settings } = services;
  const app = Fastify({
    logger: LOGGER,
    trustProxy: settings.trustProxy,
    bodyLimit: MOST_BODY_BYTES,
    // Long enough for the largest upload on a slow line.
    requestTimeout: 5 * MINUTE,
    // Once the requests in flight are answered, browsers' spare connections would still keep the server up.
    forceCloseConnections: true,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  if (onRoute) app.addHook('onRoute', onRoute);
  app.setErrorHandler(answerError);
  parseJsonBodies(app);
  finishBeforeStopping(app, services.wakeups);

  const issuer = settings.signIn === 'demo' ? await serveDemoIssuer(app) : settings.signIn;
  await app.register(async (api) => serveApi(api, services, issuer));
  await app.register(async (pages) => {
    await securePages(pages);
    pages.get('/health', async () => {
      await readMeta(services.db, 'epoch');
      return { ready: true };
    });
    await serveWebApp(pages, webRoot);
  });
  return app;
}

export async function startServer(settings: Settings, options: Options = {}): Promise<RunningServer> {
  const database = await openDatabase(settings);
  const services: Services = { ...database, settings, now: options.now ?? Date.now };
  const app = await buildApp(services, options);

  const tidy = (): Promise<unknown> =>
    Promise.all(TIDYING.map((job) => job(services).catch((error: unknown) => app.log.error(error))));
  const tidying = setInterval(tidy, HOUR);
  const close = async (): Promise<void> => {
    clearInterval(tidying);
    await app.close();
    await database.close();
  };

  try {
    await tidy();
    if (settings.signIn === 'demo') await addSampleHousehold(app, services);
    return { url: await app.listen({ port: settings.port, host: settings.host }), app, services, close };
  } catch (error) {
    await close();
    const isTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    throw isTaken ? new SetupError(`Port ${settings.port} is in use. Set PORT to another.`) : error;
  }
}
