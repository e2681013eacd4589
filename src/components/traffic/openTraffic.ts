import { router } from 'expo-router';

export type TrafficParameters = {
  /** Selects this incident at first. */
  incidentId?: string;
  /** The default is the route being driven, else the planned one, else the surroundings. */
  view?: 'nearby' | 'planned';
};

export function openTraffic(params: TrafficParameters = {}): void {
  router.push({ pathname: '/traffic', params });
}
