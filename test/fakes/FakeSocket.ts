import type { LiveMessage, LiveSocket } from '@/api/liveConnection';

/** The client's end of a WebSocket, with methods that act as the server. */
export class FakeSocket implements LiveSocket {
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: ((event: Event) => void) | null = null;
  onmessage: ((event: MessageEvent) => void) | null = null;
  onclose: ((event: CloseEvent) => void) | null = null;

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.isClosed = true;
  }

  accept(): void {
    this.onopen?.({} as Event);
  }

  push(message: LiveMessage): void {
    this.onmessage?.({ data: JSON.stringify(message) } as MessageEvent);
  }

  drop(): void {
    this.onclose?.({} as CloseEvent);
  }
}
