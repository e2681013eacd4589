import type { Position } from './location';

/** The text of the notification that Android shows while tracking. */
export interface TrackingNotification {
  title: string;
  body: string;
}

/** Positions for guidance: about one per second, also while the phone is locked. */
export interface TrackingService {
  /** Requires the foreground location permission. Rejects when location is switched off. */
  start(
    onPosition: (position: Position) => void,
    notification: TrackingNotification,
  ): Promise<void>;
  /** Does nothing when tracking is not running. */
  stop(): Promise<void>;
}
