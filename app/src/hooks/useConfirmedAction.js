import { useAction } from "./useAction";
import { useServices } from "./useServices";

/**
 * A useAction for what cannot be undone: `action` runs only after the user confirms.
 * @param {{title: string, message: string, confirmLabel: string}} question see `feedback.confirm`
 */
export function useConfirmedAction(question, action) {
  const { feedback } = useServices();
  const { run, isBusy } = useAction(action);

  async function confirmAndRun() {
    if (await feedback.confirm({ isDestructive: true, ...question }))
      await run();
  }

  return { run: confirmAndRun, isBusy };
}
