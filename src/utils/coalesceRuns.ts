/**
 * Returns a function that starts `task`, but never twice at once: calls that arrive during a
 * run share one further run. Its promise resolves when no run is left.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  let isRequested = false;

  const runWhileRequested = async (): Promise<void> => {
    try {
      while (isRequested) {
        isRequested = false;
        await task();
      }
    } finally {
      currentRun = null;
    }
  };

  return () => {
    isRequested = true;
    currentRun ??= Promise.resolve().then(runWhileRequested);
    return currentRun;
  };
}
