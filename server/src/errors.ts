// Every error leaves as {code, message}.
import { Refusal, badInput } from '@pet-care/core';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

const FRAMEWORK_CODES: Record<number, string> = { 400: 'bad_input', 413: 'too_large', 415: 'unsupported_type' };

export function answerError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof Refusal) {
    return reply.code(error.status).send({ code: error.code, message: error.message, ...error.details });
  }
  if (error.statusCode && error.statusCode < 500) {
    return reply
      .code(error.statusCode)
      .send({ code: FRAMEWORK_CODES[error.statusCode] ?? 'refused', message: error.message });
  }
  request.log.error(error);
  return reply.code(500).send({ code: 'server_error', message: 'The server failed. Try again.' });
}

/** An action whose fields are all optional may come with no body, which Fastify's own parser refuses. */
export function parseJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parse(request, body || '{}', (error, value) =>
      done(error && badInput('body', 'This is not valid JSON.'), value),
    );
  });
}
