import type { Page, WebSocketRoute } from '@playwright/test';

import { getStack } from './stack';

const OFFLINE_KEY = 'test/isOffline';

/**
 * Airplane mode for one page. Unlike `context.setOffline`, it still serves the app's own files,
 * which a phone has installed, so that a test can restart the app while offline.
 */
export class Network {
  private isOffline = false;
  private readonly sockets = new Set<WebSocketRoute>();
  private readonly apiPattern = `${getStack().apiUrl}/**`;

  constructor(private readonly page: Page) {}

  async install(): Promise<void> {
    await this.page.addInitScript((key) => {
      Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage[key] !== 'true' });
    }, OFFLINE_KEY);
    await this.page.routeWebSocket(this.apiPattern.replace('http', 'ws'), async (socket) => {
      if (this.isOffline) return socket.close();
      this.sockets.add(socket).add(socket.connectToServer());
    });
  }

  async setOffline(isOffline: boolean): Promise<void> {
    this.isOffline = isOffline;
    if (isOffline) {
      await this.page.route(this.apiPattern, (route) => route.abort('internetdisconnected'));
      await Promise.all([...this.sockets].map((socket) => socket.close()));
      this.sockets.clear();
    } else {
      await this.page.unroute(this.apiPattern);
    }
    await this.page.evaluate(
      ([key, value]) => {
        sessionStorage[key] = value;
        dispatchEvent(new Event(value ? 'offline' : 'online'));
      },
      [OFFLINE_KEY, isOffline] as const,
    );
  }
}
