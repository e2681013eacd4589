import { router } from 'expo-router';

import type { Stop } from '@/guidance/route';
import { isGuiding } from '@/guidance/state';
import { canAddStop } from '@/guidance/stops';
import { useNavigationController } from '@/navigation/useNavigationController';
import type { RouteRequest } from '@/services/routing';
import { useNavigationStore, type RoutePreferences } from '@/store/navigationStore';
import { getAvoidOptions } from '@/store/routeDraftStore';
import { getDefaultProfile } from '@/store/vehiclesStore';

export function openCarHome(): void {
  router.dismissTo('/car');
}

export function openCarNavigation(): void {
  router.navigate('/car/navigation');
}

/** Whether choosing a station adds a stop to the running trip, instead of starting another. */
export function useAddsStop(): boolean {
  return useNavigationStore(
    ({ guidance }) => guidance !== null && isGuiding(guidance) && canAddStop(guidance),
  );
}

interface CarActions {
  navigateTo(destination: Stop): void;
  /** Drives the route's remaining stops from the current position, with its vehicle and options. */
  startRoute(request: RouteRequest): void;
  visitStation(station: Stop): void;
}

/** Each action also opens Car Navigation, which shows any failure. */
export function useCarActions(): CarActions {
  const controller = useNavigationController();
  const addsStop = useAddsStop();

  function startSession(stops: readonly Stop[], preferences: RoutePreferences): void {
    void controller.navigateTo(stops, preferences);
    openCarNavigation();
  }

  function navigateTo(destination: Stop): void {
    startSession([destination], { profile: getDefaultProfile(), ...getAvoidOptions() });
  }

  return {
    navigateTo,
    startRoute: ({ stops, ...preferences }) => startSession(stops.slice(1), preferences),
    visitStation(station) {
      if (!addsStop) return navigateTo(station);
      controller.addStop(station);
      openCarNavigation();
    },
  };
}
