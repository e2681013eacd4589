import type { Page } from '@playwright/test';

import { getStrings } from '../../screenshots/strings';

/** From Route Options: saves a vehicle through the plan's Set up button. */
export async function setUpVehicle(
  page: Page,
  kind: 'fuel' | 'charging',
  locale?: string,
): Promise<void> {
  const { common, plans, vehicles } = getStrings(locale);
  await page.getByRole('button', { name: plans.setUp }).click();
  if (kind === 'fuel') {
    await page.getByLabel(vehicles.form.consumption).fill('7');
    await page.getByLabel(vehicles.form.tank).fill('50');
  } else {
    await page.getByRole('radio', { name: vehicles.electric }).click();
    await page.getByLabel(vehicles.form.consumption).fill('18');
    await page.getByLabel(vehicles.form.battery).fill('20');
    await page.getByLabel(vehicles.form.chargingPower).fill('100');
  }
  await page.getByRole('button', { name: common.actions.save }).last().click();
}

/** Presses a step button of the slider `label`; a negative `stepCount` decreases its value. */
export async function moveSlider(page: Page, label: string, stepCount: number): Promise<void> {
  const buttons = page.getByRole('group', { name: label, exact: true }).getByRole('button');
  const button = stepCount < 0 ? buttons.first() : buttons.last();
  for (let step = 0; step < Math.abs(stepCount); step++) await button.click();
}

/** In the vehicle form: saves a plug that no charger of the demo region has. */
export async function chooseUnavailablePlug(page: Page, locale?: string): Promise<void> {
  const { chargers, common } = getStrings(locale);
  await page.getByRole('radio', { name: chargers.plugs.TYPE_1 }).click();
  await page.getByRole('button', { name: common.actions.save }).last().click();
}
