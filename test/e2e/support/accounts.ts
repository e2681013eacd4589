import { expect, type APIRequestContext } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { App } from './app';
import { waitForMail } from './mail';

export function createEmail(): string {
  return `driver@${randomUUID().slice(0, 8)}.example.com`;
}

export async function waitForCode(email: string, trigger: () => Promise<unknown>): Promise<string> {
  return /\b\d{6}\b/.exec((await waitForMail(email, trigger)).text)![0];
}

export async function openTab({ page }: App, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Fills in the Sign-in screen, which must be open. It works in every language. */
export async function submitSignIn({ page }: App, email: string): Promise<void> {
  const emailField = page.locator('input[autocomplete="email"]');
  await emailField.fill(email);
  const code = await waitForCode(email, () => emailField.press('Enter'));
  const codeField = page.locator('input[autocomplete="one-time-code"]');
  await codeField.fill(code);
  await expect(codeField).toBeHidden();
}

export async function signIn(app: App, email: string): Promise<void> {
  await openTab(app, 'More');
  await app.page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignIn(app, email);
}

/** Signs in as the web map would and returns the headers of that session. */
export async function signInThroughApi(
  request: APIRequestContext,
  email: string,
): Promise<Record<string, string>> {
  const code = await waitForCode(email, () => request.post('/auth/code', { data: { email } }));
  const { token } = await (await request.post('/auth/verify', { data: { email, code } })).json();
  return { Authorization: `Bearer ${token}` };
}

export function buildWebRoute(name: string): object {
  const now = new Date().toISOString();
  const stops = [
    { label: 'Konstanz', lat: 47.6633, lng: 9.1753 },
    { label: 'Friedrichshafen', lat: 47.654, lng: 9.479 },
    { label: 'Bregenz', lat: 47.503, lng: 9.747 },
  ];
  const request = { stops, profile: { type: 'MOTORHOME' } };
  return { id: randomUUID(), name, request, source: 'WEB', createdAt: now, updatedAt: now };
}
