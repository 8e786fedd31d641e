import pLimit from 'p-limit';

/** Returns a function that runs `runTask`, one run at a time. Calls made during a run share the next run, so the last run always sees the latest state. */
export function createSerialTask(runTask: () => Promise<void>): () => Promise<void> {
  const runExclusively = pLimit(1);
  let latestRun = Promise.resolve();
  return () => {
    if (runExclusively.pendingCount === 0) {
      latestRun = runExclusively(runTask);
    }
    return latestRun;
  };
}
