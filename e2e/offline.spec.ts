import { TODAY, expect, setUpHousehold, test } from './fixtures';
import { button, doseRow, tap, warning } from './screens';

/** Opens the app again with no network at all. */
async function reopenOffline(page) {
  await page.evaluate('navigator.serviceWorker.ready');
  await page.context().setOffline(true);
  await page.reload();
  await expect(warning(page, 'Not synced since')).toBeVisible();
}

const reconnect = (page) => page.context().setOffline(false);

test("an offline Taken survives a reload, and arrives once with the tap's time", async ({
  server,
  signIn,
  setTime,
}) => {
  const home = await setUpHousehold(server, { times: ['08:00', '20:00'], stockDoses: 30 });
  await setTime('08:03');
  const page = await signIn(home.ann);
  await expect(doseRow(page)).toContainText('Due now');

  await page.evaluate('navigator.serviceWorker.ready');
  await page.context().setOffline(true);
  await tap(doseRow(page), 'Taken');
  await expect(doseRow(page)).toContainText('Not sent yet');
  await expect(warning(page, 'Not synced since 08:03')).toContainText('Check with the others');

  await reopenOffline(page);
  await expect(doseRow(page)).toContainText(/Given by Ann at 08:03.*Not sent yet/);
  await expect(doseRow(page, '20:00')).toBeVisible();
  expect(await home.stock()).toBe(30);

  await setTime('09:30');
  await reconnect(page);
  await expect(doseRow(page)).not.toContainText('Not sent yet');
  await expect(warning(page, 'Not synced')).toHaveCount(0);
  const [dose] = await home.dosesOn(TODAY);
  expect(dose.actions).toMatchObject([{ kind: 'taken', actedAt: `${TODAY}T08:03:00.000Z` }]);
  expect(await home.stock()).toBe(29);
});

for (const [verdict, stock, rowEnd] of [
  ['Same dose', 9, /at 08:01$/],
  ['Both given', 8, /Given twice$/],
]) {
  test(`two offline Takens tell both people, and "${verdict}" settles it`, async ({ server, signIn, setTime }) => {
    const home = await setUpHousehold(server);
    await setTime('08:01');
    const [ann, ben] = await Promise.all([signIn(home.ann), signIn(home.ben)]);
    for (const page of [ann, ben]) await expect(doseRow(page)).toContainText('Due now');
    await Promise.all([reopenOffline(ann), reopenOffline(ben)]);
    await tap(doseRow(ann), 'Taken');
    await expect(doseRow(ann)).toContainText('Not sent yet');
    await setTime('08:06');
    await tap(doseRow(ben), 'Taken');
    await expect(doseRow(ben)).toContainText('Not sent yet');

    await reconnect(ann);
    await expect.poll(home.stock).toBe(9);
    await reconnect(ben);
    for (const page of [ann, ben]) {
      await expect(warning(page, 'Recorded twice')).toContainText('by Ann at 08:01, and by Ben at 08:06');
    }
    await expect(button(ben, "I didn't give it")).toBeVisible();
    await expect(button(ann, "I didn't give it")).toHaveCount(0);
    expect(await home.stock()).toBe(9);

    await button(ann, verdict).click();
    for (const page of [ann, ben]) {
      await expect(warning(page, 'Recorded twice')).toHaveCount(0);
      await expect(doseRow(page)).toContainText(rowEnd);
    }
    expect(await home.stock()).toBe(stock);
  });
}

test('a dose given unwarned inside the gap tells everyone', async ({ server, signIn, setTime }) => {
  const home = await setUpHousehold(server, { times: ['08:00', '20:00'], stockDoses: 30 });
  await setTime('19:00');
  const [ann, ben] = await Promise.all([signIn(home.ann), signIn(home.ben)]);
  await expect(doseRow(ben)).toBeVisible();
  await reopenOffline(ben);
  await tap(doseRow(ann), 'Taken');
  await expect(doseRow(ann, '20:00')).toContainText('Too soon: last given by Ann at 19:00');
  await expect.poll(home.stock).toBe(29);

  await setTime('19:45');
  await tap(doseRow(ben, '20:00'), 'Taken');
  await reconnect(ben);
  for (const page of [ann, ben]) {
    await expect(warning(page, 'Given close together')).toContainText('by Ann at 19:00, and again by Ben at 19:45');
  }
  await button(ann, 'Dismiss: Given close together').click();
  await expect(warning(ann, 'Given close together')).toHaveCount(0);
  await expect(warning(ben, 'Given close together')).toBeVisible();
});
