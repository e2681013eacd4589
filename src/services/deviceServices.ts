import { deviceLocation } from './deviceLocation';
import type { Services } from './index';
import { NativeMapView } from './NativeMapView';

export const deviceServices: Services = {
  MapView: NativeMapView,
  location: deviceLocation,
};
