import { at, setUpHome } from '../support/home';
import { showScreens } from '../support/screens';
import { platform } from '../system/phone';

test('Today records a dose with who and when, and Undo brings its nags back', async () => {
  const { phone, doseToday, stock } = await setUpHome();
  await phone.waitUntil(at('08:02'));
  const { screen, press } = await showScreens(phone);

  await press('Taken: Biscuit: Tablet, 08:00');
  expect(screen.getByText('Given by Ann at 08:02')).toBeTruthy();
  expect(await stock()).toBe(9);
  expect(phone.notifications.armedTimes()).not.toContain(at('08:05'));

  await press('Undo');
  expect(screen.queryByText('Given by Ann at 08:02')).toBeNull();
  expect(await doseToday()).toMatchObject({ status: 'pending' });
  expect(await stock()).toBe(10);
  expect(phone.notifications.armedTimes()).toContain(at('08:05'));
});

test('the task form keeps what was typed through an error, and sets an alarm for the picked time', async () => {
  const { phone, pet } = await setUpHome();
  const { screen, picker, press, type } = await showScreens(phone, `/task/new?petId=${pet.id}`);

  type('Instructions', 'With food');
  await press('Save');
  expect(screen.getByLabelText('Title').props['aria-invalid']).toBe(true);
  expect(screen.getByText('Give the task a title.')).toBeTruthy();
  expect(screen.getByLabelText('Instructions').props.value).toBe('With food');

  await press('Time 1');
  // A redraw while Android's dialog is open must not open it afresh.
  type('Title', 'Insulin');
  await phone.settle();
  expect(picker.openings).toHaveLength(platform === 'android' ? 1 : 0);
  picker.choose('2000-01-01T07:30');
  await phone.settle();
  await press('Save');

  expect(await phone.waitUntil(at('07:30'))).toMatchObject([
    { at: at('07:30'), title: 'Biscuit: Insulin', body: expect.stringContaining('With food') },
  ]);
});

test('the pet form saves a pet with the picked birth date', async () => {
  const { phone, ann } = await setUpHome();
  const { picker, press, type } = await showScreens(phone, '/pet/new');

  type('Name', 'Mochi');
  await press('Birth date');
  picker.choose('2021-06-30T23:30');
  await phone.settle();
  await press('Save');

  expect((await ann.get('/sync')).pets).toContainEqual(
    expect.objectContaining({ name: 'Mochi', birthDate: '2021-06-30' }),
  );
});
