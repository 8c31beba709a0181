import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { endTrial } from '../server/test/trial';
import { expect, setUpHousehold, test } from './fixtures';
import { button, choose, doseRow, field, openTab, sheet, tap, text, toast } from './screens';

async function openHousehold(page) {
  await openTab(page, 'Settings');
  await button(page, /^Home/).click();
}

async function readQrCode(page) {
  const picture = page.getByRole('img', { name: 'QR code of the invite' });
  await expect(picture.locator('svg')).toBeVisible();
  const { data, width, height } = PNG.sync.read(await picture.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test("the QR code's link survives a sign-in, and asks before it joins", async ({ server, signIn }) => {
  const { ann } = await setUpHousehold(server);
  const owner = await signIn(ann, { colorScheme: 'dark', permissions: ['clipboard-read', 'clipboard-write'] });
  await openHousehold(owner);
  await choose(owner, 'Sitter');
  await button(owner, 'Replace the code').click();
  await expect(owner.getByText('Joins as a sitter.')).toBeVisible();
  const link = await readQrCode(owner);
  expect(link).toBe(`${server.url}/join?code=${await owner.getByTestId('invite-code').innerText()}`);
  await button(owner, 'Copy the invite').click();
  await expect(toast(owner)).toContainText('Invite copied');
  expect(await owner.evaluate(() => navigator.clipboard.readText())).toContain(link);

  const guest = await signIn({ name: 'Robin' });
  await button(guest, 'Account').click();
  await button(guest, 'Sign out').click();
  await expect(button(guest, 'Continue with Google')).toBeVisible();
  await guest.goto(link);
  await expect(text(guest, 'You have an invite')).toBeVisible();
  await button(guest, 'Continue with Google').click();
  await expect(text(guest, 'Join Home?')).toBeVisible();
  await expect(guest.getByText('Ann invites you as a sitter.')).toBeVisible();
  expect((await ann.get('/sync')).memberships).toHaveLength(2);

  await button(guest, 'Join household').click();
  await expect(doseRow(guest)).toBeVisible();
  await expect(text(owner, 'Robin')).toBeVisible();
  await guest.goto(link);
  await expect(text(guest, 'You are already in Home')).toBeVisible();
});

test('a replaced link says so, and the new code can be typed', async ({ server, signIn }) => {
  const { ann, household } = await setUpHousehold(server);
  const newCode = async () => (await ann.post(`/households/${household.id}/invite`, { role: 'member' })).inviteCode;
  const [old, code] = [await newCode(), await newCode()];
  const page = await signIn({ name: 'Robin' });
  await page.goto(`${server.url}/join?code=${old}`);
  await expect(page.getByText('This invite code is wrong or has expired.')).toBeVisible();
  await button(page, 'Enter another code').click();
  await field(page, 'Invite code').fill(` ${code.toLowerCase().replace(/.../, '$& ')}`);
  await button(page, 'Join household').click();
  await expect(doseRow(page)).toBeVisible();
});

test('a revoked member loses the household at once', async ({ server, signIn }) => {
  const { ann, ben } = await setUpHousehold(server);
  const [owner, member] = await Promise.all([signIn(ann), signIn(ben)]);
  await openHousehold(owner);
  await button(owner, 'Remove Ben').click();
  await button(sheet(owner), 'Remove').click();
  await expect(text(member, 'Welcome, Ben')).toBeVisible();
});

test('leaving warns of a dose that could not be sent', async ({ server, signIn }) => {
  const { ann, ben } = await setUpHousehold(server);
  const page = await signIn(ben);
  await endTrial(server, ann);
  await tap(doseRow(page), 'Taken');
  await openHousehold(page);
  await button(page, 'Leave household').click();
  await expect(sheet(page)).toContainText('1 change of yours could not be sent');
  await button(sheet(page), 'Leave').click();
  await expect(text(page, 'Welcome, Ben')).toBeVisible();
});

test('a household opened with no connection shows its code once there is one', async ({ server, signIn }) => {
  const { ann } = await setUpHousehold(server);
  const page = await signIn(ann);
  await page.evaluate('navigator.serviceWorker.ready');
  await page.context().setOffline(true);
  await openHousehold(page);
  await expect(page.getByText("The server can't be reached.")).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByTestId('invite-code')).toBeVisible();
});
