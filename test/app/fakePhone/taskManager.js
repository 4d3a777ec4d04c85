import { phoneState } from "./phoneState";

export function defineTask(taskName, executor) {
  phoneState.executorsByTaskName.set(taskName, executor);
}

/** Sends `{data, error}` to each registered location task. One that is not defined is unregistered. */
export async function runLocationTasks({ data = null, error = null }) {
  for (const taskName of [...phoneState.optionsByTaskName.keys()]) {
    const executor = phoneState.executorsByTaskName.get(taskName);
    if (executor) await executor({ data, error });
    else phoneState.optionsByTaskName.delete(taskName);
  }
}
