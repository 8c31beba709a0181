// Builds dist/: the server with the core and migrations in one file, and the web app beside it.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';
import { ROOT } from './step.js';
import { expo } from './tools';

export const DIST = path.join(ROOT, 'dist');
const WEB = path.join(DIST, 'web');
const WEB_STAMP = path.join(DIST, 'web.stamp');
const WEB_SOURCES = [
  'package-lock.json',
  'scripts/package.ts',
  'core/src',
  ...['index.ts', 'app.config.ts', 'metro.config.js', 'app', 'src', 'public', 'assets'].map((name) => `mobile/${name}`),
];

function filesUnder(place: string): string[] {
  if (!statSync(place).isDirectory()) return [place];
  return readdirSync(place)
    .sort()
    .flatMap((name) => filesUnder(path.join(place, name)));
}

async function buildWebApp(): Promise<void> {
  const hash = createHash('sha256');
  for (const file of WEB_SOURCES.flatMap((source) => filesUnder(path.join(ROOT, source)))) {
    if (!/\btest\b/.test(path.relative(ROOT, file))) hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  const stamp = hash.digest('hex');
  if (existsSync(WEB) && existsSync(WEB_STAMP) && readFileSync(WEB_STAMP, 'utf8') === stamp) return;

  await expo(
    'Building the web app. The first time takes a minute or two.',
    'export',
    '--platform',
    'web',
    '--output-dir',
    WEB,
  );
  await generateSW({
    swDest: path.join(WEB, 'service-worker.js'),
    globDirectory: WEB,
    globPatterns: ['**/*'],
    dontCacheBustURLsMatching: /^_expo\//,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(demo-issuer|health)/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  for (const file of filesUnder(WEB).filter((name) => name.endsWith('.js'))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
    writeFileSync(`${file}.gz`, gzipSync(bytes));
  }
  writeFileSync(WEB_STAMP, stamp);
}

export async function buildPackage(): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync(path.join(ROOT, 'package.json'), 'utf8')) as {
    dependencies: object;
  };
  await build({
    entryPoints: [path.join(ROOT, 'server/src/cli.ts')],
    outdir: DIST,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  await buildWebApp();
}
