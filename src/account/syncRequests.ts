const listeners = new Set<() => void>();

/** Asks for a sync run, which `useAccountSync` starts as soon as the current one has ended. */
export function requestSync(): void {
  listeners.forEach((listener) => listener());
}

export function subscribeToSyncRequests(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
