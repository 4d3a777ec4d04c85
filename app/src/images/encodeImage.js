import { PHOTO_ENCODING } from "@portolan/rules/reports.js";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/**
 * Re-encodes an image as an upright JPEG with no metadata, never enlarging it.
 * It removes the temporary source file and leaves no other behind.
 * @param {import("~/platform/interface").Files} files
 * @param {string} uri a temporary file or a data URI
 * @param {number} [options.rotation] clockwise, in degrees
 * @param {{originX: number, originY: number, width: number, height: number}} [options.crop]
 * @returns {Promise<{bytes: Uint8Array, width: number, height: number}>}
 */
export async function encodeImage(
  files,
  uri,
  {
    rotation,
    crop,
    maxEdge = PHOTO_ENCODING.maxEdgePx,
    quality = PHOTO_ENCODING.quality,
  } = {},
) {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects = [context];
  const temporaryUris = uri.startsWith("data:") ? [] : [uri];

  async function renderImage() {
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return image;
  }

  try {
    if (rotation) context.rotate(rotation);
    if (crop) context.crop(crop);
    let image = await renderImage();
    if (Math.max(image.width, image.height) > maxEdge) {
      context.resize(
        image.width >= image.height ? { width: maxEdge } : { height: maxEdge },
      );
      image = await renderImage();
    }
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    temporaryUris.push(saved.uri);
    const bytes = await files.readTemporary(saved.uri);
    return { bytes, width: saved.width, height: saved.height };
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
    await Promise.all(temporaryUris.map((it) => files.removeTemporary(it)));
  }
}
