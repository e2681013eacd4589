import { buildGuidanceRoute, type RouteOption, type Stop } from '@/guidance/route';
import { createGuidanceState, type GuidanceState } from '@/guidance/state';

import { createPersistedStore } from './createPersistedStore';
import type { RoutePreferences } from './navigationStore';

const MAX_RESUME_AGE_MS = 12 * 3_600_000;
const SAVE_INTERVAL_M = 500;
/** Android cannot read a stored row above 2 MB. A longer route is calculated again on resume. */
const MAX_STORED_POLYLINE_LENGTH = 300_000;

export interface SavedSession {
  preferences: RoutePreferences;
  remainingStops: readonly Stop[];
  /** For each remaining stop, its leg in the saved route; -1 for a stop that was just added. */
  legIndexes: number[];
  isRouteStale: boolean;
  progressM: number;
  savedAt: number;
}

export const useSavedSessionStore = createPersistedStore<{ session: SavedSession | null }>({
  name: 'navigationSession',
  version: 1,
  initialState: { session: null },
});

/** A separate row, so that saving progress does not serialise the route again. */
const useSavedRouteStore = createPersistedStore<{
  route: { option: RouteOption; stops: readonly Stop[] } | null;
}>({ name: 'navigationRoute', version: 1, initialState: { route: null } });

/** Saves what changed since `previous`, and the progress every 500 m. */
export function saveSession(
  preferences: RoutePreferences,
  guidance: GuidanceState,
  previous: GuidanceState | null,
): void {
  const { route, remainingStops, isRouteStale, confirmedProgressM } = guidance;
  if (route !== previous?.route) {
    const { option, stops } = route;
    const isStorable = option.polyline.length <= MAX_STORED_POLYLINE_LENGTH;
    useSavedRouteStore.setState({ route: isStorable ? { option, stops } : null });
  }
  const { session } = useSavedSessionStore.getState();
  const isCurrent =
    session?.remainingStops === remainingStops &&
    Math.abs(confirmedProgressM - session.progressM) < SAVE_INTERVAL_M;
  if (isCurrent) return;
  useSavedSessionStore.setState({
    session: {
      preferences,
      remainingStops,
      legIndexes: remainingStops.map((stop) => route.legs.findIndex((leg) => leg.stop === stop)),
      isRouteStale,
      progressM: confirmedProgressM,
      savedAt: Date.now(),
    },
  });
}

export function clearSavedSession(): void {
  useSavedSessionStore.setState({ session: null });
  useSavedRouteStore.setState({ route: null });
}

export function isResumable(session: SavedSession): boolean {
  return Date.now() - session.savedAt <= MAX_RESUME_AGE_MS;
}

/** Rebuilds guidance without a connection. Null when the route was too long to be stored. */
export function restoreGuidance(session: SavedSession): GuidanceState | null {
  const savedRoute = useSavedRouteStore.getState().route;
  if (!savedRoute) return null;
  const route = buildGuidanceRoute(savedRoute.option, savedRoute.stops);
  const remainingStops = session.remainingStops.map(
    (stop, index) => route.legs[session.legIndexes[index]!]?.stop ?? stop,
  );
  // The two rows are written one after the other, so a kill can leave them mismatched.
  if (remainingStops.at(-1) !== route.stops.at(-1)) return null;
  return {
    ...createGuidanceState(route),
    remainingStops,
    isRouteStale: session.isRouteStale,
    confirmedProgressM: session.progressM,
    progressM: session.progressM,
  };
}
