import { expect, type Page } from '@playwright/test';

import { createRuler } from '@/guidance/geometry';
import { buildGuidanceRoute, type GuidanceRoute } from '@/guidance/route';
import { getBearingBetween, getPointAt } from '@/guidance/routeLine';
import type { Position } from '@/services/location';

import { chooseSearchResult } from './planner';

type UntimedFix = Omit<Position, 'timestamp'>;

declare global {
  var simulatedReceiver: { timestamp: number; timer?: number } | undefined;
}

/** Resolves to the first option of the next route that the app requests. */
export async function waitForRoute(page: Page): Promise<GuidanceRoute> {
  const response = await page.waitForResponse(
    (candidate) =>
      candidate.url().endsWith('/routes/calculate') && candidate.request().method() === 'POST',
  );
  const { options } = await response.json();
  return buildGuidanceRoute(options[0], response.request().postDataJSON().stops);
}

/** From the open search screen: chooses `name` and presses Navigate in its sheet. */
export async function navigateToPlace(page: Page, name: string): Promise<GuidanceRoute> {
  await chooseSearchResult(page, name);
  const route = waitForRoute(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Navig/ })
    .click();
  await expect(page.getByTestId('next-maneuver')).toBeVisible();
  return route;
}

export function createFixAt(
  { line }: GuidanceRoute,
  distanceM: number,
  speedMps: number,
): UntimedFix {
  const headingDeg = getBearingBetween(line, distanceM - 5, distanceM + 5);
  return { ...getPointAt(line, distanceM), accuracyM: 5, speedMps, headingDeg };
}

/**
 * Delivers `fixes` at once, with timestamps one second apart. The last one is repeated each
 * second until the next call, unless `losesSignal` is set.
 */
export async function sendFixes(
  page: Page,
  fixes: UntimedFix[],
  losesSignal = false,
): Promise<void> {
  await page.evaluate(
    ({ fixes, losesSignal }) => {
      const receiver = (globalThis.simulatedReceiver ??= { timestamp: 0 });
      const sendFix = (fix: (typeof fixes)[number]) => {
        receiver.timestamp = Math.max(receiver.timestamp, Date.now()) + 1000;
        wayfill.setPosition({ ...fix, timestamp: receiver.timestamp });
      };
      clearInterval(receiver.timer);
      fixes.forEach(sendFix);
      if (!losesSignal) receiver.timer = window.setInterval(() => sendFix(fixes.at(-1)!), 1000);
    },
    { fixes, losesSignal },
  );
}

export async function driveAlong(
  page: Page,
  route: GuidanceRoute,
  fromM: number,
  toM: number,
  speedMps = 14,
): Promise<void> {
  const distancesM = Array.from(
    { length: Math.ceil((toM - fromM) / speedMps) },
    (_, index) => fromM + index * speedMps,
  );
  await sendFixes(
    page,
    [...distancesM, toM].map((distanceM) => createFixAt(route, distanceM, speedMps)),
  );
}

/** A fix `offsetM` to the right of the route. */
export function createOffRouteFix(
  route: GuidanceRoute,
  distanceM: number,
  offsetM: number,
): UntimedFix {
  const fix = createFixAt(route, distanceM, 10);
  const headingDeg = (fix.headingDeg! + 90) % 360;
  const [lng, lat] = createRuler(fix).destination([fix.lng, fix.lat], offsetM, headingDeg);
  return { ...fix, lat, lng, headingDeg };
}
