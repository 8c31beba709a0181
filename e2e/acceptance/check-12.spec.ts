import { addDocument, filesOnDisk, upload } from '../../server/test/sample-files';
import { endTrial } from '../../server/test/trial';
import { TODAY, expect, setUpHousehold, test } from '../fixtures';
import { button, doseRow, goBack, openPet, openTab, tap, text, warning } from '../screens';

/** Ann's trial ends at 07:30, while she and Ben have the app open with a lab result in it. */
async function endOfTrial({ server, signIn, setTime }) {
  const home = await setUpHousehold(server);
  await addDocument(server, home.ann, home.pet);
  await endTrial(server, home.ann, Date.parse(`${TODAY}T07:30Z`));
  const pages = await Promise.all([signIn(home.ann), signIn(home.ben)]);
  for (const page of pages) await expect(text(page, 'The trial ends at 07:30')).toBeVisible();
  await setTime('07:40');
  // Spares waiting for the held requests to run out.
  await server.services.wakeups.announce([home.ann.id, home.ben.id]);
  for (const page of pages) {
    await expect(warning(page, "Doses aren't being shared")).toBeVisible();
  }
  return { ...home, owner: pages[0], member: pages[1] };
}

async function tryToUpload(page) {
  await openPet(page);
  await openTab(page, 'Documents');
  await button(page, 'Choose a file').click();
  await expect(page.getByRole('heading', { name: 'Subscription' })).toBeVisible();
  await expect(text(page, 'The trial has ended')).toBeVisible();
}

test('check 12: after the trial an upload opens Subscription, and records stay viewable', async ({
  server,
  signIn,
  setTime,
}) => {
  const { ann, household, owner, member } = await endOfTrial({ server, signIn, setTime });
  await owner.reload();
  await tryToUpload(owner);
  await button(owner, 'Subscribe').click();
  await expect(warning(owner, "Store billing isn't connected")).toBeVisible();
  await goBack(owner);
  await button(owner, /^Blood panel/).click();
  await expect(owner.locator('canvas').first()).toBeVisible();

  await tryToUpload(member);
  await expect(text(member, 'Ann owns this household and can renew its subscription.')).toBeVisible();
  await expect(button(member, 'Subscribe')).toHaveCount(0);
  expect([(await upload(server, ann, household.id)).status, filesOnDisk(server).length]).toEqual([402, 1]);
});

test('check 12: Taken goes on after the trial, and is shared once the owner subscribes', async ({
  server,
  signIn,
  setTime,
}) => {
  server.settings.freePurchases = true;
  const { owner, member } = await endOfTrial({ server, signIn, setTime });
  await tap(doseRow(member), 'Taken');
  await expect(doseRow(member)).toContainText('Given by Ben at 07:40');
  await setTime('07:55');

  await openTab(owner, 'Settings');
  await button(owner, /^Home/).click();
  await button(owner, 'Make an invite code').click();
  await button(owner, 'Subscribe').click();
  await expect(text(owner, 'Subscribed')).toBeVisible();
  await goBack(owner);
  await goBack(owner);
  await openTab(owner, 'Today');
  await expect(doseRow(owner)).toContainText('Given by Ben at 07:40');
  await expect(warning(member, "Doses aren't being shared")).toHaveCount(0);
});
