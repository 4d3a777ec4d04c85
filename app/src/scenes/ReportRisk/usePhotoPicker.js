import { useEffect, useEffectEvent, useState } from "react";
import { useAction } from "~/hooks/useAction";
import { useCameraPermission } from "~/hooks/useCameraPermission";
import { useServices } from "~/hooks/useServices";
import { encodeImage } from "~/images/encodeImage";
import { getPendingImage, pickImage } from "~/images/pickImage";
import { DRAFT_KEYS } from "~/stores/reports/createReportDraft";

/**
 * Puts a photo from the camera or the library in the draft.
 * @returns `problem` is null, "cameraDenied" or "unreadable"
 */
export function usePhotoPicker() {
  const { platform, storage, reports } = useServices();
  const { requestPermission } = useCameraPermission();
  const [problem, setProblem] = useState(null);

  const { run: addPhoto, isBusy } = useAction(
    async (getImageUri) => {
      setProblem(null);
      await storage.set(DRAFT_KEYS.isPickingPhoto, true);
      const uri = await getImageUri().finally(() =>
        storage.remove(DRAFT_KEYS.isPickingPhoto),
      );
      if (!uri) return;
      const { bytes } = await encodeImage(platform.files, uri);
      await reports.draft.setPhoto(bytes);
    },
    () => setProblem("unreadable"),
  );

  // Android may have killed the app while its picker was open.
  const recoverPhoto = useEffectEvent(() => {
    if (storage.get(DRAFT_KEYS.isPickingPhoto)) addPhoto(getPendingImage);
  });
  useEffect(() => recoverPhoto(), []);

  async function takePhoto() {
    if (await requestPermission()) await addPhoto(() => pickImage("camera"));
    else setProblem("cameraDenied");
  }

  const choosePhoto = () => addPhoto(() => pickImage("library"));
  return { takePhoto, choosePhoto, isBusy, problem };
}
