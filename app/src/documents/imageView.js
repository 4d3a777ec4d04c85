import { clamp } from "@portolan/rules/clamp.js";

const MAX_SCALE = 6;

/** `x` and `y` are the image's offset, as fractions of the viewport's size. */
export const INITIAL_VIEW = { scale: 1, x: 0, y: 0 };

/** Moves the image, never so far that it uncovers the viewport. */
export function panView({ scale, x, y }, offset) {
  const limit = (scale - 1) / 2;
  return {
    scale,
    x: clamp(x + offset.x, -limit, limit),
    y: clamp(y + offset.y, -limit, limit),
  };
}

/** Zooms by `factor` about the viewport's centre. */
export function zoomView({ scale, x, y }, factor) {
  const nextScale = clamp(scale * factor, 1, MAX_SCALE);
  const ratio = nextScale / scale;
  return panView(
    { ...INITIAL_VIEW, scale: nextScale },
    { x: x * ratio, y: y * ratio },
  );
}
