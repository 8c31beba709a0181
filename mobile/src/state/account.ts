// Loading a user's data, and signing in and out.
import { userSchema, type User } from '@pet-care/core';
import { z } from 'zod';
import type { Backend } from './backend';
import { emptyUserData, type Device } from './device';
import { withQueue } from './overlay';
import { forgetCopy, forgetUserData, loadUser, loadUserData, saveUser } from './saved-data';

const sessionSchema = z.object({ token: z.string(), user: userSchema });
const SIGN_OUT_TIMEOUT = 3000;

export interface Account {
  /** Safe to call at any time. It tries again after a failure, as when the phone was locked. */
  load(): Promise<void>;
  signIn(idToken: string, nonce?: string): Promise<void>;
  signOut(): Promise<void>;
  delete(): Promise<void>;
}

export function createAccount(device: Device, backend: Backend, onLost: () => void): Account {
  const { ports, store } = device;
  let claim: Promise<void> | undefined;

  async function become(user: User | null): Promise<void> {
    const data = user ? await loadUserData(ports.storage, user.id) : emptyUserData();
    const records = user ? withQueue(data.synced, user, data.queue) : data.synced;
    if (store.getState().phase === 'elsewhere') return;
    store.setState({
      ...data,
      records,
      user,
      phase: 'ready',
      needsSignIn: false,
      connection: 'checking',
      now: ports.now(),
    });
  }

  const clearDevice = (): Promise<void> =>
    device.inTurn(async () => {
      const { user } = store.getState();
      await backend.dropToken();
      if (user) await forgetUserData(ports.storage, user.id);
      await saveUser(ports.storage, null);
      await become(null);
    });

  return {
    load: () =>
      device.inTurn(async () => {
        if (['ready', 'elsewhere'].includes(store.getState().phase)) return;
        try {
          await (claim ??= ports.claimSavedData(onLost));
          await become(await loadUser(ports.storage));
        } catch {
          store.setState({ phase: 'unreadable' });
        }
      }),

    async signIn(idToken, nonce) {
      const { token, user } = await backend.callSignedOut(
        { method: 'POST', path: '/auth/google', body: { idToken, nonce } },
        sessionSchema,
      );
      await device.inTurn(async () => {
        const previous = store.getState().user;
        if (previous && previous.id !== user.id) await forgetCopy(ports.storage, previous.id);
        await backend.keepToken(user.id, token);
        await saveUser(ports.storage, user);
        await become(user);
      });
    },

    async delete() {
      await backend.call({ method: 'DELETE', path: '/account' }, z.unknown());
      await clearDevice();
    },

    async signOut() {
      // With no connection the server's session runs out by itself, and its token is gone from here.
      await backend
        .call({ method: 'DELETE', path: '/auth/session', timeout: SIGN_OUT_TIMEOUT }, z.unknown())
        .catch(() => undefined);
      await clearDevice();
    },
  };
}
