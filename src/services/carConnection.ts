export interface CarListener {
  onConnectionChange(isConnected: boolean): void;
  /** Called every few seconds while connected. Null means that the speed cannot be measured. */
  onSpeed(speedMps: number | null): void;
}

/** The link to the display that shows car mode. */
export interface CarConnectionService {
  /** Reports the current connection at once, and returns the function that unsubscribes. */
  subscribe(listener: CarListener): () => void;
  connect(): void;
  disconnect(): void;
}
