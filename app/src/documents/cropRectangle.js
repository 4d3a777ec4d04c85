import { clamp } from "@portolan/rules/clamp.js";

/**
 * @typedef {object} CropRectangle Its edges, as fractions of the image's size.
 * @property {number} left
 * @property {number} top
 * @property {number} right
 * @property {number} bottom
 */

const MIN_SIZE = 0.15;
const GUIDE_MARGIN = 0.06;

/** That of a passport's data page (ISO/IEC 7810 ID-3). */
export const GUIDE_ASPECT_RATIO = 125 / 88;

export const FULL_IMAGE = { left: 0, top: 0, right: 1, bottom: 1 };

/** The framing guide, centred in a camera preview or a photo of this size. */
export function getGuideRectangle({ width, height }) {
  const guideWidth =
    Math.min(width, height * GUIDE_ASPECT_RATIO) * (1 - 2 * GUIDE_MARGIN);
  const left = (1 - guideWidth / width) / 2;
  const top = (1 - guideWidth / GUIDE_ASPECT_RATIO / height) / 2;
  return { left, top, right: 1 - left, bottom: 1 - top };
}

/** Drags the given `edges`, keeping the rectangle inside the image and above a minimum size. */
export function moveEdges(rectangle, edges, { x, y }) {
  const { left, top, right, bottom } = rectangle;
  const moved = {
    left: clamp(left + x, 0, right - MIN_SIZE),
    right: clamp(right + x, left + MIN_SIZE, 1),
    top: clamp(top + y, 0, bottom - MIN_SIZE),
    bottom: clamp(bottom + y, top + MIN_SIZE, 1),
  };
  return {
    ...rectangle,
    ...Object.fromEntries(edges.map((edge) => [edge, moved[edge]])),
  };
}

/** Drags the whole rectangle, stopping at the image's borders. */
export function moveRectangle({ left, top, right, bottom }, offset) {
  const x = clamp(offset.x, -left, 1 - right);
  const y = clamp(offset.y, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** The same area once the image is turned a quarter clockwise. */
export const rotateRectangle = ({ left, top, right, bottom }) => ({
  left: 1 - bottom,
  top: left,
  right: 1 - top,
  bottom: right,
});

/** Whole pixels inside the image, as the native cropper requires. */
export function toPixelCrop({ left, top, right, bottom }, { width, height }) {
  const toPixels = (fraction, size) =>
    clamp(Math.round(fraction * size), 0, size);
  const originX = toPixels(left, width);
  const originY = toPixels(top, height);
  return {
    originX,
    originY,
    width: toPixels(right, width) - originX,
    height: toPixels(bottom, height) - originY,
  };
}
