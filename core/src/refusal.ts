// A request that a rule turns down. The server sends it as is; the app shows its message.
import type { z } from 'zod';

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function badInput(field: string, cause: string): Refusal {
  return new Refusal(400, 'bad_input', `${field}: ${cause}`, { field });
}

export function notFound(subject: string): Refusal {
  return new Refusal(404, 'not_found', `This ${subject} doesn't exist, or isn't shared with you.`);
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw badInput(issue?.path.join('.') || 'body', issue?.message ?? 'Not understood.');
}
