import { evaluateRoute, isHeldUp } from '@/guidance/fasterRoute';
import { replaceRoute } from '@/guidance/rerouting';
import type { GuidanceState } from '@/guidance/state';
import { buildGuidanceTraffic, findNextIncident } from '@/guidance/traffic';
import { i18n, type Language } from '@/i18n';
import type { RoutingService } from '@/services/routing';
import { type RoutePreferences, useNavigationStore } from '@/store/navigationStore';
import { useRouteOfferStore } from '@/store/trafficStore';
import { isMotorised } from '@/store/vehiclesStore';

import { requestRoute } from './requestRoute';
import { describeIncident, describeOffer } from './trafficAnnouncements';

const REFRESH_INTERVAL_MS = 60_000;
/** Without traffic ahead, another route can still win because a jam on it has cleared. */
const COMPARISON_INTERVAL_MS = 10 * 60_000;
const OFFER_LIFETIME_MS = 45_000;
const PAUSE_AFTER_DISMISSAL_MS = 10 * 60_000;
const PAUSE_AFTER_OFFER_MS = 3 * 60_000;
const ANNOUNCEMENT_LEAD_TIME_S = 75;
const MIN_ANNOUNCEMENT_DISTANCE_M = 600;

interface SessionHost {
  updateGuidance(transition: (state: GuidanceState) => GuidanceState): void;
  announce(text: string): void;
}

/**
 * Keeps one session's traffic current, speaks incidents and offers faster routes. It is driven by
 * guidance updates, since timers do not run while the app is in the background.
 */
export class TrafficMonitor {
  private readonly announcedIds = new Set<string>();
  /** Timestamps are on the clock of the fixes. */
  private refreshedAt: number | null = null;
  private comparedAt: number | null = null;
  private offersPausedUntil = 0;
  private isRefreshing = false;
  /** The state for which the pending offer was calculated. */
  private offerBasis: GuidanceState | null = null;

  constructor(
    private readonly routing: RoutingService,
    private readonly host: SessionHost,
    private readonly signal: AbortSignal,
  ) {
    signal.addEventListener('abort', () => this.withdrawOffer());
  }

  handleUpdate(state: GuidanceState, preferences: RoutePreferences): void {
    const basis = this.offerBasis;
    if (basis && (!isSameTrip(basis, state) || state.now - basis.now > OFFER_LIFETIME_MS)) {
      this.withdrawOffer();
    }
    if (!isMotorised(preferences.profile.type) || !state.motion || !isOnCourse(state)) return;
    this.announceIncident(state, state.motion.speedMps);
    this.refreshedAt ??= state.now;
    this.comparedAt ??= state.now;
    if (!this.isRefreshing && state.now - this.refreshedAt >= REFRESH_INTERVAL_MS) {
      void this.refresh(state, preferences);
    }
  }

  acceptOffer(): void {
    const { offer } = useRouteOfferStore.getState();
    if (!offer) return;
    this.withdrawOffer();
    this.offersPausedUntil = 0;
    this.host.updateGuidance((state) => replaceRoute(state, offer.route));
    useNavigationStore.setState({ notices: offer.notices });
  }

  dismissOffer(): void {
    if (this.offerBasis) this.offersPausedUntil = this.offerBasis.now + PAUSE_AFTER_DISMISSAL_MS;
    this.withdrawOffer();
  }

  private withdrawOffer(): void {
    this.offerBasis = null;
    useRouteOfferStore.setState({ offer: null });
  }

  private announceIncident({ traffic, progressM }: GuidanceState, speedMps: number): void {
    const incident = findNextIncident(traffic, progressM);
    if (!incident || this.announcedIds.has(incident.id)) return;
    const distanceM = incident.distanceAlongM - progressM;
    const leadM = Math.max(MIN_ANNOUNCEMENT_DISTANCE_M, speedMps * ANNOUNCEMENT_LEAD_TIME_S);
    if (distanceM > leadM) return;
    this.announcedIds.add(incident.id);
    this.host.announce(describeIncident(incident, distanceM));
  }

  private async refresh(state: GuidanceState, preferences: RoutePreferences): Promise<void> {
    const { route, progressM, now } = state;
    const { polyline, sections } = route.option;
    const language = i18n.language as Language;
    this.isRefreshing = true;
    this.refreshedAt = now;
    try {
      const request = { polyline, sections, distanceAlongM: progressM, language };
      const response = await this.routing.getRouteTraffic(request, this.signal);
      if (this.signal.aborted) return;
      const traffic = buildGuidanceTraffic(route.line, response);
      this.host.updateGuidance((latest) =>
        latest.route === route ? { ...latest, traffic } : latest,
      );
      await this.compareRoutes(preferences);
    } catch {
      // Guidance continues with the traffic that it has, and the next interval tries again.
    } finally {
      this.isRefreshing = false;
    }
  }

  private async compareRoutes(preferences: RoutePreferences): Promise<void> {
    const state = useNavigationStore.getState().guidance;
    if (!state?.motion || !isOnCourse(state) || state.now < this.offersPausedUntil) return;
    const isDue = state.now - (this.comparedAt ?? state.now) >= COMPARISON_INTERVAL_MS;
    if (!isDue && !isHeldUp(state)) return;
    this.comparedAt = state.now;

    const query = { position: state.motion, stops: state.remainingStops, preferences };
    const { route, notices } = await requestRoute(this.routing, query, this.signal);
    const latest = useNavigationStore.getState().guidance;
    const offer = evaluateRoute(state, route);
    if (!offer || this.signal.aborted || !latest || !isSameTrip(state, latest)) return;
    this.offerBasis = latest;
    this.offersPausedUntil = offer.avoidsClosure ? 0 : latest.now + PAUSE_AFTER_OFFER_MS;
    useRouteOfferStore.setState({ offer: { ...offer, notices } });
    this.host.announce(describeOffer(offer));
  }
}

function isOnCourse({ status, isRouteStale }: GuidanceState): boolean {
  return status === 'ACTIVE' && !isRouteStale;
}

function isSameTrip(before: GuidanceState, after: GuidanceState): boolean {
  return (
    isOnCourse(after) &&
    before.route === after.route &&
    before.remainingStops === after.remainingStops
  );
}
