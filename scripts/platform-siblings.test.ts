import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from './step.js';

// Metro tries every ".ts" before any ".tsx", so "a.ts" would silently win over "a.web.tsx".
test('each web file has a phone sibling with the same extension', () => {
  const source = path.join(ROOT, 'mobile/src');
  const webFiles = readdirSync(source, { recursive: true, encoding: 'utf8' }).filter((file) => file.includes('.web.'));
  expect(webFiles).not.toEqual([]);
  expect(webFiles.filter((file) => !existsSync(path.join(source, file.replace('.web.', '.'))))).toEqual([]);
});
