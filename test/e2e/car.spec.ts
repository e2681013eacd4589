import { expect, test } from './support';
import { CAR_VIEWPORTS, CONNECTED, expectDashboardLayout, sayText, setSpeed } from './support/car';

test.use({ viewport: CAR_VIEWPORTS['800x480'] });

test('acceptance check 12: nearby fuel lists 12 priced stations, and one starts navigation', async ({
  app,
}) => {
  const { page } = app;
  await app.open('/more');
  await expect(page.getByRole('button', { name: /^Car mode Beta/ })).toBeVisible();
  await page.evaluate(() => wayfill.car.connect());
  await page.getByRole('button', { name: /^Fuel/ }).click();

  const rows = page.getByTestId('car-row');
  await expect(rows).toHaveCount(12);
  await expect(rows.getByTestId('price')).toHaveText(Array(12).fill(/^\d\.\d\d\D$/));

  const stationName = await rows.first().locator('[dir=auto]').first().innerText();
  const routeRequest = page.waitForRequest(
    (request) => request.url().endsWith('/routes/calculate') && request.method() === 'POST',
  );
  await rows.first().click();
  expect((await routeRequest).postDataJSON().stops.at(-1).label).toBe(stationName);
  await expect(page.getByTestId('next-maneuver')).toBeVisible();
  await expect(page).toHaveURL(/\/car\/navigation/);
});

test('every car screen has targets of 72 pt and clips nothing', async ({ app }) => {
  const { page } = app;
  const press = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  const checkScreen = async (content: Parameters<typeof page.getByText>[0]) => {
    await expect(page.getByText(content).filter({ visible: true }).first()).toBeVisible();
    await expectDashboardLayout(page);
  };

  await app.open('/car', CONNECTED);
  await checkScreen(/^Nearest/);
  for (const [tile, content] of [
    [/^Fuel/, /ago$|just now/],
    [/^Charging/, /free$/],
    [/^Favourites/, 'No favourites yet'],
    [/^Recent routes/, 'No recent routes'],
  ] as const) {
    await press(tile);
    await checkScreen(content);
    await press('Back');
  }

  await press('Search by voice');
  await checkScreen('Listening…');
  await sayText(page, 'Meersburg');
  await checkScreen(/km/);
  await page.getByTestId('car-row').first().click();
  await checkScreen('arrival');
  await setSpeed(page, 10);
  await press(/^End$/);
  await checkScreen('End navigation?');
  await press('End navigation');
  await setSpeed(page, 0);
  await checkScreen('How was your drive?');
  await press('Give feedback');
  await checkScreen('Your feedback');
});
