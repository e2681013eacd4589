import type { Page } from '@playwright/test';

import { expect, getTownPosition, test } from '../e2e/support';
import { navigateToPlace } from '../e2e/support/navigation';
import { calculateRoutes, chooseStop } from '../e2e/support/planner';
import { chooseUnavailablePlug, moveSlider, setUpVehicle } from '../e2e/support/plans';
import { getStrings } from './strings';

const START = { position: getTownPosition('Wangen im Allgäu') };

async function scrollToPlan(page: Page, title: string) {
  await expect(page.getByTestId('plan-answer')).not.toHaveAttribute('aria-busy', 'true');
  await page.getByRole('group', { name: title }).evaluate((section) => section.scrollIntoView());
}

test('fuel and charging plans', async ({ app, locale }) => {
  const { page } = app;
  const { common, plans, routing, vehicles } = getStrings(locale);
  const press = (name: string) => page.getByRole('button', { name }).last().click();
  const expandAnswer = () => page.getByTestId('plan-answer').getByRole('button').first().click();
  await app.open('/route', START);
  await chooseStop(page, routing.stops.destination, 'Hohenems');
  await calculateRoutes(page, routing.planner.calculate);
  await setUpVehicle(page, 'fuel', locale);
  await scrollToPlan(page, plans.fuel.title);
  await app.takeScreenshot('plan-no-stop');

  await moveSlider(page, plans.fuel.level, -7);
  await press(plans.adjust);
  await moveSlider(page, plans.settings.arrival, 8);
  await app.takeScreenshot('plan-settings');
  await press(common.actions.done);
  await scrollToPlan(page, plans.fuel.title);
  await app.takeScreenshot('plan-fuel');
  await expandAnswer();
  await page.getByTestId('plan-answer').evaluate((answer) => answer.scrollIntoView());
  await app.takeScreenshot('plan-fuel-working');

  await app.open('/vehicles/planned');
  await page.getByRole('radio', { name: vehicles.electric }).click();
  await page.getByLabel(vehicles.form.consumption).fill('18');
  await page.getByLabel(vehicles.form.battery).fill('20');
  await page.getByLabel(vehicles.form.chargingPower).fill('100');
  await app.takeScreenshot('vehicle-form-electric');
  await press(common.actions.save);
  await app.open('/route', START);
  await calculateRoutes(page, routing.planner.calculate);
  await moveSlider(page, plans.charging.level, -8);
  await scrollToPlan(page, plans.charging.title);
  await expandAnswer();
  await app.takeScreenshot('plan-charging');

  await app.open('/vehicles/planned');
  await chooseUnavailablePlug(page, locale);
  await app.open('/route', START);
  await calculateRoutes(page, routing.planner.calculate);
  await scrollToPlan(page, plans.charging.title);
  await expandAnswer();
  await app.takeScreenshot('plan-gap');
});

test('best value ahead', async ({ app, locale }) => {
  const { page } = app;
  await app.open('/search', START);
  await navigateToPlace(page, 'Hohenems');
  await page
    .getByRole('button', { name: getStrings(locale).navigation.stations.fuelTitle })
    .click();
  await expect(page.getByTestId('best-value-ahead').first()).toBeVisible();
  await app.takeScreenshot('plan-stations-ahead');
  await page.getByRole('dialog').getByRole('button', { expanded: false }).first().click();
  await app.takeScreenshot('plan-stations-ahead-working');
});
