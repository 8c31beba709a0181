#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { startServer } from './server';
import { SetupError, readSettings } from './settings';

const USAGE = `Usage: pet-care-reminder [--demo]

Settings: PORT, HOST, DATA_DIR, DATABASE_URL, GOOGLE_CLIENT_IDS, OIDC_ISSUER, ENCRYPTION_KEY`;

// The built package has the web app beside this file. Run from source, the API stands alone.
const webRoot = fileURLToPath(new URL('web', import.meta.url));
const options = process.argv.slice(2);

try {
  if (options.some((option) => option !== '--demo')) {
    console.log(USAGE);
    process.exit(options.includes('--help') ? 0 : 2);
  }
  const settings = readSettings(process.env, options.includes('--demo'));
  const server = await startServer(settings, { webRoot: existsSync(webRoot) ? webRoot : undefined });
  console.log(`Pet Care Reminder${settings.signIn === 'demo' ? ' (demo)' : ''} is running at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
