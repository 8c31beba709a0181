import { readdirSync } from 'node:fs';
import { addHealthHistory } from '../server/test/health-history';
import { addDocument } from '../server/test/sample-files';
import { TODAY, expect, setUpHousehold, test } from './fixtures';
import { button, doseRow, field, inspect, openDose, sheet, tap, text, toast } from './screens';

const PARTS = ['schedule', 'medicines', 'weight', 'health', 'documents', 'appointments', 'profile'];

const routes = () =>
  readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\(.+?\)\/|\/index(?=\.tsx)|\.tsx$/g, ''));

/** For each route, the addresses that show it with something on it. */
async function addressesFor(server, { ann, household, pet, task }) {
  const at = `${TODAY}T06:00:00Z`;
  const add = async (table, fields) => (await ann.post(`/${table}`, { petId: pet.id, ...fields })).id;
  await ann.patch(`/pets/${pet.id}`, { allergies: ['Chicken'], breed: 'Beagle', birthDate: '2024-05-01' });
  await addHealthHistory(server, ann, pet, { count: 8, years: 0.4 });
  const weight = await add('weights', { grams: 12_100, measuredAt: at });
  const symptom = await add('symptoms', { type: 'seizure', severity: 2, durationSeconds: 40, occurredAt: at });
  const visit = await add('appointments', { type: 'vet', title: 'Check-up', startsAt: '2030-03-08T10:00:00Z' });
  const forPet = (route) => [route, [`${route}?petId=${pet.id}`]];
  const byId = (route, id) => [route, [route.replace('[id]', id)]];
  const plain = ['pets', 'settings', 'account', 'medicines', 'onboarding', 'subscription', 'check-up', 'device-alarms'];
  return Object.fromEntries([
    ['index', ['']],
    ...[...plain, 'pet/new'].map((route) => [route, [route]]),
    ['pet/[id]', PARTS.map((part) => `pet/${pet.id}?part=${part}`)],
    ...['task/new', 'task/routine', 'weight/new', 'symptom/new', 'appointment/new'].map(forPet),
    byId('pet/[id]/edit', pet.id),
    byId('task/[id]', task.id),
    byId('task/[id]/edit', task.id),
    byId('weight/[id]', weight),
    byId('symptom/[id]', symptom),
    byId('appointment/[id]', visit),
    byId('appointment/[id]/edit', visit),
    byId('document/[id]', (await addDocument(server, ann, pet)).id),
    byId('household/[id]', household.id),
    ['join', ['join?code=ABC234']],
    ['+not-found', ['nowhere']],
  ]);
}

/** Words that reach past the window's sides, other than in a line that scrolls sideways. */
const wordsCutOff = (page) =>
  page.evaluate(() => {
    const scrollsSideways = (element) =>
      !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto]')]
      .filter((words) => words.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(words))
      .map((words) => words.textContent);
  });

for (const [look, colorScheme, textSize] of [
  ['light', 'light', '100%'],
  ['dark, with text at 200%', 'dark', '200%'],
]) {
  test(`no screen has a serious barrier or words cut off in ${look}`, async ({ server, signIn, profiles }) => {
    test.setTimeout(240_000);
    const home = await setUpHousehold(server, { times: ['06:30', '20:00'], stockDoses: 5 });
    const addresses = await addressesFor(server, home);
    expect([...Object.keys(addresses), 'sign-in'].sort()).toEqual(routes().sort());

    async function look(page, name) {
      await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
      await expect(page.getByRole('button').first()).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await inspect(page, name);
      expect(await wordsCutOff(page), name).toEqual([]);
    }
    const signedOut = await (await profiles.open({ colorScheme })).newPage();
    await signedOut.goto(server.url);
    await look(signedOut, 'sign-in');

    const page = await signIn(home.ann, { colorScheme, reducedMotion: 'reduce' });
    for (const [index, address] of Object.values(addresses).flat().entries()) {
      await page.goto(`${server.url}/${address}`);
      await look(page, `${index + 10}-${address.replace(/[\w-]{36}|\W/g, '_')}`);
    }

    await page.goto(server.url);
    const row = doseRow(page, '06:30');
    const sheets = {
      dose: () => openDose(row),
      snooze: () => tap(row, 'Snooze'),
      add: () => button(page, 'Record or add').click(),
    };
    for (const [name, open] of Object.entries(sheets)) {
      await open();
      await look(page, `sheet-${name}`);
      await button(sheet(page), 'Close').click();
    }
  });
}

async function pressByKeyboard(page, target, key = 'Enter') {
  await expect(target).toBeVisible();
  const hasFocus = () => target.evaluate((element) => element === document.activeElement);
  for (let step = 0; step < 80 && !(await hasFocus()); step++) await page.keyboard.press('Tab');
  await expect(target).toBeFocused();
  if (key) await page.keyboard.press(key);
}

test('a household is set up and a day is recorded by keyboard alone, with text at 200%', async ({ server, signIn }) => {
  const ann = await server.signIn('Ann');
  const page = await signIn(ann);
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  const press = (name, within = page) => pressByKeyboard(page, button(within, name));
  const pick = (role, name) => pressByKeyboard(page, page.getByRole(role, { name }).first(), 'Space');
  async function type(label, words) {
    await pressByKeyboard(page, field(page, label), '');
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.type(words);
  }

  await type('Household name', 'Home');
  await press('Create household');
  await type('Name', 'Biscuit');
  await press('Save');
  await pick('tab', 'Weight');
  await expect(page.getByRole('tab', { name: 'Weight' })).toHaveAttribute('aria-selected', 'true');
  await press('Back');

  await press('Record or add');
  await press('Add a task for Biscuit');
  await type('Title', 'Tablet');
  await press('Save');
  await press(/^Taken: Biscuit: Tablet/);
  await expect(doseRow(page)).toContainText('Given by Ann');
  await press('Undo', toast(page));
  await expect(doseRow(page)).not.toContainText('Given by Ann');

  await press('Record or add');
  await press('Add a weight');
  await type('Weight', '9,5');
  await press('Save');
  await press('Record or add');
  await press('Vomiting');
  await pick('radio', 'Severe');
  await press('Save');
  await expect(text(page, 'Today').first()).toBeVisible();
  await expect
    .poll(() => ann.get('/sync'))
    .toMatchObject({ weights: [{ grams: 9500 }], symptoms: [{ type: 'vomiting', severity: 3 }] });
});
