import path from 'node:path';
import { buildPackage } from './package';
import { ROOT, step } from './step.js';
import { MOBILE, expo, provideChromium, tool } from './tools';

await step('Lint', tool('eslint', '.', '--max-warnings', '0'));
await step('Formatting', tool('prettier', '--check', '.'));
await step('Types: core, server and scripts', tool('tsc', '-p', '.'));
await step('Types: app', tool('tsc', '-p', 'mobile'));

const databases = process.env.TEST_DATABASE_URL
  ? 'SQLite and PostgreSQL'
  : 'SQLite. Set TEST_DATABASE_URL to add PostgreSQL';
await step(`Core, server and engine tests, on ${databases}`, tool('vitest', 'run'));
await step('Phone tests, on the iOS and Android presets', tool('jest'), { cwd: MOBILE });

await buildPackage();
await provideChromium();
await step('Browser tests', tool('playwright', 'test'));

const bundles = path.join(ROOT, '.cache/bundles');
await expo(
  'iOS and Android bundles',
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--output-dir',
  bundles,
);
console.log('\nAll checks passed.');
