export interface KeepAwakeService {
  /** Keeps the display on while the app is in the foreground and any `tag` is active. */
  activate(tag?: string): Promise<void>;
  deactivate(tag?: string): Promise<void>;
}
