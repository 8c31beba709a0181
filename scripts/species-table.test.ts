import { readFileSync } from 'node:fs';
import { KINDS } from '@pet-care/core';
import { expect, test } from 'vitest';
import { SPECIES_PAGE, withCurrentTable } from './species-table';

test('docs/species.md has the current row of every kind', () => {
  const page = readFileSync(SPECIES_PAGE, 'utf8');
  expect(page, 'Run `npx tsx scripts/species-table.ts`').toBe(withCurrentTable(page));
  for (const kind of KINDS) expect(page).toContain(`| \`${kind}\` |`);
});
