/**
 * Returns a function that runs `task`, never twice at once. Calls during a run share one further
 * run, so each call resolves after a run that started after it.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  function startQueuedRun(): Promise<void> {
    queuedRun = null;
    return task();
  }

  return () => {
    queuedRun ??= lastRun.then(startQueuedRun, startQueuedRun);
    lastRun = queuedRun;
    return queuedRun;
  };
}
