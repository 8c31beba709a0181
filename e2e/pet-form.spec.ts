import { PNG } from '../server/test/sample-files';
import { expect, test } from './fixtures';
import { setUpPet } from './households';
import { button, choose, field, goBack, inspect, openPet, openTab, searchKind, sheet, startPet, text } from './screens';

const petCalled = (saved, name) => async () => (await saved()).pets.find((pet) => pet.name === name);

test('a rabbit gets a breed, a rough age, a photo and an odd chip number', async ({ server, signIn }) => {
  const { ann, saved } = await setUpPet(server);
  const page = await signIn(ann);
  await startPet(page, 'Clover');
  await inspect(page, 'new');
  await field(page, 'Breed').click();
  await button(page, 'Labrador Retriever').click();
  await choose(page, 'Rabbit');
  await expect(field(page, 'Breed')).toHaveValue('');
  await field(page, 'Breed').fill('lop hol');
  await button(page, 'Holland Lop').click();

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from the gallery').click();
  await (await chooser).setFiles({ name: 'clover.png', mimeType: 'image/png', buffer: PNG });
  await expect(button(page, 'Remove photo 1')).toBeVisible();

  await field(page, 'Birth date').fill('2031-01-01');
  await button(page, 'Save').click();
  await expect(text(page, 'The birth date is in the future.')).toBeVisible();
  await choose(page, 'Rough guess');
  await expect(text(page, /^Not saved/)).toHaveCount(0);
  await field(page, 'About how old').fill(' 2,5 ');
  await field(page, 'Tattoo').fill('L 07');
  await field(page, 'Microchip ID').fill('0098511');
  await expect(text(page, /^This has 7 digits/)).toBeVisible();
  await inspect(page, 'details');
  await button(page, 'Save').click();
  await expect.poll(petCalled(saved, 'Clover')).toMatchObject({
    species: 'rabbit',
    breed: 'Holland Lop',
    birthDate: '2027-09-06',
    birthDateIsApproximate: true,
    microchipId: '0098511',
    tattoo: 'L 07',
    photoKey: expect.any(String),
  });

  await button(page, 'Edit pet').click();
  await field(page, 'Name').fill('Clove');
  await button(page, 'Save').click();
  await expect.poll(petCalled(saved, 'Clove')).toMatchObject({ birthDate: '2027-09-06', photoKey: expect.any(String) });
  await goBack(page);
  await openTab(page, 'Pets');
  await expect(button(page, 'Clove Rabbit · Holland Lop · About 2 years').locator('img')).toBeVisible();
});

test('a tank is one profile, and an unlisted animal is named by its owner', async ({ server, signIn }) => {
  const { ann, saved } = await setUpPet(server);
  const page = await signIn(ann);
  await startPet(page, 'The tetras');
  await searchKind(page, '');
  await expect(sheet(page).getByRole('radio', { name: 'Dog' })).toBeInViewport();
  await inspect(page, 'kinds');
  await field(page, 'Search').fill('tetra');
  await choose(sheet(page), 'Fish');
  await expect(field(page, 'Microchip ID')).toHaveCount(0);
  await field(page, 'How many').fill('12');
  await inspect(page, 'tank');
  await button(page, 'Save').click();
  await expect(text(page, 'Fish · Tank of 12')).toBeVisible();
  await goBack(page);

  await startPet(page, 'Wooper');
  await searchKind(page, 'axolotl');
  await button(page, 'Add “axolotl” as another animal').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Axolotl')).toBeVisible();
  await expect.poll(petCalled(saved, 'Wooper')).toMatchObject({ species: 'other', kind: null, kindName: 'Axolotl' });
});

test("changing a pet's kind keeps an ID that the new kind doesn't usually have", async ({ server, signIn }) => {
  const { ann, pet, saved } = await setUpPet(server);
  await ann.patch(`/pets/${pet.id}`, { microchipId: '985112003456789' });
  const page = await signIn(ann);
  await openPet(page);
  await button(page, 'Edit pet').click();
  await searchKind(page, 'parakeet');
  await choose(sheet(page), 'Budgie');
  await expect(field(page, 'Microchip ID')).toHaveValue('985112003456789');
  await field(page, 'Leg band').fill('BS 29 12');
  await button(page, 'Save').click();
  await expect
    .poll(petCalled(saved, 'Biscuit'))
    .toMatchObject({ species: 'bird', kind: 'budgie', microchipId: '985112003456789', legBand: 'BS 29 12' });
});
