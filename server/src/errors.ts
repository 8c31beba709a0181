// Every error leaves as {code, message}.
import { Refusal, badInput } from '@pet-care/core';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

const FRAMEWORK_CODES: Record<number, string> = { 400: 'bad_input', 413: 'too_large', 415: 'unsupported_type' };
const OUTAGE_RETRY_SECONDS = 5;
const MOST_DEPTH = 16;

/** Faults that pass, by the codes of Node, SQLite and PostgreSQL. The `pg` package gives its own errors no code. */
const OUTAGES = [
  {
    code: 'storage_full',
    message: "The server's storage is full or failing. Try again later.",
    causes: /^(ENOSPC|EFBIG|EDQUOT|EIO|EROFS|SQLITE_(FULL|IOERR|READONLY|CANTOPEN)\w*|53100|58030)$/,
  },
  {
    code: 'database_unavailable',
    message: "The server can't reach its database just now. Try again shortly.",
    causes:
      /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_BUSY\w*|(08|53|57)\w{3}|25006|25P03|40001|40P01|55000)$|Connection terminated|not queryable|timeout exceeded when trying to connect/,
  },
];

/** A refusal that says when to try again, in its body and as Retry-After. */
export const refusalForNow = (status: 429 | 503, code: string, message: string, retryAfter: number): Refusal =>
  new Refusal(status, code, message, { retryAfter });

function refusalOf(error: FastifyError, request: FastifyRequest): Refusal {
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, FRAMEWORK_CODES[error.statusCode] ?? 'refused', error.message);
  }
  request.log.error({ err: error, req: request }, 'A request failed');
  const outage = OUTAGES.find(({ causes }) => causes.test(error.code ?? error.message));
  if (outage) return refusalForNow(503, outage.code, outage.message, OUTAGE_RETRY_SECONDS);
  return new Refusal(500, 'server_error', 'The server failed. Try again.');
}

export function answerError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, message, details } = error instanceof Refusal ? error : refusalOf(error, request);
  if (details.retryAfter) reply.header('retry-after', details.retryAfter);
  return reply.code(status).send({ code, message, ...details });
}

const isTooDeep = (value: unknown, room = MOST_DEPTH): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (room === 0 || Object.values(value).some((inner) => isTooDeep(inner, room - 1)));

/** An action whose fields are all optional may come with no body, which Fastify's own parser refuses. */
export function parseJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parse(request, body || '{}', (error, value) => {
      if (error) done(badInput('body', 'This is not valid JSON.'));
      else if (isTooDeep(value)) done(badInput('body', `Nest at most ${MOST_DEPTH} levels deep.`));
      else done(null, value);
    });
  });
}
