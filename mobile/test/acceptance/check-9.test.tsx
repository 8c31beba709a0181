import { HOUR } from '@pet-care/core';
import { at, putAway, setUpHome, timesOf } from '../support/home';
import { showScreens } from '../support/screens';
import { platform } from '../system/phone';

const IN_THREE_DAYS = '2027-02-13';
const startsAt = at('10:30', IN_THREE_DAYS);
const forTheVisit = (alerts) => alerts.filter(({ title }) => title === 'Biscuit: Booster');

test('an appointment made 3 days ahead has two notifications, 24 h and 2 h before, on every phone', async () => {
  const { phone, pet, openBensPhone } = await setUpHome();
  const { picker, press, type } = await showScreens(phone, `/appointment/new?petId=${pet.id}`);
  type('Title', 'Booster');
  type('Clinic', 'Oak Street Vets');
  for (const field of ['Date', 'Time']) {
    await press(field);
    picker.choose(`${IN_THREE_DAYS}T10:30`);
    await phone.settle();
    if (platform === 'ios') await press(field);
  }
  await press('Save');
  await putAway(phone);

  const expected = [startsAt - 24 * HOUR, startsAt - 2 * HOUR];
  const bens = await openBensPhone();
  bens.kill();
  for (const each of [phone, bens]) expect(timesOf(forTheVisit(each.notifications.armedAlerts()))).toEqual(expected);
  expect(forTheVisit(await phone.waitUntil(startsAt))).toMatchObject([
    { at: expected[0], body: 'Tomorrow, Sat 13 Feb at 10:30\nOak Street Vets', hasSound: true },
    { at: expected[1], body: 'Today, Sat 13 Feb at 10:30\nOak Street Vets', hasSound: true },
  ]);
});
