import { fromByteArray } from "base64-js";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  FULL_IMAGE,
  getGuideRectangle,
  rotateRectangle,
  toPixelCrop,
} from "~/documents/cropRectangle";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";
import { encodeImage } from "~/images/encodeImage";
import { pickImage } from "~/images/pickImage";
import { toDataUri } from "~/images/toDataUri";

// Enough detail that a crop of half the photo still gives a full-size image.
const WORKING_COPY = { maxEdge: 3200, quality: 0.95 };

/**
 * The steps from the camera or the photo library, through the crop, to `onImage({name, base64})`.
 * The photo being cropped lives in memory only, so no plain file outlasts a crash.
 * @param {() => object} options.getDraft the form's state, kept while the picker is open
 */
export function useScan({ pickedUri, getDraft, onImage }) {
  const { t } = useTranslation();
  const { platform, documents, feedback } = useServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [photo, setPhoto] = useState(null);
  const [rectangle, setRectangle] = useState(FULL_IMAGE);

  const { run: runStep, isBusy } = useAction(
    (step) => step(),
    () => feedback.showMessage(t("documents.imageFailed")),
  );

  async function readPhoto(uri, rotation) {
    const { bytes, width, height } = await encodeImage(platform.files, uri, {
      ...WORKING_COPY,
      rotation,
    });
    return { uri: toDataUri(bytes), width, height };
  }

  async function openPickedPhoto(uri) {
    setPhoto(await readPhoto(uri));
    setRectangle(FULL_IMAGE);
  }

  async function takePhoto(camera) {
    const picture = await camera.takePictureAsync({
      imageType: "jpg",
      quality: WORKING_COPY.quality,
    });
    const takenPhoto = await readPhoto(picture.uri);
    setPhoto(takenPhoto);
    setRectangle(getGuideRectangle(takenPhoto));
  }

  async function pickPhoto() {
    await documents.saveDraft(getDraft());
    const uri = await pickImage("library").finally(documents.removeDraft);
    if (uri) await openPickedPhoto(uri);
  }

  async function rotatePhoto() {
    setPhoto(await readPhoto(photo.uri, 90));
    setRectangle(rotateRectangle);
  }

  function close() {
    setPhoto(null);
    setIsCameraOpen(false);
  }

  async function acceptCrop() {
    const crop = toPixelCrop(rectangle, photo);
    const { bytes } = await encodeImage(platform.files, photo.uri, { crop });
    onImage({
      name: documents.createImageName(),
      base64: fromByteArray(bytes),
    });
    close();
  }

  const openRecoveredPhoto = useEffectEvent((uri) =>
    runStep(() => openPickedPhoto(uri)),
  );
  useEffect(() => {
    if (pickedUri) openRecoveredPhoto(pickedUri);
  }, [pickedUri]);

  return {
    isBusy,
    isCameraOpen,
    photo,
    rectangle,
    setRectangle,
    close,
    openCamera: () => setIsCameraOpen(true),
    discardPhoto: () => setPhoto(null),
    takePhoto: (camera) => runStep(() => takePhoto(camera)),
    pickPhoto: () => runStep(pickPhoto),
    rotatePhoto: () => runStep(rotatePhoto),
    acceptCrop: () => runStep(acceptCrop),
  };
}
