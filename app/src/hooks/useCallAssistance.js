import { useAction } from "./useAction";
import { useAssistancePhone } from "./useAssistancePhone";
import { useDeviceActions } from "./useDeviceActions";
import { useServices } from "./useServices";

/** Returns a function that stores a call ping and opens the dialer, within a second in any state. */
export function useCallAssistance() {
  const { assistance } = useServices();
  const assistancePhone = useAssistancePhone();
  const { dialNumber } = useDeviceActions();

  return useAction(async () => {
    // The dialer can suspend the app, so the ping is stored first.
    await assistance.sendCallPing();
    dialNumber(assistancePhone);
  }).run;
}
