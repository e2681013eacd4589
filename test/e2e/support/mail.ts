import { expect } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getStack } from './stack';

export interface Mail {
  recipients: string[];
  subject: string;
  text: string;
}

/** The mail that the server has sent to `recipient`, oldest first. */
export function listMail(recipient: string): Mail[] {
  const { mailDirectory } = getStack();
  return readdirSync(mailDirectory)
    .filter((name) => name.endsWith('.json'))
    .sort()
    .map((name): Mail => JSON.parse(readFileSync(path.join(mailDirectory, name), 'utf8')))
    .filter((mail) => mail.recipients.includes(recipient));
}

/** Runs `trigger`, then waits for the mail to `recipient` that it causes. */
export async function waitForMail(
  recipient: string,
  trigger: () => Promise<unknown>,
): Promise<Mail> {
  const previousCount = listMail(recipient).length;
  await trigger();
  await expect
    .poll(() => listMail(recipient).length, `mail to ${recipient}`)
    .toBeGreaterThan(previousCount);
  return listMail(recipient).at(-1)!;
}
