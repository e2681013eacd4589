import { getLineLength, getPointAt } from '@/guidance/routeLine';

import { expect, getTownPosition, test, type App } from './support';
import {
  createOffRouteFix,
  driveAlong,
  navigateToPlace,
  sendFixes,
  waitForRoute,
} from './support/navigation';
import { calculateRoutes, chooseStop } from './support/planner';

async function startNavigation(app: App) {
  await app.open('/search', { position: getTownPosition('Überlingen') });
  return navigateToPlace(app.page, 'Salem');
}

const listSpokenTexts = (app: App) => app.page.evaluate<string[]>('wayfill.spokenTexts');

test('acceptance check 7: 6 s at 100 m off the route shows Rerouting and a new maneuver', async ({
  app,
}) => {
  const { page } = app;
  const route = await startNavigation(app);
  // In the town centre, another street lies 100 m to the side.
  await driveAlong(page, route, 0, 200);
  const maneuver = page.getByTestId('next-maneuver');
  const previousLabel = await maneuver.getAttribute('aria-label');
  // The banner is brief, so the page itself watches for it.
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const banner = document.querySelector('[data-testid=navigation-banner]');
      if (banner?.textContent?.includes('Rerouting')) document.body.dataset.sawRerouting = 'true';
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });

  const newRoutePromise = waitForRoute(page);
  const offRouteFix = createOffRouteFix(route, 200, 100);
  await sendFixes(page, Array(6).fill(offRouteFix));

  await expect(page.locator('body')).toHaveAttribute('data-saw-rerouting', 'true');
  const newRoute = await newRoutePromise;
  expect(newRoute.stops[0]).toMatchObject({ lat: offRouteFix.lat, lng: offRouteFix.lng });
  await expect(maneuver).toHaveAccessibleName(
    new RegExp(newRoute.steps[1]!.maneuver.instruction.replace(/\W/g, '.')),
  );
  expect(await maneuver.getAttribute('aria-label')).not.toBe(previousLabel);
});

test('acceptance check 8: rotating adapts the layout and guidance continues', async ({ app }) => {
  const { page } = app;
  await app.open('/route', { position: getTownPosition('Überlingen') });
  await chooseStop(page, 'Destination', 'Salem');
  const routePromise = waitForRoute(page);
  await calculateRoutes(page);
  const route = await routePromise;
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByTestId('next-maneuver')).toBeVisible();
  await driveAlong(page, route, 0, 3000);
  const tripBar = page.getByTestId('trip-bar');
  const remainingText = /· [\d.]+\skm/.exec(await tripBar.innerText())![0];
  const spokenTexts = await listSpokenTexts(app);
  let requestCount = 0;
  page.on('request', (request) => void (request.url().endsWith('/calculate') && requestCount++));

  await app.rotate();

  for (const panel of [page.getByTestId('navigation-banner'), tripBar]) {
    await expect.poll(async () => (await panel.boundingBox())!.width).toBeLessThan(844 / 2);
    await expect(panel).toBeInViewport({ ratio: 1 });
  }
  await expect(tripBar).toContainText(remainingText);
  expect(await listSpokenTexts(app)).toEqual(spokenTexts);
  await driveAlong(page, route, 3000, getLineLength(route.line));
  await expect(page.getByRole('dialog', { name: 'You’ve arrived' })).toBeVisible();
  expect(requestCount).toBe(0);
});

test('after a restart without a connection, navigation resumes where it was', async ({ app }) => {
  const { page } = app;
  const route = await startNavigation(app);
  await driveAlong(page, route, 0, 3000);
  const maneuver = page.getByTestId('next-maneuver');
  const { instruction } = route.steps.find(({ distanceM }) => distanceM > 3000)!.maneuver;

  await app.goOffline();
  await app.open('/', { position: getPointAt(route.line, 3000) });
  await page.getByRole('button', { name: 'Resume', exact: true }).click();

  await expect.poll(() => maneuver.getAttribute('aria-label')).toContain(instruction);
});
