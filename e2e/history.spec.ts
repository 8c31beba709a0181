import { TODAY, expect, setUpHousehold, test } from './fixtures';
import { actOnDose } from './households';
import { button, openTask, text } from './screens';

const day = (page, date) => page.getByRole('group', { name: date });

/** The list draws only what is near the window. */
async function scrollTo(page, target) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(target).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 20_000 });
}

test('history tells given, late, skipped and missed apart', async ({ server, signIn, setTime }) => {
  const home = await setUpHousehold(server);
  await setTime('08:05');
  await actOnDose(home, home.ann, TODAY, 'taken');
  await setTime('11:00', '2030-03-07');
  await actOnDose(home, home.ben, '2030-03-07', 'taken');
  await setTime('08:10', '2030-03-08');
  await actOnDose(home, home.ben, '2030-03-08', 'skip', { note: 'At the vet' });
  await setTime('08:30', '2030-03-10');

  const page = await signIn(home.ann);
  await openTask(page);
  await expect(text(page, 'Due since 08:00')).toBeVisible();
  await expect(day(page, '2030-03-09')).toContainText('Missed');
  await expect(day(page, '2030-03-08')).toContainText(/Skipped by Ben.*At the vet/);
  await expect(day(page, '2030-03-07')).toContainText('Given by Ben on Thu 7 Mar at 11:00 · late');
  await expect(day(page, TODAY)).toContainText(/Given by Ann on Wed 6 Mar at 08:05$/);
});

test('"Show earlier" reaches the first dose', async ({ server, signIn, setTime }) => {
  const home = await setUpHousehold(server);
  await setTime('08:05');
  await actOnDose(home, home.ben, TODAY, 'taken');
  await setTime('07:00', '2030-04-23');
  const page = await signIn(home.ann);
  await openTask(page);

  await scrollTo(page, day(page, '2030-03-10'));
  await expect(day(page, TODAY)).toHaveCount(0);
  await button(page, 'Show earlier').click();
  await scrollTo(page, day(page, TODAY));
  await expect(day(page, TODAY)).toContainText('Given by Ben');
  await expect(button(page, 'Show earlier')).toHaveCount(0);
});
