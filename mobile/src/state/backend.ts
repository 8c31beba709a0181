// Calls to our backend, with the session token.
import { Refusal } from '@pet-care/core';
import { z } from 'zod';
import { activeUser, type Device } from './device';
import type { HttpRequest } from './ports';

const errorSchema = z.object({ code: z.string(), message: z.string() });

export class Unreachable extends Error {
  /** `status` is that of an answer that wasn't our server's, such as a proxy's. */
  constructor(readonly status = 0) {
    super("The server can't be reached. Check your connection and try again.");
  }
}

const tooLargeForProxy = (): Refusal =>
  new Refusal(413, 'too_large', "The server's proxy refuses a file of this size. Ask its operator to allow 6 MB.");

const FINAL_STATUSES = [400, 403, 404, 409, 413, 415];

/** Trying again can't change such an answer. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && FINAL_STATUSES.includes(error.status);

/** Rejects with a Refusal when our server says no, and with Unreachable for anything else. */
export type Call = <Reply>(request: HttpRequest, schema: z.ZodType<Reply>) => Promise<Reply>;

export interface Backend {
  call: Call;
  callSignedOut: Call;
  keepToken(userId: string, token: string): Promise<void>;
  dropToken(): Promise<void>;
}

export function createBackend(device: Device): Backend {
  const { ports, store } = device;
  // The token is kept with its user's id, so that one person's queue never goes out under another's name.
  let secret: string | null | undefined;

  const callSignedOut: Call = async (request, schema) => {
    const response = await ports.http(request).catch(() => undefined);
    // A hotel's login page answers too, so a reply counts only if it has our shape.
    const reply = response?.status === 200 ? schema.safeParse(response.body) : undefined;
    if (reply?.success) return reply.data;
    const { data: error } = errorSchema.safeParse(response?.body);
    if (response && error) throw new Refusal(response.status, error.code, error.message);
    throw request.file && response?.status === 413 ? tooLargeForProxy() : new Unreachable(response?.status);
  };

  const call: Call = async (request, schema) => {
    const userId = activeUser(device)?.id;
    secret ??= await ports.vault.read().catch(() => Promise.reject(new Unreachable()));
    const used = secret;
    try {
      const [holder, token] = used?.split(' ') ?? [];
      if (!token || holder !== userId) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
      return await callSignedOut(
        { ...request, headers: { ...request.headers, authorization: `Bearer ${token}` } },
        schema,
      );
    } catch (error) {
      const isSessionOver = error instanceof Refusal && error.status === 401;
      if (isSessionOver && used === secret && userId === activeUser(device)?.id) store.setState({ needsSignIn: true });
      throw error;
    }
  };

  return {
    call,
    callSignedOut,
    async keepToken(userId, token) {
      await ports.vault.write(`${userId} ${token}`);
      secret = `${userId} ${token}`;
    },
    async dropToken() {
      await ports.vault.clear();
      secret = null;
    },
  };
}
