import { TODAY, expect, setUpHousehold, test } from './fixtures';
import { button, doseRow, tap, text } from './screens';

const reminder = (page) => page.getByRole('alertdialog', { name: 'Reminder' });

const soundsOf = (page) => page.evaluate(() => window.sounds);

/** Stands in for the system's notification centre, and notes each sound that really starts to play. */
function keepNotifications() {
  window.notifications = [];
  window.sounds = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).then(() => window.sounds.push(new URL(this.src).pathname));
  };
  window.Notification = class {
    static permission = 'granted';
    constructor(title, { body }) {
      window.notifications.push(Object.assign(this, { title, body, isOpen: true }));
    }
    close() {
      this.isOpen = false;
    }
  };
}

test("a reminder rings and repeats until the other person's Taken", async ({ server, signIn, setTime }) => {
  const home = await setUpHousehold(server, { persistent: true, nagMinutes: 5, instructions: 'With food' });
  const [ann, ben] = await Promise.all([signIn(home.ann), signIn(home.ben)]);
  const notifications = () => ann.evaluate(() => window.notifications.map((shown) => ({ ...shown, onclick: null })));
  await ann.evaluate(keepNotifications);
  // A browser plays nothing until the page has been touched.
  await text(ann, 'Today').first().click();
  await setTime('07:59');
  await expect(doseRow(ann).getByRole('button', { name: 'Snooze' })).toBeVisible();
  expect(await notifications()).toEqual([]);

  await setTime('08:00');
  await expect(reminder(ann)).toContainText(/Biscuit: Tablet.*With food/);
  expect(await notifications()).toMatchObject([{ title: expect.stringContaining('Biscuit: Tablet'), isOpen: true }]);
  await expect.poll(() => soundsOf(ann)).toEqual(['/sounds/chime.wav']);
  await setTime('08:05');
  await expect.poll(notifications).toHaveLength(2);

  await button(reminder(ben), 'Taken').click();
  await expect(reminder(ann)).toHaveCount(0);
  await expect.poll(notifications).toMatchObject([{ isOpen: false }, { isOpen: false }]);
  await setTime('08:10');
  await setTime('08:15');
  expect(await notifications()).toHaveLength(2);
});

test('a mute and a sound hold for one browser alone', async ({ server, signIn, setTime }) => {
  const home = await setUpHousehold(server, { persistent: false });
  const [ann, ben] = await Promise.all([signIn(home.ann), signIn(home.ben)]);
  for (const page of [ann, ben]) {
    await page.goto(`${server.url}/device-alarms`);
    await page.evaluate(keepNotifications);
  }
  await button(ben, 'Mute Biscuit').click();
  await button(ann, /^Biscuit: Tablet, Standard/).click();
  await ann.getByRole('radio', { name: 'Marimba' }).click();
  await expect.poll(() => soundsOf(ann)).toEqual(['/sounds/marimba.wav']);
  await button(ann, 'Close').click();
  await button(ben, 'Back').click();
  await expect(doseRow(ben)).toContainText('Muted on this device');

  await setTime('08:00');
  await expect(reminder(ann)).toContainText('Biscuit: Tablet');
  await expect.poll(() => soundsOf(ann)).toEqual(['/sounds/marimba.wav', '/sounds/marimba.wav']);
  await expect(doseRow(ben)).toContainText('Due now');
  await expect(reminder(ben)).toHaveCount(0);
  expect(await ben.evaluate(() => [window.notifications, window.sounds])).toEqual([[], []]);
});

test('an appointment alert opens its appointment, and the check-up rings a test', async ({
  server,
  signIn,
  setTime,
}) => {
  const home = await setUpHousehold(server, { times: ['20:00'] });
  const visit = {
    petId: home.pet.id,
    type: 'vet',
    title: 'Booster',
    startsAt: `${TODAY}T09:30:00Z`,
    clinic: 'Oak Vets',
  };
  const { id } = await home.ann.post('/appointments', visit);
  const ben = await signIn(home.ben);
  await expect(doseRow(ben, '20:00')).toBeVisible();
  await setTime('07:30');
  await expect(reminder(ben)).toContainText(/Biscuit: Booster.*Today, Wed 6 Mar at 09:30\sOak Vets/);
  await button(reminder(ben), 'Open appointment').click();
  await expect(ben).toHaveURL(`${server.url}/appointment/${id}`);
  await expect(reminder(ben)).toHaveCount(0);

  await ben.goto(`${server.url}/check-up`);
  await button(ben, 'Ring a test reminder').click();
  await expect(text(ben, 'A test will ring in 10 seconds')).toBeVisible();
  await setTime('07:31');
  await expect(reminder(ben)).toContainText('Test reminder');
});

test('the newest tab takes over, and the first can take it back', async ({ server, signIn }) => {
  const home = await setUpHousehold(server);
  const first = await signIn(home.ann);
  const second = await first.context().newPage();
  await second.goto(server.url);
  await expect(text(first, 'Open in another tab')).toBeVisible();
  await tap(doseRow(second), 'Taken');
  await expect(doseRow(second)).toContainText('Given by Ann');

  await button(first, 'Use this tab').click();
  await expect(doseRow(first)).toContainText('Given by Ann');
  await expect(text(second, 'Open in another tab')).toBeVisible();
  await expect.poll(home.stock).toBe(9);
});
