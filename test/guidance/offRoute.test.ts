import { getSpeedLimit, getVehiclePose } from '@/guidance/progress';
import { updateLocation, updateTime } from '@/guidance/update';

import { createFix, drivePath, holdPosition, startGuidance, toLatLng } from './fixtures';

// prettier-ignore
const driveNorth = () => drivePath(
  startGuidance([[0, 0], [0, 1000, 'RIGHT'], [1000, 1000]], { speedLimits: [{ startIndex: 0, endIndex: 1, limitKmh: 50 }] }),
  [[0, 0], [0, 200]],
);

test('reroutes after 5 s more than 50 m off route', () => {
  expect(holdPosition(driveNorth(), [55, 200], 5).status).toBe('ACTIVE');
  expect(holdPosition(driveNorth(), [55, 200], 6).status).toBe('REROUTING');
});

test('does not reroute within 50 m of the route', () => {
  expect(holdPosition(driveNorth(), [48, 200], 60).status).toBe('ACTIVE');
});

test('fixes with an accuracy worse than 50 m never trigger a reroute', () => {
  expect(holdPosition(driveNorth(), [300, 200], 60, { accuracyM: 51 }).status).toBe('ACTIVE');
});

test('an inaccurate fix on the route still advances progress', () => {
  expect(holdPosition(driveNorth(), [0, 220], 1, { accuracyM: 65 }).progressM).toBeCloseTo(220, 0);
});

test('one outlier followed by a dropout does not trigger a reroute', () => {
  const state = holdPosition(driveNorth(), [300, 200], 1);
  expect(updateTime(state, state.now + 60_000).status).toBe('ACTIVE');
});

test('an on-route fix restarts the off-route timer', () => {
  const returned = holdPosition(holdPosition(driveNorth(), [80, 200], 4), [0, 210], 1);
  expect(holdPosition(returned, [80, 210], 4).status).toBe('ACTIVE');
});

test('driving along the route in the wrong direction triggers a reroute', () => {
  // prettier-ignore
  expect(drivePath(driveNorth(), [[0, 200], [0, 20]]).status).toBe('REROUTING');
});

test('rejoining the route further ahead resumes guidance', () => {
  // prettier-ignore
  const state = drivePath(driveNorth(), [[0, 200], [500, 200], [500, 1000], [600, 1000]]);
  expect(state).toMatchObject({ status: 'ACTIVE', stepIndex: 2 });
  expect(state.progressM).toBeCloseTo(1600, -1);
});

test('crossing the route does not count as rejoining it', () => {
  // prettier-ignore
  const state = drivePath(driveNorth(), [[0, 200], [500, 200], [500, 1010]]);
  expect(state).toMatchObject({ status: 'REROUTING', stepIndex: 1 });
});

test('a start 120 m from the nearest road does not trigger a reroute', () => {
  // prettier-ignore
  const state = startGuidance([[0, 0], [0, 1000]], { start: [120, 0] });
  expect(holdPosition(state, [120, 0], 30).status).toBe('ACTIVE');
});

test('a route that starts elsewhere triggers a reroute', () => {
  // prettier-ignore
  const state = startGuidance([[0, 0], [0, 1000]]);
  expect(holdPosition(state, [5000, 0], 6).status).toBe('REROUTING');
});

test('the vehicle is drawn on the line while on route, and where it is while off route', () => {
  expect(getVehiclePose(holdPosition(driveNorth(), [20, 210], 1)).lng).toBe(toLatLng([0, 0]).lng);
  expect(getVehiclePose(holdPosition(driveNorth(), [90, 210], 1))).toMatchObject(
    toLatLng([90, 210]),
  );
});

test('the speed limit applies only on route', () => {
  expect(getSpeedLimit(driveNorth())).toBe(50);
  expect(getSpeedLimit(holdPosition(driveNorth(), [90, 210], 1))).toBeNull();
});

test.each([
  ['an old timestamp', { timestamp: 1 }],
  ['a NaN coordinate', { lat: NaN }],
])('ignores a fix with %s', (_, fields) => {
  const state = driveNorth();
  expect(updateLocation(state, createFix([0, 220], state.now + 1000, fields))).toBe(state);
});
