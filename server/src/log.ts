// What the server logs: its own failures, and nothing of the data that it was handling.
import type { FastifyServerOptions } from 'fastify';

export const LOGGER: FastifyServerOptions['logger'] = {
  level: 'error',
  serializers: {
    // A database error's other fields quote the row that failed.
    err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
  },
};
