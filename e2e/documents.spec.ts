import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { PNG, addDocument, download, filesOnDisk, pdfFile } from '../server/test/sample-files';
import { documentRow, expectPage, filesInBrowser, openDocuments, pick } from './documents';
import { expect, invite, setUpHousehold, test } from './fixtures';
import { button, choose, field, goBack, openTab, sheet, text, warning } from './screens';

const documentsOf = async (person) => (await person.get('/sync')).documents;

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
}

/** EXIF for a camera held upright (orientation 6) at 51° 30' 26" north. */
const EXIF = Buffer.from(
  [
    'ffe1 0064 457869660000 4d4d002a00000008',
    '0002 0112000300000001 00060000 8825000400000001 00000026 00000000',
    '0002 0001000200000002 4e000000 0002000500000003 00000044 00000000',
    '0000003300000001 0000001e00000001 0000001a00000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

async function cameraJpeg(page) {
  const plain = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const bytes = Buffer.from(plain, 'base64');
  return Buffer.concat([bytes.subarray(0, 2), EXIF, bytes.subarray(2)]);
}

test("a camera's photo is turned upright, scaled down and stored with no location", async ({ server, signIn }) => {
  const { ann } = await setUpHousehold(server);
  const page = await signIn(ann);
  await openDocuments(page);
  await pick(page, 'Take a photo with the camera', 'IMG_1.jpg', await cameraJpeg(page), 'image/jpeg');
  await button(page, 'Save').click();
  await expect(warning(page, 'Give the document a title.')).toBeVisible();
  await field(page, 'Title').fill('Rabies');
  await button(page, 'Save').click();
  await expect(documentRow(page, 'Rabies')).toContainText('Available offline');
  await expectAccessible(page);

  const { bytes } = await download(server, ann, (await documentsOf(ann))[0].storageKey);
  expect([bytes.includes('Exif'), bytes.includes(EXIF.subarray(-24))]).toEqual([false, false]);
  await documentRow(page, 'Rabies').click();
  await button(page, 'Zoom in').click();
  await expect(page.getByRole('img', { name: 'Rabies' })).toHaveJSProperty('naturalWidth', 1536);
  await expect(page.getByRole('img', { name: 'Rabies' })).toHaveJSProperty('naturalHeight', 2048);
  await expectAccessible(page);
});

test('offline and after a reload, a PDF never viewed opens, and a new one waits to be sent', async ({
  server,
  signIn,
}) => {
  const { ann, pet } = await setUpHousehold(server);
  const { id } = await addDocument(server, ann, pet);
  const page = await signIn(ann);
  await openDocuments(page);
  await expect(documentRow(page, 'Blood panel')).toContainText('Available offline');
  await page.evaluate('navigator.serviceWorker.ready');
  await page.context().setOffline(true);
  await pick(page, 'Choose a file', 'Scan.png', PNG, 'image/png');
  await button(page, 'Save').click();
  await expect(documentRow(page, 'Scan')).toContainText('Waiting to upload');

  await page.goto(`${server.url}/document/${id}`);
  await expectPage(page, 'Page 1 of 1. Blood panel');
  await expectAccessible(page);
  await page.context().setOffline(false);
  await expect.poll(() => documentsOf(ann)).toHaveLength(2);
});

test('a document that is not on the device says so, and opens when the connection is back', async ({
  server,
  signIn,
}) => {
  const { ann, pet } = await setUpHousehold(server);
  await addDocument(server, ann, pet);
  const page = await signIn(ann);
  await page.evaluate('navigator.serviceWorker.ready');
  await page.context().setOffline(true);
  await openDocuments(page);
  await expect(documentRow(page, 'Blood panel')).toContainText('Not on this device yet');
  await documentRow(page, 'Blood panel').click();
  await expect(text(page, 'It opens when the connection is back.')).toBeVisible();
  await page.context().setOffline(false);
  await expectPage(page, 'Page 1 of 1. Blood panel');
});

test('a long PDF draws only the pages near the window, and keeps its place in a zoom', async ({ server, signIn }) => {
  const { ann, pet } = await setUpHousehold(server);
  await addDocument(
    server,
    ann,
    pet,
    pdfFile({ pages: Array.from({ length: 200 }, (_, index) => `Day ${index + 1}`) }),
  );
  const page = await signIn(ann);
  await openDocuments(page);
  await documentRow(page, 'Blood panel').click();
  await expectPage(page, 'Page 1 of 200. Day 1');
  await page.getByRole('document', { name: 'Blood panel' }).press('End');
  await expectPage(page, 'Page 200 of 200. Day 200');
  await expect.poll(() => page.locator('canvas').count()).toBeLessThan(6);
  await button(page, 'Zoom in').click();
  await expect(page.getByRole('img', { name: 'Page 200 of 200' })).toBeInViewport();
});

test("a file that can't be shown says why, and offers a copy", async ({ server, signIn }) => {
  const { ann, pet } = await setUpHousehold(server);
  const lock = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'1'.repeat(64)}> /U <${'2'.repeat(64)}> >>`;
  const cases = [
    ['Locked', Buffer.from(String(pdfFile()).replace('/Root', `${lock} /Root`)), 'This PDF needs a password', 'pdf'],
    ['Cut short', pdfFile().subarray(0, 60), "This PDF can't be read", 'pdf'],
    ['From an iPhone', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), "This picture can't be shown here", 'heic'],
  ] as const;
  for (const [title, bytes] of cases) await addDocument(server, ann, pet, bytes, { title });
  const page = await signIn(ann);
  await openDocuments(page);
  for (const [title, bytes, message, extension] of cases) {
    await documentRow(page, title).click();
    await expect(text(page, message)).toBeVisible();
    const [copy] = await Promise.all([page.waitForEvent('download'), button(page, 'Open a copy').click()]);
    expect([copy.suggestedFilename(), readFileSync(await copy.path())]).toEqual([`${title}.${extension}`, bytes]);
    await goBack(page);
  }

  await pick(page, 'Choose a file', 'Notes.pdf', Buffer.from('Only named like a PDF'));
  await expect(warning(page, 'Choose a JPEG, PNG, HEIC or PDF.')).toBeVisible();
  await pick(page, 'Choose from the gallery', 'IMG_2.heic', cases[2][1], 'image/heic');
  await expect(warning(page, "That photo can't be read here")).toBeVisible();
});

test('its author renames and deletes a document, and others only read it', async ({ server, signIn }) => {
  const { ann, ben, household, pet } = await setUpHousehold(server);
  await addDocument(server, ben, pet, PNG);
  const sitter = await signIn(await invite(ann, household, await server.signIn('Sam'), 'sitter'));
  await openDocuments(sitter);
  await expect(documentRow(sitter, 'Blood panel')).toContainText('Lab result · 6 Mar 2030');
  await expect(button(sitter, 'Choose a file')).toBeHidden();
  await documentRow(sitter, 'Blood panel').click();
  await expect(sitter.getByRole('img', { name: 'Blood panel' })).toBeVisible();
  await expect(button(sitter, /^(Edit|Delete) document$/)).toHaveCount(0);

  const author = await signIn(ben);
  await openDocuments(author);
  await documentRow(author, 'Blood panel').click();
  await button(author, 'Edit document').click();
  await field(author, 'Title').fill('  Booster ');
  await choose(sheet(author), 'Vaccine');
  await button(author, 'Save').click();
  await expect.poll(() => documentsOf(ann)).toMatchObject([{ title: 'Booster', category: 'vaccine' }]);

  await button(author, 'Delete document').click();
  await button(sheet(author), 'Delete').click();
  await expect(text(author, 'No documents yet')).toBeVisible();
  await expect(text(sitter, "This document isn't here")).toBeVisible();
  await expect
    .poll(async () => [filesOnDisk(server), await filesInBrowser(author), await filesInBrowser(sitter)])
    .toEqual([[], 0, 0]);
});

test('signing out takes the files from the browser', async ({ server, signIn }) => {
  const { ann, pet } = await setUpHousehold(server);
  await addDocument(server, ann, pet);
  const page = await signIn(ann);
  await openDocuments(page);
  await expect.poll(() => filesInBrowser(page)).toBe(1);
  await goBack(page);
  await openTab(page, 'Settings');
  await button(page, /Ann@example.com/).click();
  await button(page, 'Sign out').click();
  await expect.poll(() => filesInBrowser(page)).toBe(0);
});

test('a document is added, opened and zoomed by keyboard alone', async ({ server, signIn }) => {
  const { ann } = await setUpHousehold(server);
  const page = await signIn(ann);
  await openDocuments(page);
  async function tabToAndPress(control) {
    await control.waitFor();
    const isFocused = () => control.evaluate((element) => element === document.activeElement);
    for (let presses = 0; presses < 20 && !(await isFocused()); presses++) await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
    await page.keyboard.press('Enter');
  }
  const chooser = page.waitForEvent('filechooser');
  await tabToAndPress(button(page, 'Choose a file'));
  await (await chooser).setFiles({ name: 'Blood.pdf', mimeType: 'application/pdf', buffer: pdfFile() });
  await tabToAndPress(button(page, 'Save'));
  await tabToAndPress(documentRow(page, 'Blood'));
  await expectPage(page, 'Page 1 of 1. Blood panel');
  await tabToAndPress(button(page, 'Zoom in'));
  await expect(text(page, '200%')).toBeVisible();
});

test('a file that was refused can be tried again from Today', async ({ server, signIn }) => {
  const { ann } = await setUpHousehold(server);
  const page = await signIn(ann);
  await page.context().route('**/media?*', (route) => route.fulfill({ status: 413, body: 'Too large' }), { times: 1 });
  await openDocuments(page);
  await pick(page, 'Choose a file', 'Blood test.pdf', pdfFile());
  await button(page, 'Save').click();
  await expect(warning(page, 'Not saved')).toBeVisible();
  await goBack(page);
  await openTab(page, 'Today');
  await expectAccessible(page);
  await button(page, 'Try again').click();
  await expect.poll(() => documentsOf(ann)).toMatchObject([{ title: 'Blood test' }]);
  await expect(button(page, 'Discard')).toHaveCount(0);
});
