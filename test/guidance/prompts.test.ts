import { replaceRoute } from '@/guidance/rerouting';
import type { GuidanceState } from '@/guidance/state';

import {
  createRoute,
  drivePath,
  recordDrive,
  removeRepeats,
  startGuidance,
  type Vertex,
} from './fixtures';

// prettier-ignore
const ROUTE: Vertex[] = [[0, 0], [0, 5000, 'RIGHT'], [5000, 5000]];

const getPrompts = (states: GuidanceState[]) =>
  removeRepeats(states.map(({ prompt }) => prompt)).filter((prompt) => prompt !== null);
const recordApproach = (speedMps: number) =>
  // prettier-ignore
  getPrompts(recordDrive(startGuidance(ROUTE), [[0, 0], [0, 5000]], { speedMps }));

test('each stage of a maneuver is prompted once, in order', () => {
  expect(recordApproach(14).map(({ stage }) => stage)).toEqual(['continue', 'far', 'near', 'now']);
});

test('prompt distances grow with speed', () => {
  const [, ...townPrompts] = recordApproach(10);
  const [, ...motorwayPrompts] = recordApproach(36);
  expect(motorwayPrompts).toHaveLength(3);
  motorwayPrompts.forEach(({ distanceM }, index) => {
    expect(distanceM).toBeGreaterThan(3 * townPrompts[index]!.distanceM);
  });
});

test('slowing down does not repeat a stage', () => {
  // prettier-ignore
  const fast = drivePath(startGuidance(ROUTE), [[0, 0], [0, 4400]], { speedMps: 36 });
  // prettier-ignore
  const prompts = getPrompts([fast, ...recordDrive(fast, [[0, 4400], [0, 5000]], { speedMps: 8 })]);
  expect(prompts.map(({ stage }) => stage)).toEqual(['near', 'now']);
});

test('a new route to the same maneuver does not repeat its prompt', () => {
  // prettier-ignore
  const state = drivePath(startGuidance(ROUTE), [[0, 0], [0, 4820]]);
  const rerouted = replaceRoute(state, createRoute([[0, 4820], ...ROUTE.slice(1)]));
  expect(rerouted.prompt).toMatchObject({ stage: 'near', wasSpoken: true });
});

test('nothing is prompted while off route', () => {
  // prettier-ignore
  const state = drivePath(startGuidance(ROUTE), [[0, 0], [0, 4000], [100, 4000], [100, 4900]]);
  expect(state.prompt?.stage).toBe('continue');
});
