import { getNextStep } from '@/guidance/progress';
import { addStop, canAddStop, skipStop } from '@/guidance/stops';
import type { GuidanceState } from '@/guidance/state';

import { createStop, drivePath, holdPosition, startGuidance, type Vertex } from './fixtures';

// prettier-ignore
const STRAIGHT: Vertex[] = [[0, 0], [0, 1000]];
// prettier-ignore
const WITH_STOPS: Vertex[] = [[0, 0], [0, 500, 'STOP'], [0, 1000, 'RIGHT'], [500, 1000, 'STOP'], [1000, 1000]];

const driveNorthTo = (state: GuidanceState, y: number) =>
  // prettier-ignore
  drivePath(state, [[0, 0], [0, y]]);
const getLabels = ({ remainingStops }: GuidanceState) => remainingStops.map(({ label }) => label);

describe('destination', () => {
  test('arrives within 30 m', () => {
    expect(driveNorthTo(startGuidance(STRAIGHT), 968).status).toBe('ACTIVE');
    expect(driveNorthTo(startGuidance(STRAIGHT), 972).status).toBe('ARRIVED');
  });

  test('a destination 80 m from the road is reached at the end of the route', () => {
    expect(driveNorthTo(startGuidance(STRAIGHT, { destination: [80, 1000] }), 980).status).toBe(
      'ARRIVED',
    );
  });

  test('a destination 80 m from the road is reached directly', () => {
    const state = driveNorthTo(startGuidance(STRAIGHT, { destination: [80, 1000] }), 900);
    // prettier-ignore
    expect(drivePath(state, [[0, 900], [80, 980]]).status).toBe('ARRIVED');
  });

  test('passing at 130 km/h between two fixes arrives', () => {
    const before = driveNorthTo(startGuidance(STRAIGHT), 964);
    const after = holdPosition({ ...before, now: before.now + 1000 }, [0, 1036], 1, {
      speedMps: 36,
    });
    expect(after.status).toBe('ARRIVED');
  });

  test('an outlier beyond the destination does not arrive', () => {
    expect(holdPosition(driveNorthTo(startGuidance(STRAIGHT), 500), [0, 1500], 1).status).toBe(
      'ACTIVE',
    );
  });

  test('a shortcut on the final leg arrives', () => {
    // prettier-ignore
    const state = startGuidance([[0, 0], [0, 1000, 'RIGHT'], [120, 1000, 'RIGHT'], [120, 200]]);
    // prettier-ignore
    expect(drivePath(state, [[0, 0], [0, 200], [100, 200]]).status).toBe('ARRIVED');
  });

  test('following the route past the destination arrives only when the vehicle parks', () => {
    // prettier-ignore
    const state = startGuidance([[0, 0], [0, 1000, 'RIGHT'], [20, 1000, 'RIGHT'], [20, 200]]);
    expect(driveNorthTo(state, 400).status).toBe('ACTIVE');
    expect(holdPosition(driveNorthTo(state, 200), [0, 200], 1, { speedMps: 0 }).status).toBe(
      'ARRIVED',
    );
  });

  test('a route around the block, from 50 m beyond the destination, arrives after a U-turn', () => {
    // prettier-ignore
    const state = startGuidance([[0, 50], [0, 150, 'RIGHT'], [100, 150, 'RIGHT'], [100, 0, 'RIGHT'], [0, 0]]);
    // prettier-ignore
    expect(drivePath(state, [[0, 50], [0, 20]]).status).toBe('ARRIVED');
  });

  test('a round trip that is abandoned in its first half arrives', () => {
    // prettier-ignore
    const state = startGuidance([[0, 0], [0, 1000, 'RIGHT'], [500, 1000, 'RIGHT'], [500, 0, 'RIGHT'], [0, 0]]);
    // prettier-ignore
    expect(drivePath(state, [[0, 0], [0, 400], [-100, 400], [-100, 0], [-20, 0]]).status).toBe('ARRIVED');
  });

  test.each<[string, Vertex[2]]>([
    ['with a stop', 'STOP'],
    ['of one leg', 'RIGHT'],
  ])('a round trip %s arrives at its end and not at its start', (_, maneuver) => {
    // prettier-ignore
    const waiting = holdPosition(startGuidance([[0, 0], [0, 500, maneuver], [500, 500], [0, 0]]), [0, 0], 10);
    expect(waiting.status).toBe('ACTIVE');
    // prettier-ignore
    expect(drivePath(waiting, [[0, 0], [0, 500], [500, 500], [0, 0]]).status).toBe('ARRIVED');
  });
});

describe('stops', () => {
  test('reaching a stop completes it and shows the maneuver after it', () => {
    const state = driveNorthTo(startGuidance(WITH_STOPS), 480);
    expect(state.completedStop?.label).toBe('Stop 1');
    expect(getLabels(state)).toEqual(['Stop 2', 'Destination']);
    expect(getNextStep(state).maneuver.type).toBe('RIGHT');
  });

  test('a stop passed during a dropout is completed', () => {
    const before = driveNorthTo(startGuidance(WITH_STOPS), 300);
    const after = holdPosition({ ...before, now: before.now + 40_000 }, [0, 700], 1);
    expect(getLabels(after)).toEqual(['Stop 2', 'Destination']);
  });

  test('passing a stop on the opposite carriageway does not complete it', () => {
    // prettier-ignore
    const state = startGuidance([[0, 0], [0, 1000, 'UTURN_LEFT'], [-20, 1000], [-20, 300, 'STOP'], [-20, -500]]);
    expect(driveNorthTo(state, 400).completedStop).toBeNull();
  });

  test('skipping removes the next stop and marks the route as stale', () => {
    const state = skipStop(startGuidance(WITH_STOPS));
    expect(getLabels(state)).toEqual(['Stop 2', 'Destination']);
    expect(state.isRouteStale).toBe(true);
  });

  test('the destination cannot be skipped', () => {
    expect(getLabels(skipStop(startGuidance(STRAIGHT)))).toEqual(['Destination']);
  });

  test('the destination is reached on the old route after skipping every stop', () => {
    const state = skipStop(skipStop(startGuidance(WITH_STOPS)));
    // prettier-ignore
    expect(drivePath(state, [[0, 0], [0, 1000], [1000, 1000]]).status).toBe('ARRIVED');
  });

  test('the destination is reached when the route to an added stop never arrives', () => {
    const state = addStop(startGuidance(STRAIGHT), createStop([900, 500], 'Fuel'), 500);
    expect(driveNorthTo(state, 1000).status).toBe('ARRIVED');
  });

  test('an added stop is inserted in route order', () => {
    const state = addStop(startGuidance(WITH_STOPS), createStop([0, 800], 'Fuel'), 800);
    expect(getLabels(state)).toEqual(['Stop 1', 'Fuel', 'Stop 2', 'Destination']);
  });

  test('no more than 11 stops remain', () => {
    let state = startGuidance(STRAIGHT);
    for (let index = 0; index < 20; index++) state = addStop(state, createStop([0, index]));
    expect(state.remainingStops).toHaveLength(11);
    expect(canAddStop(state)).toBe(false);
  });
});
