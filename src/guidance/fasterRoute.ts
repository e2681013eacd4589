import { getRemaining } from './progress';
import type { GuidanceRoute } from './route';
import { createGuidanceState, type GuidanceState } from './state';
import { getDelayS, hasClosureAhead } from './traffic';

export const MIN_SAVING_S = 180;

export interface RouteOffer {
  route: GuidanceRoute;
  /** Negative for a way around a closure that takes longer. */
  savingS: number;
  avoidsClosure: boolean;
}

/** Whether enough traffic lies ahead for another route to be worth offering. */
export function isHeldUp({ traffic, progressM }: GuidanceState): boolean {
  return hasClosureAhead(traffic, progressM) || getDelayS(traffic, progressM) >= MIN_SAVING_S;
}

/** Compares `route` with the rest of the current one. `state` is from when it was requested. */
export function evaluateRoute(state: GuidanceState, route: GuidanceRoute): RouteOffer | null {
  if (hasClosureAhead(createGuidanceState(route).traffic, 0)) return null;
  const savingS = getRemaining(state).durationS - route.option.durationS;
  const avoidsClosure = hasClosureAhead(state.traffic, state.progressM);
  return avoidsClosure || savingS >= MIN_SAVING_S ? { route, savingS, avoidsClosure } : null;
}
