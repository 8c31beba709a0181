import { DISCLAIMER } from '@pet-care/core';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { addHealthHistory } from '../server/test/health-history';
import { TODAY, expect, setUpHousehold, test } from './fixtures';
import { setUpPet } from './households';
import { button } from './screens';

const SECTIONS = ['Allergies', 'Microchip ID', 'Active medications', 'Weight trend', 'Symptom log'];

/** Headless Chromium has no print dialog, so this notes what the frame holds when it is asked to print. */
async function exportFrom(page) {
  await page.evaluate(() => {
    window.printed = new Promise((resolve) => {
      const watch = ({ target: { contentWindow: frame } }) => {
        if (!frame) return;
        const noteContents = () => {
          const { documentElement, body } = frame.document;
          resolve({
            html: `<!doctype html>${documentElement.outerHTML}`,
            fileName: document.title,
            margin: frame.getComputedStyle(body).margin,
          });
        };
        frame.addEventListener('beforeprint', noteContents);
      };
      document.addEventListener('load', watch, true);
    });
  });
  await button(page, 'Export PDF').click();
  return page.evaluate('printed');
}

/** The lines of each page of the PDF that Chromium makes. */
async function printPages(page, html) {
  const paper = await page.context().newPage();
  await paper.setContent(html);
  const bytes = await paper.pdf({ format: 'A4', path: test.info().outputPath('summary.pdf') });
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const linesOf = async (_, index) => {
    const { items } = await (await pdf.getPage(index + 1)).getTextContent();
    const lines = items.map(({ str, hasEOL }) => str + (hasEOL ? '\n' : '')).join('');
    return lines.normalize('NFKC').split('\n');
  };
  return Promise.all(Array.from({ length: pdf.numPages }, linesOf));
}

test('a pet with no records gets all five sections and the disclaimer, on one page', async ({ server, signIn }) => {
  const { ann, pet } = await setUpPet(server);
  const page = await signIn(ann);
  await page.goto(`${server.url}/pet/${pet.id}`);

  const { html, ...frame } = await exportFrom(page);
  // The margin shows that the server's content security policy lets the document's styles through.
  expect(frame).toEqual({ fileName: `Biscuit health summary ${TODAY}`, margin: '0px' });
  await expect(page).toHaveTitle('Pet Care Reminder');
  const pages = await printPages(page, html);
  expect(pages).toHaveLength(1);
  expect(pages[0].join(' ')).toContain(`${DISCLAIMER} ${SECTIONS.map((title) => `${title} None recorded.`).join(' ')}`);
});

test('years of records break across pages between rows, and what people typed stays text', async ({
  server,
  signIn,
}) => {
  const { ann, pet } = await setUpHousehold(server, { instructions: '</td><td>With food & water' });
  const allergies = ['<img src=x onerror=alert(1)>', 'Курица', 'Σιτάρι'];
  await ann.patch(`/pets/${pet.id}`, { name: '</title>"Zoë"', allergies, microchipId: '0098 <b>5112' });
  await addHealthHistory(server, ann, pet, { count: 210 });
  const note = '<script>alert(1)</script>\nהקיא בבוקר. 吐いた';
  await ann.post('/symptoms', { petId: pet.id, type: 'pain', severity: 3, occurredAt: `${TODAY}T06:00:00Z`, note });
  const page = await signIn(ann);
  await page.goto(`${server.url}/pet/${pet.id}?part=health`);
  await expect(page.getByRole('radio', { name: 'Seizure · 30' })).toBeVisible();

  const { html } = await exportFrom(page);
  expect(html).toContain('\nהקיא בבוקר. 吐いた</bdi>');
  const pages = await printPages(page, html);
  const all = pages.flat().join(' ');
  const typed = [
    '</title>"Zoë"',
    ...allergies,
    '0098 <b>5112',
    '</td><td>With food & water',
    '<script>alert(1)</script>',
  ];
  for (const words of [...SECTIONS, ...typed, '210 weights', 'Mar 2025']) expect(all).toContain(words);
  expect(all.match(/\d{4}, \d\d:\d\d/g)).toHaveLength(211);

  expect(pages.length).toBeGreaterThan(4);
  for (const lines of pages.slice(2)) {
    expect(lines.join(' ')).toMatch(/^(\d+ \/ \d+ )?When Sign Severity Note \d+ \w+ \d{4}, /);
  }
});

test('a new device fetches its older records before exporting, or says that it could not', async ({
  server,
  signIn,
  profiles,
}) => {
  const { ann, pet } = await setUpPet(server);
  await addHealthHistory(server, ann, pet, { count: 300 });
  // Only the first page of the first sync gets through.
  const { open } = profiles;
  profiles.open = async (options) => {
    const context = await open(options);
    await context.route(/\/sync\?.*since=/, (route) => route.abort());
    return context;
  };
  const page = await signIn(ann);
  await page.goto(`${server.url}/pet/${pet.id}`);
  const missing = 'Older weights and symptoms may be missing';

  expect((await exportFrom(page)).html).toContain(missing);
  await expect(page.getByText(missing)).toBeVisible();

  await page.context().unrouteAll();
  const { html } = await exportFrom(page);
  expect(html).toContain('300 weights');
  expect(html).not.toContain(missing);
});
