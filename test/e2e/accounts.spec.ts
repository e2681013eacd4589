import { decodeBarcode } from '../accounts/decodeBarcode';
import { expect, test, type App } from './support';
import { buildWebRoute, createEmail, openTab, signIn, signInThroughApi } from './support/accounts';

/** Stars the first station of the fuel list and returns its name. */
async function starFirstStation(app: App) {
  await app.open('/nearby');
  const star = app.page.getByRole('button', { name: /^Add .* to favourites$/ }).first();
  const [, name] = /^Add (.*) to favourites$/.exec((await star.getAttribute('aria-label'))!)!;
  await star.click();
  return name!;
}

async function chooseOption({ page }: App, option: string) {
  await page.getByRole('button', { name: /^Options for / }).click();
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
}

async function renameFavourite(app: App, name: string) {
  await chooseOption(app, 'Rename');
  await app.page.getByRole('textbox', { name: 'Name' }).fill(name);
  await app.page.getByRole('button', { name: 'Save' }).click();
}

const getCards = ({ page }: App) => page.getByTestId('favourite-card');

test('acceptance check 3: a guest stars a station and deletes it again', async ({ app }) => {
  const name = await starFirstStation(app);

  await openTab(app, 'Favourites');
  await expect(getCards(app)).toContainText([name]);
  await expect(getCards(app).getByTestId('price')).toBeVisible();

  await chooseOption(app, 'Delete');
  await expect(app.page.getByText('No favourite places yet')).toBeVisible();
});

test('acceptance check 4: a guest favourite reaches a second device', async ({
  app,
  secondApp,
}) => {
  const email = createEmail();
  const name = await starFirstStation(app);
  await signIn(app, email);
  await app.page.getByRole('button', { name: 'Add to my account' }).click();

  await secondApp.open('/more');
  await signIn(secondApp, email);
  await openTab(secondApp, 'Favourites');
  await expect(getCards(secondApp)).toContainText([name]);

  await test.step('an offline edit survives a restart and reaches the open device', async () => {
    await app.goOffline();
    await openTab(app, 'Favourites');
    await renameFavourite(app, 'On the way to work');
    await app.open('/favourites');
    await expect(app.page.getByText('1 change will sync when you’re online')).toBeVisible();

    await app.goOnline();
    await expect(getCards(secondApp)).toContainText(['On the way to work']);
  });
});

test('a route from the web map appears live and can be renamed', async ({ app, request }) => {
  const email = createEmail();
  await app.open('/more');
  await signIn(app, email);
  await openTab(app, 'Favourites');
  await app.page.getByRole('radio', { name: 'Routes' }).click();
  const headers = await signInThroughApi(request, email);

  await request.put('/routes', { headers, data: { items: [buildWebRoute('Around the lake')] } });
  await expect(getCards(app).getByText('Web', { exact: true })).toBeVisible();
  await renameFavourite(app, 'Summer trip');

  await expect
    .poll(async () => (await (await request.get('/routes', { headers })).json()).items)
    .toMatchObject([{ name: 'Summer trip', source: 'WEB' }]);
});

test('acceptance check 11: the member card works offline', async ({ app }) => {
  await app.open('/more');
  await signIn(app, 'member@example.com');
  await expect(app.page.getByRole('button', { name: 'Member card' })).toBeVisible();

  await app.goOffline();
  await app.open('/more');
  await app.page.getByRole('button', { name: 'Member card' }).click();

  await expect(app.page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  const barcode = app.page.getByRole('img', { name: /^Barcode/ });
  expect(decodeBarcode(await barcode.screenshot())).toBe('471108152026');
});
