import { deviceBrightness } from './brightness';
import { deviceKeepAwake } from './deviceKeepAwake';
import { deviceLocation } from './deviceLocation';
import { deviceSpeech } from './deviceSpeech';
import { deviceTracking } from './deviceTracking';
import { deviceFileSharing } from './fileSharing';
import { httpRouting } from './httpRouting';
import type { Services } from './index';
import { NativeMapView } from './NativeMapView';
import { deviceTokenStorage } from './tokenStorage';

export const deviceServices: Services = {
  MapView: NativeMapView,
  brightness: deviceBrightness,
  fileSharing: deviceFileSharing,
  location: deviceLocation,
  tokenStorage: deviceTokenStorage,
  openSocket: (url) => new WebSocket(url),
  routing: httpRouting,
  keepAwake: deviceKeepAwake,
  speech: deviceSpeech,
  tracking: deviceTracking,
};
