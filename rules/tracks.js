import simplify from "simplify-js";
import { getMaxSilenceMs } from "./tracking.js";

export const MAX_TRACK_POINTS = 2000;

const COARSE_ACCURACY_M = 200;
// About 5 m.
const INITIAL_TOLERANCE_DEGREES = 0.00005;

/**
 * @typedef {object} TrackPoint A fix, with any other fields that it came with.
 * @property {number} lat
 * @property {number} lng
 * @property {number|null} accuracyM
 * @property {string|number|Date} recordedAt
 * @property {boolean} afterGap the route from the previous point is unknown
 */

/** Whether the fix is a cell or approximate position rather than a GPS one. */
export const isCoarseFix = (fix) => fix.accuracyM > COARSE_ACCURACY_M;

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

/** Splits at gaps, and projects to a plane that is continuous across ±180°. */
function projectSegments(points) {
  const segments = [];
  let x = points[0].lng;
  for (const point of points) {
    if (point.afterGap || segments.length === 0) segments.push([]);
    x = point.lng + 360 * Math.round((x - point.lng) / 360);
    segments.at(-1).push({ x, y: point.lat, point });
  }
  return segments;
}

/** Reduces to MAX_TRACK_POINTS, plus the two ends of each gap. */
function simplifyTrack(points) {
  let segments = projectSegments(points);
  const maxPointCount = MAX_TRACK_POINTS + 2 * (segments.length - 1);
  let tolerance = INITIAL_TOLERANCE_DEGREES;
  while (segments.flat().length > maxPointCount) {
    segments = segments.map((segment) => simplify(segment, tolerance));
    tolerance *= 2;
  }
  return segments.flat().map(({ point }) => point);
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
