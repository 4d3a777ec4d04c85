import { clusterMarkers } from "./clusterMarkers";

const ZOOM = 4;

const crowd = Array.from({ length: 500 }, (_, index) => ({
  id: `traveller-${index}`,
  lat: 20 * ((index * Math.SQRT2) % 1),
  lng: 20 * ((index * Math.E) % 1),
}));

function getClustersById(isolatedLng) {
  const isolatedMarker = { id: "isolated", lat: -40, lng: isolatedLng };
  const { clusters } = clusterMarkers([isolatedMarker, ...crowd], ZOOM);
  return Object.fromEntries(clusters.map((cluster) => [cluster.id, cluster]));
}

test("moving an isolated marker changes no cluster", () => {
  const initialClusters = getClustersById(1);
  expect(initialClusters).not.toEqual({});
  expect(getClustersById(19)).toEqual(initialClusters);
});
