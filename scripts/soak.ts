// Runs the three-device property test many times, spread over the cores: `npm run soak -- [runs] [first seed]`.
import { availableParallelism } from 'node:os';
import { step } from './step.js';
import { tool } from './tools';

const [runs = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (!Number.isInteger(runs) || runs < 1 || !Number.isInteger(firstSeed))
  throw new Error('Usage: npm run soak -- [runs] [first seed]');

const workers = Math.min(availableParallelism(), runs);
await Promise.all(
  Array.from({ length: workers }, (_, index) => {
    const share = Math.ceil((runs - index) / workers);
    const env = { PROPERTY_RUNS: String(share), PROPERTY_SEED: String(firstSeed + index) };
    return step(`${share} runs from seed ${env.PROPERTY_SEED}`, tool('vitest', 'run', 'three-devices.test'), { env });
  }),
);
console.log(`\n${runs} runs passed.`);
