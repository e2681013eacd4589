import { deviceLocation } from './deviceLocation';
import { httpRouting } from './httpRouting';
import type { Services } from './index';
import { NativeMapView } from './NativeMapView';

export const deviceServices: Services = {
  MapView: NativeMapView,
  location: deviceLocation,
  openSocket: (url) => new WebSocket(url),
  routing: httpRouting,
};
