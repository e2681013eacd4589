import './preview.css';

import { configureApi } from '@/api/client';
import { registerApp } from '@/registerApp';
import { httpRouting } from '@/services/httpRouting';

import { previewAccountServices } from './previewAccountServices';
import { createDriveSimulator, createSimulatedTracking } from './driveSimulator';
import { getVisibleMap, PreviewMap } from './PreviewMap';
import { previewOptions, readPreviewOption } from './previewOptions';
import { previewSpeech, spokenTexts } from './previewSpeech';
import { createSimulatedCar } from './simulatedCar';
import { createSimulatedLocation } from './simulatedLocation';
import { createSimulatedSpeechRecognition } from './simulatedSpeechRecognition';

const location = createSimulatedLocation(previewOptions.position, previewOptions.permission);
const driveSimulator = createDriveSimulator(location);

// `?drive=2` drives every route at twice its planned speed.
const speedFactor = Number(readPreviewOption('drive'));
if (speedFactor > 0) driveSimulator.startDrive({ speedFactor });

const car = createSimulatedCar();
if (readPreviewOption('car') === '1') car.connect();
const speechRecognition = createSimulatedSpeechRecognition(readPreviewOption('voice') !== '0');

/** Available as `window.wayfill` in the browser console and in end-to-end tests. */
const previewControls = {
  setPosition: location.setPosition,
  setPermission: location.setPermission,
  getMap: getVisibleMap,
  ...driveSimulator,
  spokenTexts,
  car,
  speechRecognition,
};
Object.assign(window, { wayfill: previewControls });

configureApi({ baseUrl: previewOptions.apiUrl });
registerApp({
  ...previewAccountServices,
  MapView: PreviewMap,
  openSocket: (url) => new WebSocket(url),
  carConnection: car,
  location,
  routing: httpRouting,
  keepAwake: { activate: async () => {}, deactivate: async () => {} },
  speech: previewSpeech,
  speechRecognition,
  tracking: createSimulatedTracking(location),
});
