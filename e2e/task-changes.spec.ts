import { TODAY, expect, setUpHousehold, test } from './fixtures';
import { actOnDose } from './households';
import { button, doseRow, field, goBack, openTab, openTask, sheet, text } from './screens';

test('an edit that brings the next dose closer asks first', async ({ server, signIn, setTime }) => {
  const home = await setUpHousehold(server, { times: ['08:00', '20:00'] });
  const storedTimes = async () => (await home.ann.get('/sync')).tasks[0].times;
  await setTime('08:00');
  await actOnDose(home, home.ann, TODAY, 'taken');
  const page = await signIn(home.ann);
  await openTask(page);
  await button(page, 'Edit').click();
  await field(page, 'Time 2').fill('12:00');

  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('It would be due at 12:00, 4 h after the one before.');
  await button(page, 'Keep editing').click();
  expect(await storedTimes()).toEqual(['08:00', '20:00']);

  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect(text(page, 'Next due at 12:00')).toBeVisible();
  await expect.poll(storedTimes).toEqual(['08:00', '12:00']);
});

test("a paused task leaves everyone's Today until it is resumed", async ({ server, signIn }) => {
  const home = await setUpHousehold(server);
  const [ann, ben] = await Promise.all([signIn(home.ann), signIn(home.ben)]);
  await expect(doseRow(ben)).toBeVisible();
  await openTask(ann);
  await button(ann, 'Pause').click();
  await field(ann, 'Resume on').fill('2030-03-10');
  await button(sheet(ann), 'Pause').click();
  await expect(text(ann, 'Paused until Sun 10 Mar')).toBeVisible();
  await expect(text(ben, 'Nothing scheduled today')).toBeVisible();

  await button(ann, 'Resume').click();
  await expect(doseRow(ben)).toBeVisible();
  await goBack(ann);
  await expect(text(ann, 'Next due at 08:00')).toBeVisible();
  await goBack(ann);
  await openTab(ann, 'Today');
  await expect(doseRow(ann)).toBeVisible();
});
