// The app's one engine. The entry file installs it before any route loads.
import type { Engine } from './engine';

export let engine: Engine;

export function installEngine(built: Engine): void {
  engine = built;
}
