import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { DIST, buildPackage } from './package';

await buildPackage();
// The server runs the demo only if no setting points at real use.
process.argv.push('--demo');
await import(pathToFileURL(path.join(DIST, 'cli.js')).href);
