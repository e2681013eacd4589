import { getLineLength } from '@/guidance/routeLine';

import { expect, getTownPosition, test } from '../e2e/support';
import {
  createFixAt,
  createOffRouteFix,
  driveAlong,
  navigateToPlace,
  sendFixes,
  waitForRoute,
} from '../e2e/support/navigation';
import { chooseSearchResult } from '../e2e/support/planner';
import { getStrings } from './strings';

test('guidance', async ({ app, locale }) => {
  const { page } = app;
  const { navigation } = getStrings(locale);
  const press = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  await app.open('/search', { position: getTownPosition('Wangen im Allgäu') });
  let route = await navigateToPlace(page, 'Hohenems');
  let progressM = 0;
  const driveTo = async (distanceM: number, speedMps?: number) => {
    await driveAlong(page, route, progressM, distanceM, speedMps);
    progressM = distanceM;
  };
  await press(navigation.controls.overview);
  await app.takeScreenshot('navigation-overview');
  await press(navigation.controls.recentre);

  await driveTo(route.steps[1]!.distanceM - 60, 12);
  await app.takeScreenshot('navigation-turn');

  await driveTo(route.tunnels[0]!.distanceM - 20, 27);
  await app.waitForMap();
  await sendFixes(page, [createFixAt(route, progressM, 27)], true);
  await expect(page.getByText(navigation.notices.estimated)).toBeVisible();
  // The estimate moves the map every second, so it never settles.
  await page.screenshot({ path: `screenshots/navigation-tunnel-${test.info().project.name}.png` });

  const exitStep = route.steps.findLast(({ maneuver }) => maneuver.lanes.length > 0)!;
  await driveTo(exitStep.distanceM - 180, 33);
  await app.takeScreenshot('navigation-lanes');
  await app.rotate();
  await app.takeScreenshot('navigation-landscape');
  await app.rotate();

  await press(navigation.stations.fuelTitle);
  await app.takeScreenshot('navigation-stations');
  const routeWithStop = waitForRoute(page);
  await page.getByTestId('station-ahead').first().click();
  route = await routeWithStop;
  progressM = 0;
  await app.takeScreenshot('navigation-stop');
  await driveTo(route.legs[0]!.endM);
  await app.takeScreenshot('navigation-stop-reached');

  await app.goOffline();
  await sendFixes(page, Array(7).fill(createOffRouteFix(route, progressM, 150)));
  await expect(page.getByText(navigation.notices.offline)).toBeVisible();
  await app.takeScreenshot('navigation-offline');
  await driveTo(progressM + 60);
  await app.goOnline();

  await press(navigation.trip.end);
  await app.takeScreenshot('navigation-end');
  await press(navigation.end.cancel);
  await driveTo(getLineLength(route.line));
  await expect(page.getByText(navigation.arrival.title)).toBeVisible();
  await app.takeScreenshot('navigation-arrival');
});

test('roundabout, rerouting and resume', async ({ app, locale }) => {
  const { page } = app;
  const { navigation } = getStrings(locale);
  await app.open('/search', { position: getTownPosition('Singen') });
  const route = await navigateToPlace(page, 'Friedrichshafen');
  const entryM = route.steps.find(({ maneuver }) => maneuver.roundabout)!.distanceM;
  await driveAlong(page, route, 0, entryM - 70);
  await expect(page.getByRole('button', { name: navigation.controls.overview })).toBeVisible();
  await app.takeScreenshot('navigation-roundabout');

  await page.route('**/routes/calculate', () => {});
  await sendFixes(page, Array(7).fill(createOffRouteFix(route, entryM - 70, 200)));
  await app.takeScreenshot('navigation-rerouting', { isLoading: true });

  await app.open('/');
  await expect(page.getByText(navigation.resume.title)).toBeVisible();
  await app.takeScreenshot('navigation-resume');
});

test('startup', async ({ app, locale }) => {
  const { page } = app;
  const { navigation } = getStrings(locale);
  await app.open('/search', { permission: 'blocked' });
  await chooseSearchResult(page, 'Meersburg');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Navig/ })
    .click();
  await expect(page.getByText(navigation.startup.noPermission.title)).toBeVisible();
  await app.takeScreenshot('navigation-no-permission');

  await page.route('**/routes/calculate', () => {});
  await app.open('/search', { permission: 'granted' });
  await chooseSearchResult(page, 'Meersburg');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Navig/ })
    .click();
  await expect(page.getByText(navigation.startup.calculating)).toBeVisible();
  await app.takeScreenshot('navigation-calculating', { isLoading: true });
});
