import { createContext, use, type ComponentType } from 'react';

import type { LiveSocket } from '@/api/liveConnection';

import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { RoutingService } from './routing';

/** Platform capabilities. Each entry point provides its own implementations. */
export interface Services {
  MapView: ComponentType<MapViewProps>;
  location: LocationService;
  openSocket: (url: string) => LiveSocket;
  routing: RoutingService;
}

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesProvider.');
  return services;
}
