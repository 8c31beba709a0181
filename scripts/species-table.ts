// Writes the table in docs/species.md from the catalogue. Run it with `npx tsx scripts/species-table.ts`.
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { CATALOGUE, ID_LABELS, KINDS, hasRhythm, signsFor, type KindId } from '@pet-care/core';

export const SPECIES_PAGE = fileURLToPath(new URL('../docs/species.md', import.meta.url));

const HEADINGS = [
  'Kind',
  '`kind`',
  '`species`',
  'Unit',
  'Asks outside',
  'IDs',
  'First signs',
  'Normal events',
  'Routines',
  'Blank templates',
  'Appointments',
];
const SIGNS_LISTED = 3;

const weight = (grams: number): string => (grams < 1000 ? `${grams} g` : `${grams / 1000} kg`);
const list = (words: readonly string[]): string => words.join('; ') || '–';
const titles = (rows: readonly { title: string }[]): string => list(rows.map(({ title }) => title));
const labels = (rows: readonly { label: string }[]): string => list(rows.map(({ label }) => label));

function cellsOf(id: KindId): string[] {
  const { label, species, weightUnit, weightBand, ids, routines, appointments } = CATALOGUE[id];
  const { own, events } = signsFor({ species, kind: id });
  return [
    label,
    `\`${id}\``,
    `\`${species}\``,
    weightUnit,
    weightBand?.map(weight).join(' to ') ?? '–',
    list(ids.map((field) => ID_LABELS[field])),
    labels(own.slice(0, SIGNS_LISTED)),
    labels(events),
    titles(routines.filter(hasRhythm)),
    titles(routines.filter((routine) => !hasRhythm(routine))),
    titles(appointments),
  ];
}

/** The page with its table replaced by the catalogue's. */
export function withCurrentTable(page: string): string {
  const rows = [HEADINGS, HEADINGS.map(() => '---'), ...KINDS.map(cellsOf)];
  return page.replace(/^(\|.*\n)+/m, () => rows.map((cells) => `| ${cells.join(' | ')} |\n`).join(''));
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  writeFileSync(SPECIES_PAGE, withCurrentTable(readFileSync(SPECIES_PAGE, 'utf8')));
}
