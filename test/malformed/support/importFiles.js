import {
  createAtomFeed,
  createCapInfo,
  createCapMessage,
  formatCapReferences,
} from "../../support/capDocuments.js";
import { encodeOsmPbf } from "../../support/encodeOsmPbf.js";

const TAGS = { amenity: "hospital", name: "Clinic", phone: "+254205550100" };

export const PLACES_CSV = [
  "name,type,latitude,longitude,phone,address,country,iata,osm_id,date",
  "Clinic,hospital,-1.27,36.8,+254205550100,1 Main Road,KE,,node/1,2026-01-01",
  "Embassy,embassy,-1.28,36.81,020 5550101,2 Main Road,France,,,2026-01-01",
  "Airport,airport,-1.32,36.92,,,KE,NBO,,",
].join("\n");

const createFeature = (id, type, coordinates) => ({
  type: "Feature",
  id,
  properties: { ...TAGS, meta: { timestamp: "2026-01-01" } },
  geometry: { type, coordinates },
});

export const PLACES_GEOJSON = {
  type: "FeatureCollection",
  crs: { properties: { name: "EPSG:4326" } },
  features: [
    createFeature("node/1", "Point", [36.8, -1.27]),
    createFeature("way/2", "Polygon", [
      [
        [36.8, -1.27],
        [36.81, -1.27],
        [36.81, -1.28],
        [36.8, -1.27],
      ],
    ]),
  ],
};

export const PLACES_PBF = encodeOsmPbf(
  [
    { type: "node", id: 1, lat: -1.27, lng: 36.8, tags: TAGS },
    { type: "node", id: 2, lat: -1.28, lng: 36.81 },
    { type: "way", id: 3, nodeIds: [1, 2], tags: TAGS },
  ],
  new Date("2026-01-01"),
);

/** An Atom feed of a new alert and an update of an unknown one. */
export const createCapFeed = () =>
  createAtomFeed([
    createCapMessage({
      info: createCapInfo({ expires: "2999-01-01T00:00:00+03:00" }),
    }),
    createCapMessage({
      msgType: "Update",
      references: formatCapReferences("unknown"),
      info: createCapInfo({
        area: { areaDesc: "Nairobi", circle: "-1.28,36.81 10" },
      }),
    }),
  ]);
