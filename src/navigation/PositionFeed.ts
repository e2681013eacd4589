import { isUsable } from '@/guidance/motion';
import { i18n } from '@/i18n';
import type { Services } from '@/services';
import type { Position } from '@/services/location';
import { createSerialQueue } from '@/utils/serialQueue';

const TICK_INTERVAL_MS = 1000;
const FIRST_POSITION_TIMEOUT_MS = 20_000;

interface FeedListener {
  onPosition(position: Position): void;
  /** `now` is on the clock of the positions, which can differ from the phone's. */
  onTick(now: number): void;
}

/** Holds what a session needs from the phone: tracking, a clock tick and the display's wake lock. */
export class PositionFeed {
  /** The latest position since `start` that is accurate enough for guidance. */
  position: Position | null = null;
  private clockOffsetMs = 0;
  private tickTimer: ReturnType<typeof setInterval> | undefined;
  private notifyWaiter: (() => void) | null = null;
  /** Native starts and stops must not overtake each other. */
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly services: Pick<Services, 'tracking' | 'keepAwake'>,
    private readonly listener: FeedListener,
  ) {}

  /** Resolves to false when the phone refuses tracking, as it does with location switched off. */
  async start(destinationLabel: string): Promise<boolean> {
    const { tracking, keepAwake } = this.services;
    const notification = {
      title: i18n.t('notification.title', { ns: 'navigation' }),
      body: destinationLabel,
    };
    this.tickTimer = setInterval(
      () => this.listener.onTick(Date.now() + this.clockOffsetMs),
      TICK_INTERVAL_MS,
    );
    const [trackingResult] = await this.enqueue(() =>
      Promise.allSettled([
        tracking.start((position) => this.receivePosition(position), notification),
        keepAwake.activate(),
      ]),
    );
    return trackingResult.status === 'fulfilled';
  }

  stop(): void {
    if (this.tickTimer === undefined) return;
    clearInterval(this.tickTimer);
    this.tickTimer = undefined;
    this.position = null;
    this.notifyWaiter?.();
    const { tracking, keepAwake } = this.services;
    this.enqueue(() => Promise.all([tracking.stop(), keepAwake.deactivate()])).catch(
      (error: unknown) => console.warn('Tracking did not stop:', error),
    );
  }

  /** Resolves to null after a timeout or `stop`. */
  async waitForPosition(): Promise<Position | null> {
    if (!this.position) {
      await new Promise<void>((resolve) => {
        const timeout = setTimeout(resolve, FIRST_POSITION_TIMEOUT_MS);
        this.notifyWaiter = () => {
          clearTimeout(timeout);
          resolve();
        };
      });
    }
    return this.position;
  }

  private receivePosition(position: Position): void {
    if (this.tickTimer === undefined) return;
    this.clockOffsetMs = position.timestamp - Date.now();
    if (isUsable(position)) {
      this.position = position;
      this.notifyWaiter?.();
    }
    this.listener.onPosition(position);
  }
}
