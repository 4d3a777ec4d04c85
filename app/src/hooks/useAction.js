import { useRef, useState } from "react";
import { useFormat } from "~/i18n/useFormat";
import { useServices } from "./useServices";

/**
 * Wraps an async action so that it cannot run twice at once, and so that its
 * failure is shown.
 * @param {(error: Error) => void} [onError] by default, a snackbar
 * @returns {{run: (...args: unknown[]) => Promise<void>, isBusy: boolean}}
 */
export function useAction(action, onError) {
  const { feedback } = useServices();
  const { formatError } = useFormat();
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let two presses through before the next render.
  const isRunning = useRef(false);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      if (onError) onError(error);
      else feedback.showMessage(formatError(error));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy };
}
