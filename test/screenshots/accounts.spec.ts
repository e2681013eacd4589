import de from '../../src/i18n/locales/de/account.json';
import en from '../../src/i18n/locales/en/account.json';
import { expect, test, type App } from '../e2e/support';
import {
  buildWebRoute,
  createEmail,
  signInThroughApi,
  submitSignIn,
  waitForCode,
} from '../e2e/support/accounts';

const FAVOURITES_TAB_INDEX = -2;
const MORE_TAB_INDEX = -1;

function getStrings() {
  return test.info().project.name === 'german' ? de : en;
}

async function openTabAt({ page }: App, index: number) {
  await page.getByRole('tab').nth(index).click();
}

async function captureScreen(app: App, route: string, name: string) {
  await app.open(route);
  await expect(app.page.getByRole('heading').first()).toBeVisible();
  await app.takeScreenshot(name);
}

test('guest screens', async ({ app }) => {
  await captureScreen(app, '/favourites', 'favourites-empty');
  await openTabAt(app, MORE_TAB_INDEX);
  await app.takeScreenshot('more-guest');
  await captureScreen(app, '/settings/feedback', 'feedback');
  await captureScreen(app, '/settings/privacy', 'privacy');
  await captureScreen(app, '/settings/credits', 'credits');
  await captureScreen(app, '/settings', 'settings');
  await app.page.getByRole('button', { name: /^(Language|Sprache)/ }).click();
  await app.takeScreenshot('settings-language');
});

test('sign-in, favourites and account', async ({ app, request }) => {
  const { page } = app;
  const email = createEmail();
  const headers = await signInThroughApi(request, email);
  const home = {
    id: 'home',
    targetType: 'ADDRESS',
    targetId: 'home',
    label: 'Home',
    address: 'Seestraße 12, Konstanz',
    lat: 47.667,
    lng: 9.19,
    updatedAt: new Date().toISOString(),
  };
  await request.put('/favourites', { headers, data: { items: [home] } });
  await request.put('/routes', { headers, data: { items: [buildWebRoute('Around the lake')] } });
  await app.open('/nearby');
  for (const index of [0, 1, 2])
    await page.getByTestId('place-row').nth(index).getByRole('button').last().click();

  await captureScreen(app, '/sign-in', 'sign-in');
  await page.getByRole('textbox').fill(email);
  const code = await waitForCode(email, () => page.keyboard.press('Enter'));
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.fill(code === '000000' ? '000001' : '000000');
  await app.takeScreenshot('sign-in-wrong-code');
  await codeField.fill(code);
  await app.takeScreenshot('sign-in-guest-upload');
  await page.getByRole('button', { name: getStrings().guestUpload.accept }).click();

  await openTabAt(app, FAVOURITES_TAB_INDEX);
  await app.takeScreenshot('favourites-places');
  await page.getByRole('radio').last().click();
  await app.takeScreenshot('favourites-routes');
  await page.getByTestId('favourite-card').getByRole('button').last().click();
  await app.takeScreenshot('favourites-options');
  await page.getByRole('button', { name: /^(Rename|Umbenennen)/ }).click();
  await page.getByRole('textbox').fill('Summer trip');
  await app.takeScreenshot('favourites-rename');

  const results = [{ item: null, error: { code: 'LIMIT_REACHED' } }];
  await page.route('**/routes', (route) =>
    route.request().method() === 'PUT' ? route.fulfill({ json: { results } }) : route.fallback(),
  );
  await page.keyboard.press('Enter');
  await app.takeScreenshot('favourites-failed');
  await captureScreen(app, '/account', 'account-failed');
  await page.getByRole('button', { name: getStrings().failed.discard }).click();
  await app.takeScreenshot('account');
  await page.getByRole('button', { name: getStrings().delete.title }).click();
  await app.takeScreenshot('account-delete');
});

for (const name of ['member', 'expired']) {
  test(`card of ${name}@example.com`, async ({ app }) => {
    await app.open('/sign-in');
    await submitSignIn(app, `${name}@example.com`);
    await captureScreen(app, '/more', `more-${name}`);
    await app.page.getByRole('button', { name: getStrings().card.title }).click();
    await app.takeScreenshot(`member-card-${name}`);
  });
}
