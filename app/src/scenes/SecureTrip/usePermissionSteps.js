import { useState } from "react";
import { useStore } from "zustand";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";

/**
 * The permissions in the order that the system needs them.
 * @returns `currentStep` is undefined once nothing is left to ask
 */
export function usePermissionSteps(device) {
  const { tracker, position, notifications } = useServices();
  const notificationPermission = useStore(notifications.store).permission;
  const [requestedNames, setRequestedNames] = useState([]);
  const [isOptionalSkipped, setIsOptionalSkipped] = useState(false);

  const steps = [
    {
      name: "foreground",
      icon: "map-marker-outline",
      permission: device.foregroundPermission,
      requestPermission: position.requestPermission,
    },
    {
      name: "background",
      icon: "cellphone-marker",
      permission: device.backgroundPermission,
      requestPermission: tracker.requestBackgroundPermission,
    },
    {
      name: "notifications",
      icon: "bell-outline",
      permission: notificationPermission,
      requestPermission: notifications.requestPermission,
      isOptional: true,
    },
  ].map(({ permission, ...step }) => ({
    ...step,
    isGranted: permission?.status === "granted",
    // After "Allow once", iOS refuses the background permission with no prompt.
    needsSettings:
      requestedNames.includes(step.name) || permission?.canAskAgain === false,
  }));

  const currentStep = steps.find(
    (step) => !step.isGranted && !(step.isOptional && isOptionalSkipped),
  );
  const request = useAction(async () => {
    await currentStep.requestPermission();
    await tracker.refreshDevice();
    setRequestedNames([...requestedNames, currentStep.name]);
  });

  return {
    steps,
    currentStep,
    request,
    skipOptionalStep: () => setIsOptionalSkipped(true),
  };
}
