import { createContext, use, type ComponentType } from 'react';

import type { LiveSocket } from '@/api/liveConnection';

import type { BrightnessService } from './brightness';
import type { CarConnectionService } from './carConnection';
import type { FileSharingService } from './fileSharing';
import type { KeepAwakeService } from './keepAwake';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { RoutingService } from './routing';
import type { SpeechService } from './speech';
import type { SpeechRecognitionService } from './speechRecognition';
import type { TrackingService } from './tracking';
import type { TokenStorage } from './tokenStorage';

/** Platform capabilities. Each entry point provides its own implementations. */
export interface Services {
  MapView: ComponentType<MapViewProps>;
  brightness: BrightnessService;
  carConnection: CarConnectionService;
  fileSharing: FileSharingService;
  location: LocationService;
  tokenStorage: TokenStorage;
  openSocket: (url: string) => LiveSocket;
  routing: RoutingService;
  keepAwake: KeepAwakeService;
  speech: SpeechService;
  speechRecognition: SpeechRecognitionService;
  tracking: TrackingService;
}

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesProvider.');
  return services;
}
