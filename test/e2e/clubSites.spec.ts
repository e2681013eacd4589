import { expect, test, type App } from './support';
import { chooseSearchResult } from './support/planner';

const SITE_NAME = 'Club Office Konstanz';

async function openClubSiteList(app: App) {
  await app.open('/nearby');
  await app.page.getByRole('radio', { name: 'Club' }).click();
}

test('the list shows only club sites of the chosen kind', async ({ app }) => {
  const { page } = app;
  await openClubSiteList(app);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Safety centre' }).click();
  await page.getByRole('button', { name: 'Show 3 results' }).click();

  await expect(page.getByTestId('place-row')).toHaveText(
    Array(3).fill(/^Driving Safety Centre.*(Open|Closed)/),
  );
});

test('a club site shows its hours and opens the mail app and the dialler', async ({ app }) => {
  const { page } = app;
  const openedUrls: string[] = [];
  await page.exposeFunction('recordUrl', (url: string) => openedUrls.push(url));
  await openClubSiteList(app);
  // react-native-web's Linking navigates to tel: URLs and opens a window for all others.
  await page.evaluate(() => {
    window.open = globalThis.recordUrl;
    globalThis.navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      event.preventDefault();
      globalThis.recordUrl(event.destination.url);
    });
  });
  await page.getByText(SITE_NAME).click();
  await expect(page.getByText('Sunday')).toBeAttached();
  await app.expandSheet();

  await page.getByRole('button', { name: /^E-mail/ }).click();
  await page.getByRole('button', { name: /^Call/ }).click();

  await expect.poll(() => openedUrls).toEqual(['mailto:site-1@club.example', 'tel:+498999998001']);
});

test('a club site found by search becomes a stop of the route', async ({ app }) => {
  const { page } = app;
  await app.open('/search');

  await chooseSearchResult(page, SITE_NAME);
  await expect(page.getByRole('button', { name: /^Call/ })).toBeAttached();
  await page.getByRole('button', { name: 'Add stop' }).click();
  await expect(page.getByText(`${SITE_NAME} added to your route`)).toBeVisible();
  await app.open('/route');

  await expect(page.getByRole('button', { name: `: ${SITE_NAME}` })).toBeVisible();
});
