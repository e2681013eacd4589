import { expect, test } from '../e2e/support';
import { CAR_VIEWPORTS } from '../e2e/support/car';
import { driveAlong, navigateToPlace } from '../e2e/support/navigation';
import { getStrings } from './strings';

test.use({ deviceScaleFactor: 1 });

const NOTICE = { code: 'TOLLS_NOT_AVOIDED', country: null, stopIndex: null, distanceM: 2400 };

test('following maneuver, route notice and route offer', async ({ app, locale }) => {
  const { page } = app;
  const { car, traffic } = getStrings(locale);
  const viewports = { portrait: page.viewportSize()!, landscape: CAR_VIEWPORTS.landscape };
  const takeScreenshots = async (name: string) => {
    for (const [viewportName, viewport] of Object.entries(viewports)) {
      await page.setViewportSize(viewport);
      await app.takeScreenshot(`notices-${name}-${viewportName}`);
    }
  };
  await app.open('/search');
  await page.route('**/routes/calculate', async (request) => {
    const response = await request.fetch();
    await request.fulfill({ response, json: { ...(await response.json()), notices: [NOTICE] } });
  });
  const route = await navigateToPlace(page, 'Singen');
  const { steps } = route;
  const closeStep = steps.find(
    ({ distanceM }, index) =>
      index > 0 && (steps[index + 1]?.distanceM ?? Infinity) - distanceM < 150,
  );
  const progressM = Math.max(1, (closeStep ?? steps[1]!).distanceM - 30);
  await driveAlong(page, route, 0, progressM);
  await takeScreenshots('phone');
  await page.evaluate(() => wayfill.car.connect());
  await takeScreenshots('car');

  const flow = [{ startIndex: 1, endIndex: route.line.length - 1, level: 'JAMMED', delayS: 1200 }];
  await page.route('**/routes/traffic', async (request) =>
    request.fulfill({
      response: await request.fetch(),
      json: { trafficDelayS: 1200, incidents: [], flow },
    }),
  );
  await driveAlong(page, route, progressM, progressM + 900);
  await expect(page.getByText(traffic.offer.faster)).toBeVisible();
  await takeScreenshots('car-offer');
  await page.getByRole('button', { name: car.navigation.openHome }).click();
  await takeScreenshots('car-home');
});
