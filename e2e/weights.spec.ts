import { TODAY, expect, invite, test } from './fixtures';
import { setUpPet } from './households';
import { button, choose, field, openPet, openTab, sheet, text, warning } from './screens';
import { addWeight, chart, dots, latestWeight } from './weighing';

const openWeights = (page, server, pet) => page.goto(`${server.url}/pet/${pet.id}?part=weight`);

test('a budgie is weighed in grams, on a time axis, and a slip of the unit is questioned', async ({
  server,
  signIn,
}) => {
  const { ann, household, saved } = await setUpPet(server);
  const pet = await ann.post('/pets', { householdId: household.id, name: 'Kiwi', species: 'bird', kind: 'budgie' });
  const page = await signIn(ann);
  await openWeights(page, server, pet);

  await addWeight(page, '35', { date: '2029-11-26' });
  await addWeight(page, ' 35G ', { date: '2029-12-06' });
  await addWeight(page, '31', { unit: 'kg' });
  await expect(sheet(page)).toContainText('Did you mean 31 g?');
  await button(page, 'Save 31 g').click();

  await expect(latestWeight(page)).toContainText('−4 g (−11.4%)');
  await expect.poll(() => dots(page)).toHaveLength(3);
  const [first, second, last] = await dots(page);
  expect((second.x - first.x) / (last.x - first.x)).toBeCloseTo(0.1);
  expect(last.y - second.y).toBeGreaterThan(80);
  const middleOf = async (part) => part.boundingBox().then(({ y, height }) => y + height / 2);
  const [at32, at30] = [await middleOf(text(chart(page), '32')), await middleOf(text(chart(page), '30'))];
  expect(Math.abs((await middleOf(chart(page).locator('circle').last())) - (at32 + at30) / 2)).toBeLessThan(3);
  await choose(page, '1M');
  await expect(chart(page)).toHaveAccessibleName('Weight chart. One weight, 31 g');
  await expect.poll(async () => (await saved()).weights.map(({ grams }) => grams).sort()).toEqual([31, 35, 35]);
});

test('the form refuses what cannot be, and asks about an odd weight only once', async ({ server, signIn }) => {
  const { ann, pet, saved } = await setUpPet(server);
  const page = await signIn(ann);
  await openWeights(page, server, pet);

  await addWeight(page, '151', { date: '2030-03-07' });
  await expect(warning(page, 'from 0.01 to 150 kg').first()).toBeVisible();
  await field(page, 'Weight').fill('130,5');
  await button(page, 'Save').click();
  await expect(warning(page, 'in the future').first()).toBeVisible();
  await field(page, 'Date').fill('2030-03-01');
  await button(page, 'Save').click();
  await button(page, 'Change it').click();
  await expect(field(page, 'Weight')).toHaveValue('130,5');
  expect((await saved()).weights).toEqual([]);

  await button(page, 'Save').click();
  await button(page, 'Keep 130.5 kg').click();
  await addWeight(page, '131');
  await expect(latestWeight(page)).toContainText('+0.5 kg (+0.4%)');
});

test('editing the note in pounds changes nothing else, and deleting asks first', async ({ server, signIn }) => {
  const { ann, pet, saved } = await setUpPet(server);
  const weight = await ann.post('/weights', { petId: pet.id, grams: 4237, measuredAt: '2030-03-01T09:12:34Z' });
  const page = await signIn(ann);
  await openWeights(page, server, pet);

  await button(page, /^4.2 kg/).click();
  await choose(page, 'lb');
  await expect(field(page, 'Weight')).toHaveValue('9.34');
  await field(page, 'Note (optional)').fill('At the vet');
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject({ weights: [{ ...weight, note: 'At the vet' }] });

  await button(page, /^4.2 kg/).click();
  await field(page, 'Weight').fill('5');
  await button(page, 'Delete weight').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No weights yet')).toBeVisible();
  await expect.poll(saved).toMatchObject({ weights: [] });
});

test('a sitter sees weights and may only log symptoms', async ({ server, signIn }) => {
  const { ann, household, pet } = await setUpPet(server);
  await ann.post('/weights', { petId: pet.id, grams: 9000, measuredAt: `${TODAY}T06:00:00Z` });
  const page = await signIn(await invite(ann, household, await server.signIn('Sam'), 'sitter'));

  await button(page, 'Record or add').click();
  await expect(button(sheet(page), 'Another sign')).toBeVisible();
  await expect(button(sheet(page), /^Add /)).toHaveCount(0);
  await button(page, 'Close').click();

  await openPet(page);
  await openTab(page, 'Weight');
  await expect(text(page, 'Today · Ann')).toBeVisible();
  await expect(button(page, /Add weight|Export PDF|9.0 kg/)).toHaveCount(0);
});

test("the chart's code is fetched when needed, and again after a failure", async ({ server, signIn }) => {
  const { ann, pet } = await setUpPet(server);
  await ann.post('/weights', { petId: pet.id, grams: 9000, measuredAt: `${TODAY}T06:00:00Z` });
  const page = await signIn(ann, { serviceWorkers: 'block' });
  await page.route('**/weight-line-*.js', (route) => route.abort(), { times: 1 });
  await openWeights(page, server, pet);

  await expect(latestWeight(page)).toContainText('9.0 kg');
  await button(page, "The chart didn't load. Try again").click();
  await expect(chart(page)).toBeVisible();
});

test('the tabs work by keyboard, keep the focus and outlast a reload', async ({ server, signIn }) => {
  const page = await signIn((await setUpPet(server)).ann);
  await openPet(page);
  await page.getByRole('tab', { name: 'Weight' }).press('Enter');
  await expect(text(page, 'No weights yet')).toBeVisible();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(page).toHaveURL(/part=health/);
  await page.reload();
  await expect(text(page, 'Nothing logged')).toBeVisible();
});
