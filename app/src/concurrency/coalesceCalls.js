import pLimit from "p-limit";

/**
 * Wraps `task` so that runs never overlap, and calls made while one is waiting
 * share it. Each call resolves with a run that started after the call.
 */
export function coalesceCalls(task) {
  const runQueued = pLimit(1);
  let waitingRun = null;

  return function requestRun() {
    waitingRun ??= runQueued(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
