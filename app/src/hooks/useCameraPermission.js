import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { useServices } from "./useServices";

/**
 * The camera permission, read again on each return from the system settings.
 * @returns `permission` is null until read; `requestPermission` resolves to whether it is granted
 */
export function useCameraPermission() {
  const { events, runPermissionPrompt } = useServices();
  const [permission, showPrompt, readPermission] = useCameraPermissions();

  useEffect(() => {
    events.on("foreground", readPermission);
    return () => {
      events.off("foreground", readPermission);
    };
  }, [events, readPermission]);

  const requestPermission = async () =>
    permission?.granted || (await runPermissionPrompt(showPrompt)).granted;
  return { permission, requestPermission };
}
