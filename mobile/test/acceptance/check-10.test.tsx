import { TOMORROW, at, putAway, setUpHome } from '../support/home';
import { showScreens } from '../support/screens';

test('a task muted on device B alone rings on A, and B stays silent', async () => {
  const { phone: a, openBensPhone } = await setUpHome();
  await putAway(a);
  const b = await openBensPhone();
  expect(b.notifications.armedTimes()).toContain(at('08:00'));

  const { screen, press } = await showScreens(b, '/device-alarms');
  await press('Mute Biscuit: Tablet');
  await press('Back');
  expect(await screen.findByText('Muted on this device')).toBeTruthy();
  // The mute outlives the app, and neither phone's sync carries it to the other.
  b.kill();
  await putAway(b);
  await putAway(a);

  expect(await a.waitUntil(at('08:00'))).toMatchObject([{ at: at('08:00'), title: 'Biscuit: Tablet', hasSound: true }]);
  expect(await b.waitUntil(at('09:30', TOMORROW))).toEqual([]);
  expect(b.notifications.rung).toEqual([]);
});
