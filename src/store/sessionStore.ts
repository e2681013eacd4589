import { create } from 'zustand';

import type { Schemas } from '@/api/client';

import { createPersistedStore } from './createPersistedStore';

export type User = Schemas['User'];
export type MemberCard = Schemas['MemberCard'];

interface SessionState {
  /** The account whose data is shown. It stays set after a 401, until the user signs out. */
  user: User | null;
  memberCard: MemberCard | null;
  lastSyncedAtMs: number | null;
}

export const SIGNED_OUT_SESSION: SessionState = {
  user: null,
  memberCard: null,
  lastSyncedAtMs: null,
};

export const useSessionStore = createPersistedStore<SessionState>({
  name: 'session',
  version: 1,
  initialState: SIGNED_OUT_SESSION,
});

interface ConnectionState {
  /** Undefined until the token storage has been read; null without a valid session. */
  token: string | null | undefined;
  isSyncing: boolean;
  /** The number of sync runs in a row that did not complete. */
  failureCount: number;
}

/** The part of the session that is never written to AsyncStorage. */
export const useConnectionStore = create<ConnectionState>()(() => ({
  token: undefined,
  isSyncing: false,
  failureCount: 0,
}));

export function useUser(): User | null {
  return useSessionStore(({ user }) => user);
}

export function useMemberCard(): MemberCard | null {
  return useSessionStore(({ memberCard }) => memberCard);
}

export function getToken(): string | null {
  return useConnectionStore.getState().token ?? null;
}
