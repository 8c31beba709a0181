import { createHash } from 'node:crypto';
import { at, setUpHome } from '../support/home';
import { showScreens } from '../support/screens';
import { APPLICATION_ID } from '../system/device-modules';

test('Google sign-in uses the code flow with PKCE, then shows Today and sets the alarms', async () => {
  const { server, phone, ann } = await setUpHome({ isSignedIn: false });
  await server.call('chooseGoogleAccount', { name: ann.name, subject: ann.subject });
  const { screen, press } = await showScreens(phone);
  await press('Continue with Google');

  const asked = new URL(phone.browserSheet.mock.calls[0][0]).searchParams;
  expect(asked.get('redirect_uri')).toBe(`${APPLICATION_ID}:/oauthredirect`);
  expect(asked.get('code_challenge_method')).toBe('S256');
  // The mock accepts a missing verifier, which Google doesn't.
  const [{ code_verifier: verifier }] = await server.call('tokenRequests');
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(asked.get('code_challenge'));

  expect(screen.getByLabelText('Taken: Biscuit: Tablet, 08:00')).toBeTruthy();
  expect(phone.notifications.armedTimes()[0]).toBe(at('08:00'));
});
