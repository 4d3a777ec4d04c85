import { phoneState } from "./phoneState";

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(taskName) {
  if (!phoneState.executorsByTaskName.has(taskName)) {
    throw new Error(`Task ${taskName} is not defined`);
  }
  phoneState.periodicTaskNames.add(taskName);
}

/** Acts as the system: runs each registered periodic task to its end. */
export async function runPeriodicTasks() {
  for (const taskName of phoneState.periodicTaskNames) {
    await phoneState.executorsByTaskName.get(taskName)({});
  }
}
