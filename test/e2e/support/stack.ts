import type { BackendAddresses } from '../../../scripts/backend';

/** The services of one test run. All tests share them, so each test uses its own accounts. */
export interface Stack extends Pick<BackendAddresses, 'databaseUrl' | 'valhallaUrl'> {
  mailDirectory: string;
  apiUrl: string;
  previewUrl: string;
}

/** Workers inherit the environment of the global set-up. */
export function publishStack(stack: Stack): void {
  process.env.WAYFILL_TEST_STACK = JSON.stringify(stack);
}

export function getStack(): Stack {
  const json = process.env.WAYFILL_TEST_STACK;
  if (!json) throw new Error('getStack was called before the global set-up finished.');
  return JSON.parse(json);
}
