import { getFollowingStep, getNextStep, getRemaining } from '@/guidance/progress';

import {
  drivePath,
  holdPosition,
  recordDrive,
  removeRepeats,
  startGuidance,
  type Offset,
  type Vertex,
} from './fixtures';

const toPath = (vertices: Vertex[]) => vertices.map(([x, y]): Offset => [x, y]);

// prettier-ignore
const CROSSING: Vertex[] = [[0, 0], [0, 600, 'RIGHT'], [200, 600, 'RIGHT'], [200, 400, 'RIGHT'], [-500, 400]];
// prettier-ignore
const OUT_AND_BACK: Vertex[] = [[0, 0], [0, 600, 'UTURN_LEFT'], [0, 200, 'LEFT'], [500, 200]];
// prettier-ignore
const DOUBLE_LAP: Vertex[] = [[0, 0], [0, 400, 'RIGHT'], [100, 400, 'RIGHT'], [100, 200, 'RIGHT'], [0, 200, 'RIGHT'], [0, 900]];

test.each([
  ['crosses itself', CROSSING],
  ['returns on the same road', OUT_AND_BACK],
  ['uses a road twice in one direction', DOUBLE_LAP],
])('a route that %s visits every step in order', (_, vertices) => {
  const states = recordDrive(startGuidance(vertices), toPath(vertices));
  const expectedIndexes = vertices.slice(1).map((_, index) => index + 1);
  expect(removeRepeats(states.map(({ stepIndex }) => stepIndex))).toEqual(expectedIndexes);
  expect(removeRepeats(states.map(({ status }) => status))).toEqual(['ACTIVE', 'ARRIVED']);
});

test('drifting onto the opposite carriageway does not skip to the way back', () => {
  // prettier-ignore
  const state = startGuidance([[0, 0], [0, 600, 'LEFT'], [-20, 600, 'LEFT'], [-20, -500]]);
  // prettier-ignore
  expect(drivePath(state, [[-20, 0], [-20, 570]]).stepIndex).toBe(1);
});

test('an outlier on a later part of the route does not advance the step', () => {
  // prettier-ignore
  const state = drivePath(startGuidance(CROSSING), [[0, 0], [0, 450]]);
  expect(holdPosition(state, [200, 500], 1).stepIndex).toBe(1);
});

test('cutting off a loop continues on the route after 5 s, without a reroute', () => {
  // prettier-ignore
  const states = recordDrive(startGuidance(CROSSING), [[0, 0], [0, 400], [-200, 400]]);
  expect(removeRepeats(states.map(({ status }) => status))).toEqual(['ACTIVE']);
  expect(states.at(-1)?.stepIndex).toBe(4);
});

test('a missed turn does not advance the step', () => {
  // prettier-ignore
  const state = drivePath(startGuidance(CROSSING), [[0, 0], [0, 800]]);
  expect(state).toMatchObject({ status: 'REROUTING', stepIndex: 1 });
});

test('position noise at a red light does not pass the junction', () => {
  // prettier-ignore
  const state = drivePath(startGuidance(CROSSING), [[0, 0], [0, 595]]);
  expect(holdPosition(state, [15, 600], 10, { speedMps: 0 }).stepIndex).toBe(1);
});

test('progress catches up after a dropout that spans several steps', () => {
  // prettier-ignore
  const state = drivePath(startGuidance(CROSSING), [[0, 0], [0, 500]]);
  const resumed = holdPosition({ ...state, now: state.now + 60_000 }, [100, 400], 1);
  expect(resumed).toMatchObject({ status: 'ACTIVE', stepIndex: 4 });
});

test('after a dropout across a U-turn, the heading selects the way back', () => {
  // prettier-ignore
  const state = drivePath(startGuidance(OUT_AND_BACK), [[0, 0], [0, 300]]);
  const resumed = holdPosition({ ...state, now: state.now + 49_000 }, [0, 400], 1, {
    headingDeg: 180,
  });
  expect(resumed.progressM).toBeCloseTo(800, -1);
});

describe('roundabout', () => {
  const roundabout = { exitNumber: 3, turnDegrees: 270, isClockwise: false };
  // prettier-ignore
  const vertices: Vertex[] = [
    [0, 0], [0, 300, { type: 'ROUNDABOUT_ENTER', roundabout }], [25, 325], [0, 350],
    [-25, 325, { type: 'ROUNDABOUT_EXIT', roundabout }], [-125, 325, 'RIGHT'], [-125, 900],
  ];
  const getExitNumber = (path: Offset[]) =>
    getNextStep(drivePath(startGuidance(vertices), path)).maneuver.roundabout?.exitNumber;

  test('the exit number stays until the exit is passed', () => {
    expect(getExitNumber(toPath(vertices.slice(0, 4)))).toBe(3);
    expect(getExitNumber(toPath(vertices.slice(0, 5)))).toBe(3);
    expect(getExitNumber([...toPath(vertices.slice(0, 5)), [-45, 325]])).toBeUndefined();
  });

  test('the following maneuver of an entry is the one after the exit', () => {
    expect(getFollowingStep(startGuidance(vertices))?.maneuver.type).toBe('RIGHT');
  });
});

test('a distant following maneuver is not previewed', () => {
  expect(getFollowingStep(startGuidance(OUT_AND_BACK))).toBeNull();
});

test('remaining time includes the delay in the duration of the option', () => {
  // prettier-ignore
  const state = drivePath(startGuidance([[0, 0], [0, 1000]], { durationS: 400 }), [[0, 0], [0, 250]]);
  expect(getRemaining(state).distanceM).toBeCloseTo(750, 0);
  expect(getRemaining(state).durationS).toBeCloseTo(300, 0);
});
