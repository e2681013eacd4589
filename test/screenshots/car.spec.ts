import { getLineLength } from '@/guidance/routeLine';

import { expect, getTownPosition, test } from '../e2e/support';
import { CAR_VIEWPORTS, CONNECTED, sayText, setSpeed } from '../e2e/support/car';
import { driveAlong, waitForRoute } from '../e2e/support/navigation';
import { getStrings } from './strings';

test.use({ deviceScaleFactor: 1 });

test('car mode', async ({ app, locale }) => {
  const { page } = app;
  const { car, common, navigation } = getStrings(locale);
  const viewports = { ...CAR_VIEWPORTS, portrait: page.viewportSize()! };
  const press = (name: string) =>
    page
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .last()
      .click();
  const takeScreenshots = async (name: string, viewportNames = Object.keys(viewports)) => {
    for (const [viewportName, viewport] of Object.entries(viewports)) {
      if (!viewportNames.includes(viewportName)) continue;
      await page.setViewportSize(viewport);
      await app.takeScreenshot(`car-${name}-${viewportName}`);
    }
  };
  const firstRow = page.getByTestId('car-row').first();

  await app.open('/car', { ...CONNECTED, position: getTownPosition('Konstanz') });
  await press(car.addresses.home);
  await page.getByRole('searchbox').fill('Seestraße');
  await takeScreenshots('search', ['800x480', 'portrait']);
  await firstRow.click();
  await takeScreenshots('home');
  await press(car.fuel.tile);
  await takeScreenshots('fuel');
  await press(common.actions.back);
  await press(car.chargers.tile);
  await takeScreenshots('chargers', ['800x480', 'portrait']);
  await press(common.actions.back);
  await press(car.favourites.title);
  await takeScreenshots('empty', ['landscape']);
  await press(common.actions.back);

  await setSpeed(page, 12);
  await press(car.voice.start);
  await takeScreenshots('voice', ['landscape']);
  await sayText(page, 'Singen');
  await takeScreenshots('search-moving', ['800x480', 'portrait']);
  const pendingRoute = waitForRoute(page);
  await firstRow.click();
  const route = await pendingRoute;
  await expect(page.getByTestId('next-maneuver')).toBeVisible();
  const progressM = route.steps[3]!.distanceM - 80;
  await driveAlong(page, route, 0, progressM);
  await takeScreenshots('navigation');
  await press(car.navigation.openHome);
  await takeScreenshots('home-guiding', ['800x480', 'portrait']);
  await press(car.home.returnToNavigation);
  await press(navigation.trip.end);
  await takeScreenshots('end', ['landscape']);
  await press(navigation.end.cancel);

  await driveAlong(page, route, progressM, getLineLength(route.line), 40);
  await takeScreenshots('arrival', ['800x480']);
  await driveAlong(page, route, getLineLength(route.line), getLineLength(route.line) + 1, 0.4);
  await press(common.actions.done);
  await expect(page.getByText(car.feedback.question)).toBeVisible();
  await takeScreenshots('feedback-request', ['800x480']);
  await press(car.feedback.accept);
  await takeScreenshots('feedback', ['landscape']);
});
