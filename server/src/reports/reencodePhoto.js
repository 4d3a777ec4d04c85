import {
  PHOTO_ENCODING,
  PHOTO_UPLOAD_LIMITS,
} from "@portolan/rules/reports.js";
import sharp from "sharp";
import { ApiError } from "../http/ApiError.js";

const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];

function throwInvalidImage() {
  throw new ApiError(
    "invalid",
    "Body is not a complete JPEG, PNG or WebP image",
  );
}

/**
 * Re-encodes an upload as an upright JPEG with no metadata, within PHOTO_ENCODING.
 * Throws 400 for anything but an image, and 413 past the pixel limit.
 * @param {unknown} body
 * @returns {Promise<Buffer>}
 */
export async function reencodePhoto(body) {
  if (!Buffer.isBuffer(body) || body.length === 0) throwInvalidImage();

  // metadata() reads only the header, so the size is checked before any decoding.
  // Phone encoders often cause harmless warnings, on which sharp fails by default.
  const image = sharp(body, { limitInputPixels: false, failOn: "error" });
  const { format, width, height } = await image
    .metadata()
    .catch(throwInvalidImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwInvalidImage();

  const { megapixels } = PHOTO_UPLOAD_LIMITS;
  if (width * height > megapixels * 1e6) {
    throw new ApiError(
      "too_large",
      `Image of ${width}x${height} pixels exceeds ${megapixels} megapixels`,
    );
  }

  const { maxEdgePx, quality } = PHOTO_ENCODING;
  return image
    .autoOrient()
    .resize(maxEdgePx, maxEdgePx, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer()
    .catch(throwInvalidImage);
}
