import { TOMORROW, at, putAway, runningEngine, setUpHome } from '../support/home';
import { showScreens } from '../support/screens';
import { platform } from '../system/phone';

test("a pet's sound and single ring apply to its tasks, unless a task has its own", async () => {
  const { phone, pet, task, addTask } = await setUpHome();
  await addTask({ title: 'Drops', times: ['09:00'] });
  await phone.open();
  const { alarms } = runningEngine();
  await alarms.choose({ id: pet.id }, { sound: 'marimba', nag: false });
  await alarms.choose(task, { sound: 'pulse' });
  await putAway(phone);
  expect(await phone.waitUntil(at('12:00'))).toMatchObject([
    { at: at('08:00'), title: 'Biscuit: Tablet', sound: 'pulse' },
    { at: at('09:00'), title: 'Biscuit: Drops', sound: 'marimba' },
  ]);
});

test('Today names each obstacle in turn, and one tap mends it', async () => {
  const settings = { notifications: 'denied', isSilenced: true, exactAlarms: false };
  const { phone } = await setUpHome({ settings });
  const { screen, press } = await showScreens(phone);
  const obstacles = {
    ios: [['Notifications are off', 'Allow']],
    android: [
      ['Notifications are off', 'Allow'],
      ['Reminders are silenced', 'Open settings'],
      ['Reminders may be late', 'Allow'],
    ],
  };
  for (const [title, button] of obstacles[platform]) {
    expect(screen.getByText(title)).toBeTruthy();
    await press(button);
    expect(screen.queryByText(title)).toBeNull();
  }
  expect(await phone.waitUntil(at('08:00'))).toMatchObject([{ at: at('08:00'), hasSound: true }]);
});

test('Today says so when the system refuses the alarms, and Try again sets them', async () => {
  const { phone } = await setUpHome({ settings: { refusesChanges: true } });
  const { screen, press } = await showScreens(phone);
  expect(screen.getByText("Some reminders aren't set")).toBeTruthy();
  phone.settings.refusesChanges = false;
  await press('Try again');
  expect(screen.queryByText("Some reminders aren't set")).toBeNull();
  expect(phone.notifications.armedTimes()[0]).toBe(at('08:00'));
});

test('the check-up finds silenced reminders, says until when alarms are set, and rings a test', async () => {
  const { phone } = await setUpHome({ settings: { isSilenced: true } });
  const { screen, press } = await showScreens(phone, '/check-up');
  await press('Open settings: Reminders are silenced');
  expect(screen.getByText('Reminders have a sound')).toBeTruthy();
  expect(screen.getByText('Set until Wed 24 Feb at 07:30')).toBeTruthy();
  expect(!!screen.queryByText('Battery use is limited')).toBe(platform === 'android');

  await press('Ring a test reminder');
  await putAway(phone);
  expect(await phone.waitUntil(at('07:00:10'))).toMatchObject([{ title: 'Test reminder', hasSound: true }]);
});

describe('an appointment alert', () => {
  async function ringing() {
    const home = await setUpHome({ task: { repeat: 'as_needed', times: [] } });
    const appointment = await home.book(at('10:00', TOMORROW), { clinic: 'Oak & Elm <Vets>', notes: 'No breakfast' });
    await putAway(home.phone);
    await home.phone.waitUntil(at('10:00'));
    return { ...home, appointment };
  }

  test('names the pet, day, time, clinic and notes, and stays until the appointment is called off', async () => {
    const { phone, ann, appointment } = await ringing();
    await putAway(phone);
    expect(phone.notifications.showing()).toMatchObject([
      {
        title: 'Biscuit: Check-up',
        body: 'Tomorrow, Thu 11 Feb at 10:00\nOak & Elm <Vets>\nNo breakfast',
        hasSound: true,
      },
    ]);
    await ann.delete(`/appointments/${appointment.id}`);
    await phone.wakeApp();
    expect([phone.notifications.showing(), phone.notifications.armedTimes()]).toEqual([[], []]);
  });

  test.each([
    ['starts the app', false],
    ['finds the app running', true],
  ])('opens the appointment when the tap %s', async (_name, isRunning) => {
    const { phone, appointment } = await ringing();
    if (isRunning) await phone.open();
    else await phone.openAlert('Check-up');
    const { screen } = await showScreens(phone);
    if (isRunning) await phone.lock().then(() => phone.openAlert('Check-up'));
    expect(await screen.findByText('No breakfast')).toBeTruthy();
    expect(screen.getPathname()).toBe(`/appointment/${appointment.id}`);
  });
});
