export interface KeepAwakeService {
  /** Keeps the display on while the app is in the foreground. */
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}
