import { configureApi } from '@/api/client';
import { registerApp } from '@/registerApp';
import { httpRouting } from '@/services/httpRouting';

import { previewAccountServices } from './previewAccountServices';
import { getVisibleMap, PreviewMap } from './PreviewMap';
import { previewOptions } from './previewOptions';
import { createSimulatedLocation } from './simulatedLocation';

const location = createSimulatedLocation(previewOptions.position, previewOptions.permission);

/** Available as `window.wayfill` in the browser console and in end-to-end tests. */
const previewControls = {
  setPosition: location.setPosition,
  setPermission: location.setPermission,
  getMap: getVisibleMap,
};
Object.assign(window, { wayfill: previewControls });

configureApi({ baseUrl: previewOptions.apiUrl });
registerApp({
  ...previewAccountServices,
  MapView: PreviewMap,
  openSocket: (url) => new WebSocket(url),
  location,
  routing: httpRouting,
});
