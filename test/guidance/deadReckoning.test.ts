import type { GuidanceState } from '@/guidance/state';
import { updateTime } from '@/guidance/update';

import { drivePath, holdPosition, startGuidance } from './fixtures';

const TUNNELS = [{ startIndex: 1, endIndex: 3 }];

// prettier-ignore
const driveToPortal = (tunnels = TUNNELS) => drivePath(
  startGuidance([[0, 0], [0, 200], [0, 2000, 'KEEP_RIGHT'], [0, 4000], [0, 9000]], { tunnels }),
  [[0, 0], [0, 200]],
  { speedMps: 20 },
);
const advanceClock = (state: GuidanceState, seconds: number) =>
  updateTime(state, state.now + seconds * 1000);

test('in a tunnel, progress continues at the entry speed and is marked as estimated', () => {
  const state = advanceClock(driveToPortal(), 100);
  expect(state.progressM).toBeCloseTo(2200, 0);
  expect(state).toMatchObject({ isEstimated: true, stepIndex: 2, status: 'ACTIVE' });
});

test('a fix that is 2 s late starts no estimate', () => {
  expect(advanceClock(driveToPortal(), 2).isEstimated).toBe(false);
});

test.each([80, 900])(
  'fixes of %d m accuracy at the portal do not halt the estimate',
  (accuracyM) => {
    const state = holdPosition(driveToPortal(), [0, 200], 20, { accuracyM, speedMps: 0 });
    expect(state.progressM).toBeCloseTo(600, 0);
  },
);

test('an inaccurate fix beyond the tunnel exit ends the estimate', () => {
  const state = holdPosition(advanceClock(driveToPortal(), 200), [0, 4100], 1, { accuracyM: 80 });
  expect(state.progressM).toBeCloseTo(4100, 0);
  expect(state.isEstimated).toBe(false);
});

test('a fix corrects an estimate that ran ahead', () => {
  const state = holdPosition(advanceClock(driveToPortal(), 100), [0, 1500], 1);
  expect(state.progressM).toBeCloseTo(1500, 0);
  expect(state).toMatchObject({ isEstimated: false, stepIndex: 1 });
});

test('the estimate ends 30 s after the tunnel exit', () => {
  expect(advanceClock(driveToPortal(), 3600).progressM).toBeCloseTo(4600, 0);
});

test('without a tunnel the estimate ends after 30 s', () => {
  expect(advanceClock(driveToPortal([]), 3600).progressM).toBeCloseTo(800, 0);
});

test('an estimate never arrives', () => {
  const state = advanceClock(driveToPortal([{ startIndex: 1, endIndex: 4 }]), 3600);
  expect(state.status).toBe('ACTIVE');
});

test('a stationary vehicle is not moved', () => {
  const stopped = holdPosition(driveToPortal(), [0, 200], 1, { speedMps: 0 });
  expect(advanceClock(stopped, 60).progressM).toBe(stopped.progressM);
});
