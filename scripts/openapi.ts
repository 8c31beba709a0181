// Writes docs/openapi.json from the zod schemas.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import manifest from '../package.json' with { type: 'json' };
import { openApiDocument } from '../server/src/openapi/document';
import { ROOT } from './step.js';

writeFileSync(path.join(ROOT, 'docs/openapi.json'), `${JSON.stringify(openApiDocument(manifest.version), null, 2)}\n`);
console.log('Wrote docs/openapi.json.');
