// The server's settings, read from the environment.
import { homedir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

const GOOGLE_ISSUER = 'https://accounts.google.com';
export const SHORTEST_KEY = 32;

/** A fault in how the server was set up. Its message is all that the operator needs. */
export class SetupError extends Error {}

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/i.test(host);

const isSafeIssuer = (issuer: string): boolean =>
  issuer.startsWith('https://') || (URL.canParse(issuer) && isLoopback(new URL(issuer).hostname));

const TRIAL_MESSAGE = 'must be a number of days from 0 to 36500';

const PROXY_MESSAGE = 'must list addresses, CIDR ranges, loopback, linklocal or uniquelocal, separated by commas';

function wholeNumber(least: number, most: number): z.ZodType<number> {
  const message = `must be a number from ${least} to ${most}`;
  return z.coerce.number(message).int(message).min(least, message).max(most, message);
}

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])]);
// A range of everyone would let any caller choose its own address.
const isProxyList = (list: string): boolean =>
  list.split(/\s*,\s*/).every((entry) => proxy.safeParse(entry).success && !entry.endsWith('/0'));

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(path.join(homedir(), '.pet-care-reminder')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  GOOGLE_CLIENT_IDS: z.string().optional(),
  OIDC_ISSUER: z.url('must be a URL').refine(isSafeIssuer, 'must use HTTPS, except on loopback').optional(),
  TRIAL_DAYS: z.coerce.number(TRIAL_MESSAGE).min(0, TRIAL_MESSAGE).max(36_500, TRIAL_MESSAGE).default(7),
  ENCRYPTION_KEY: z
    .string()
    .min(SHORTEST_KEY, `must be at least ${SHORTEST_KEY} characters. Try: openssl rand -base64 32`)
    .optional(),
  TRUST_PROXY: z.string().toLowerCase().refine(isProxyList, PROXY_MESSAGE).default('loopback'),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(12_000),
  SIGN_INS_PER_MINUTE: wholeNumber(1, 1e9).default(1200),
  HELD_REQUESTS: wholeNumber(1, 1e9).default(100),
});

export const SETTING_NAMES = Object.keys(environmentSchema.shape);

type Environment = z.output<typeof environmentSchema>;

/** Where the data is, which is all that a backup needs. */
export interface StorageSettings {
  dataDir: string;
  databaseUrl?: string;
  encryptionKey?: string;
}

export interface Settings extends StorageSettings {
  port: number;
  host: string;
  trialDays: number;
  trustProxy: string;
  limits: { requestsPerMinute: number; signInsPerMinute: number; heldRequests: number };
  /** Honours purchases that no store vouches for. Only tests set it: no setting does. */
  freePurchases?: boolean;
  signIn: 'demo' | { issuer: string; clientIds: string[] };
}

function parseEnvironment(environment: NodeJS.ProcessEnv): Environment {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'));
  return data;
}

/** The demo runs only where it is allowed and nothing suggests real use. */
const isDemo = (data: Environment, allowDemo: boolean): boolean =>
  allowDemo && !data.GOOGLE_CLIENT_IDS && !data.OIDC_ISSUER && !data.DATABASE_URL;

export function readStorageSettings(environment: NodeJS.ProcessEnv, allowDemo: boolean): StorageSettings {
  const data = parseEnvironment(environment);
  const dataDir = isDemo(data, allowDemo) ? path.join(data.DATA_DIR, 'demo') : data.DATA_DIR;
  return { dataDir, databaseUrl: data.DATABASE_URL, encryptionKey: data.ENCRYPTION_KEY };
}

function signInOf(data: Environment, allowDemo: boolean): Settings['signIn'] {
  if (isDemo(data, allowDemo)) {
    if (isLoopback(data.HOST)) return 'demo';
    throw new SetupError(
      'The demo lets anyone sign in, so it listens on loopback only. Unset HOST, or set GOOGLE_CLIENT_IDS.',
    );
  }
  const clientIds = data.GOOGLE_CLIENT_IDS?.split(/[\s,]+/).filter(Boolean) ?? [];
  if (clientIds.length === 0) {
    throw new SetupError(
      'Set GOOGLE_CLIENT_IDS to your OAuth client ids, separated by commas, with the web client first.',
    );
  }
  return { issuer: (data.OIDC_ISSUER ?? GOOGLE_ISSUER).replace(/\/$/, ''), clientIds };
}

export function readSettings(environment: NodeJS.ProcessEnv, allowDemo: boolean): Settings {
  const data = parseEnvironment(environment);
  return {
    ...readStorageSettings(environment, allowDemo),
    port: data.PORT,
    host: data.HOST,
    trialDays: data.TRIAL_DAYS,
    trustProxy: data.TRUST_PROXY,
    limits: {
      requestsPerMinute: data.REQUESTS_PER_MINUTE,
      signInsPerMinute: data.SIGN_INS_PER_MINUTE,
      heldRequests: data.HELD_REQUESTS,
    },
    signIn: signInOf(data, allowDemo),
  };
}
