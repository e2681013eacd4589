import { expect, test, type Page, type Request } from '@playwright/test';
import type { Map as MapLibreMap } from 'maplibre-gl';
import path from 'node:path';

import type { SimulatedCar } from '../../../dev/simulatedCar';
import type { SimulatedLocation } from '../../../dev/simulatedLocation';
import type { SimulatedSpeechRecognition } from '../../../dev/simulatedSpeechRecognition';
import { ROOT_DIRECTORY } from '../../../scripts/prerequisites';
import type { LocationPermission } from '../../../src/services/location';
import type { LatLng } from '../../../src/utils/geo';
import { Network } from './network';
import { getStack } from './stack';

declare global {
  /** The controls that dev/startPreview.ts exposes in the page. */
  var wayfill: Pick<SimulatedLocation, 'setPosition' | 'setPermission'> & {
    getMap(): MapLibreMap | undefined;
    car: SimulatedCar;
    speechRecognition: SimulatedSpeechRecognition;
  };
}

export interface OpenOptions {
  /** Defaults to central Konstanz. */
  position?: LatLng;
  /** Defaults to `granted`. */
  permission?: LocationPermission;
  /** Further URL parameters of the preview. */
  parameters?: Record<string, string>;
}

/** The app on one simulated device. */
export class App {
  /** Console errors, uncaught exceptions and API responses with status 500. */
  readonly errors: string[] = [];
  private readonly network: Network;
  private readonly pendingRequests = new Set<Request>();

  constructor(readonly page: Page) {
    this.network = new Network(page);
  }

  async install(fontScale: number): Promise<void> {
    const { page, errors, pendingRequests } = this;
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium logs every refused request, including those that the app handles.
      const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
      if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
    });
    page.on('response', (response) => {
      if (response.status() === 500) errors.push(`Status 500 from ${response.url()}`);
    });
    page.on('request', (request) => {
      if (request.isNavigationRequest()) pendingRequests.clear();
      // Tiles load in a worker; the map itself reports when it has them.
      if (request.resourceType() === 'fetch' && !request.url().includes('/basemap/tiles/')) {
        pendingRequests.add(request);
      }
    });
    page.on('requestfinished', (request) => pendingRequests.delete(request));
    page.on('requestfailed', (request) => pendingRequests.delete(request));
    await this.network.install();
    await page.addInitScript(
      (percentage) => {
        addEventListener('DOMContentLoaded', () =>
          document.body.style.setProperty('text-size-adjust', percentage),
        );
      },
      `${fontScale * 100}%`,
    );
  }

  /** Starts the app at `route`. A second call is a cold start that keeps the stored data. */
  async open(route = '/', { position, permission, parameters }: OpenOptions = {}): Promise<void> {
    const { previewUrl, apiUrl } = getStack();
    const url = new URL(route, previewUrl);
    const previewParameters = {
      api: apiUrl,
      ...(position && { position: `${position.lat},${position.lng}` }),
      ...(permission && { permission }),
      ...parameters,
    };
    Object.entries(previewParameters).forEach(([name, value]) => url.searchParams.set(name, value));
    await this.page.goto(url.href, { timeout: 0 });
  }

  async setPosition(position: Parameters<SimulatedLocation['setPosition']>[0]): Promise<void> {
    await this.page.evaluate((value) => wayfill.setPosition(value), position);
  }

  async goOffline(): Promise<void> {
    await this.network.setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.network.setOffline(false);
  }

  /** Swaps the viewport's width and height. */
  async rotate(): Promise<void> {
    const { width, height } = this.page.viewportSize()!;
    await this.page.setViewportSize({ width: height, height: width });
  }

  /** Drags the open sheet to its full height. */
  async expandSheet(): Promise<void> {
    const title = this.page.getByRole('dialog').getByRole('heading').first();
    await title.hover();
    const { x } = (await title.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x, 10, { steps: 8 });
    await this.page.mouse.up();
  }

  /** Waits until a map is visible, has loaded its sources and does not move. */
  async waitForMap(): Promise<void> {
    await this.page.waitForFunction(() => {
      const map = globalThis.wayfill?.getMap();
      return map?.isStyleLoaded() && map.loaded() && !map.isMoving();
    });
  }

  /** Moves the camera as a pan and pinch would. */
  async moveMap(center: LatLng, zoom: number): Promise<void> {
    await this.waitForMap();
    await this.page.evaluate(
      (camera) => void wayfill.getMap()!.jumpTo(camera, { originalEvent: new Event('wheel') }),
      { center, zoom },
    );
    await this.waitForMap();
  }

  /** The properties of the features that the layer currently draws. Use with `expect.poll`. */
  async listMapFeatures(layerId: string): Promise<Record<string, unknown>[]> {
    return this.page.evaluate((id) => {
      const map = globalThis.wayfill?.getMap();
      const features = map?.getLayer(id) ? map.queryRenderedFeatures({ layers: [id] }) : [];
      return features.map(({ properties }) => properties);
    }, layerId);
  }

  /** Presses the map at `position`. The right button stands for a long press. */
  async pressMap(position: LatLng, button: 'left' | 'right' = 'left'): Promise<void> {
    await this.waitForMap();
    const { x, y } = await this.page.evaluate((target) => {
      const map = wayfill.getMap()!;
      const { left, top } = map.getContainer().getBoundingClientRect();
      const point = map.project(target);
      return { x: left + point.x, y: top + point.y };
    }, position);
    await this.page.mouse.click(x, y, { button });
  }

  /**
   * Writes screenshots/<name>-<project>.png once requests, fonts and the map have loaded.
   * `isLoading` skips the wait for requests, for a state that holds a request open.
   */
  async takeScreenshot(name: string, { isLoading = false } = {}): Promise<void> {
    const isSettled = async () =>
      (await this.page.evaluate(() => {
        const map = globalThis.wayfill?.getMap();
        const hasRendered = document.body.innerText.trim() !== '';
        return hasRendered && (!map || (map.isStyleLoaded() && map.loaded() && !map.isMoving()));
      })) &&
      (isLoading || this.pendingRequests.size === 0);
    // Debounced requests and label fades start after a pause, so the state must hold three times.
    let settledCount = 0;
    await expect
      .poll(async () => (settledCount = (await isSettled()) ? settledCount + 1 : 0), {
        message: 'requests and map to settle',
        intervals: [250],
        timeout: 60_000,
      })
      .toBeGreaterThanOrEqual(3);
    const fileName = `${name}-${test.info().project.name}.png`;
    await this.page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', fileName) });
  }
}
