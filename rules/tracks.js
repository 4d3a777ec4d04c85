import simplify from "simplify-js";
import { unwrapLongitude } from "./geometry.js";
import { getMaxSilenceMs } from "./tracking.js";

export const MAX_TRACK_POINTS = 2000;

const COARSE_ACCURACY_M = 200;
// About 5 m.
const INITIAL_TOLERANCE_DEGREES = 0.00005;
// Douglas-Peucker takes quadratic time and linear stack depth on a zigzag.
const MAX_CHUNK_LENGTH = 100;

/**
 * @typedef {object} TrackPoint A fix, with any other fields that it came with.
 * @property {number} lat
 * @property {number} lng
 * @property {number|null} accuracyM
 * @property {string|number|Date} recordedAt
 * @property {boolean} afterGap the route from the previous point is unknown
 */

/** Whether the fix is a cell or approximate position rather than a GPS one. */
const isCoarseFix = (fix) => fix.accuracyM > COARSE_ACCURACY_M;

const getTime = (fix) => new Date(fix.recordedAt).getTime();

/** Drops coarse fixes where the precise fixes around them leave no gap. */
function dropCoarseSpikes(fixes, isGap) {
  const keptFixes = [];
  let lastPreciseIndex = -1;
  for (const fix of fixes) {
    if (!isCoarseFix(fix)) {
      if (lastPreciseIndex >= 0 && !isGap(keptFixes[lastPreciseIndex], fix)) {
        keptFixes.length = lastPreciseIndex + 1;
      }
      lastPreciseIndex = keptFixes.length;
    }
    keptFixes.push(fix);
  }
  return keptFixes;
}

/** Projects to a plane that is continuous across ±180°. */
function projectPoints(points) {
  let x = points[0].lng;
  return points.map((point) => {
    x = unwrapLongitude(point.lng, x);
    return { x, y: point.lat, point };
  });
}

function splitIntoChunks(vertices) {
  const chunks = [[]];
  for (const vertex of vertices) {
    const isFull = chunks.at(-1).length === MAX_CHUNK_LENGTH;
    if (isFull || vertex.point.afterGap) chunks.push([]);
    chunks.at(-1).push(vertex);
  }
  return chunks;
}

/** Reduces to MAX_TRACK_POINTS, plus the two ends of each gap. */
function simplifyTrack(points) {
  const gapCount = points.filter((point) => point.afterGap).length;
  let vertices = projectPoints(points);
  let tolerance = INITIAL_TOLERANCE_DEGREES;
  while (vertices.length > MAX_TRACK_POINTS + 2 * gapCount) {
    vertices = splitIntoChunks(vertices).flatMap((chunk) =>
      simplify(chunk, tolerance),
    );
    tolerance *= 2;
  }
  return vertices.map(({ point }) => point);
}

/**
 * Turns a session's fixes into its track: in time order, without coarse spikes,
 * with gaps marked, and simplified when long. The first and last fix are kept.
 * @param {object[]} fixes in any order
 * @param {number} intervalMin the shortest interval that the session has had
 * @returns {TrackPoint[]}
 */
export function buildTrack(fixes, intervalMin) {
  const isGap = (from, to) =>
    getTime(to) - getTime(from) > getMaxSilenceMs(intervalMin);
  const sortedFixes = [...fixes].sort((a, b) => getTime(a) - getTime(b));
  const points = dropCoarseSpikes(sortedFixes, isGap).map(
    (fix, index, keptFixes) => ({
      ...fix,
      afterGap: index > 0 && isGap(keptFixes[index - 1], fix),
    }),
  );
  return points.length > MAX_TRACK_POINTS ? simplifyTrack(points) : points;
}

/**
 * Splits a track into lines to draw. A line is uncertain, and drawn dashed,
 * across a gap and next to a coarse fix.
 * @param {TrackPoint[]} track
 * @returns {{points: TrackPoint[], isUncertain: boolean}[]}
 */
export function splitTrack(track) {
  const lines = [];
  for (let index = 1; index < track.length; index += 1) {
    const from = track[index - 1];
    const to = track[index];
    const isUncertain = to.afterGap || isCoarseFix(from) || isCoarseFix(to);
    if (lines.at(-1)?.isUncertain === isUncertain) lines.at(-1).points.push(to);
    else lines.push({ points: [from, to], isUncertain });
  }
  return lines;
}
