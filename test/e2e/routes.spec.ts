import { expect, getTownPosition, test } from './support';
import { calculateRoutes, chooseSearchResult, chooseStop } from './support/planner';

test('acceptance check 5: avoiding tolls gives only toll-free options', async ({ app }) => {
  const { page } = app;
  await app.open('/route', { position: getTownPosition('Wangen im Allgäu') });
  await chooseStop(page, 'Destination', 'Hohenems');
  const options = await calculateRoutes(page);
  await expect(options.filter({ hasText: 'Fastest' })).toContainText(/Tolls €[1-9]/);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('checkbox', { name: 'Tolls' }).click();
  const response = page.waitForResponse(
    (candidate) =>
      candidate.url().endsWith('/routes/calculate') && candidate.request().method() === 'POST',
  );
  await calculateRoutes(page);

  const calculation = await (await response).json();
  await expect(options).toHaveCount(calculation.options.length);
  for (const [index, { tollCost, tolls }] of calculation.options.entries()) {
    expect({ tollCost, tolls }).toEqual({ tollCost: 0, tolls: [] });
    await expect(options.nth(index)).toContainText('No tolls');
  }
});

test('acceptance check 6: options have labels, a cost and stations along the route', async ({
  app,
}) => {
  const { page } = app;
  await app.open('/route', { position: getTownPosition('Singen') });
  await page.getByRole('button', { name: /Add consumption/ }).click();
  await page.getByLabel('Consumption').fill('6');
  await page.getByRole('button', { name: 'Save' }).click();
  await chooseStop(page, 'Destination', 'Überlingen');

  const options = await calculateRoutes(page);

  for (const label of ['Fastest', 'Shortest', 'Eco']) {
    await expect(options.getByText(label, { exact: true })).toHaveCount(1);
  }
  expect(await options.count()).toBeGreaterThan(1);
  for (const option of await options.all()) {
    const summary = option.getByRole('radio', { name: /min/ });
    await summary.click();
    await expect(summary).toContainText(/€\d+\.\d\d/);
    const stations = option.getByRole('group', { name: 'Stations along route' });
    await expect(stations.getByRole('listitem').first()).toContainText(
      /(After|At the start).*\d\.\d\d/,
    );
  }
});

test('a searched place becomes the destination, and stops are reordered by dragging', async ({
  app,
}) => {
  const { page } = app;
  await app.open('/search');
  await chooseSearchResult(page, 'Überlingen', 'ueberlignen');
  await page.getByRole('dialog').getByRole('button', { name: 'Add stop' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Add stop' }).click();
  await chooseSearchResult(page, 'Singen');

  const handle = page.getByRole('button', { name: 'Reorder Stop 1' });
  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 22, y + 100, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Stop 1: Überlingen' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Destination: Singen' })).toBeVisible();
});
