// npm's `prepare` step. It builds the package when npm packs it, which is also how npm installs from a git URL.
// A plain install in the checkout runs this too, and builds nothing.
import { step } from './step.js';

const { env } = process;
const isFetchingBuildTools = !!env._PACOTE_NO_PREPARE_;
const isPacking = !!env.npm_package_resolved && !isFetchingBuildTools;

// npm hands --global on to the install inside its temporary clone, which then overwrites the package being installed.
if (isFetchingBuildTools && env.npm_config_global) {
  console.error("npm can't install this globally from git. Run `npm pack <git URL>`, and install the tarball.");
  process.exit(1);
}

if (isPacking) {
  // The build installs its own tools here, whatever the install that asked for it was told.
  for (const name of ['global', 'allow_scripts', 'dry_run']) delete env[`npm_config_${name}`];
  delete env.npm_package_resolved;
  await step('Building the package', [process.execPath, 'scripts/run.js', 'scripts/build.ts']);
}
