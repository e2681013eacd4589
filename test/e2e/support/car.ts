import { expect, type Page } from '@playwright/test';

export const CAR_VIEWPORTS = {
  '800x480': { width: 800, height: 480 },
  '1280x720': { width: 1280, height: 720 },
  landscape: { width: 844, height: 390 },
};

/** Opens the preview with the simulated car connected. */
export const CONNECTED = { parameters: { car: '1' } };

const MIN_TARGET_SIZE = 72;

export async function setSpeed(page: Page, speedMps: number | null): Promise<void> {
  await page.evaluate((value) => wayfill.car.setSpeed(value), speedMps);
}

export async function sayText(page: Page, text: string): Promise<void> {
  await page.waitForFunction(() => wayfill.speechRecognition.isListening());
  await page.evaluate((value) => wayfill.speechRecognition.sayText(value), text);
}

/** Runs in the page. Only list rows may extend below the viewport, since lists scroll. */
function findLayoutFaults(minSize: number): string[] {
  const targets = [...document.querySelectorAll('[role=button], button, input, textarea')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );
  const faults = targets.flatMap((target) => {
    const { width, height, left, right, top, bottom } = target.getBoundingClientRect();
    const name = target.getAttribute('aria-label') ?? target.textContent;
    const isRow = target.getAttribute('data-testid') === 'car-row';
    const isOutside = left < 0 || top < 0 || right > innerWidth || (!isRow && bottom > innerHeight);
    const hasClippedText = [...target.querySelectorAll('[dir=auto]')].some(
      (text) =>
        text.scrollWidth > text.clientWidth + 1 || text.getBoundingClientRect().bottom > bottom,
    );
    return [
      Math.min(width, height) < minSize && `"${name}" measures ${width}×${height}`,
      isOutside && `"${name}" extends beyond the viewport`,
      hasClippedText && `"${name}" has clipped text`,
    ].filter((fault) => fault !== false);
  });
  const banner = document.querySelector('[data-testid=navigation-banner]');
  if (banner && banner.scrollHeight > banner.clientHeight + 1) faults.push('The banner is clipped');
  return targets.length > 0 ? faults : ['The screen has no target'];
}

/** Checks the current screen at each car viewport for small or clipped targets. */
export async function expectDashboardLayout(page: Page): Promise<void> {
  for (const [name, viewport] of Object.entries(CAR_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    // The resize event fires in the next frame, and React renders its result by the one after.
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await expect
      .poll(() => page.evaluate(findLayoutFaults, MIN_TARGET_SIZE), {
        message: `layout at ${name}`,
      })
      .toEqual([]);
  }
}
