// Finding things on the screens, and the steps that several journeys share.
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const field = (within, label) => within.getByLabel(label, { exact: true });

/** Screens below the top one stay in the page, hidden. */
export const text = (within, words) => within.getByText(words, { exact: true }).filter({ visible: true });

export const choose = (within, name) => within.getByRole('radio', { name, exact: true }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const sheet = (page) => page.getByRole('dialog');

export const toast = (page) => page.getByRole('status');

export const warning = (page, words) => page.getByRole('alert').filter({ hasText: words });

export const doseRow = (page, time = '08:00', title = 'Tablet', pet = 'Biscuit') =>
  page.getByRole('group', { name: `${pet}: ${title}${time ? `, ${time}` : ''}`, exact: true });

/** `action` is Taken, Snooze, Skip or, for the round mark, "Mark as given". */
export const tap = (row, action) => row.getByRole('button', { name: new RegExp(`^${action}: `) }).click();

export const openDose = (row) => row.getByRole('button', { name: /Biscuit(?!:)/ }).click();

export async function openPet(page) {
  await openTab(page, 'Pets');
  await button(page, /^Biscuit Dog/).click();
}

export async function openTask(page, title = 'Tablet') {
  await openPet(page);
  await button(page, new RegExp(`^${title} `)).click();
}

export async function startTask(page, title) {
  await button(page, 'Record or add').click();
  await button(page, 'Add a task for Biscuit').click();
  await field(page, 'Title').fill(title);
}

export async function openStock(page, name = 'Tablets') {
  await button(page, 'Record or add').click();
  await button(sheet(page), 'Medicine stock').click();
  return page.getByRole('group', { name, exact: true });
}

export const goBack = (page) => button(page, 'Back').click();

/** Leaves a picture of the screen with the test's results, and fails on any serious barrier to access. */
export async function inspect(page, name) {
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    name,
  ).toEqual([]);
}

export async function startPet(page, name) {
  await button(page, 'Record or add').click();
  await button(sheet(page), 'Add a pet').click();
  await field(page, 'Name').fill(name);
}

export async function searchKind(page, words) {
  await button(page, 'More').click();
  await field(sheet(page), 'Search').fill(words);
}
