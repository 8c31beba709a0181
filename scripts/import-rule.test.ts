import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

test.each([
  ['core/src/a.ts', 'node:fs'],
  ['server/src/a.ts', '../../mobile/src/theme'],
  ['mobile/src/state/a.ts', 'react-native'],
  ['mobile/src/state/a.ts', '@/lib/storage'],
  ['mobile/src/lib/a.ts', '@/state/engine'],
  ['mobile/src/lib/a.ts', '@/components/ui/text'],
  ['mobile/src/components/ui/a.ts', '../../../app/sign-in'],
  ['mobile/app/a.ts', '@pet-care/server'],
])('%s may not import %s', async (filePath, source) => {
  const [{ messages }] = await eslint.lintText(`export { a } from '${source}';`, { filePath });
  expect(messages.map(({ ruleId }) => ruleId)).toEqual(['@typescript-eslint/no-restricted-imports']);
});
