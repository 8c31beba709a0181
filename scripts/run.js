// Every npm command starts here: it installs what is missing, then runs a TypeScript file in this process.
import { statSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT, step } from './step.js';

/** @param {string} file */
const changedAt = (file) => statSync(path.join(ROOT, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')) {
  const npm = process.env.npm_execpath ? [process.execPath, process.env.npm_execpath] : ['npm'];
  await step('Installing packages. The first time takes a few minutes.', [...npm, 'ci', '--include=dev']);
}

(await import('tsx/esm/api')).register();
(await import('tsx/cjs/api')).register();
const [script = ''] = process.argv.splice(2, 1);
await import(pathToFileURL(path.join(ROOT, script)).href);
