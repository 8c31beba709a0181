// The server's settings, read from the environment.
import { homedir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

const GOOGLE_ISSUER = 'https://accounts.google.com';

/** A fault in how the server was set up. Its message is all that the operator needs. */
export class SetupError extends Error {}

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/i.test(host);

const isSafeIssuer = (issuer: string): boolean =>
  issuer.startsWith('https://') || (URL.canParse(issuer) && isLoopback(new URL(issuer).hostname));

const PORT_MESSAGE = 'must be a number from 0 to 65535';
const TRIAL_MESSAGE = 'must be a number of days from 0 to 36500';

const environmentSchema = z.object({
  PORT: z.coerce.number(PORT_MESSAGE).int(PORT_MESSAGE).min(0, PORT_MESSAGE).max(65535, PORT_MESSAGE).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(path.join(homedir(), '.pet-care-reminder')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  GOOGLE_CLIENT_IDS: z.string().optional(),
  OIDC_ISSUER: z.url('must be a URL').refine(isSafeIssuer, 'must use HTTPS, except on loopback').optional(),
  TRIAL_DAYS: z.coerce.number(TRIAL_MESSAGE).min(0, TRIAL_MESSAGE).max(36_500, TRIAL_MESSAGE).default(7),
  ENCRYPTION_KEY: z.string().min(32, 'must be at least 32 characters. Try: openssl rand -base64 32').optional(),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  encryptionKey?: string;
  trialDays: number;
  signIn: 'demo' | { issuer: string; clientIds: string[] };
}

/** The demo runs only where it is allowed and nothing suggests real use. */
export function readSettings(environment: NodeJS.ProcessEnv, allowDemo: boolean): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'));
  const common = { port: data.PORT, host: data.HOST, encryptionKey: data.ENCRYPTION_KEY, trialDays: data.TRIAL_DAYS };

  if (allowDemo && !data.GOOGLE_CLIENT_IDS && !data.OIDC_ISSUER && !data.DATABASE_URL) {
    if (!isLoopback(data.HOST)) {
      throw new SetupError(
        'The demo lets anyone sign in, so it listens on loopback only. Unset HOST, or set GOOGLE_CLIENT_IDS.',
      );
    }
    return { ...common, dataDir: path.join(data.DATA_DIR, 'demo'), signIn: 'demo' };
  }

  const clientIds = data.GOOGLE_CLIENT_IDS?.split(/[\s,]+/).filter(Boolean) ?? [];
  if (clientIds.length === 0) {
    throw new SetupError(
      'Set GOOGLE_CLIENT_IDS to your OAuth client ids, separated by commas, with the web client first.',
    );
  }
  const issuer = (data.OIDC_ISSUER ?? GOOGLE_ISSUER).replace(/\/$/, '');
  return { ...common, dataDir: data.DATA_DIR, databaseUrl: data.DATABASE_URL, signIn: { issuer, clientIds } };
}
