import { addDocument, filesOnDisk } from '../server/test/sample-files';
import { endTrial } from '../server/test/trial';
import { expect, setUpHousehold, test } from './fixtures';
import { button, choose, doseRow, openPet, openTab, sheet, tap, text, toast } from './screens';

async function openAccount(page) {
  await openTab(page, 'Settings');
  await button(page, /^Ann Ann@/).click();
}

test('the weight unit is kept, and signing out asks about unsent doses and clears the browser', async ({
  server,
  signIn,
}) => {
  const { ann, pet } = await setUpHousehold(server);
  const page = await signIn(ann);
  await openAccount(page);
  await choose(page, 'Pounds');
  await expect(page.getByRole('radio', { name: 'Pounds' })).toBeChecked();
  await page.goto(server.url);
  await expect(doseRow(page)).toBeVisible();
  await page.route('**/dose-events/**', (route) => route.abort());
  await tap(doseRow(page), 'Taken');
  await openAccount(page);
  await expect(page.getByRole('radio', { name: 'Pounds' })).toBeChecked();

  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  expect(await stored()).toContain(pet.id);
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('1 change not sent yet');
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();
  expect(await stored()).not.toMatch(new RegExp(`${ann.id}|${pet.id}`));
});

test("signing out of an expired household warns that its records won't come back", async ({ server, signIn }) => {
  const { ann } = await setUpHousehold(server);
  const page = await signIn(ann);
  await endTrial(server, ann);
  await server.services.wakeups.announce([ann.id]);
  await expect(text(page, "Doses aren't being shared")).toBeVisible();
  await openAccount(page);
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('until the subscription is renewed');
});

test('deleting the account asks first, and then takes the household from everyone', async ({ server, signIn }) => {
  const { ann, ben } = await setUpHousehold(server);
  const [owner, member] = await Promise.all([signIn(ann), signIn(ben)]);
  await openAccount(owner);
  await button(owner, 'Delete account and data').click();
  await expect(sheet(owner)).toContainText('This deletes “Home” for everyone');
  await button(owner, 'Cancel').click();
  expect((await ann.get('/sync')).pets).toHaveLength(1);

  await button(owner, 'Delete account and data').press('Enter');
  await button(owner, 'Delete for good').press('Enter');
  await expect(toast(owner)).toContainText('Your account was deleted');
  await expect(text(member, 'Welcome, Ben')).toBeVisible();
  await button(owner, 'Continue with Google').click();
  await expect(text(owner, 'Welcome, Ann')).toBeVisible();
});

test('a deleted pet comes back with Undo, and otherwise goes with its files', async ({ server, signIn, setTime }) => {
  const { ann, pet } = await setUpHousehold(server);
  await addDocument(server, ann, pet);
  const page = await signIn(ann);
  async function deletePet() {
    await openPet(page);
    await openTab(page, 'Profile');
    await button(page, 'Delete Biscuit').click();
    await button(sheet(page), 'Delete').click();
    await expect(toast(page)).toContainText('Biscuit was deleted');
  }
  await deletePet();
  await button(page, 'Undo').click();
  await deletePet();
  await page.reload();
  await expect(text(page, 'Removed')).toBeVisible();
  expect(filesOnDisk(server)).toHaveLength(1);

  await button(page, 'Restore').click();
  await deletePet();
  await setTime('07:01');
  await expect.poll(async () => [(await ann.get('/sync')).pets, filesOnDisk(server)]).toEqual([[], []]);
});
