import { create } from 'zustand';

import type { Schemas } from '@/api/client';
import type { Stop } from '@/guidance/route';
import type { GuidanceState } from '@/guidance/state';

import { createPersistedStore } from './createPersistedStore';

/** The vehicle and the avoid options, which every reroute keeps. */
export type RoutePreferences = Omit<Schemas['RouteRequest'], 'stops'>;

/** The progress of a session that is not guiding yet, or the reason why it cannot. */
export interface NavigationStartup {
  phase: 'locating' | 'calculating' | 'noPermission' | 'noPosition' | 'failed';
  destination: Stop;
  /** Set in the phase `failed`. */
  error?: unknown;
}

/** At most one of `startup` and `guidance` is set; with neither, there is no session. */
export interface NavigationState {
  startup: NavigationStartup | null;
  guidance: GuidanceState | null;
  preferences: RoutePreferences | null;
  /** The notices of the latest route that the session itself requested, until dismissed. */
  notices: Schemas['RouteNotice'][];
}

export const NO_SESSION: NavigationState = {
  startup: null,
  guidance: null,
  preferences: null,
  notices: [],
};

/** Written by NavigationController. Read it with a selector: `guidance` changes every second. */
export const useNavigationStore = create<NavigationState>()(() => NO_SESSION);

export function selectHasSession({ startup, guidance }: NavigationState): boolean {
  return startup !== null || guidance !== null;
}

export function useHasSession(): boolean {
  return useNavigationStore(selectHasSession);
}

export function dismissRouteNotices(): void {
  useNavigationStore.setState({ notices: [] });
}

export const useVoiceStore = createPersistedStore({
  name: 'voice',
  version: 1,
  initialState: { isMuted: false },
});
