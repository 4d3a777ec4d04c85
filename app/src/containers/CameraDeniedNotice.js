import { Notice } from "~/components/Notice";
import { useSettingsAction } from "~/hooks/useSettingsAction";

/** @param {string} props.message what a denied camera means on this screen */
export function CameraDeniedNotice({ message }) {
  const getSettingsAction = useSettingsAction();
  return (
    <Notice
      icon="camera-off-outline"
      message={message}
      action={getSettingsAction("app")}
    />
  );
}
