export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  headers?: Record<string, string>;
  timeout?: number;
  signal?: AbortSignal;
}

/** Resolves with any answer, and rejects when none came. */
export type Http = (request: HttpRequest) => Promise<{ status: number; body: unknown }>;
