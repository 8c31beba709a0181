import { DISCLAIMER } from '@pet-care/core';
import { setUpHome } from '../support/home';
import { showScreens } from '../support/screens';
import { installPrinting } from '../system/printing';

const sectionsOf = (html) =>
  Object.fromEntries([...html.matchAll(/<h2>(.*?)<\/h2>(.*?)<\/section>/gs)].map(([, title, body]) => [title, body]));

test('check 11: Export PDF shares a file with all five sections and the disclaimer', async () => {
  const printing = installPrinting();
  const { phone, ann, household } = await setUpHome();
  const profile = { name: 'Mr/Pip: #1?', species: 'cat', allergies: ['Penicillin'], microchipId: '985112345678901' };
  const { id: petId } = await ann.post('/pets', { householdId: household.id, ...profile });
  const schedule = { repeat: 'daily', times: ['09:00'], startDate: '2027-02-01' };
  await ann.post('/tasks', { petId, type: 'injection', title: 'Insulin', ...schedule });
  await ann.post('/weights', { petId, grams: 4400, measuredAt: '2027-01-10T15:00:00Z' });
  await ann.post('/weights', { petId, grams: 4200, measuredAt: '2027-02-09T15:00:00Z' });
  await ann.post('/symptoms', { petId, type: 'vomiting', severity: 2, occurredAt: '2027-02-09T03:30:00Z' });
  await require('@/state/current-engine').engine.sync();
  await phone.setOnline(false);

  const { screen, press } = await showScreens(phone, `/pet/${petId}`);
  await press('Export PDF');

  const { shared } = printing;
  expect(shared).toMatchObject([
    { name: 'Mr Pip 1 health summary 2027-02-10.pdf', mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  ]);
  expect(shared[0].content).toContain(DISCLAIMER);
  expect(sectionsOf(shared[0].content)).toEqual({
    Allergies: expect.stringContaining('Penicillin'),
    'Microchip ID': expect.stringContaining('985112345678901'),
    'Active medications': expect.stringMatching(/Insulin.*Every day at 09:00/),
    'Weight trend': expect.stringMatching(/<svg.*<polyline.*4\.2 kg.*−0\.2 kg \(−4\.5%\)/s),
    'Symptom log': expect.stringMatching(/8 Feb 2027, 22:30.*Vomiting.*Moderate/),
  });

  printing.isBroken = true;
  await press('Export PDF');
  expect(screen.getByText(/could not be rendered/)).toBeTruthy();
  printing.isBroken = false;
  await press('Export PDF');
  expect(shared[1]).toEqual(shared[0]);
});
