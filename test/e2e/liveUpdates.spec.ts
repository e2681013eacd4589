import { expect, test } from './support';
import { importFeed } from './support/feeds';

// On the lake, away from the places that other tests count.
const POSITION = { lat: 47.55, lng: 9.56 };
const STATION_NAME = 'Floating Pump';

async function importPrice(price: string) {
  await importFeed('fuel-csv', 'live-updates-test', [
    'station_id,name,lat,lng,fuel_type,price,updated_at',
    `1,${STATION_NAME},${POSITION.lat},${POSITION.lng},E10,${price},${new Date().toISOString()}`,
  ]);
}

test('an imported price change reaches the open list and sheet', async ({ app }) => {
  const { page } = app;
  const row = page.getByTestId('place-row').filter({ hasText: STATION_NAME });
  const sheet = page.getByRole('dialog', { name: STATION_NAME });
  await importPrice('2.459');
  const socketOpened = page.waitForEvent('websocket', (socket) => socket.url().endsWith('/live'));
  await app.open('/nearby', { position: POSITION });
  const socket = await socketOpened;
  await row.click();
  await expect(sheet.getByTestId('price').first()).toHaveAttribute('aria-label', /2\.459/);

  await Promise.all([
    socket.waitForEvent('framereceived', ({ payload }) => payload.includes('live-updates-test:1')),
    importPrice('2.389'),
  ]);

  await expect(sheet.getByTestId('price').first()).toHaveAttribute('aria-label', /2\.389/);
  await expect(row.getByTestId('price')).toHaveAttribute('aria-label', /2\.389/);
});
