import { expect, test } from '../fixtures';
import { button, field, goBack, openTab, text } from '../screens';

test('check 1: a new household with Biscuit shows the pet, and Today is empty', async ({ server, signIn }) => {
  const ann = await server.signIn('Ann');
  const page = await signIn(ann);

  await field(page, 'Household name').fill('Home');
  await button(page, 'Create household').click();
  await field(page, 'Name').fill('Biscuit');
  await button(page, 'Save').click();
  await expect(text(page, 'No care tasks')).toBeVisible();
  await goBack(page);

  await openTab(page, 'Pets');
  await expect(button(page, /^Biscuit/)).toBeVisible();
  await openTab(page, 'Today');
  await expect(text(page, 'Nothing scheduled today')).toBeVisible();
  await expect(button(page, /^Mark as/)).toHaveCount(0);
  await expect
    .poll(() => ann.get('/sync'))
    .toMatchObject({ households: [{ name: 'Home' }], pets: [{ name: 'Biscuit' }], tasks: [] });
});
