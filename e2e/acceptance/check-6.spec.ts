import { expect, test } from '../fixtures';
import { setUpPet } from '../households';
import { choose, openPet, openTab, text } from '../screens';
import { addWeight, chart, dots, latestWeight } from '../weighing';

test('check 6: 10 kg shows as 22.0 lb, and the chart redraws', async ({ server, signIn }) => {
  const { ann, saved } = await setUpPet(server);
  const page = await signIn(ann);
  await openPet(page);
  await openTab(page, 'Weight');
  await addWeight(page, '10');

  await expect(text(latestWeight(page), '10.0 kg')).toBeVisible();
  await expect(text(chart(page), '10.0')).toBeVisible();
  const inKilograms = await dots(page);
  expect(inKilograms).toHaveLength(1);

  await choose(page, 'lb');
  await expect(text(latestWeight(page), '22.0 lb')).toBeVisible();
  await expect(text(chart(page), '22.0')).toBeVisible();
  await expect(text(chart(page), '10.0')).toHaveCount(0);
  expect(await dots(page)).not.toEqual(inKilograms);
  await expect.poll(saved).toMatchObject({ weights: [{ grams: 10_000 }] });
});
