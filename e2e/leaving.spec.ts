import { expect, setUpHousehold, test } from './fixtures';
import { button, field, openPet, sheet } from './screens';

test("the browser's Back and reload ask before losing what was typed", async ({ server, signIn }) => {
  const { ann } = await setUpHousehold(server);
  const page = await signIn(ann);
  await openPet(page);
  await button(page, 'Edit pet').click();
  await field(page, 'Notes').fill('Shy of strangers');

  await page.evaluate('history.back()');
  await button(sheet(page), 'Keep editing').click();
  const asked = page.waitForEvent('dialog');
  await page.evaluate('setTimeout(() => location.reload())');
  await (await asked).dismiss();
  await expect(field(page, 'Notes')).toHaveValue('Shy of strangers');

  await page.evaluate('history.back()');
  await button(sheet(page), 'Discard').click();
  await expect(button(page, 'Edit pet')).toBeVisible();
  await expect(page).not.toHaveURL(/edit$/);
  await page.goBack();
  await expect(page).toHaveURL(/pets$/);
});
