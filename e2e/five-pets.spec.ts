// A dog, a diabetic cat, a rabbit, a budgie and a bearded dragon, set up and cared for through the screens.
import { expect, invite, test } from './fixtures';
import {
  button,
  choose,
  doseRow,
  field,
  goBack,
  inspect,
  openTab,
  searchKind,
  sheet,
  startPet,
  tap,
  text,
} from './screens';

const PETS = [
  { name: 'Biscuit', kind: 'Dog', dailyTasks: 5 },
  { name: 'Clover', kind: 'Rabbit', dailyTasks: 6 },
  { name: 'Pip', kind: 'Budgie', dailyTasks: 4 },
  { name: 'Ziggy', kind: 'Bearded dragon', dailyTasks: 6 },
  { name: 'Miso', kind: 'Cat', dailyTasks: 5 },
];

async function addPetWithRoutine(page, { name, kind, dailyTasks }) {
  await startPet(page, name);
  await searchKind(page, kind);
  await choose(sheet(page), kind);
  await button(page, 'Save').click();
  await expect(text(page, 'No care tasks')).toBeVisible();
  await button(page, 'Set up a routine').click();
  await button(page, 'Choose all: Every day').click();
  if (kind === 'Rabbit') await inspect(page, 'rabbit-routine');
  await button(page, `Add ${dailyTasks} tasks`).click();
  await expect(text(page, /^Next due/)).toHaveCount(dailyTasks);
}

async function addInsulin(page) {
  await button(page, 'Templates').click();
  await button(page, 'Insulin').click();
  await expect(field(page, 'Amount each time')).toHaveValue('');
  await choose(page, 'Daily');
  await field(page, 'Time 1').fill('08:00');
  await button(page, 'Add a time').click();
  await choose(page, 'Track stock');
  await field(page, 'In stock').fill('200');
  await field(page, 'Unit').fill('unit');
  await field(page, 'Amount each time').fill('2');
  await button(page, 'Save').click();
  await button(page, 'Close').click();
  await expect(text(page, 'Every day at 08:00 and 20:00')).toBeVisible();
}

async function record(page, pet, what) {
  await button(page, 'Record or add').click();
  await choose(sheet(page), pet);
  await button(sheet(page), what).click();
}

async function openPart(page, pet, part) {
  await openTab(page, 'Pets');
  await button(page, new RegExp(`^${pet} `)).click();
  await openTab(page, part);
}

test('five kinds of animal live a day in one household', async ({ server, signIn, setTime }) => {
  test.slow();
  const ann = await server.signIn('Ann');
  const household = await ann.post('/households', { name: 'Home', timeZone: 'UTC' });
  const ben = await invite(ann, household, await server.signIn('Ben'));
  const saved = () => ann.get('/sync');
  const page = await signIn(ann);

  await test.step('setting up', async () => {
    for (const pet of PETS) {
      await addPetWithRoutine(page, pet);
      if (pet.kind === 'Cat') await addInsulin(page);
      await goBack(page);
    }
    await expect.poll(async () => (await saved()).tasks.length).toBe(27);
    await openTab(page, 'Pets');
    await inspect(page, 'pets');
    await openTab(page, 'Today');
  });

  await test.step('the morning round', async () => {
    await setTime('08:02');
    const reminder = page.getByRole('alertdialog');
    await button(reminder, 'Open Today').click();
    await page.addLocatorHandler(reminder, () => button(reminder, 'Dismiss reminder').click());
    await inspect(page, 'morning');
    for (const [pet, title, time, action, outcome] of [
      ['Biscuit', 'Walk', '08:00', 'Taken', 'Given'],
      ['Clover', 'Hay', '08:00', 'Taken', 'Given'],
      ['Pip', 'Wash and refill dishes', '08:00', 'Done', 'Done'],
      ['Ziggy', 'Lights on', '08:00', 'Done', 'Done'],
    ]) {
      await choose(page, pet);
      await tap(doseRow(page, time, title, pet), action);
      await expect(doseRow(page, time, title, pet)).toContainText(`${outcome} by Ann at 08:02`);
    }
    await tap(doseRow(page, '08:00', 'Lights on', 'Ziggy'), 'Mark as done');
    await expect(text(page, 'Already done by Ann at 08:02')).toBeVisible();
    await inspect(page, 'already-done');
  });

  await test.step("the cat's insulin is given once", async () => {
    const other = await signIn(ben);
    await choose(other, 'Miso');
    await tap(doseRow(other, '08:00', 'Insulin', 'Miso'), 'Taken');
    await choose(page, 'Miso');
    const insulin = doseRow(page, '08:00', 'Insulin', 'Miso');
    await expect(insulin).toContainText('Given by Ben at 08:02');
    await tap(insulin, 'Mark as given');
    await expect(text(page, 'Already given by Ben at 08:02')).toBeVisible();
    expect((await saved()).medications).toMatchObject([{ name: 'Insulin', stockDoses: 198 }]);
  });

  await test.step('weights and signs, each in its own terms', async () => {
    await setTime('12:30');
    const pip = (await saved()).pets.find(({ name }) => name === 'Pip');
    await ann.post('/weights', { petId: pip.id, grams: 35, measuredAt: '2030-02-20T09:00:00Z' });
    for (const [pet, weight] of [
      ['Pip', '31'],
      ['Miso', '4,2'],
    ]) {
      await record(page, pet, 'Add a weight');
      await field(page, 'Weight').fill(weight);
      await button(page, 'Save').click();
    }
    await record(page, 'Clover', 'No droppings');
    await choose(page, 'Severe');
    await button(page, 'Save').click();
    await record(page, 'Ziggy', 'Another sign');
    await choose(page, 'Shed');
    await expect(page.getByRole('radiogroup', { name: 'Severity' })).toHaveCount(0);
    await button(page, 'Save').click();

    await expect
      .poll(async () => (await saved()).weights.map(({ grams }) => grams).sort((a, b) => a - b))
      .toEqual([31, 35, 4200]);
    await expect
      .poll(async () => Object.fromEntries((await saved()).symptoms.map(({ type, severity }) => [type, severity])))
      .toEqual({ no_droppings: 3, shed: null });
  });

  await test.step("the rabbit's visit to the vet", async () => {
    await record(page, 'Clover', 'Add an appointment');
    await button(page, 'Teeth check').click();
    await field(page, 'Date').fill('2030-03-06');
    await field(page, 'Time').fill('16:20');
    await button(page, 'Save').click();
    await choose(page, 'Clover');
    await expect(button(page, 'Teeth check Today at 16:20 Clover')).toBeVisible();
    await inspect(page, 'rabbit-day');
  });

  await test.step('the evening', async () => {
    await setTime('20:01');
    await choose(page, 'Miso');
    const insulin = doseRow(page, '20:00', 'Insulin', 'Miso');
    await expect(insulin).toContainText('Last given by Ben at 08:02');
    await tap(insulin, 'Taken');
    await expect.poll(saved).toMatchObject({ medications: [{ stockDoses: 196 }] });

    await openPart(page, 'Pip', 'Weight');
    await expect(page.getByRole('group', { name: 'Latest weight' })).toContainText(/31 g.*4 g.*11\.4 ?%/);
    await expect(
      page
        .getByRole('img', { name: /^Weight chart/ })
        .locator('svg')
        .first(),
    ).toBeVisible();
    await inspect(page, 'budgie-weight');
    await goBack(page);
    await openPart(page, 'Clover', 'Health');
    await expect(text(page, 'No droppings').first()).toBeVisible();
    await inspect(page, 'rabbit-health');
  });
});
