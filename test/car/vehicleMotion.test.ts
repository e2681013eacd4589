import { applySpeedReading, UNKNOWN_MOTION } from '@/car/vehicleMotion';

type Reading = [timeS: number, speedMps: number | null];

function getStatus(readings: Reading[]) {
  return readings.reduce(
    (motion, [timeS, speedMps]) => applySpeedReading(motion, speedMps, timeS * 1000),
    UNKNOWN_MOTION,
  ).status;
}

// prettier-ignore
test.each<[string, Reading[], string]>([
  ['no measured speed', [[0, null]], 'unknown'],
  ['a first reading at standstill', [[0, 0]], 'stopped'],
  ['one reading above walking pace', [[0, 0], [1, 1.5]], 'moving'],
  ['GPS noise while parked', [[0, 0], [1, 1]], 'stopped'],
  ['a dropout while parked', [[0, 0], [1, null]], 'stopped'],
  ['creeping in a queue', [[0, 10], [1, 1], [3, 1], [5, 1]], 'moving'],
  ['2 s of standstill', [[0, 10], [1, 0], [3, 0]], 'moving'],
  ['3 s of standstill', [[0, 10], [1, 0], [4, 0]], 'stopped'],
  ['a dropout while moving', [[0, 10], [1, null], [600, null]], 'moving'],
  ['zero readings around an unknown speed', [[0, 10], [1, 0], [2, null], [4, 0]], 'moving'],
  ['zero readings around a gap', [[0, 10], [1, 0], [20, 0]], 'moving'],
])('the status after %s', (_, readings, expectedStatus) => {
  expect(getStatus(readings)).toBe(expectedStatus);
});
