import { TOUCH_SIZE as MARKER_SIZE } from "~/theme/metrics";

// An upper estimate for the label font.
const CHARACTER_WIDTH = 7.5;
const LABEL_HEIGHT = 18;
const LABEL_MARGIN = 18;
const AREA_PER_LABEL = 11_000;
const MAX_LABEL_COUNT = 45;
const SCALE_BAR_SIZE = { width: 96, height: 34 };
const CONTROLS_SIZE = { width: 60, height: 158 };

// The wider gaps let a town under a marker keep its name, beside the marker.
const PLACEMENTS = [7, 16, 26].flatMap((gap) => [
  { side: "right", gap },
  { side: "left", gap },
]);

const createBox = (left, top, { width, height }) => ({
  left,
  top,
  right: left + width,
  bottom: top + height,
});

const isOverlapping = (a, b, margin = 0) =>
  a.left < b.right + margin &&
  b.left < a.right + margin &&
  a.top < b.bottom + margin &&
  b.top < a.bottom + margin;

const createSquare = ({ x, y }, side) =>
  createBox(x - side / 2, y - side / 2, { width: side, height: side });

function getNameBox({ x, y, name }, { side, gap }) {
  const width = name.length * CHARACTER_WIDTH;
  const left = side === "right" ? x + gap : x - gap - width;
  return createBox(left, y - LABEL_HEIGHT / 2, { width, height: LABEL_HEIGHT });
}

/**
 * Chooses the towns to name, in the order given, so that no name overlaps another,
 * a marker or an edge. Towns and markers have `x` and `y` in a view of `size`.
 * @returns the chosen towns, each with the `side` and `gap` of its name
 */
export function layOutLabels(towns, markers, { width, height }) {
  const maxCount = Math.min((width * height) / AREA_PER_LABEL, MAX_LABEL_COUNT);
  const overlays = [
    createBox(0, height - SCALE_BAR_SIZE.height, SCALE_BAR_SIZE),
    createBox(
      width - CONTROLS_SIZE.width,
      height - CONTROLS_SIZE.height,
      CONTROLS_SIZE,
    ),
  ];
  const obstacles = [
    ...overlays,
    ...markers.map((marker) => createSquare(marker, MARKER_SIZE - 6)),
  ];
  const labels = [];

  const isCovered = (box) =>
    obstacles.some((obstacle) => isOverlapping(box, obstacle));
  const isCrowded = (box) =>
    labels.some(
      (label) =>
        isOverlapping(box, getNameBox(label, label), LABEL_MARGIN) ||
        isOverlapping(box, createSquare(label, 0), LABEL_MARGIN),
    );
  const isInView = (box) =>
    box.left >= 0 && box.top >= 0 && box.right <= width && box.bottom <= height;

  for (const town of towns) {
    if (labels.length >= maxCount) break;
    const dot = createSquare(town, 0);
    const isUnderOverlay = overlays.some((box) => isOverlapping(dot, box));
    if (!isInView(dot) || isCrowded(dot) || isUnderOverlay) continue;
    const placements = isCovered(dot) ? PLACEMENTS : PLACEMENTS.slice(0, 2);
    const placement = placements.find((candidate) => {
      const box = getNameBox(town, candidate);
      return isInView(box) && !isCrowded(box) && !isCovered(box);
    });
    if (placement) labels.push({ ...town, ...placement });
  }
  return labels;
}
