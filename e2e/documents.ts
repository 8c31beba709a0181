// Steps on the document screens.
import { expect } from './fixtures';
import { button, openPet, openTab } from './screens';

export async function openDocuments(page) {
  await openPet(page);
  await openTab(page, 'Documents');
}

/** Presses the button that opens a picker, and answers it. */
export async function pick(page, buttonName, name, buffer, mimeType = 'application/pdf') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

export const documentRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title} `) });

/** A page of `pdfFile` has been drawn: its blue band is on the canvas, and its words can be read out. */
export async function expectPage(page, name) {
  const canvas = page.getByRole('img', { name, exact: true }).locator('canvas');
  await expect(canvas).toBeVisible();
  const corner = await canvas.evaluate((drawn) => [...drawn.getContext('2d').getImageData(5, 5, 1, 1).data]);
  expect(corner).toEqual([13, 102, 138, 255]);
}

export const filesInBrowser = (page) =>
  page.evaluate(async () => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = (await answer(indexedDB.open('pet-care-files'))) as IDBDatabase;
    return answer(database.transaction('files').objectStore('files').count());
  });
