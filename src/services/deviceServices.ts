import { deviceBrightness } from './brightness';
import { deviceKeepAwake } from './deviceKeepAwake';
import { deviceLocation } from './deviceLocation';
import { deviceSpeech } from './deviceSpeech';
import { deviceSpeechRecognition } from './deviceSpeechRecognition';
import { deviceTracking } from './deviceTracking';
import { deviceFileSharing } from './fileSharing';
import { createHolderConnection } from './holderConnection';
import { httpRouting } from './httpRouting';
import type { Services } from './index';
import { NativeMapView } from './NativeMapView';
import { deviceTokenStorage } from './tokenStorage';

export const deviceServices: Services = {
  MapView: NativeMapView,
  brightness: deviceBrightness,
  carConnection: createHolderConnection(),
  fileSharing: deviceFileSharing,
  location: deviceLocation,
  tokenStorage: deviceTokenStorage,
  openSocket: (url) => new WebSocket(url),
  routing: httpRouting,
  keepAwake: deviceKeepAwake,
  speech: deviceSpeech,
  speechRecognition: deviceSpeechRecognition,
  tracking: deviceTracking,
};
