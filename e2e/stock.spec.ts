import { expect, setUpHousehold, test } from './fixtures';
import { button, field, openStock, sheet } from './screens';

test('a member counts the stock by hand', async ({ server, signIn }) => {
  const home = await setUpHousehold(server);
  const page = await signIn(home.ben);
  const medicine = await openStock(page);
  await button(medicine, 'Set stock').click();

  await field(page, 'In stock now (dose)').fill('-2');
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText("An amount can't be negative.");

  await field(page, 'In stock now (dose)').fill('4½');
  await button(page, 'Save').click();
  await expect(medicine).toContainText(/4½ doses left · 4 days remaining.*Low stock/);
  await expect.poll(home.stock).toBe(4.5);
});
