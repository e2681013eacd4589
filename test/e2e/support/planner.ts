import { expect, type Locator, type Page } from '@playwright/test';

/** Types into the open search screen and chooses the first result that starts with `name`. */
export async function chooseSearchResult(page: Page, name: string, text = name): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  await page
    .getByTestId('search-results')
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .first()
    .click();
}

export async function chooseStop(page: Page, role: string, name: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${role}:`) }).click();
  await chooseSearchResult(page, name);
}

/** Presses Calculate in the planner and returns the option cards. */
export async function calculateRoutes(page: Page, label = 'Calculate'): Promise<Locator> {
  await page.getByRole('button', { name: label }).click();
  const options = page.getByTestId('route-option');
  await expect(options.first()).toBeVisible();
  return options;
}
