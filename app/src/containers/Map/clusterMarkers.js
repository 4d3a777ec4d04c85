import { getBounds } from "@portolan/rules/geometry.js";
import Supercluster from "supercluster";
import { MAX_ZOOM, TILE_SIZE } from "~/geography/camera";

const CLUSTER_RADIUS = 44;
const WORLD_BBOX = [-180, -90, 180, 90];

const toFeature = (marker) => ({
  type: "Feature",
  geometry: { type: "Point", coordinates: [marker.lng, marker.lat] },
  properties: { marker },
});

function toCluster({ geometry }, members) {
  const [lng, lat] = geometry.coordinates;
  const [{ tone }] = members;
  const [lowestId] = members.map((member) => member.id).sort();
  return {
    // Supercluster's own ids, and its order of members, change when any marker moves.
    id: `cluster-${lowestId}`,
    lat,
    lng,
    count: members.length,
    bounds: getBounds(members),
    tone: members.every((member) => member.tone === tone) ? tone : "primary",
  };
}

/** Groups the markers that would overlap at the integer `zoom`. */
export function clusterMarkers(allMarkers, zoom) {
  if (zoom >= MAX_ZOOM) return { markers: allMarkers, clusters: [] };
  const index = new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
  }).load(allMarkers.map(toFeature));

  const markers = [];
  const clusters = [];
  for (const feature of index.getClusters(WORLD_BBOX, zoom)) {
    if (feature.properties.cluster) {
      const leaves = index.getLeaves(feature.properties.cluster_id, Infinity);
      const members = leaves.map((leaf) => leaf.properties.marker);
      clusters.push(toCluster(feature, members));
    } else {
      markers.push(feature.properties.marker);
    }
  }
  return { markers, clusters };
}
