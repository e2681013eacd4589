import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createFakeApiServer, type FakeApiOptions } from '../../dev/fakeApi/server';
import { expect, test, type App } from './support';
import { openTab } from './support/accounts';
import { chooseStop } from './support/planner';

const MOVED_POSITION = { lat: 47.667, lng: 9.179 };

let fakeApi: FakeApiOptions;
let fakeApiServer: Server;
let fakeApiUrl: string;

test.beforeEach(async () => {
  fakeApi = { mode: 'normal', delayMs: 60_000 };
  fakeApiServer = createFakeApiServer(fakeApi).listen(0, '127.0.0.1');
  await once(fakeApiServer, 'listening');
  fakeApiUrl = `http://127.0.0.1:${(fakeApiServer.address() as AddressInfo).port}`;
});

test.afterEach(() => fakeApiServer.close().closeAllConnections());

function getOfflineBadge({ page }: App) {
  return page
    .getByRole('status')
    .filter({ hasText: /Offline · updated/, visible: true })
    .last();
}

async function waitForStoredQuery({ page }: App, kind: 'pins' | 'list' | 'detail') {
  await page.waitForFunction(
    (text) => localStorage['query-cache']?.includes(text),
    `"fuel","${kind}"`,
  );
}

/** Makes the stored results older than the time for which they count as fresh. */
async function advanceClock({ page }: App) {
  await page.clock.setSystemTime(Date.now() + 10 * 60_000);
}

test('acceptance check 10: the map shows cached pins offline, and routes need a connection', async ({
  app,
}) => {
  const { page } = app;
  await app.open();
  await waitForStoredQuery(app, 'pins');
  await openTab(app, 'Route');
  await chooseStop(page, 'Destination', 'Überlingen');

  await app.goOffline();
  await app.open();

  await expect(getOfflineBadge(app)).toBeVisible();
  await expect.poll(() => app.listMapFeatures('place-pins')).not.toEqual([]);

  await openTab(app, 'Route');
  await page.getByRole('button', { name: 'Calculate' }).click();
  await expect(page.getByText(/needs? a connection/i).first()).toBeVisible();
});

test('pins, list and details survive a cold start at a slightly different position', async ({
  app,
}) => {
  const { page } = app;
  const firstRow = page.getByTestId('place-row').first();
  await app.open();
  await waitForStoredQuery(app, 'pins');
  await openTab(app, 'Nearby');
  await firstRow.click();
  await waitForStoredQuery(app, 'detail');

  await app.goOffline();
  await advanceClock(app);
  await app.open('/', { position: MOVED_POSITION });

  await expect(getOfflineBadge(app)).toContainText('min ago');
  await expect.poll(() => app.listMapFeatures('place-pins')).not.toEqual([]);
  await openTab(app, 'Nearby');
  await expect(getOfflineBadge(app)).toContainText('min ago');
  await firstRow.click();
  await expect(page.getByRole('dialog').getByTestId('price').first()).toBeVisible();
  await expect(page.getByRole('dialog').getByText(/Offline · updated/)).toBeVisible();
});

for (const mode of ['delay', 'fail'] as const) {
  test(`the cached list shows with its age while the API is in mode ${mode}`, async ({ app }) => {
    const parameters = { api: fakeApiUrl };
    await app.open('/nearby', { parameters });
    await waitForStoredQuery(app, 'list');

    fakeApi.mode = mode;
    await advanceClock(app);
    await app.open('/nearby', { parameters });

    await expect(app.page.getByTestId('place-row')).toContainText('Example');
    await expect(getOfflineBadge(app)).toContainText('min ago');
  });
}

test('a 401 pauses sync and keeps the favourites', async ({ app }) => {
  const { page } = app;
  await app.open('/sign-in', { parameters: { api: fakeApiUrl } });
  await page.getByRole('textbox', { name: 'E-mail address' }).fill('member@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill('000000');
  await openTab(app, 'Nearby');
  await expect(page.getByTestId('place-row')).toBeVisible();

  fakeApi.mode = 'unauthorized';
  await page.getByRole('button', { name: /^Add .* to favourites$/ }).click();
  await openTab(app, 'Favourites');

  await expect(page.getByText('Sync is paused')).toBeVisible();
  await expect(page.getByTestId('favourite-card')).toHaveCount(1);
});
