import type { RouteOption } from '@/services/routing';
import { getDistanceM } from '@/utils/geo';

import { expect, getTownPosition, test } from './support';
import { waitForRoute } from './support/navigation';
import { calculateRoutes, chooseStop } from './support/planner';
import { moveSlider } from './support/plans';

test('acceptance check 9: near destination lists only the incidents within 10 km', async ({
  app,
}) => {
  const { page } = app;
  await app.open('/route');
  await chooseStop(page, 'Destination', 'Singen');
  const routePromise = waitForRoute(page);
  const options = await calculateRoutes(page);
  const { option, stops } = await routePromise;
  const listTitles = (incidents: RouteOption['incidents']) =>
    incidents.map(({ title }) => new RegExp(title));
  const nearDestination = option.incidents.filter(
    (incident) => getDistanceM(incident, stops.at(-1)!) <= 10_000,
  );
  expect(nearDestination.map(({ kind }) => kind)).toEqual(['ACCIDENT']);
  await expect(options.first()).toContainText('3 incidents');

  await page.getByRole('button', { name: 'Show all traffic reports' }).click();
  const rows = page.getByTestId('incident-row');
  await expect(rows).toHaveText(listTitles(option.incidents));
  await page.getByRole('radio', { name: 'Near destination' }).click();
  await expect(page.getByText(/^20\skm$/)).toBeVisible();
  await moveSlider(page, 'Radius', 2);
  await expect(rows).toHaveText(listTitles(option.incidents));
  await moveSlider(page, 'Radius', -4);
  await expect(page.getByText(/^10\skm$/)).toBeVisible();
  await expect(rows).toHaveText(listTitles(nearDestination));
});

test('the traffic layer colours roads and shows incidents, and leads to the list', async ({
  app,
}) => {
  const { page } = app;
  const listValues = async (layerId: string, name: string) =>
    (await app.listMapFeatures(layerId)).map((properties) => properties[name]);
  await app.open('/');
  await page.getByRole('checkbox', { name: 'Traffic' }).click();
  await app.moveMap(getTownPosition('Allensbach'), 10.5);
  await expect
    .poll(() => listValues('traffic-flow', 'level'))
    .toEqual(expect.arrayContaining(['FREE', 'JAMMED']));
  await expect.poll(() => listValues('traffic-incidents', 'image')).toContain('incident-jam');

  await page.getByRole('button', { name: /Live traffic/ }).click();
  await expect(page.getByTestId('incident-row').filter({ hasText: 'Road closed' })).toBeVisible();
});
