import { setUpHome } from '../support/home';
import { showScreens } from '../support/screens';

test('a weight typed with a decimal comma is saved and charted', async () => {
  const { phone, pet, ann } = await setUpHome();
  const { screen, press, type } = await showScreens(phone, `/pet/${pet.id}?part=weight`);
  const { fireEvent } = require('expo-router/testing-library');

  await press('Add weight');
  type('Weight', '10,5');
  await press('Save');
  expect((await ann.get('/sync')).weights).toMatchObject([{ grams: 10_500 }]);

  fireEvent(screen.getByTestId('chart room'), 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(await screen.findByRole('img', { name: 'Weight chart. One weight, 10.5 kg' })).toBeTruthy();
  expect(screen.getByText('10.4')).toBeTruthy();
});

test("a symptom takes the picked time in the household's zone", async () => {
  const { phone, pet, ann } = await setUpHome();
  const { picker, press } = await showScreens(phone, `/symptom/new?petId=${pet.id}&type=coughing`);

  await press('Time');
  picker.choose('2000-01-01T06:15');
  await phone.settle();
  await press('Save');
  expect((await ann.get('/sync')).symptoms).toMatchObject([
    { type: 'coughing', severity: 1, occurredAt: '2027-02-10T11:15:00.000Z' },
  ]);
});

test('the timeline has no text outside a Text, which a phone refuses to draw', async () => {
  const { phone, pet, ann } = await setUpHome();
  await ann.post('/symptoms', { petId: pet.id, type: 'coughing', severity: 2, occurredAt: '2027-02-09T15:00:00Z' });
  await require('@/state/current-engine').engine.sync();
  const { screen } = await showScreens(phone, `/pet/${pet.id}?part=health`);
  await screen.findByText('Moderate');

  const looseText = ({ type, children }) =>
    type === 'Text'
      ? []
      : (children ?? []).flatMap((child) => (typeof child === 'string' ? [child] : looseText(child)));
  expect(looseText({ children: [screen.toJSON()].flat() })).toEqual([]);
});
