// Security headers: Helmet's for pages, and a short fixed set for the API, whose answers are never run as pages.
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** Photos and documents kept on the device are shown and printed from blob: addresses. */
const OWN_AND_LOCAL = ["'self'", 'blob:', 'data:'];

export async function securePages(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: OWN_AND_LOCAL,
        connectSrc: OWN_AND_LOCAL,
        workerSrc: ["'self'", 'blob:'],
        frameSrc: ["'self'", 'blob:'],
        // TLS ends at the operator's proxy, and the demo has none.
        upgradeInsecureRequests: null,
        formAction: null,
      },
    },
  });
}

export function secureApi(app: FastifyInstance): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
}
