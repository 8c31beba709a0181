import { TODAY, expect, test } from './fixtures';
import { setUpPet } from './households';
import { button, choose, doseRow, field, sheet, startTask, tap, text } from './screens';

const SCHEDULES = [
  {
    title: 'Daily',
    enter: (page) => field(page, 'Time 1').fill('09:15'),
    rule: 'Every day at 09:15',
    preview: 'Today at 09:15 Tomorrow at 09:15 Fri 8 Mar at 09:15',
    stored: { repeat: 'daily', times: ['09:15'], startDate: TODAY, persistent: true },
  },
  {
    title: 'Eight-hourly',
    async enter(page) {
      await button(page, 'Every N hours').click();
      await choose(page, '8 h');
    },
    rule: 'Every day at 00:00, 08:00 and 16:00',
    preview: 'Today at 08:00 Today at 16:00 Tomorrow at 00:00',
    stored: { times: ['00:00', '08:00', '16:00'] },
  },
  {
    title: 'Twice a week',
    async enter(page) {
      await choose(page, 'Weekly');
      await page.getByRole('checkbox', { name: 'Sat' }).click();
    },
    rule: 'Every Wed and Sat at 08:00',
    preview: 'Today at 08:00 Sat 9 Mar at 08:00 Wed 13 Mar at 08:00',
    stored: { repeat: 'weekly', weekdays: [3, 6] },
  },
  {
    title: 'End of the month',
    async enter(page) {
      await choose(page, 'Monthly');
      await field(page, 'Day of the month').fill('31');
    },
    rule: "Every month on the 31st (or the month's last day) at 08:00",
    preview: 'Sun 31 Mar at 08:00 Tue 30 Apr at 08:00 Fri 31 May at 08:00',
    stored: { repeat: 'monthly', monthDay: 31 },
  },
  {
    title: 'Flea chew',
    async enter(page) {
      await choose(page, 'Custom');
      await field(page, 'Every').fill('12');
      await choose(page, 'Weeks');
    },
    rule: 'Every 12 weeks at 08:00',
    preview: 'Today at 08:00 Wed 29 May at 08:00 Wed 21 Aug at 08:00',
    stored: { everyNDays: 84 },
  },
  {
    title: 'Tapering',
    async enter(page) {
      const step = (number) => page.getByRole('group', { name: `Step ${number}` });
      await choose(page, 'Taper');
      await field(step(1), 'Amount').fill('1,5');
      await field(step(1), 'For (days)').fill('1');
      await button(page, 'Add a step').click();
      await field(step(2), 'Amount').fill('½');
      await field(step(2), 'For (days)').fill('4');
      await field(step(2), 'Days apart').fill('2');
    },
    rule: '1½ doses every day at 08:00 for 1 day, then ½ dose every other day at 08:00 for 4 days',
    preview: 'Today at 08:00 · 1½ doses Tomorrow at 08:00 · ½ dose Sat 9 Mar at 08:00 · ½ dose',
    stored: {
      steps: [
        { dosesPerIntake: 1.5, days: 1 },
        { dosesPerIntake: 0.5, days: 4, everyNDays: 2 },
      ],
    },
  },
];

test('each kind of schedule is previewed and saved', async ({ server, signIn }) => {
  const { ann, saved } = await setUpPet(server);
  const page = await signIn(ann);
  for (const { title, enter, rule, preview, stored } of SCHEDULES) {
    await test.step(title, async () => {
      await startTask(page, title);
      await enter(page);
      await expect(text(page, rule)).toBeVisible();
      await expect(text(page, preview)).toBeVisible();
      await button(page, 'Save').click();
      await expect.poll(async () => (await saved()).tasks.find((task) => task.title === title)).toMatchObject(stored);
    });
  }
});

test('an as-needed task warns of its gap and its daily maximum', async ({ server, signIn, setTime }) => {
  const page = await signIn((await setUpPet(server)).ann);
  await startTask(page, 'Pain relief');
  await choose(page, 'As needed');
  await field(page, 'Minimum gap (hours)').fill('4');
  await field(page, 'Most doses in 24 hours').fill('2');
  await button(page, 'Save').click();

  const offer = doseRow(page, null, 'Pain relief');
  await tap(offer, 'Taken');
  await expect(doseRow(page, '07:00', 'Pain relief')).toContainText('Given by Ann');
  await setTime('09:00');
  await tap(offer, 'Taken');
  await expect(sheet(page)).toContainText('Too soon: last given by Ann at 07:00, 2 h ago.');
  await button(page, "Don't record").click();

  await setTime('11:30');
  await tap(offer, 'Taken');
  await expect(doseRow(page, '11:30', 'Pain relief')).toContainText('Given by Ann');
  await setTime('17:00');
  await expect(offer).toContainText('Daily maximum reached: 2 doses in 24 h');
  await expect(text(page, /^Given by Ann/)).toHaveCount(2);
});

test('nonsense is refused with its cause, and what was typed stays', async ({ server, signIn }) => {
  const { ann, saved } = await setUpPet(server);
  const page = await signIn(ann);
  async function expectRefusal(cause) {
    await button(page, 'Save').click();
    await expect(text(page, cause)).toBeVisible();
    await expect(text(page, `Not saved. ${cause}`)).toBeInViewport();
    await expect(field(page, 'Title')).toHaveValue('Drops');
  }
  await startTask(page, 'Drops');

  await button(page, 'Remove time 1').click();
  await expectRefusal('Add at least one time of day.');
  await button(page, 'Add a time').click();
  await button(page, 'Add a time').click();
  await field(page, 'Time 2').fill('08:00');
  await expectRefusal('08:00 is listed twice.');
  await button(page, 'Remove time 2').click();

  await choose(page, 'Custom');
  await field(page, 'Every').fill('0');
  await expectRefusal('Enter a whole number from 1 to 365.');
  await field(page, 'Every').fill('3');

  await field(page, 'Amount each time').fill('1,000');
  await expectRefusal('"1,000" could mean 1 or 1000. Type the one you mean.');
  await expect(field(page, 'Amount each time')).toHaveValue('1,000');
  await field(page, 'Amount each time').fill('1,5');

  await button(page, 'Dates, reminders and minimum gap').click();
  await field(page, 'End date').fill('2030-03-01');
  await field(page, 'Instructions').fill('Left eye');
  await expectRefusal('The end date is before the start date.');
  expect((await saved()).tasks).toEqual([]);

  await field(page, 'End date').fill('2030-03-31');
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject({
    tasks: [{ title: 'Drops', instructions: 'Left eye', everyNDays: 3, dosesPerIntake: 1.5, endDate: '2030-03-31' }],
  });
});
