import { TODAY, expect, setUpHousehold, test } from './fixtures';
import { actOnDose } from './households';
import { button, choose, doseRow, field, openDose, openTab, sheet, tap, text, toast } from './screens';

test('Snooze, Skip with a note, Taken and Undo', async ({ server, signIn, setTime }) => {
  const home = await setUpHousehold(server);
  await setTime('08:01');
  const page = await signIn(home.ben);
  const row = doseRow(page);

  await tap(row, 'Snooze');
  await button(page, '30 min').click();
  await expect(row).toContainText('Snoozed by Ben until 08:31');

  await openDose(row);
  await field(page, 'Note (optional)').fill('Would not eat');
  await button(sheet(page), 'Skip').click();
  await button(page, 'Skipped (1)').click();
  await expect(row).toContainText(/Skipped by Ben at 08:01.*Would not eat/);
  await expect.poll(() => home.dosesOn(TODAY)).toMatchObject([{ status: 'skipped' }]);
  expect(await home.stock()).toBe(10);
  await button(toast(page), 'Undo').click();

  await tap(row, 'Taken');
  await expect.poll(home.stock).toBe(9);
  await button(toast(page), 'Undo').click();
  await expect.poll(home.stock).toBe(10);
  await openDose(row);
  await expect(text(sheet(page), 'Undone by Ben at 08:01')).toHaveCount(2);
});

test('a missed dose is recorded with its real time, and not a future one', async ({ server, signIn, setTime }) => {
  const home = await setUpHousehold(server);
  await setTime('21:00');
  const page = await signIn(home.ann);
  await expect(doseRow(page)).toContainText('Missed');

  await openDose(doseRow(page));
  await choose(page, 'Earlier');
  await field(page, 'Time').fill('22:00');
  await button(sheet(page), 'Taken').click();
  await expect(sheet(page)).toContainText("A dose can't be given in the future.");

  await field(page, 'Time').fill('09:30');
  await button(sheet(page), 'Taken').click();
  await expect(doseRow(page)).toContainText('Given by Ann at 09:30 · late');
  await expect
    .poll(() => home.dosesOn(TODAY))
    .toMatchObject([{ givenAt: `${TODAY}T09:30:00.000Z`, actedAt: `${TODAY}T21:00:00.000Z` }]);
});

test('a rare dose stays Overdue, and the next can count from today', async ({ server, signIn, setTime }) => {
  const home = await setUpHousehold(server, { repeat: 'custom', everyNDays: 28 });
  await setTime('10:00', '2030-03-09');
  const page = await signIn(home.ann);
  await expect(text(page, 'Overdue')).toBeVisible();
  await openTab(page, 'Pets');
  await expect(text(page, 'Tablet: overdue since Wed 6 Mar at 08:00')).toBeVisible();
  await openTab(page, 'Today');

  await tap(doseRow(page), 'Taken');
  await button(page, 'Count from today').click();
  await expect(text(page, 'Overdue')).toHaveCount(0);
  await openTab(page, 'Pets');
  await expect(text(page, 'Next: Tablet on Sat 6 Apr at 08:00')).toBeVisible();
  await expect.poll(() => home.dosesOn('2030-04-01', '2030-04-30')).toMatchObject([{ date: '2030-04-06' }]);
});

test('yesterday and tomorrow are a tap away', async ({ server, signIn, setTime }) => {
  const home = await setUpHousehold(server);
  await setTime('08:05');
  await actOnDose(home, home.ben, TODAY, 'taken');
  await setTime('09:00', '2030-03-07');
  const page = await signIn(home.ann);
  await expect(doseRow(page)).toContainText('Due 1 h ago');

  await button(page, 'Show yesterday').click();
  await expect(text(page, 'Wednesday 6 March')).toBeVisible();
  await expect(doseRow(page)).toContainText('Given by Ben yesterday at 08:05');

  await button(page, 'Show today').click();
  await button(page, 'Show tomorrow').click();
  await expect(text(page, 'Friday 8 March')).toBeVisible();
  await expect(doseRow(page)).not.toContainText(/Due|Given|Taken/);
});

test('a sheet is as tall as its content and ends at the bottom of the window', async ({ server, signIn }) => {
  const page = await signIn((await setUpHousehold(server)).ann);
  await openDose(doseRow(page));
  const spaceBelow = async () => {
    const { y, height } = await button(page, 'History and schedule').boundingBox();
    return Math.round(page.viewportSize().height - y - height);
  };
  await expect.poll(spaceBelow).toBe(24);
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toHaveCount(0);
});

test("a traveller recording an earlier dose is told that the time is the household's", async ({ server, signIn }) => {
  const { ann } = await setUpHousehold(server);
  const page = await signIn(ann, { timezoneId: 'Europe/Paris' });
  await openDose(doseRow(page));
  await choose(page, 'Earlier');
  await expect(sheet(page)).toContainText('Times are in UTC.');
});
