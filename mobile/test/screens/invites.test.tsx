import { setUpHome } from '../support/home';
import { showScreens } from '../support/screens';

/** Stands in for the camera. `camera.sees` puts a QR code in front of it. */
function installCamera(granted) {
  const camera = {};
  jest.doMock('expo-camera', () => ({
    Camera: { requestCameraPermissionsAsync: async () => ({ granted }) },
    CameraView({ onBarcodeScanned }) {
      camera.sees = (data) => onBarcodeScanned({ data });
      return null;
    },
  }));
  return camera;
}

async function inviteNextDoor(ben) {
  const { id } = await ben.post('/households', { name: 'Next door', timeZone: 'UTC' });
  return (await ben.post(`/households/${id}/invite`, { role: 'sitter' })).inviteCode;
}

const householdsOf = async (person) => (await person.get('/sync')).households.map(({ name }) => name).sort();

test('a scanned invite asks before joining, and another QR code is turned down', async () => {
  const { server, phone, ann, ben } = await setUpHome();
  const code = await inviteNextDoor(ben);
  const camera = installCamera(true);
  const { screen, press } = await showScreens(phone, '/onboarding?way=join');
  await press('Scan a QR code');

  camera.sees('https://example.com/menu');
  await screen.findByText("That QR code isn't an invite to a household.");
  camera.sees(`${server.url}/join?code=${code}`);
  await screen.findByText('Join Next door?');
  expect(await householdsOf(ann)).toEqual(['Home']);
  await press('Join household');
  expect(await householdsOf(ann)).toEqual(['Home', 'Next door']);
});

test('a denied camera says so, and offers typing the code', async () => {
  const { phone } = await setUpHome();
  installCamera(false);
  const { screen, press } = await showScreens(phone, '/onboarding?way=join');
  await press('Scan a QR code');
  await screen.findByText('The camera is off for this app');
  await press('Type the code');
  expect(screen.getByLabelText('Invite code')).toBeTruthy();
});

test('an invite link opened while signed out is still there after signing in', async () => {
  const { server, phone, ann, ben } = await setUpHome({ isSignedIn: false });
  await server.call('chooseGoogleAccount', { name: ann.name, subject: ann.subject });
  const { screen, press } = await showScreens(phone, `/join?code=${await inviteNextDoor(ben)}`);
  await press('Continue with Google');
  await screen.findByText('Join Next door?');
  await press('Join household');
  expect(await screen.findByLabelText('Taken: Biscuit: Tablet, 08:00')).toBeTruthy();
});

test("the owner shares a code through the system's sheet", async () => {
  const { server, phone, household } = await setUpHome();
  const share = jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({});
  const { screen, press } = await showScreens(phone, `/household/${household.id}`);
  await press('Share the invite');
  const code = screen.getByTestId('invite-code').props.children;
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`${server.url}/join?code=${code}`) });
});
