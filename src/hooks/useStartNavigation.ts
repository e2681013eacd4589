import { router } from 'expo-router';
import { useMemo } from 'react';

import type { RouteOption, Stop } from '@/guidance/route';
import { useNavigationController } from '@/navigation/useNavigationController';
import type { RouteRequest, VehicleProfile } from '@/services/routing';
import { getAvoidOptions } from '@/store/routeDraftStore';
import { getDefaultProfile } from '@/store/vehiclesStore';

interface NavigationStarter {
  /** Navigates along `option`, which was calculated for `request`. */
  startRoute(option: RouteOption, request: RouteRequest): void;
  /** Navigates from the current position with the planner's avoid options. */
  navigateTo(destination: Stop, profile?: VehicleProfile): void;
}

/** Starts a session and opens the Navigation screen, which also shows any failure. */
export function useStartNavigation(): NavigationStarter {
  const controller = useNavigationController();
  return useMemo(
    () => ({
      startRoute(option, request) {
        void controller.startRoute(option, request);
        router.navigate('/navigation');
      },
      navigateTo(destination, profile = getDefaultProfile()) {
        void controller.navigateTo([destination], { profile, ...getAvoidOptions() });
        router.navigate({ pathname: '/navigation', params: { intro: 'overview' } });
      },
    }),
    [controller],
  );
}
