// Synthesises the bundled alarm sounds. Run `npx tsx scripts/make-sounds.ts` after changing one, and commit the files.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { BUNDLED_SOUNDS } from '@pet-care/core';
import { ROOT } from './step.js';

const SAMPLES_A_SECOND = 22_050;
const SECONDS = 2;
const PEAK = 0.9 * 32_767;
/** A note that started or ended at once would click. */
const RAMP = 0.004;

interface Tune {
  /** Start in seconds, and pitch in hertz. */
  notes: [number, number][];
  /** Multiple of the pitch, and loudness. */
  overtones: [number, number][];
  /** Seconds for a note to fade to about a third. */
  decay: number;
}

// prettier-ignore
const TUNES: Record<(typeof BUNDLED_SOUNDS)[number], Tune> = {
  chime: { notes: [[0, 880], [0.22, 1175], [0.44, 1480]], overtones: [[1, 1], [2, 0.25], [2.76, 0.1]], decay: 0.32 },
  marimba: {
    notes: [[0, 523], [0.16, 659], [0.32, 784], [0.48, 1047], [0.88, 784], [1.04, 1047]],
    overtones: [[1, 1], [4, 0.2]],
    decay: 0.14,
  },
  pulse: {
    notes: [0, 0.14, 0.28, 0.42, 1, 1.14, 1.28, 1.42].map((start) => [start, 1568]),
    overtones: [[1, 1], [3, 0.3]],
    decay: 0.05,
  },
};

function levelAt({ notes, overtones, decay }: Tune, time: number): number {
  let level = 0;
  for (const [start, pitch] of notes) {
    const age = time - start;
    if (age < 0) continue;
    const envelope = Math.min(1, age / RAMP, (SECONDS - time) / RAMP) * Math.exp(-age / decay);
    for (const [multiple, loudness] of overtones)
      level += envelope * loudness * Math.sin(2 * Math.PI * pitch * multiple * age);
  }
  return level;
}

/** 16-bit mono PCM, which iOS, Android and browsers all play. */
function waveFile(tune: Tune): Buffer {
  const levels = Array.from({ length: SECONDS * SAMPLES_A_SECOND }, (_, index) =>
    levelAt(tune, index / SAMPLES_A_SECOND),
  );
  const loudest = levels.reduce((most, level) => Math.max(most, Math.abs(level)), 0);
  const file = Buffer.alloc(44 + 2 * levels.length);
  file.write('RIFF');
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(SAMPLES_A_SECOND, 24);
  file.writeUInt32LE(2 * SAMPLES_A_SECOND, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(2 * levels.length, 40);
  levels.forEach((level, index) => file.writeInt16LE(Math.round((level / loudest) * PEAK), 44 + 2 * index));
  return file;
}

for (const [name, tune] of Object.entries(TUNES)) {
  writeFileSync(path.join(ROOT, `mobile/public/sounds/${name}.wav`), waveFile(tune));
}
