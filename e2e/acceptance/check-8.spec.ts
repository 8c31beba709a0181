import { pdfFile } from '../../server/test/sample-files';
import { documentRow, expectPage, openDocuments, pick } from '../documents';
import { expect, setUpHousehold, test } from '../fixtures';
import { button, choose, goBack, sheet } from '../screens';

const PAGE = 'Page 1 of 1. Blood panel';

test('8. A 2 MB lab PDF that was opened once opens again with no connection', async ({ server, signIn }) => {
  const { ann, ben } = await setUpHousehold(server);
  const author = await signIn(ann);
  await openDocuments(author);
  await pick(author, 'Choose a file', 'Blood_panel.pdf', pdfFile({ bytes: 2 * 1024 * 1024 }));
  await choose(sheet(author), 'Lab result');
  await button(author, 'Save').click();
  await expect(documentRow(author, 'Blood panel')).toContainText('Available offline');
  expect((await ann.get('/sync')).documents).toMatchObject([{ category: 'lab', sizeBytes: 2 * 1024 * 1024 }]);

  // Ben's copy can only have come from the server.
  const reader = await signIn(ben);
  await openDocuments(reader);
  for (const page of [author, reader]) {
    await documentRow(page, 'Blood panel').click();
    await expectPage(page, PAGE);
    await goBack(page);
    await page.context().setOffline(true);
    await documentRow(page, 'Blood panel').click();
    await expectPage(page, PAGE);
  }
});
