// Runs the specification's acceptance checks by number. A number with no check fails.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { buildPackage } from './package';
import { ROOT, step } from './step.js';
import { MOBILE, provideChromium, tool } from './tools';

const CHECK_COUNT = 12;

const asked = process.argv.slice(2);
const numbers = asked.length > 0 ? asked : Array.from({ length: CHECK_COUNT }, (_, index) => String(index + 1));

const filesFor = (pattern: string): string[] =>
  numbers.map((number) => pattern.replace('#', number)).filter((file) => existsSync(path.join(ROOT, file)));
const onPhone = filesFor('mobile/test/acceptance/check-#.test.tsx');
const inBrowser = filesFor('e2e/acceptance/check-#.spec.ts');

if (onPhone.length > 0) {
  const files = onPhone.map((file) => path.join(ROOT, file));
  await step('Checks on the simulated phone', tool('jest', '--verbose', '--runTestsByPath', ...files), { cwd: MOBILE });
}
if (inBrowser.length > 0) {
  await buildPackage();
  await provideChromium();
  await step('Checks in Chromium', tool('playwright', 'test', ...inBrowser));
}

const missing = numbers.filter(
  (number) => ![...onPhone, ...inBrowser].some((file) => file.includes(`check-${number}.`)),
);
if (missing.length > 0) {
  console.error(`\n✗ There is no acceptance check for: ${missing.join(', ')}`);
  process.exit(1);
}
console.log(`\nAcceptance checks passed: ${numbers.join(', ')}`);
