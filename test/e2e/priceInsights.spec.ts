import { expect, test } from './support';

test('the best-value order leads to a saving and its calculation', async ({ app }) => {
  const { page } = app;
  await app.open('/nearby');
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await page.getByRole('radio', { name: 'Best value' }).click();

  const badge = page.getByText(/^Saves €/).first();
  const saving = await badge.innerText();
  await badge.click();
  await page.getByRole('button', { name: `${saving} against the nearest station` }).click();

  await expect(page.getByText(/there and back$/)).toHaveCount(2);
});

test('the price history can be scrubbed and names the cheapest hours', async ({ app }) => {
  const { page } = app;
  await app.open('/nearby');
  await page.getByText('Rapido Konstanz').first().click();
  await app.expandSheet();
  await page.getByRole('radio', { name: '90 days' }).click();
  const chart = page.getByRole('slider', { name: 'Price chart' });
  await expect(chart).toHaveAttribute('aria-valuemax', /^\d{3}$/);
  const latestTime = await page.getByTestId('history-time').innerText();

  await chart.dragTo(chart, { targetPosition: { x: 20, y: 60 }, steps: 8 });

  await expect(page.getByTestId('history-time')).not.toHaveText(latestTime);
  await expect(page.getByRole('button', { name: /^Usually .* cheaper from/ })).toBeVisible();
});
