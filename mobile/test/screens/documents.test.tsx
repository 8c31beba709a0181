import { setUpHome } from '../support/home';
import { showScreens } from '../support/screens';

test('a denied camera says so and offers the gallery', async () => {
  const launchImageLibraryAsync = jest.fn(async () => ({ canceled: true, assets: null }));
  jest.doMock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: async () => ({ granted: false }),
    launchImageLibraryAsync,
  }));
  const { phone, pet } = await setUpHome();
  const { screen, press } = await showScreens(phone, `/pet/${pet.id}?part=documents`);
  await press('Take a photo with the camera');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await press('Use the gallery');
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Camera access is off')).toBeNull();
});
