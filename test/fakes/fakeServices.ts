import type { Services } from '@/services';
import type { LocationPermission } from '@/services/location';

import { createSimulatedCar } from '../../dev/simulatedCar';
import { createSimulatedLocation } from '../../dev/simulatedLocation';
import { createSimulatedSpeechRecognition } from '../../dev/simulatedSpeechRecognition';
import { createFakeAccountServices } from './fakeAccountServices';
import { createFakeGuidanceServices } from './fakeGuidanceServices';
import { FakeMapView } from './FakeMapView';
import { FakeSocket } from './FakeSocket';
import { createFakeRouting } from './fakeRouting';

export const TEST_POSITION = { lat: 47.66, lng: 9.17 };

export function createFakeServices(permission: LocationPermission = 'granted') {
  return {
    ...createFakeAccountServices(),
    MapView: FakeMapView,
    openSocket: jest.fn(() => new FakeSocket()),
    carConnection: createSimulatedCar(),
    speechRecognition: createSimulatedSpeechRecognition(),
    location: createSimulatedLocation(TEST_POSITION, permission),
    routing: createFakeRouting(),
    ...createFakeGuidanceServices(),
  } satisfies Services;
}
