import type { FormPart } from './file-port';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  /** Sent in place of a body, as the multipart field `file`. */
  file?: FormPart;
  /** A 200's body is then a Uint8Array. */
  expectsBytes?: boolean;
  headers?: Record<string, string>;
  timeout?: number;
  signal?: AbortSignal;
}

/** Resolves with any answer, and rejects when none came. */
export type Http = (request: HttpRequest) => Promise<{ status: number; body: unknown }>;
