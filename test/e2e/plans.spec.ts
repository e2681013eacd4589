import { expect, getTownPosition, test } from './support';
import { navigateToPlace, waitForRoute } from './support/navigation';
import { calculateRoutes, chooseStop } from './support/planner';
import { chooseUnavailablePlug, moveSlider, setUpVehicle } from './support/plans';

const START = { position: getTownPosition('Wangen im Allgäu') };

test('a low tank gives a fuel plan, and one tap adds its stop', async ({ app }) => {
  const { page } = app;
  const answer = page.getByTestId('plan-answer');
  await app.open('/route', START);
  await chooseStop(page, 'Destination', 'Hohenems');
  await calculateRoutes(page);
  await setUpVehicle(page, 'fuel');
  await expect(answer).toHaveText(/No stop needed: you arrive with 4\d%/);

  await moveSlider(page, 'In the tank now', -7);
  await expect(answer).toHaveText(/Buy [\d.]+\slitres? at .+ after .+ €\d/);
  await answer.getByRole('button').click();
  await expect(page.getByTestId('plan-stop')).toHaveText(/litres? × €\d\.\d{3}.*1\d% → 1\d%/);
  const newRoute = waitForRoute(page);
  await page.getByRole('button', { name: 'Add this stop' }).click();

  expect((await newRoute).stops).toHaveLength(3);
  await expect(page.getByText('The stop is on your route')).toBeVisible();
});

test('a low battery gives a charging plan, and a plug without chargers names the gap', async ({
  app,
}) => {
  const { page } = app;
  const answer = page.getByTestId('plan-answer');
  await app.open('/route', START);
  await chooseStop(page, 'Destination', 'Hohenems');
  await calculateRoutes(page);
  await setUpVehicle(page, 'charging');

  await moveSlider(page, 'Battery now', -6);
  await expect(answer).toHaveText(/Charge for \d+\smin at .+ after/);
  await expect(answer).not.toHaveAttribute('aria-busy', 'true');
  const newRoute = waitForRoute(page);
  await page.getByRole('button', { name: 'Add this stop' }).click();
  expect((await newRoute).stops).toHaveLength(3);
  await expect(page.getByText('The stop is on your route')).toBeVisible();

  await app.open('/vehicles/planned');
  await chooseUnavailablePlug(page);
  await app.open('/route', START);
  await calculateRoutes(page);
  await expect(answer).toHaveText(
    /Your charge lasts .+ of the .+ from the start to your destination/,
  );
});

test('navigation shows the best-value stations ahead, and a tap adds one', async ({ app }) => {
  const { page } = app;
  await app.open('/search', START);
  await navigateToPlace(page, 'Hohenems');

  await page.getByRole('button', { name: 'Fuel ahead' }).click();
  const best = page.getByTestId('best-value-ahead').first();
  await expect(best).toHaveText(/In .+ · (\d+\smin|no) detour\d\.\d\d/);
  const newRoute = waitForRoute(page);
  await best.click();

  expect((await newRoute).stops).toHaveLength(3);
});
