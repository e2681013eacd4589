import type { Schemas } from '@/api/client';
import { NetworkError } from '@/api/errors';
import {
  beginReroute,
  completeReroute,
  failReroute,
  shouldRequestRoute,
} from '@/guidance/rerouting';
import { buildGuidanceRoute, type RouteOption, type Stop } from '@/guidance/route';
import { createGuidanceState, type GuidanceState, isGuiding } from '@/guidance/state';
import { addStop, skipStop } from '@/guidance/stops';
import { cancelGuidance, updateLocation, updateTime } from '@/guidance/update';
import { getFormatters } from '@/hooks/useFormatters';
import type { Services } from '@/services';
import { setLocationPermission } from '@/store/locationStore';
import {
  type NavigationStartup,
  NO_SESSION,
  type RoutePreferences,
  useNavigationStore,
  useVoiceStore,
} from '@/store/navigationStore';
import {
  clearSavedSession,
  restoreGuidance,
  type SavedSession,
  saveSession,
} from '@/store/savedSessionStore';

import { describeTransition } from './announcements';
import { PositionFeed } from './PositionFeed';
import { requestRoute } from './requestRoute';
import { getStopName } from './stopName';
import { TrafficMonitor } from './TrafficMonitor';

interface SessionPlan {
  preferences: RoutePreferences;
  /** The stops to visit, without the start. */
  stops: readonly Stop[];
  /** Null to calculate a route from the current position. */
  guidance: GuidanceState | null;
}

/**
 * Runs the navigation session: feeds positions to the state machine in `src/guidance`, performs
 * its I/O and publishes the result in `useNavigationStore`. It needs no mounted screen.
 */
export class NavigationController {
  private readonly feed: PositionFeed;
  private plan: SessionPlan | null = null;
  /** Aborted when the session ends, which drops everything that is still in flight for it. */
  private session = new AbortController();
  private trafficMonitor: TrafficMonitor | null = null;

  constructor(private readonly services: Services) {
    this.feed = new PositionFeed(services, {
      onPosition: (position) => this.updateGuidance((state) => updateLocation(state, position)),
      onTick: (now) => this.updateGuidance((state) => updateTime(state, now)),
    });
  }

  /** Starts on an option that was calculated for `request`. */
  startRoute(
    option: RouteOption,
    { stops, ...preferences }: Schemas['RouteRequest'],
  ): Promise<void> {
    const guidance = createGuidanceState(buildGuidanceRoute(option, stops));
    return this.start({ preferences, stops: guidance.remainingStops, guidance });
  }

  /** Starts on the fastest route from the current position through `stops`. */
  navigateTo(stops: readonly Stop[], preferences: RoutePreferences): Promise<void> {
    return this.start({ preferences, stops, guidance: null });
  }

  resume(session: SavedSession): Promise<void> {
    const { preferences, remainingStops } = session;
    return this.start({ preferences, stops: remainingStops, guidance: restoreGuidance(session) });
  }

  /** Repeats a start that failed. */
  async retry(): Promise<void> {
    if (this.plan) await this.start(this.plan);
  }

  /** Cancels the session, or dismisses one that has arrived. */
  end(): void {
    this.updateGuidance(cancelGuidance);
    this.releaseSession();
    this.services.speech.stop();
    this.plan = null;
    clearSavedSession();
    useNavigationStore.setState(NO_SESSION);
  }

  skipStop(): void {
    this.updateGuidance(skipStop);
  }

  /** `routeDistanceM` is the stop's distance along the route; by default it is visited first. */
  addStop({ label, lat, lng }: Stop, routeDistanceM?: number): void {
    this.updateGuidance((state) => addStop(state, { label, lat, lng }, routeDistanceM));
  }

  /** Switches to the route in `useRouteOfferStore`. */
  acceptRouteOffer(): void {
    this.trafficMonitor?.acceptOffer();
  }

  dismissRouteOffer(): void {
    this.trafficMonitor?.dismissOffer();
  }

  setMuted(isMuted: boolean): void {
    useVoiceStore.setState({ isMuted });
    if (isMuted) this.services.speech.stop();
  }

  /** Speaks `text` unless the voice is muted. */
  announce(text: string, isUrgent = false): void {
    if (useVoiceStore.getState().isMuted) return;
    if (isUrgent) this.services.speech.stop();
    this.services.speech.speak(text, getFormatters().locale);
  }

