import { expect, getTownPosition, test } from '../e2e/support';
import { calculateRoutes, chooseSearchResult, chooseStop } from '../e2e/support/planner';
import { getStrings } from './strings';

test('search', async ({ app, locale }) => {
  const { page } = app;
  const { search } = getStrings(locale);
  await app.open('/search');
  await expect(page.getByText(search.intro.title)).toBeVisible();
  await app.takeScreenshot('search-intro');
  await page.getByRole('searchbox').fill('kon');
  await app.takeScreenshot('search-results');
  await page.getByRole('searchbox').fill('qqqqq');
  await app.takeScreenshot('search-empty');
  await chooseSearchResult(page, 'Meersburg');
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.takeScreenshot('search-place');
  await app.open('/search');
  await expect(page.getByText(search.recents, { exact: true })).toBeVisible();
  await app.takeScreenshot('search-recents');
});

test('planner and options', async ({ app, locale }) => {
  const { page } = app;
  const { common, routing, vehicles } = getStrings(locale);
  const press = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  const calculate = () => calculateRoutes(page, routing.planner.calculate);
  await app.open('/route', { position: getTownPosition('Wangen im Allgäu') });
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await app.takeScreenshot('planner-empty');
  await chooseStop(page, routing.stops.destination, 'Hohenems');
  await calculate();
  await app.takeScreenshot('route-options-no-consumption');

  await page.getByRole('button', { name: routing.cost.add, exact: true }).click();
  await page.getByLabel(vehicles.form.consumption).fill('6,5');
  await app.takeScreenshot('vehicle-form');
  await press(common.actions.save);
  await app.takeScreenshot('route-options');
  await page.getByRole('tab', { name: /min/i }).last().click();
  await app.takeScreenshot('route-options-alternative');
  await press(routing.stations.showAll);
  await app.takeScreenshot('route-stations');
  await press(common.actions.close);
  await app.rotate();
  await app.takeScreenshot('route-options-landscape');
  await app.rotate();
  await press(common.actions.save);
  await app.takeScreenshot('route-save');
  await press(common.actions.close);

  await press(common.actions.back);
  await press(routing.stops.add);
  await chooseSearchResult(page, 'Lindau');
  await page.getByRole('checkbox', { name: routing.avoid.avoidTolls }).click();
  await press(routing.avoid.countries);
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await app.takeScreenshot('planner-countries');
  await press(common.actions.done);
  await app.takeScreenshot('planner-stops');
  await calculate();
  await app.takeScreenshot('route-options-notice');
});

test('motorhome warnings and errors', async ({ app, locale }) => {
  const { page } = app;
  const { common, routing, vehicles } = getStrings(locale);
  await app.open('/route', { position: getTownPosition('Überlingen') });
  await page.getByRole('radio', { name: vehicles.types.MOTORHOME }).click();
  await page.getByRole('button', { name: routing.planner.addDimensionsHint }).click();
  await page.getByLabel(vehicles.form.height, { exact: true }).fill('26');
  await page.getByRole('button', { name: common.actions.save }).click();
  await app.takeScreenshot('vehicle-form-error');
  await page.getByLabel(vehicles.form.height, { exact: true }).fill('2,6');
  await page.getByRole('button', { name: common.actions.save }).click();
  await chooseStop(page, routing.stops.destination, 'Salem');
  await calculateRoutes(page, routing.planner.calculate);
  await app.takeScreenshot('route-options-warnings');

  await page.getByRole('button', { name: common.actions.back }).click();
  await chooseStop(page, routing.stops.destination, '47.60000, 9.40000');
  await page.getByRole('button', { name: routing.planner.calculate }).click();
  await expect(page.getByRole('button', { name: routing.options.editRoute })).toBeVisible();
  await app.takeScreenshot('route-options-error');
  await app.open('/vehicles');
  await expect(page.getByText(vehicles.defaultHint)).toBeVisible();
  await app.takeScreenshot('vehicles');
});

test('imperial vehicle values', async ({ app, locale }) => {
  const { page } = app;
  const { common, routing, settings, vehicles } = getStrings(locale);
  await app.open('/settings');
  await page.getByText(settings.units.title, { exact: true }).click();
  await page.getByText(settings.units.imperial).click();
  await app.open('/route', { position: getTownPosition('Überlingen') });
  await page.getByRole('radio', { name: vehicles.types.MOTORHOME }).click();
  await page.getByRole('button', { name: routing.planner.addDimensionsHint }).click();
  await page.getByLabel(vehicles.form.consumption).fill('28');
  await page.getByLabel(vehicles.form.height, { exact: true }).fill('8');
  await page.getByLabel(vehicles.form.heightInches).fill('6');
  await page.getByLabel(vehicles.form.weight, { exact: true }).fill('7700');
  await app.takeScreenshot('vehicle-form-imperial');
  await page.getByRole('button', { name: common.actions.save }).click();
  await chooseStop(page, routing.stops.destination, 'Salem');
  await calculateRoutes(page, routing.planner.calculate);
  await page.getByText(routing.warnings.title).scrollIntoViewIfNeeded();
  await app.takeScreenshot('route-options-imperial');
});
