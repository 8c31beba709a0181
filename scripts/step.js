// Runs a slow step, showing that it is alive. Plain JavaScript, because it runs before anything is installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const HEARTBEAT = 15_000;

/**
 * @param {string} title
 * @param {string[]} commandLine
 * @param {{ cwd?: string, env?: Record<string, string> }} [options]
 * @returns {Promise<void>} Ends the process if the command fails.
 */
export async function step(title, [command = '', ...args], { cwd = ROOT, env } = {}) {
  console.log(`\n▸ ${title}`);
  const startedAt = Date.now();
  const seconds = () => Math.round((Date.now() - startedAt) / 1000);
  const heartbeat = setInterval(() => console.log(`  … ${seconds()} s`), HEARTBEAT);
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: ['ignore', 'inherit', 'inherit'] });
  const [code] = await once(child, 'exit');
  clearInterval(heartbeat);
  if (code === 0) return console.log(`  done in ${seconds()} s`);
  console.error(`✗ Failed: ${title}`);
  process.exit(code ?? 1);
}
