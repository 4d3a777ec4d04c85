import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";

// The system stores this name: renaming it unregisters the task on installed apps.
const TASK_NAME = "portolan-periodic";
const MINIMUM_INTERVAL_MINUTES = 15;

/** Has the system run `task` now and then. Call it while the entry file loads. */
export function definePeriodicTask(task) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  defineTask(TASK_NAME, () =>
    task().then(
      () => Success,
      () => Failed,
    ),
  );
  BackgroundTask.registerTaskAsync(TASK_NAME, {
    minimumInterval: MINIMUM_INTERVAL_MINUTES,
  }).catch((error) => console.warn(`Cannot register ${TASK_NAME}`, error));
}
