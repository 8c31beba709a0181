import { TODAY, expect, test } from '../fixtures';
import { setUpPet } from '../households';
import { button, choose, doseRow, field, goBack, openTab, tap, warning } from '../screens';

test("check 3: B sees A's Taken within 5 s, and B's own is refused", async ({ server, signIn, setTime }) => {
  const { ann, pet, saved } = await setUpPet(server);
  const medication = await ann.post('/medications', { petId: pet.id, name: 'Tablets', stockDoses: 10 });
  await ann.post('/tasks', {
    petId: pet.id,
    medicationId: medication.id,
    type: 'medication',
    title: 'Tablet',
    repeat: 'daily',
    times: ['08:00'],
    startDate: TODAY,
  });
  await setTime('08:02');
  const [a, b] = await Promise.all([signIn(ann), signIn({ name: 'Ben' })]);

  await openTab(a, 'Settings');
  await button(a, /^Home/).click();
  await button(a, 'Make an invite code').click();
  await choose(b, 'I have an invite code');
  await field(b, 'Invite code').fill(await a.getByTestId('invite-code').innerText());
  await button(b, 'Join household').click();
  await expect(doseRow(b)).toContainText('Due now');
  await goBack(a);
  await openTab(a, 'Today');

  await tap(doseRow(a), 'Taken');
  await expect(doseRow(b)).toContainText('Given by Ann at 08:02', { timeout: 5000 });

  await setTime('08:04');
  await tap(doseRow(b), 'Mark as given');
  await expect(warning(b, 'Already given by Ann at 08:02')).toBeVisible();
  await expect(doseRow(b)).not.toContainText('Not sent yet');
  const { doseEvents, medications } = await saved();
  expect(doseEvents).toMatchObject([{ actions: [{ kind: 'taken', userId: ann.id }] }]);
  expect(medications).toMatchObject([{ stockDoses: 9 }]);
});
