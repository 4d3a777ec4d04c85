const MAX_WAIT_MS = 250;

/**
 * Lets urgent work go ahead of bulk work in this process. Without it, each query
 * of an urgent transaction waits for the event loop behind one bulk write.
 */
export function createPriorityGate() {
  const urgentTasks = new Set();

  return {
    /** Runs `async work()`, which bulk work that has not started yet waits for. */
    runUrgent(work) {
      const task = work().finally(() => urgentTasks.delete(task));
      urgentTasks.add(task);
      return task;
    },

    /** Resolves when the urgent work now in progress has settled, or after MAX_WAIT_MS. */
    async waitForUrgentWork() {
      if (urgentTasks.size === 0) return;
      let timer;
      await new Promise((resolve) => {
        timer = setTimeout(resolve, MAX_WAIT_MS);
        Promise.allSettled(urgentTasks).then(resolve);
      });
      clearTimeout(timer);
    },
  };
}
