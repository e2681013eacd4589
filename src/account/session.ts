/** Starts and ends sessions, keeping the token storage and the stores consistent. */

import { buildAuthHeaders } from '@/api/account';
import { api, type Schemas } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { TokenStorage } from '@/services/tokenStorage';
import { favourites } from '@/store/favouritesStore';
import { savedRoutes } from '@/store/savedRoutesStore';
import {
  getToken,
  SIGNED_OUT_SESSION,
  useConnectionStore,
  useSessionStore,
} from '@/store/sessionStore';

const CREDENTIALS_KEY = 'credentials';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';

const collections = [favourites, savedRoutes];

interface Credentials {
  userId: string;
  token: string;
}

async function readJson<Value>(storage: TokenStorage, key: string): Promise<Value | null> {
  return JSON.parse((await storage.getItem(key)) ?? 'null');
}

function setToken(token: string | null): void {
  useConnectionStore.setState({ token, failureCount: 0 });
}

/** Loads the stored token, if it belongs to the stored user. The keychain outlives a reinstall. */
export async function restoreSession(storage: TokenStorage): Promise<void> {
  // An unreadable keychain means signing in again; local data is not affected.
  const credentials = await readJson<Credentials>(storage, CREDENTIALS_KEY).catch(() => null);
  const { user } = useSessionStore.getState();
  setToken(credentials && credentials.userId === user?.id ? credentials.token : null);
}

function clearSession(): void {
  const { user } = useSessionStore.getState();
  setToken(null);
  useSessionStore.setState(SIGNED_OUT_SESSION);
  if (user) collections.forEach((collection) => collection.releaseAccount(user.id));
}

export async function startSession(
  storage: TokenStorage,
  { token, user }: Schemas['SignInResponse'],
): Promise<void> {
  const credentials: Credentials = { userId: user.id, token };
  await storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  if (useSessionStore.getState().user?.id !== user.id) clearSession();
  useSessionStore.setState({ user });
  setToken(token);
}

/** Ends sync after a 401 for `rejectedToken`. Local data stays visible and editable. */
export async function expireSession(storage: TokenStorage, rejectedToken: string): Promise<void> {
  if (rejectedToken !== getToken()) return;
  setToken(null);
  await storage.removeItem(CREDENTIALS_KEY);
}

async function readUnrevokedTokens(storage: TokenStorage): Promise<string[]> {
  return (await readJson<string[]>(storage, UNREVOKED_TOKENS_KEY)) ?? [];
}

/** Works offline: the next sync that reaches the server revokes the token. */
export async function signOut(storage: TokenStorage): Promise<void> {
  const token = getToken();
  if (token) {
    const tokens = [...(await readUnrevokedTokens(storage)), token];
    await storage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
  }
  await storage.removeItem(CREDENTIALS_KEY);
  clearSession();
}

export async function revokeSignedOutTokens(storage: TokenStorage): Promise<void> {
  for (const token of await readUnrevokedTokens(storage)) {
    await api
      .POST('/auth/sign-out', { headers: buildAuthHeaders(token) })
      .catch((error: unknown) => {
        const isAlreadyInvalid = error instanceof ApiError && error.status === 401;
        if (!isAlreadyInvalid) throw error;
      });
    const remainingTokens = (await readUnrevokedTokens(storage)).filter((other) => other !== token);
    await storage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(remainingTokens));
  }
}

export async function deleteAccount(storage: TokenStorage, userId: string): Promise<void> {
  await api.DELETE('/account');
  clearSession();
  collections.forEach((collection) => collection.removeAccount(userId));
  await storage.removeItem(CREDENTIALS_KEY);
}

export function uploadGuestRecords(): void {
  collections.forEach((collection) => collection.adoptGuestRecords());
}
