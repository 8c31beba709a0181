import { expect, setUpHousehold, test } from '../fixtures';
import { button, doseRow, goBack, warning } from '../screens';

test('check 5: +30 raises the stock by 30 and clears the warning', async ({ server, signIn }) => {
  const home = await setUpHousehold(server, { stockDoses: 4 });
  const page = await signIn(home.ann);
  await button(warning(page, 'Low stock: Tablets'), 'Stock').click();
  const medicine = page.getByRole('group', { name: 'Tablets' });
  await expect(medicine).toContainText('Low stock');

  await button(medicine, '+30').click();
  await expect(medicine).toContainText('34 doses left · 34 days remaining');
  await expect(medicine).not.toContainText('Low stock');
  await goBack(page);
  await expect(doseRow(page)).toBeVisible();
  await expect(warning(page, 'Low stock')).toHaveCount(0);
  await expect.poll(home.stock).toBe(34);
});
