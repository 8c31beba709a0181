// Google sign-in on phones: the code flow with PKCE, in the system's browser sheet.
import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

export interface Issuer {
  authorizationEndpoint: string;
  tokenEndpoint?: string;
  webClientId: string;
}

export interface Proof {
  idToken: string;
  nonce: string;
}

/** Resolves to nothing if the person backs out. */
export async function startSignIn(issuer: Issuer, _accountHint?: string): Promise<Proof | undefined> {
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  if (!issuer.tokenEndpoint) throw new Error('The demo signs in only from a browser. Phones need Google sign-in.');
  if (!clientId) throw new Error('This build has no Google client id.');

  const nonce = randomUUID();
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    extraParams: { nonce },
  });
  const result = await request.promptAsync(issuer);
  if (result.type === 'error') throw new Error(`Sign-in failed: ${result.error?.message ?? 'Google refused it.'}`);
  if (result.type !== 'success') return undefined;

  const extraParams = { code_verifier: request.codeVerifier! };
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code: result.params.code!, extraParams },
    issuer,
  );
  if (!idToken) throw new Error('Sign-in failed: Google sent no ID token.');
  return { idToken, nonce };
}

/** The result of a sign-in that left the page. On phones none does. */
export function returningSignIn(): Proof | undefined {
  return undefined;
}
