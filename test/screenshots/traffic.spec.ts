import { expect, test } from '../e2e/support';
import { driveAlong, waitForRoute } from '../e2e/support/navigation';
import { calculateRoutes, chooseStop } from '../e2e/support/planner';
import { getStrings } from './strings';

test('traffic layer and incidents nearby', async ({ app, locale }) => {
  const { page } = app;
  const { traffic } = getStrings(locale);
  await app.open('/');
  await page.getByRole('checkbox', { name: traffic.title }).click();
  await app.moveMap({ lat: 47.68, lng: 9.145 }, 11.2);
  await expect(page.getByText(traffic.layer.ready)).toBeVisible();
  await app.takeScreenshot('traffic-layer');
  await page.getByText(traffic.layer.ready).click();
  await expect(page.getByTestId('incident-row').first()).toBeVisible();
  await app.takeScreenshot('traffic-nearby');
  await page.getByTestId('incident-row').nth(1).click();
  await app.takeScreenshot('traffic-selected');
  await app.rotate();
  await app.takeScreenshot('traffic-landscape');
});

test('traffic on a route', async ({ app, locale }) => {
  const { page } = app;
  const { common, routing, traffic } = getStrings(locale);
  await app.open('/route');
  await chooseStop(page, routing.stops.destination, 'Singen');
  const routePromise = waitForRoute(page);
  await calculateRoutes(page, routing.planner.calculate);
  const route = await routePromise;
  await app.takeScreenshot('traffic-options');
  const showAll = page.getByRole('button', { name: traffic.showAll });
  await showAll.scrollIntoViewIfNeeded();
  await app.takeScreenshot('traffic-option-details');
  await showAll.click();
  await app.takeScreenshot('traffic-route');
  await page.getByRole('radio', { name: traffic.scope.destination }).click();
  await app.takeScreenshot('traffic-near-destination');

  await page.getByRole('button', { name: common.actions.back }).last().click();
  await page.getByRole('button', { name: routing.options.start, exact: true }).click();
  await expect(page.getByTestId('next-maneuver')).toBeVisible();
  await driveAlong(page, route, 0, 300);
  await expect(page.getByTestId('next-incident')).toBeVisible();
  await app.takeScreenshot('traffic-navigation');

  // A long jam appears on the rest of the route.
  const endIndex = route.line.length - 1;
  const flow = [{ startIndex: 1, endIndex, level: 'JAMMED', delayS: 1200 }];
  await page.route('**/routes/traffic', async (request) =>
    request.fulfill({
      response: await request.fetch(),
      json: { trafficDelayS: 1200, incidents: [], flow },
    }),
  );
  await driveAlong(page, route, 300, 1200);
  await expect(page.getByText(traffic.offer.faster)).toBeVisible();
  await app.takeScreenshot('traffic-faster-route');
});
