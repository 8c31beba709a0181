#!/usr/bin/env node
// The `pet-care-reminder` command. It ends with 1 for a failure and 2 for a command line that makes no sense.
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { backUp } from './backup/backup';
import { requireDatabase } from './backup/connection';
import { restore } from './backup/restore';
import { openDatabase } from './database/open';
import { startServer } from './server';
import { SETTING_NAMES, SetupError, readSettings, readStorageSettings } from './settings';
import { grantSubscription } from './subscriptions/grant';

const USAGE = `Usage: pet-care-reminder [command] [options]

With no command, serves the API and the web app.

Commands:
  backup <folder>          Copy the database and the files to a new folder. The server
                           may be running. The encryption key is left out.
  restore <folder>         Load a backup, with every server stopped.
  grant <e-mail> [days]    Give someone a subscription. An account id works too.

Options:
  --demo       Use the demo and its data, unless GOOGLE_CLIENT_IDS, OIDC_ISSUER or
               DATABASE_URL is set. Anyone on this computer can sign in to it.
  --replace    Let restore overwrite the data that is there.
  -h, --help   Show this.

Settings come from the environment, and docs/operating.md explains them:
${SETTING_NAMES.join(', ')
  .replace(/(.{1,80})(?: |$)/g, '  $1\n')
  .trimEnd()}`;

const OPTIONS = {
  demo: { type: 'boolean', default: false },
  replace: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

class UsageError extends Error {}

const count = (number: number, noun: string): string => `${number} ${noun}${number === 1 ? '' : 's'}`;

function folderFrom(command: string, [folder, ...rest]: string[]): string {
  if (!folder || rest.length > 0) throw new UsageError(`${command} takes one folder.`);
  return folder;
}

async function serve(demo: boolean): Promise<void> {
  // The built package has the web app beside this file. Run from source, the API stands alone.
  const webRoot = fileURLToPath(new URL('web', import.meta.url));
  const settings = readSettings(process.env, demo);
  const server = await startServer(settings, { webRoot: existsSync(webRoot) ? webRoot : undefined });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`Pet Care Reminder${settings.signIn === 'demo' ? ' (demo)' : ''} is running at ${server.url}`);
}

async function runBackup(folder: string, demo: boolean): Promise<void> {
  const { households, files, lostFiles } = await backUp(readStorageSettings(process.env, demo), folder);
  console.log(`Backed up ${count(households, 'household')} and ${count(files, 'file')} to ${folder}.`);
  console.log('The encryption key is not in the backup. Keep a copy of it somewhere else.');
  if (lostFiles.length === 0) return;
  const examples = lostFiles.slice(0, 5).join(', ');
  throw new SetupError(
    `The media folder has lost ${count(lostFiles.length, 'file')}, such as ${examples}. The backup holds all the rest. Is DATA_DIR right?`,
  );
}

async function runRestore(folder: string, demo: boolean, replace: boolean): Promise<void> {
  const { madeAt } = await restore(readStorageSettings(process.env, demo), folder, { replace });
  console.log(`Restored the backup of ${madeAt}. Start the server, and devices will sync afresh.`);
}

async function runGrant(args: string[], demo: boolean): Promise<void> {
  const settings = readStorageSettings(process.env, demo);
  requireDatabase(settings);
  const database = await openDatabase(settings);
  try {
    console.log(await grantSubscription({ ...database, now: Date.now }, args));
  } finally {
    await database.close();
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [command, ...args] = positionals;
  if (values.help || command === 'help') return console.log(USAGE);
  if (values.replace && command !== 'restore') throw new UsageError('--replace is only for restore.');
  if (command === undefined) return serve(values.demo);
  if (command === 'backup') return runBackup(folderFrom(command, args), values.demo);
  if (command === 'restore') return runRestore(folderFrom(command, args), values.demo, values.replace);
  if (command === 'grant') return runGrant(args, values.demo);
  throw new UsageError(`There is no command "${command}".`);
}

await main().catch((error: NodeJS.ErrnoException) => {
  const isUsage = error instanceof UsageError || error.code?.startsWith('ERR_PARSE_ARGS');
  // An error with a code comes from the disk, the network or the database, and its stack would say nothing more.
  const isExplained = isUsage || error instanceof SetupError || error.code;
  console.error(isExplained ? error.message || error.code : error);
  if (isUsage) console.error('See pet-care-reminder --help.');
  process.exit(isUsage ? 2 : 1);
});
