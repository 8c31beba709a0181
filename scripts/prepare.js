// npm's `prepare` step. It builds the package when npm packs it, which is also how npm installs from a git URL.
// A plain install in the checkout runs this too, and builds nothing.
import { mkdirSync, realpathSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ROOT, step } from './step.js';

const { env } = process;
const isFetchingBuildTools = !!env._PACOTE_NO_PREPARE_;
const isPacking = !!env.npm_package_resolved && !isFetchingBuildTools;

// `npm install --global <git URL>` hands its flag on to the install inside its temporary clone. That leaves a link
// to the clone where the package should go, and the package would vanish with the clone.
if (isFetchingBuildTools && env.npm_config_global) {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const place = path.join(env.npm_config_global_prefix ?? '', lib, 'node_modules', env.npm_package_name ?? '');
  if (realpathSync(place) === realpathSync(ROOT)) {
    rmSync(place);
    mkdirSync(place);
  }
}

if (isPacking) {
  // The build installs its own tools here, whatever the install that asked for it was told.
  for (const name of ['global', 'location', 'install_links', 'allow_scripts', 'dry_run'])
    delete env[`npm_config_${name}`];
  delete env.npm_package_resolved;
  await step('Building the package', [process.execPath, 'scripts/run.js', 'scripts/build.ts']);
}
