import { useAction } from "./useAction";
import { useServices } from "./useServices";

/**
 * A useAction for what cannot be undone: `action` runs only after the user confirms.
 * @param {{title: string, message: string, confirmLabel: string}} question see `feedback.confirm`
 */
export function useConfirmedAction(question, action) {
  const { feedback } = useServices();
  return useAction(async () => {
    if (await feedback.confirm({ isDestructive: true, ...question }))
      await action();
  });
}
