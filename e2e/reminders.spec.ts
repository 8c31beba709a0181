import { expect, setUpHousehold, test } from './fixtures';
import { button, doseRow, tap, text } from './screens';

const reminder = (page) => page.getByRole('alertdialog', { name: 'Reminder' });

/** Stands in for the system's notification centre. */
function keepNotifications() {
  window.notifications = [];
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
  await setTime('07:59');
  await expect(doseRow(ann).getByRole('button', { name: 'Snooze' })).toBeVisible();
  expect(await notifications()).toEqual([]);

  await setTime('08:00');
  await expect(reminder(ann)).toContainText(/Biscuit: Tablet.*With food/);
  expect(await notifications()).toMatchObject([{ title: expect.stringContaining('Biscuit: Tablet'), isOpen: true }]);
  await setTime('08:05');
  await expect.poll(notifications).toHaveLength(2);

  await button(reminder(ben), 'Taken').click();
  await expect(reminder(ann)).toHaveCount(0);
  await expect.poll(notifications).toMatchObject([{ isOpen: false }, { isOpen: false }]);
  await setTime('08:10');
  await setTime('08:15');
  expect(await notifications()).toHaveLength(2);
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
