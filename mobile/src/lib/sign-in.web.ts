// Google sign-in in a browser. The whole page goes to the issuer and back, so no pop-up can be blocked.
import type * as Phone from './sign-in';

const PENDING_KEY = 'sign-in';
/** The page that the sign-in began on, which may be an invite. The issuer always returns to /sign-in. */
const PAGE_KEY = 'sign-in-page';

// Read before the router tidies the address, and removed so that the token stays out of the history.
let answer = new URLSearchParams(location.hash.slice(1));
if (answer.has('state')) history.replaceState(null, '', sessionStorage.getItem(PAGE_KEY) ?? location.pathname);

export const startSignIn: typeof Phone.startSignIn = async (issuer, accountHint) => {
  const { AuthRequest, ResponseType } = await import('expo-auth-session');
  const nonce = crypto.randomUUID();
  const request = new AuthRequest({
    clientId: issuer.webClientId,
    redirectUri: `${location.origin}/sign-in`,
    responseType: ResponseType.IdToken,
    scopes: ['openid', 'email', 'profile'],
    usePKCE: false,
    state: nonce,
    extraParams: { nonce, ...(accountHint ? { login_hint: accountHint } : { prompt: 'select_account' }) },
  });
  sessionStorage.setItem(PENDING_KEY, nonce);
  sessionStorage.setItem(PAGE_KEY, location.pathname + location.search);
  location.assign(await request.makeAuthUrlAsync(issuer));
  return undefined;
};

export const returningSignIn: typeof Phone.returningSignIn = () => {
  const [given, nonce] = [answer, sessionStorage.getItem(PENDING_KEY)];
  if (!given.has('state')) return undefined;
  answer = new URLSearchParams();
  sessionStorage.removeItem(PENDING_KEY);
  sessionStorage.removeItem(PAGE_KEY);
  if (given.get('state') !== nonce) throw new Error("That sign-in wasn't started in this tab. Try again.");
  const idToken = given.get('id_token');
  if (!idToken) throw new Error(`Sign-in failed: ${given.get('error') ?? 'no ID token came back'}.`);
  return { idToken, nonce: nonce! };
};
