import { ROLES } from "@portolan/rules/accounts.js";
import { findCountryAt } from "@portolan/rules/countries/findCountryAt.js";
import { getBoundsCenter } from "@portolan/rules/geometry.js";
import { isPlaceInReach, PLACE_TYPES } from "@portolan/rules/places.js";
import { toPage } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { findTown } from "../towns/queries.js";
import { clusterPlaces } from "./clusterPlaces.js";
import { presentPlace } from "./presentPlace.js";
import { listCoverage } from "./queries.js";
import { searchPlaces } from "./searchPlaces.js";
import { nearestQuerySchema, searchQuerySchema } from "./searchSchemas.js";

const NEAREST_COUNT_PER_TYPE = 5;
// Gives a search without a position a stable order to page through.
const DEFAULT_ORIGIN = { lat: 0, lng: 0 };

export function addPlaceRoutes({ router, access, db }) {
  const allowSignedIn = access.allowRoles(...ROLES);

  /** Tells "nothing loaded for this country" from "none nearby". */
  async function findCoverageAt(orgId, origin) {
    const country = origin && findCountryAt(origin);
    if (!country) return { country: null, missingTypes: [] };
    return (await listCoverage(db, orgId, [country]))[0];
  }

  router.get("/poi", allowSignedIn, async (req, res) => {
    const { orgId, locale } = req.user;
    const query = parseInput(searchQuerySchema, req.query);
    const { lat, lng, bbox: bounds, zoom, cursor } = query;
    const origin =
      lat === null ? bounds && getBoundsCenter(bounds) : { lat, lng };
    const filter = { orgId, text: query.q, types: query.type ?? PLACE_TYPES };

    const [rows, clusters, coverage] = await Promise.all([
      searchPlaces(db, { ...filter, origin: origin ?? DEFAULT_ORIGIN, cursor }),
      bounds && clusterPlaces(db, { ...filter, bounds, zoom }),
      findCoverageAt(orgId, origin),
    ]);
    const page = toPage(rows, (row) => [row.chordLength, row.id]);
    const presentRow = (row) => presentPlace(row, { locale, origin });
    res.json({
      ...coverage,
      items: page.items.map(presentRow),
      next: page.next,
      clusters: clusters?.map((cluster) => ({
        ...cluster,
        place: cluster.place && presentRow(cluster.place),
      })),
    });
  });

  router.get("/poi/nearest", allowSignedIn, async (req, res) => {
    const { orgId, locale } = req.user;
    const query = parseInput(nearestQuerySchema, req.query);
    const origin = query.town
      ? await findTown(db, query.country, query.town)
      : { lat: query.lat, lng: query.lng };
    const coverage = await findCoverageAt(orgId, origin);

    const limit = NEAREST_COUNT_PER_TYPE;
    const listOfType = (type) =>
      searchPlaces(db, { orgId, origin, types: [type], limit });
    const rows = origin ? await Promise.all(PLACE_TYPES.map(listOfType)) : [];
    const items = rows
      .flat()
      .map((row) => presentPlace(row, { locale, origin }))
      .filter((place) => isPlaceInReach(place, coverage.country));
    res.json({ ...coverage, items, next: null });
  });
}
