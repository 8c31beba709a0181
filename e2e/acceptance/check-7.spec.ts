import { filesOnDisk, pdfFile } from '../../server/test/sample-files';
import { filesInBrowser, openDocuments, pick } from '../documents';
import { expect, setUpHousehold, test } from '../fixtures';
import { text, warning } from '../screens';

test('7. A 6 MB PDF is refused with a size message, and no record is made', async ({ server, signIn }) => {
  const { ann } = await setUpHousehold(server);
  const page = await signIn(ann);
  await openDocuments(page);
  await pick(page, 'Choose a file', 'Scan.pdf', pdfFile({ bytes: 6 * 1024 * 1024 }));

  await expect(warning(page, 'This file is over 5 MB')).toBeVisible();
  await expect(text(page, 'No documents yet')).toBeVisible();
  expect((await ann.get('/sync')).documents).toEqual([]);
  expect([filesOnDisk(server), await filesInBrowser(page)]).toEqual([[], 0]);
});
