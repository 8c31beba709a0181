import { expect, test } from './fixtures';
import { setUpPet } from './households';
import { button, choose, field, inspect, openPet, startTask, text } from './screens';

const tick = (page, title) => page.getByRole('checkbox', { name: new RegExp(`^${title} `) });

test('templates are added only when ticked, can be changed first, and are not offered twice', async ({
  server,
  signIn,
}) => {
  const { ann, saved } = await setUpPet(server);
  const page = await signIn(ann);
  await button(page, 'Set up a routine').click();
  await expect(tick(page, 'Breakfast')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await button(page, 'Close').click();
  expect((await saved()).tasks).toEqual([]);

  await openPet(page);
  await button(page, 'Set up a routine').click();
  for (const title of ['Breakfast', 'Dinner', 'Trim nails']) await tick(page, title).click();
  await button(page, 'Change and add Dinner').click();
  await field(page, 'Time 1').fill('19:15');
  await button(page, 'Save').click();
  await expect(text(page, 'On the schedule')).toHaveCount(1);
  await inspect(page, 'routine');
  await button(page, 'Add 2 tasks').click();
  await expect
    .poll(async () => (await saved()).tasks.sort((a, b) => a.title.localeCompare(b.title)))
    .toMatchObject([
      { title: 'Breakfast', type: 'meal', times: ['07:30'], persistent: true },
      { title: 'Dinner', type: 'meal', times: ['19:15'] },
      { title: 'Trim nails', type: 'other', repeat: 'monthly', monthDay: 6, persistent: false },
    ]);

  await inspect(page, 'schedule');
  await button(page, 'Templates').click();
  await expect(text(page, 'On the schedule')).toHaveCount(3);
  await expect(tick(page, 'Breakfast')).toHaveCount(0);
});

test("a medicine's template can't be saved until its interval, time and amount are entered", async ({
  server,
  signIn,
}) => {
  const { ann, saved } = await setUpPet(server);
  const page = await signIn(ann);
  await startTask(page, 'Typed first');
  await field(page, 'Instructions').fill('With food');
  await page.getByRole('radiogroup', { name: 'Template' }).getByRole('radio', { name: 'Walk' }).click();
  await expect(text(page, 'Every day at 08:00 and 17:00')).toBeVisible();
  await choose(page, 'Wormer');
  await expect(field(page, 'Title')).toHaveValue('Wormer');
  await expect(page.getByRole('radiogroup', { name: 'Repeat' }).getByRole('radio', { checked: true })).toHaveCount(0);
  await inspect(page, 'blank');
  await button(page, 'Save').click();
  await expect(text(page, 'Choose how often it repeats.')).toBeVisible();

  await choose(page, 'Custom');
  await button(page, 'Save').click();
  for (const cause of ['Enter a time such as 08:00.', 'Enter an amount.'])
    await expect(text(page, cause)).toBeVisible();
  await expect(field(page, 'Every')).toHaveValue('');
  expect((await saved()).tasks).toEqual([]);

  await field(page, 'Every').fill('90');
  await field(page, 'Time 1').fill('09:00');
  await field(page, 'Amount each time').fill('2');
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject({
    tasks: [{ title: 'Wormer', everyNDays: 90, times: ['09:00'], dosesPerIntake: 2, instructions: 'With food' }],
  });
});
