/**
 * Wraps `run` so that its runs never overlap. Each call resolves after a run that started later
 * than the call, and the calls that arrive during one run share the next.
 */
export function coalesceCalls(run: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | undefined;
  return () => {
    if (!queuedRun) {
      queuedRun = lastRun.then(() => {
        queuedRun = undefined;
        return run();
      });
      lastRun = Promise.allSettled([queuedRun]);
    }
    return queuedRun;
  };
}
