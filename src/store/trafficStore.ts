import { create } from 'zustand';

import type { Schemas } from '@/api/client';
import type { RouteOffer } from '@/guidance/fasterRoute';
import type { RouteOption, Waypoint } from '@/services/routing';

import { createPersistedStore } from './createPersistedStore';

export const useTrafficSettingsStore = createPersistedStore({
  name: 'traffic',
  version: 1,
  initialState: { isLayerVisible: false, radiusKm: 20 },
});

export interface TrafficRoute {
  option: RouteOption;
  stops: readonly Waypoint[];
}

/** The option that was selected last in Route Options. */
export const usePlannedRouteStore = create<{ route: TrafficRoute | null }>()(() => ({
  route: null,
}));

export interface PendingOffer extends RouteOffer {
  notices: Schemas['RouteNotice'][];
}

/** Written by TrafficMonitor. */
export const useRouteOfferStore = create<{ offer: PendingOffer | null }>()(() => ({ offer: null }));
