import { HOUR } from '@pet-care/core';
import { at, setUpHome } from '../support/home';
import { showScreens } from '../support/screens';
import { platform } from '../system/phone';

test("a new pet's routine rings at its times", async () => {
  const { phone } = await setUpHome();
  const { screen, press, type } = await showScreens(phone, '/pet/new');

  type('Name', 'Ziggy');
  await press('More');
  require('expo-router/testing-library').fireEvent.press(screen.getByRole('radio', { name: 'Bearded dragon' }));
  await phone.settle();
  await press('Save');
  expect(screen.getByText('Bearded dragon')).toBeTruthy();
  await press('Set up a routine');
  await press('Choose all: Every day');
  await press('Add 6 tasks');

  expect(await phone.waitUntil(at('10:00'))).toContainEqual(
    expect.objectContaining({ at: at('10:00'), title: 'Ziggy: Greens' }),
  );
});

test("an appointment picked with the phone's own pickers sets its two alerts", async () => {
  const { phone, pet } = await setUpHome();
  const { picker, press } = await showScreens(phone, `/appointment/new?petId=${pet.id}`);
  const startsAt = at('14:30', '2027-02-13');

  await press('Dental check');
  for (const name of ['Date', 'Time']) {
    await press(name);
    picker.choose('2027-02-13T14:30');
    await phone.settle();
    // iOS shows the picker in place until its field is pressed again.
    if (platform === 'ios') await press(name);
  }
  await press('Save');

  expect(phone.notifications.armedTimes()).toEqual(expect.arrayContaining([startsAt - 24 * HOUR, startsAt - 2 * HOUR]));
});

test('a double tap opens a screen once', async () => {
  const { phone, pet } = await setUpHome();
  const { screen, press } = await showScreens(phone, `/pet/${pet.id}`);
  const edit = await screen.findByRole('button', { name: 'Edit pet' });
  for (let tap = 0; tap < 2; tap++) {
    require('expo-router/testing-library').fireEvent.press(edit);
    await phone.settle();
  }
  expect(screen.getAllByLabelText('Name', { includeHiddenElements: true })).toHaveLength(1);
  await press('Back');
  expect(screen.getByRole('button', { name: 'Edit pet' })).toBeTruthy();
});
