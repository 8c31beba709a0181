import { button, choose, field } from './screens';

export const latestWeight = (page) => page.getByRole('group', { name: 'Latest weight' });

export const chart = (page) => page.getByRole('img', { name: /^Weight chart/ });

/** Where the chart's dots are drawn, in pixels. */
export const dots = (page) =>
  chart(page)
    .locator('circle')
    .evaluateAll((circles) => circles.map(({ cx, cy }) => ({ x: cx.baseVal.value, y: cy.baseVal.value })));

export async function addWeight(page, weight, { date = '', unit = '' } = {}) {
  await button(page, 'Add weight').click();
  await field(page, 'Weight').fill(weight);
  if (unit) await choose(page, unit);
  if (date) await field(page, 'Date').fill(date);
  await button(page, 'Save').click();
}
