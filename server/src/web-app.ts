// Serves the exported web app. Any page address that isn't an API route opens it.
import serveStatic from '@fastify/static';
import { Refusal } from '@pet-care/core';
import type { FastifyInstance } from 'fastify';

export async function serveWebApp(app: FastifyInstance, root?: string): Promise<void> {
  if (root) {
    await app.register(serveStatic, {
      root,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, file) {
        const isNamedByContent = file.includes('_expo');
        response.setHeader('cache-control', isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (root && request.method === 'GET' && request.headers.accept?.includes('text/html')) {
      return reply.sendFile('index.html');
    }
    throw new Refusal(404, 'not_found', 'There is no such route.');
  });
}
