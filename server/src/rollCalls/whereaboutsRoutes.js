import { countrySchema, createStringSchema } from "@portolan/rules/fields.js";
import * as z from "zod";
import { createCursorSchema, PAGE_SIZE, toPage } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { listCountries, listPeopleInCountry } from "./whereabouts.js";
import { listTravellers } from "./whereaboutsQueries.js";

const searchSchema = z.object({
  q: createStringSchema(100).default(""),
  cursor: createCursorSchema([createStringSchema(2000)]),
});
const countrySearchSchema = searchSchema.extend({ country: countrySchema });

const toPageCriteria = ({ q, cursor }) => ({
  searchText: q,
  afterKey: cursor?.[0] ?? "",
  limit: PAGE_SIZE + 1,
});

function toTravellerPage(rows) {
  const page = toPage(rows, ({ sortKey }) => [sortKey]);
  for (const traveller of page.items) delete traveller.sortKey;
  return page;
}

export function addWhereaboutsRoutes({ router, access, db, clock }) {
  const allowWatcher = access.allowRoles("watcher");

  router.get("/whereabouts/countries", allowWatcher, async (req, res) => {
    const items = await listCountries(db, req.user.orgId, clock.now());
    res.json({ items, next: null });
  });

  router.get("/whereabouts", allowWatcher, async (req, res) => {
    const { country, ...search } = parseInput(countrySearchSchema, req.query);
    const rows = await listPeopleInCountry(
      db,
      req.user.orgId,
      country,
      toPageCriteria(search),
      clock.now(),
    );
    res.json(toTravellerPage(rows));
  });

  router.get("/travellers", allowWatcher, async (req, res) => {
    const page = toPageCriteria(parseInput(searchSchema, req.query));
    res.json(toTravellerPage(await listTravellers(db, req.user.orgId, page)));
  });
}
