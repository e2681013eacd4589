export { expect } from '@playwright/test';

export type { App } from './app';
export { getTownPosition } from './demoRegion';
export { test } from './fixtures';
