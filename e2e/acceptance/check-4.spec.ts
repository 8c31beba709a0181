import { expect, test } from '../fixtures';
import { setUpPet } from '../households';
import { button, choose, doseRow, field, goBack, openStock, sheet, startTask, tap, warning } from '../screens';

test('check 4: stock of 15 at two a day warns at 13, and not at 14', async ({ server, signIn }) => {
  const { ann, saved } = await setUpPet(server);
  const page = await signIn(ann);
  await startTask(page, 'Tablet');
  await field(page, 'Time 1').fill('08:00');
  await button(page, 'Add a time').click();
  await field(page, 'Time 2').fill('20:00');
  await choose(page, 'Track stock');
  await field(page, 'In stock').fill('15');
  await button(page, 'Save').click();

  await tap(doseRow(page, '08:00'), 'Taken');
  await expect(doseRow(page, '08:00')).toContainText('Given by Ann');
  await expect(warning(page, 'Low stock')).toHaveCount(0);
  const stock = await openStock(page, 'Tablet');
  await expect(stock).toContainText('14 doses left · 7 days remaining');
  await expect(stock).not.toContainText('Low stock');
  await goBack(page);

  await tap(doseRow(page, '20:00'), 'Taken');
  await expect(sheet(page)).toContainText('Too soon: last given by Ann at 07:00');
  await button(page, 'Record anyway').click();
  await expect(warning(page, 'Low stock: Tablet')).toContainText('13 doses left · 6 days remaining');
  await expect.poll(saved).toMatchObject({ medications: [{ stockDoses: 13 }] });
});