  /** Applies `transition` to a session that is guiding, and performs the resulting effects. */
  updateGuidance(transition: (state: GuidanceState) => GuidanceState): void {
    const { guidance: previous, preferences } = useNavigationStore.getState();
    if (!previous || !preferences || !isGuiding(previous)) return;
    const next = transition(previous);
    const needsRequest = shouldRequestRoute(next);
    const guidance = needsRequest ? beginReroute(next) : next;
    useNavigationStore.setState({ guidance });

    const announcement = describeTransition(previous, guidance);
    if (announcement) this.announce(announcement.text, announcement.isUrgent);
    if (isGuiding(guidance)) {
      saveSession(preferences, guidance, previous);
      this.trafficMonitor?.handleUpdate(guidance, preferences);
    } else {
      clearSavedSession();
      this.releaseSession();
    }
    if (needsRequest) void this.reroute(guidance, preferences);
  }

  private releaseSession(): void {
    this.session.abort();
    this.feed.stop();
  }

  private async start(plan: SessionPlan): Promise<void> {
    this.releaseSession();
    this.services.speech.stop();
    this.plan = plan;
    this.session = new AbortController();
    const { signal } = this.session;
    this.trafficMonitor = new TrafficMonitor(this.services.routing, this, signal);
    const { preferences, stops } = plan;
    const destination = stops.at(-1)!;
    const setPhase = (phase: NavigationStartup['phase'], error?: unknown): void =>
      useNavigationStore.setState({ ...NO_SESSION, startup: { phase, destination, error } });
    const failStart = (phase: NavigationStartup['phase'], error?: unknown): void => {
      if (signal.aborted) return;
      this.releaseSession();
      setPhase(phase, error);
    };

    setPhase('locating');
    try {
      const isPermitted = await this.requestPermission();
      if (signal.aborted || !isPermitted) return failStart('noPermission');
      const isTracking = await this.feed.start(getStopName(destination));
      if (signal.aborted || !isTracking) return failStart('noPosition');
      if (plan.guidance) return this.beginGuidance(plan.guidance, preferences, []);

      const position = await this.feed.waitForPosition();
      if (signal.aborted || !position) return failStart('noPosition');
      setPhase('calculating');
      const query = { position, stops, preferences };
      const { route, notices } = await requestRoute(this.services.routing, query, signal);
      if (!signal.aborted) this.beginGuidance(createGuidanceState(route), preferences, notices);
    } catch (error) {
      failStart('failed', error);
    }
  }

  private async requestPermission(): Promise<boolean> {
    const { location } = this.services;
    let permission = await location.getPermission();
    if (permission === 'undetermined') permission = await location.requestPermission();
    setLocationPermission(permission);
    return permission === 'granted';
  }

  private beginGuidance(
    guidance: GuidanceState,
    preferences: RoutePreferences,
    notices: Schemas['RouteNotice'][],
  ): void {
    useNavigationStore.setState({ startup: null, guidance, preferences, notices });
    saveSession(preferences, guidance, null);
    const { position } = this.feed;
    if (position) this.updateGuidance((state) => updateLocation(state, position));
  }

  private async reroute(pending: GuidanceState, preferences: RoutePreferences): Promise<void> {
    const { signal } = this.session;
    const query = { position: pending.motion!, stops: pending.remainingStops, preferences };
    try {
      const { route, notices } = await requestRoute(this.services.routing, query, signal);
      if (signal.aborted) return;
      this.updateGuidance((state) => completeReroute(state, route));
      const isAdopted = useNavigationStore.getState().guidance?.route === route;
      if (isAdopted) useNavigationStore.setState({ notices });
    } catch (error) {
      if (signal.aborted) return;
      const failure = error instanceof NetworkError ? 'offline' : 'unavailable';
      this.updateGuidance((state) => failReroute(state, failure));
    }
  }
}

const controllers = new WeakMap<Services, NavigationController>();

/** The one controller of the app that runs on `services`. */
export function getNavigationController(services: Services): NavigationController {
  const controller = controllers.get(services) ?? new NavigationController(services);
  controllers.set(services, controller);
  return controller;
}
