/** Drives the state machine along routes from the real server. No browser is involved. */
import type { APIRequestContext } from '@playwright/test';
import fc from 'fast-check';

import { createRuler } from '@/guidance/geometry';
import { buildGuidanceRoute, type GuidanceRoute } from '@/guidance/route';
import { getLineLength } from '@/guidance/routeLine';
import { createGuidanceState, type GuidanceState } from '@/guidance/state';
import { updateLocation, updateTime } from '@/guidance/update';

import { removeRepeats } from '../guidance/fixtures';
import { expect, getTownPosition, test } from './support';
import { createFixAt } from './support/navigation';

const TRIPS = [
  ['Singen', 'Überlingen'],
  ['Wangen im Allgäu', 'Hohenems'],
  ['Überlingen', 'Salem', 'Überlingen'],
  ['Tettnang', 'Neukirch', 'Tettnang', 'Friedrichshafen'],
];
/** The last fixes are clean, since a vehicle that has stopped receives one sooner or later. */
const CLEAN_APPROACH_M = 100;

/** What the receiver does with a fix. The pattern repeats along the route. */
const disturbance = fc.oneof(
  {
    weight: 40,
    arbitrary: fc.record({
      kind: fc.constant('noise'),
      offsetM: fc.nat(15),
      bearingDeg: fc.nat(359),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('inaccurate'),
      offsetM: fc.integer({ min: 250, max: 900 }),
      bearingDeg: fc.nat(359),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('outlier'),
      offsetM: fc.integer({ min: 250, max: 900 }),
      bearingDeg: fc.nat(359),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('dropout'),
      durationS: fc.integer({ min: 2, max: 45 }),
    }),
  },
);
const scenario = fc.record({
  speedMps: fc.integer({ min: 8, max: 36 }),
  disturbances: fc.array(disturbance, { minLength: 150, maxLength: 250 }),
});
type Scenario = typeof scenario extends fc.Arbitrary<infer Value> ? Value : never;

async function calculateRoute(request: APIRequestContext, towns: string[]) {
  const stops = towns.map((label) => ({ label, ...getTownPosition(label) }));
  const response = await request.post('/routes/calculate', {
    data: { stops, profile: { type: 'CAR' }, singleOption: true },
  });
  await expect(response).toBeOK();
  return buildGuidanceRoute((await response.json()).options[0], stops);
}

function simulateDrive(route: GuidanceRoute, { speedMps, disturbances }: Scenario) {
  const lengthM = getLineLength(route.line);
  const samples: { state: GuidanceState; trueProgressM: number; isClean: boolean }[] = [];
  let state = createGuidanceState(route);
  let dropoutEndS = 0;
  let wasClean = false;

  for (
    let timeS = 0;
    timeS * speedMps < lengthM + speedMps && state.status !== 'ARRIVED';
    timeS++
  ) {
    const trueProgressM = Math.min(lengthM, timeS * speedMps);
    const fix = { ...createFixAt(route, trueProgressM, speedMps), timestamp: (timeS + 1) * 1000 };
    const isApproaching = lengthM - trueProgressM < CLEAN_APPROACH_M;
    const event = disturbances[timeS % disturbances.length]!;
    let isClean = false;
    if (isApproaching || (!wasClean && timeS >= dropoutEndS)) {
      // Disturbances are isolated: two outliers 5 s apart would be a real departure.
      state = updateLocation(state, fix);
      isClean = true;
    } else if (timeS < dropoutEndS || event.kind === 'dropout') {
      if (timeS >= dropoutEndS && event.kind === 'dropout') dropoutEndS = timeS + event.durationS;
      state = updateTime(state, fix.timestamp);
    } else {
      const [lng, lat] = createRuler(fix).destination(
        [fix.lng, fix.lat],
        event.offsetM,
        event.bearingDeg,
      );
      state = updateLocation(state, {
        ...fix,
        lat,
        lng,
        accuracyM: event.kind === 'inaccurate' ? event.offsetM : 10,
      });
      isClean = event.kind === 'noise';
    }
    wasClean = isClean;
    samples.push({ state, trueProgressM, isClean });
  }
  return samples;
}

for (const towns of TRIPS) {
  test(`noise and dropouts do not derail guidance: ${towns.join(', ')}`, async ({ request }) => {
    const route = await calculateRoute(request, towns);
    const property = fc.property(scenario, (drive) => {
      const samples = simulateDrive(route, drive);
      const states = samples.map(({ state }) => state);
      const errorsM = samples
        // Arriving sets the progress to the end of the line.
        .filter(({ isClean, state }) => isClean && state.status !== 'ARRIVED')
        .map(({ state, trueProgressM }) => Math.abs(state.progressM - trueProgressM));
      const promptKeys = removeRepeats(states.map(({ prompt }) => prompt)).map(
        (prompt) => `${prompt?.stepIndex}/${prompt?.stage}`,
      );
      const completedStops = removeRepeats(states.map(({ completedStop }) => completedStop?.label));

      expect(removeRepeats(states.map(({ status }) => status))).toEqual(['ACTIVE', 'ARRIVED']);
      expect(Math.max(...errorsM)).toBeLessThan(75);
      expect(completedStops).toEqual([undefined, ...towns.slice(1, -1)]);
      expect(new Set(promptKeys).size).toBe(promptKeys.length);
    });
    fc.assert(property, { seed: 20_270_111, numRuns: 25, endOnFailure: true });
  });
}
