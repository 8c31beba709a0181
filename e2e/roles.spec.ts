import { expect, invite, setUpHousehold, test } from './fixtures';
import { button, doseRow, goBack, openPet, openTab, tap, text } from './screens';

const OWNER_CONTROLS = /^(Add |Edit|Delete|Pause|Remove|Make an invite|Set stock|\+\d)/;

/** Walks through the screens that have controls for the owner, and counts those on each. */
async function countOwnerControls(page) {
  const counts = {};
  async function count(screen, landmark) {
    await expect(text(page, landmark)).toBeVisible();
    counts[screen] = await button(page, OWNER_CONTROLS).count();
  }
  await button(page, 'Record or add').click();
  await count('addSheet', 'Medicine stock');
  await button(page, 'Close').click();
  await openTab(page, 'Pets');
  await count('pets', 'Dog');
  await openPet(page);
  await count('schedule', 'Every day at 08:00');
  await button(page, /^Tablet Every/).click();
  await count('task', 'History');
  await goBack(page);
  await openTab(page, 'Medicines');
  await count('medicines', 'Tablets');
  await openTab(page, 'Profile');
  await count('profile', 'Microchip ID');
  await goBack(page);
  await openTab(page, 'Settings');
  await button(page, /^Home/).click();
  await count('household', 'Owner');
  return counts;
}

test("a sitter confirms doses and sees none of the owner's controls", async ({ server, signIn }) => {
  const home = await setUpHousehold(server);
  const robin = await invite(home.ann, home.household, await server.signIn('Robin'), 'sitter');
  const [owner, sitter] = await Promise.all([signIn(home.ann), signIn(robin)]);
  await tap(doseRow(sitter), 'Taken');
  await expect(doseRow(owner)).toContainText('Given by Robin at 07:00');

  const [ownerCounts, sitterCounts] = await Promise.all([owner, sitter].map(countOwnerControls));
  for (const screen of Object.keys(ownerCounts)) {
    expect(ownerCounts[screen], `the owner's ${screen}`).toBeGreaterThan(0);
    expect(sitterCounts[screen], `the sitter's ${screen}`).toBe(0);
  }
});
