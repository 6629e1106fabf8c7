/**
 * Returns a function that requests a run of `task`. Runs never overlap, and requests during one cause a
 * single further run. After a failure those requests are dropped, because `task` may have caused them.
 */
export function coalesceRuns(task: () => Promise<void>, onFailure: () => void): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    try {
      while (isRequested) {
        isRequested = false;
        await task();
      }
    } catch {
      onFailure();
    } finally {
      isRunning = false;
    }
  }

  return function requestRun() {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}
