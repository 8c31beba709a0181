// The log says what failed and where in the code, and nothing that a person sent or stored.
import type { FastifyError, FastifyServerOptions } from 'fastify';

/** Databases and parsers quote the value that they choked on. */
const withoutQuotations = (message: string): string => message.replace(/".*"/s, '"…"');

export const LOGGER = {
  level: 'error',
  serializers: {
    req: ({ method, routeOptions }) => ({ method, url: routeOptions?.url }),
    err: ({ name, code, message, stack = '', constraint }: FastifyError & { constraint?: string }) => ({
      type: name,
      code,
      constraint,
      message: withoutQuotations(message),
      stack: (stack.replace(message, '').match(/^ +at .*/gm) ?? []).join('\n'),
    }),
  },
} satisfies FastifyServerOptions['logger'];
