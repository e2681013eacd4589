import { NetworkError } from '@/api/errors';
import { getRemaining } from '@/guidance/progress';
import { useRouteOfferStore } from '@/store/trafficStore';

import { createFakeServices } from '../fakes/fakeServices';
import type { Vertex } from '../guidance/fixtures';
import { createSessionHarness, getGuidance, PREFERENCES } from '../navigation/sessionHarness';
import { createIncident, createTraffic } from './fixtures';

// 10 km due north, which take 1,000 s without traffic.
// prettier-ignore
const ROAD: Vertex[] = [[0, 0], [0, 4000], [0, 5000], [0, 10_000]];
const getOffer = () => useRouteOfferStore.getState().offer;
const getRemainingS = () => Math.round(getRemaining(getGuidance()).durationS);

let session: ReturnType<typeof createSessionHarness>;
const drivePastRefresh = () => session.drive([0, 0], [0, 1400]);
const reportTraffic = (...parameters: Parameters<typeof createTraffic>) =>
  session.services.routing.getRouteTraffic.mockResolvedValue(createTraffic(...parameters));

beforeEach(() => {
  jest.useFakeTimers();
  session = createSessionHarness(createFakeServices());
});
afterEach(() => session.controller.end());

test('the remaining time holds a delay until the jam is reached', async () => {
  reportTraffic(1, 100);
  await session.startRoute(ROAD, { ...createTraffic(1, 100), durationS: 1100 });
  await session.drive([0, 0], [0, 4000]);
  expect(getRemainingS()).toBeCloseTo(600 + 100, -1);

  await session.drive([0, 4000], [0, 5000]);
  expect(getRemainingS()).toBeCloseTo(500, -1);
});

test('the remaining time follows refreshed traffic', async () => {
  await session.startRoute(ROAD);
  reportTraffic(1, 120);
  await drivePastRefresh();
  expect(getRemainingS()).toBeCloseTo(860 + 120, -1);
});

test('a failed refresh keeps the known delay', async () => {
  await session.startRoute(ROAD, { ...createTraffic(1, 100), durationS: 1100 });
  session.services.routing.getRouteTraffic.mockRejectedValue(new NetworkError('offline'));
  await drivePastRefresh();
  expect(getRemainingS()).toBeCloseTo(860 + 100, -1);
});

test('the next incident is spoken once', async () => {
  const incidents = [createIncident({ distanceAlongM: 2000, delayS: 240 })];
  await session.startRoute(ROAD, { incidents });
  await session.drive([0, 0], [0, 1000]);
  expect(session.listSpokenTexts().filter((text) => text.includes('jam'))).toEqual([
    'Traffic jam in 1.5 kilometres. About 4 minutes of delay.',
  ]);
});

test('a route that saves three minutes is offered and can be accepted', async () => {
  await session.startRoute(ROAD);
  reportTraffic(1, 185);
  await drivePastRefresh();
  expect(session.listSpokenTexts()).toContain('A faster route saves 3 minutes.');
  expect(getGuidance().route.option.id).toBe('route');

  session.controller.acceptRouteOffer();
  expect(getGuidance().route.option.id).toBe('direct');
  expect(getOffer()).toBeNull();
});

test('a route that saves less than three minutes is not offered', async () => {
  await session.startRoute(ROAD);
  reportTraffic(1, 175);
  await drivePastRefresh();
  expect(getOffer()).toBeNull();
});

test('a dismissed offer does not return at the next refresh', async () => {
  await session.startRoute(ROAD);
  reportTraffic(1, 600);
  await drivePastRefresh();
  session.controller.dismissRouteOffer();
  await session.drive([0, 1400], [0, 2800]);
  expect(getOffer()).toBeNull();
});

test('a way around a new closure is offered although it saves no time', async () => {
  await session.startRoute(ROAD);
  reportTraffic(1, 0, 'CLOSED');
  await drivePastRefresh();
  expect(getOffer()).toMatchObject({ avoidsClosure: true });
});

test('cycling requests no traffic', async () => {
  await session.startRoute(ROAD, {}, { ...PREFERENCES, profile: { type: 'BICYCLE' } });
  await drivePastRefresh();
  expect(session.services.routing.getRouteTraffic).not.toHaveBeenCalled();
});
