import type { Bounds } from '@/utils/geo';

import type { Schemas } from './client';

export type LiveMessage = Schemas['LiveServerMessage'];
type ClientMessage = Schemas['LiveClientMessage'];

export type LiveSocket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** The connection to /live. It reconnects with back-off and then restores its subscriptions. */
export class LiveConnection {
  private socket: LiveSocket | null = null;
  private isOpen = false;
  private hasMissedMessages = false;
  private failureCount = 0;
  private reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  private readonly subscriptions = new Map<ClientMessage['type'], ClientMessage>();
  private readonly listeners = new Set<(message: LiveMessage) => void>();

  /** Connects, and stays connected until the returned function is called. */
  start(openSocket: () => LiveSocket): () => void {
    this.failureCount = 0;
    this.connect(openSocket);
    return () => {
      clearTimeout(this.reconnectTimeout);
      this.disconnect();
    };
  }

  /** After a gap in the connection, listeners receive a `refresh` message. */
  addListener(listener: (message: LiveMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Sends `message` now and after each reconnection, replacing the last one of its type. */
  subscribe(message: ClientMessage): void {
    this.subscriptions.set(message.type, message);
    if (this.isOpen) this.socket?.send(JSON.stringify(message));
  }

  watchArea([west, south, east, north]: Bounds): void {
    this.subscribe({ type: 'watch', area: { west, south, east, north } });
  }

  private connect(openSocket: () => LiveSocket): void {
    const socket = openSocket();
    this.socket = socket;
    socket.onopen = () => {
      this.isOpen = true;
      this.failureCount = 0;
      this.subscriptions.forEach((message) => socket.send(JSON.stringify(message)));
      if (this.hasMissedMessages) this.emit({ type: 'refresh' });
    };
    socket.onmessage = ({ data }) => this.emit(JSON.parse(data));
    socket.onclose = () => {
      this.disconnect();
      const delayMs = Math.min(
        MAX_RECONNECT_DELAY_MS,
        MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount++,
      );
      // Jitter keeps clients from returning all at once after a server restart.
      this.reconnectTimeout = setTimeout(
        () => this.connect(openSocket),
        delayMs * (0.5 + Math.random() / 2),
      );
    };
  }

  private disconnect(): void {
    if (!this.socket) return;
    Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null }).close();
    this.socket = null;
    this.isOpen = false;
    this.hasMissedMessages = true;
  }

  private emit(message: LiveMessage): void {
    this.listeners.forEach((listener) => listener(message));
  }
}

export const liveConnection = new LiveConnection();
