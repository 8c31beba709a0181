// Puts the server together and starts it.
import helmet from '@fastify/helmet';
import { HOUR } from '@pet-care/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { accountRoutes } from './accounts/account-routes';
import { createIdentityProvider } from './accounts/identity';
import { signInRoutes, sessionRoutes } from './accounts/routes';
import { authenticate, forgetExpiredSessions } from './accounts/sessions';
import { openDatabase } from './database/open';
import { serveDemoIssuer } from './demo/issuer';
import { addSampleHousehold } from './demo/sample-household';
import { doseRoutes } from './doses/routes';
import { entryRoutes } from './entries/routes';
import { answerError, parseJsonBodies } from './errors';
import { inviteRoutes } from './households/invites';
import { householdRoutes } from './households/routes';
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
  syncRoutes,
];

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  services: Services;
  close(): Promise<void>;
}

async function buildApp(settings: Settings, services: Services, webRoot?: string): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: 'error' },
    bodyLimit: MOST_BODY_BYTES,
    requestTimeout: 30_000,
    // Held requests and browsers' spare connections would keep a stopping server up. A write that is cut off is retried.
    forceCloseConnections: true,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  parseJsonBodies(app);
  // TLS ends at the operator's proxy, and the demo has none.
  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null, formAction: null } },
  });

  const issuer = settings.signIn === 'demo' ? await serveDemoIssuer(app) : settings.signIn;
  app.get('/health', async () => {
    await services.db.selectFrom('meta').select('key').limit(1).execute();
    return { ready: true };
  });
  signInRoutes(app, services, createIdentityProvider(issuer));
  await app.register(async (signedIn) => {
    signedIn.decorateRequest('user');
    signedIn.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store');
      request.user = await authenticate(services, request);
    });
    for (const addRoutes of SIGNED_IN_ROUTES) addRoutes(signedIn, services);
  });
  await serveWebApp(app, webRoot);
  return app;
}

export async function startServer(
  settings: Settings,
  { webRoot, now = Date.now }: { webRoot?: string; now?: () => number } = {},
): Promise<RunningServer> {
  const database = await openDatabase(settings);
  const services: Services = { ...database, settings, now };
  const app = await buildApp(settings, services, webRoot);

  const tidy = (): Promise<unknown> =>
    Promise.all([forgetExpiredSessions(services), forgetOldReceipts(services), sweepMedia(services)]).catch((error) =>
      app.log.error(error),
    );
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
