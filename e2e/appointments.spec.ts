import { expect, invite, test } from './fixtures';
import { setUpPet } from './households';
import { button, choose, field, goBack, inspect, openPet, openTab, sheet, text } from './screens';

const visit = { type: 'vaccine', title: 'Rabies vaccine', clinic: 'Oak Vets', notes: 'Bring the card' };

async function openAppointments(page) {
  await openPet(page);
  await openTab(page, 'Appointments');
}

test("an appointment is made in the household's zone, shown on Today, moved and deleted", async ({
  server,
  signIn,
}) => {
  const { ann, saved } = await setUpPet(server);
  const page = await signIn(ann, { timezoneId: 'Europe/Paris' });
  await openAppointments(page);
  await inspect(page, 'none');
  await button(page, 'Add appointment').click();
  await button(page, 'Save').click();
  for (const cause of ['Give the appointment a title.', 'Choose a date.', 'Choose a time.']) {
    await expect(text(page, cause)).toBeVisible();
  }

  await choose(page, 'Vaccine');
  await inspect(page, 'suggestions');
  await button(page, 'Rabies vaccine').click();
  await field(page, 'Date').fill('2030-03-09');
  await field(page, 'Time').fill('14:30');
  await field(page, 'Clinic').fill(' Oak Vets ');
  await field(page, 'Notes').fill('Bring the card');
  await expect(text(page, 'Times are in UTC.')).toBeVisible();
  await expect(
    text(page, '24 h before: Fri 8 Mar at 14:30 (15:30 here) 2 h before: Sat 9 Mar at 12:30 (13:30 here)'),
  ).toBeVisible();
  await inspect(page, 'form');
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject({ appointments: [{ ...visit, startsAt: '2030-03-09T14:30:00.000Z' }] });

  await goBack(page);
  await openTab(page, 'Today');
  await expect(text(page, 'Coming up')).toBeVisible();
  await button(page, 'Rabies vaccine Sat 9 Mar at 14:30 (15:30 here) Biscuit · Oak Vets').click();
  await expect(text(page, 'In 3 days')).toBeVisible();
  await inspect(page, 'appointment');

  await button(page, 'Edit').click();
  await ann.patch(`/appointments/${(await saved()).appointments[0].id}`, { notes: 'Changed meanwhile' });
  await field(page, 'Date').fill('2030-03-06');
  await expect(text(page, '24 h before: already past 2 h before: today at 12:30 (13:30 here)')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(saved)
    .toMatchObject({ appointments: [{ startsAt: '2030-03-06T14:30:00.000Z', notes: 'Changed meanwhile' }] });
  await goBack(page);
  await expect(text(page, 'Coming up')).toHaveCount(0);
  await inspect(page, 'today');

  await button(page, /^Rabies vaccine Today/).click();
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'Nothing scheduled today')).toBeVisible();
  await expect(text(page, 'Rabies vaccine')).toHaveCount(0);
  await expect.poll(saved).toMatchObject({ appointments: [] });
});

test('once it has passed, the next one is booked with no date suggested', async ({ server, signIn, setTime }) => {
  const { ann, pet, saved } = await setUpPet(server);
  await ann.post('/appointments', { ...visit, petId: pet.id, startsAt: '2030-03-06T09:00:00Z' });
  const page = await signIn(ann);
  await openAppointments(page);
  await expect(text(page, 'Upcoming')).toBeVisible();
  await setTime('09:01');
  await expect(text(page, 'Nothing coming up')).toBeVisible();

  await button(page, /^Rabies vaccine/).click();
  await inspect(page, 'past');
  await button(page, 'Book the next one').click();
  await expect(field(page, 'Date')).toHaveValue('');
  await field(page, 'Date').fill('2030-03-01');
  await field(page, 'Time').fill('10:00');
  await expect(text(page, 'This time has passed')).toBeVisible();
  await field(page, 'Date').fill('2031-03-05');
  await button(page, 'Save').click();
  await expect(text(page, 'In 12 months')).toBeVisible();
  await expect
    .poll(async () => (await saved()).appointments.find(({ startsAt }) => startsAt === '2031-03-05T10:00:00.000Z'))
    .toMatchObject({ ...visit, notes: null });
  await button(page, /^Biscuit Dog/).click();
  await expect(text(page, /^(Upcoming|Past)$/)).toHaveCount(2);
  await inspect(page, 'list');
});

test('a member changes only their own, and a sitter only reads', async ({ server, signIn }) => {
  const { ann, household, pet } = await setUpPet(server);
  const ben = await invite(ann, household, await server.signIn('Ben'));
  const cleo = await invite(ann, household, await server.signIn('Cleo'), 'sitter');
  const past = { petId: pet.id, type: 'vet', startsAt: '2030-02-01T09:00:00Z' };
  const { id } = await ann.post('/appointments', { ...past, title: 'By Ann' });
  await ben.post('/appointments', { ...past, title: 'By Ben' });

  async function controlsOf(page, title) {
    await button(page, new RegExp(`^${title}`)).click();
    await expect(text(page, /^Added by/)).toBeVisible();
    const controls = await button(page, /^(Book the next one|Edit|Delete)$/).allInnerTexts();
    await goBack(page);
    return controls;
  }
  const member = await signIn(ben);
  await openAppointments(member);
  expect(await controlsOf(member, 'By Ben')).toEqual(['Book the next one', 'Edit', 'Delete']);
  expect(await controlsOf(member, 'By Ann')).toEqual(['Book the next one']);
  await member.goto(`${server.url}/appointment/${id}/edit`);
  await expect(text(member, "This appointment isn't here")).toBeVisible();

  const sitter = await signIn(cleo);
  await openAppointments(sitter);
  expect(await controlsOf(sitter, 'By Ann')).toEqual([]);
  await expect(text(sitter, 'Nothing coming up')).toBeVisible();
  await expect(button(sitter, 'Add appointment')).toHaveCount(0);
});

test('a visit that falls on another day here names that day', async ({ server, signIn }) => {
  const { ann, pet } = await setUpPet(server);
  await ann.post('/appointments', { ...visit, petId: pet.id, startsAt: '2030-03-09T07:30:00Z' });
  const page = await signIn(ann, { timezoneId: 'America/Los_Angeles' });
  await expect(text(page, 'Sat 9 Mar at 07:30 (Fri 23:30 here)')).toBeVisible();
});
