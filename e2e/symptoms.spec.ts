import { addHealthHistory } from '../server/test/health-history';
import { PNG } from '../server/test/sample-files';
import { TODAY, expect, invite, test } from './fixtures';
import { setUpPet } from './households';
import { button, choose, field, sheet, text, toast, warning } from './screens';

const openTimeline = (page, server, pet) => page.goto(`${server.url}/pet/${pet.id}?part=health`);

test('a symptom is logged from the ＋ in three taps, and can be undone', async ({ server, signIn }) => {
  const { ann, saved } = await setUpPet(server);
  const page = await signIn(ann);
  await button(page, 'Record or add').click();
  await button(sheet(page), 'Vomiting').click();
  await button(page, 'Save').click();

  await expect(toast(page)).toContainText('Logged for Biscuit');
  const occurredAt = `${TODAY}T07:00:00.000Z`;
  await expect.poll(saved).toMatchObject({ symptoms: [{ type: 'vomiting', severity: 1, occurredAt }] });
  await button(page, 'Undo').click();
  await expect.poll(saved).toMatchObject({ symptoms: [] });
});

test('a rabbit is offered its own signs, with the rest behind a search, and a moult has no severity', async ({
  server,
  signIn,
}) => {
  const { ann, household, saved } = await setUpPet(server);
  const { id: petId } = await ann.post('/pets', { householdId: household.id, name: 'Clover', species: 'rabbit' });
  const page = await signIn(ann);
  await button(page, 'Record or add').click();
  await choose(sheet(page), 'Clover');
  await expect(button(sheet(page), 'No droppings')).toBeVisible();
  await button(page, 'Another sign').click();

  await button(page, 'Save').click();
  await expect(warning(page, 'Not saved. Choose what you noticed.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Vomiting' })).toHaveCount(0);
  await button(page, 'More signs').click();
  await field(page, 'Search').fill('zoomies');
  await expect(page.getByRole('radio')).toHaveText(['Something else']);
  await field(page, 'Search').fill(' VOM');
  await choose(page, 'Vomiting');
  await choose(page, 'Severe');

  await button(page, 'Change').click();
  await choose(page, 'Moult');
  await expect(text(page, 'Severity')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject({ symptoms: [{ petId, type: 'moult', severity: null }] });
});

test("a seizure has a length and photos, which reach the other member's timeline", async ({ server, signIn }) => {
  const { ann, household, pet, saved } = await setUpPet(server);
  const [page, bens] = [await signIn(ann), await signIn(await invite(ann, household, await server.signIn('Ben')))];
  await Promise.all([page, bens].map((each) => openTimeline(each, server, pet)));

  await button(page, 'Log a symptom').click();
  await choose(page, 'Seizure');
  await choose(page, 'Severe');
  await field(page, 'Seconds').fill(' 90');
  await field(page, 'Time').fill('07:01');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from the gallery').click();
  await (
    await chooser
  ).setFiles([1, 2, 3, 4].map((number) => ({ name: `${number}.png`, mimeType: 'image/png', buffer: PNG })));
  await expect(text(page, 'Remove a photo to add another.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(warning(page, 'Not saved. That is in the future')).toBeVisible();
  await field(page, 'Time').fill('06:40');
  await button(page, 'Save').click();

  await expect(text(bens, 'Severe · 06:40 · lasted 1 min 30 s · Ann')).toBeVisible();
  await expect(button(bens, /^Seizure Severe/)).toHaveCount(0);
  await button(bens, 'Seizure, photo 4').click();
  await expect(sheet(bens).getByRole('img', { name: 'Seizure, photo 4' })).toBeVisible();

  const [before] = (await saved()).symptoms;
  await button(page, /^Seizure Severe/).click();
  await button(page, 'Remove photo 1').click();
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject({ symptoms: [{ ...before, photoKeys: before.photoKeys.slice(1) }] });
});

test('a long timeline draws only the rows in sight, filters, and keeps its place through an edit', async ({
  server,
  signIn,
}) => {
  const { ann, pet } = await setUpPet(server);
  await addHealthHistory(server, ann, pet, { count: 1400 });
  const page = await signIn(ann);
  await openTimeline(page, server, pet);
  const rows = button(page, /\d\d:\d\d/);

  await choose(page, 'Seizure · 200');
  await expect(rows.filter({ hasNotText: 'Seizure' })).toHaveCount(0);
  expect(await rows.count()).toBeLessThan(40);

  await rows.first().hover();
  await page.mouse.wheel(0, 4000);
  await expect(page.getByRole('heading', { name: /2029$/ }).first()).toBeVisible();
  const inSight = await rows.evaluateAll((all) =>
    all.findIndex((one) => one.getBoundingClientRect().top > 200 && one.getBoundingClientRect().top < 600),
  );
  await rows.nth(inSight).click();
  await field(page, 'Note (optional)').fill('Told the vet');
  await button(page, 'Save').click();
  await expect(text(page, 'Told the vet')).toBeInViewport();
});
