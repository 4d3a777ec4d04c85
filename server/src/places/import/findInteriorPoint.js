/** Longitudes at which the segments of `line` cross the parallel `lat`. */
const listCrossings = (line, lat) =>
  line.slice(1).flatMap(([endLng, endLat], index) => {
    const [startLng, startLat] = line[index];
    if (startLat > lat === endLat > lat) return [];
    const fraction = (lat - startLat) / (endLat - startLat);
    return [startLng + fraction * (endLng - startLng)];
  });

/**
 * A point of a shape: the middle of its widest section at mid-height, or its first
 * vertex when it encloses nothing there. A centroid can fall outside an L-shaped site.
 * @param {[number, number][][]} lines rings, or parts of rings, as `[lng, lat]` pairs
 * @returns {{lat: number, lng: number}|null} null when there is no vertex
 */
export function findInteriorPoint(lines) {
  const vertices = lines.flat();
  if (vertices.length === 0) return null;
  const lats = Float64Array.from(vertices, ([, lat]) => lat).sort();
  const lat = (lats[0] + lats.at(-1)) / 2;
  const crossings = lines
    .flatMap((line) => listCrossings(line, lat))
    .sort((a, b) => a - b);

  let point = { lat: vertices[0][1], lng: vertices[0][0] };
  let maxWidth = 0;
  for (let index = 0; index + 1 < crossings.length; index += 2) {
    const width = crossings[index + 1] - crossings[index];
    if (width > maxWidth) {
      maxWidth = width;
      point = { lat, lng: crossings[index] + width / 2 };
    }
  }
  return point;
}
