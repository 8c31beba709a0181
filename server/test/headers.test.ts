import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from './harness';

test('pages may show local files and run only their own scripts, and API answers are never run or cached', async () => {
  const webRoot = mkdtempSync(path.join(tmpdir(), 'pet-care-'));
  onTestFinished(() => rmSync(webRoot, { recursive: true }));
  writeFileSync(path.join(webRoot, 'index.html'), '<title>App</title>');
  const server = await startTestServer({ webRoot });
  onTestFinished(server.stop);
  const headersOf = async (route) =>
    Object.fromEntries((await fetch(server.url + route, { headers: { accept: 'text/html' } })).headers);

  for (const page of ['/', '/pet/new']) {
    expect((await headersOf(page))['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining(["script-src 'self'", "img-src 'self' blob: data:", "frame-ancestors 'self'"]),
    );
  }
  for (const route of ['/sync', '/pets/1', '/auth/config']) {
    expect(await headersOf(route)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'x-content-type-options': 'nosniff',
    });
  }
});
