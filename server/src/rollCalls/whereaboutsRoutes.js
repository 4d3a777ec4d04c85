import { countrySchema, createStringSchema } from "@portolan/rules/fields.js";
import * as z from "zod";
import { PAGE_SIZE } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { nameCursorSchema, toNamePage } from "../members/nameSearch.js";
import { listCountries, listPeopleInCountry } from "./whereabouts.js";
import { listTravellers } from "./whereaboutsQueries.js";

const searchSchema = z.object({
  q: createStringSchema(100).default(""),
  cursor: nameCursorSchema,
});
const countrySearchSchema = searchSchema.extend({ country: countrySchema });

const toPageCriteria = ({ q, cursor }) => ({
  searchText: q,
  afterKey: cursor?.[0] ?? "",
  limit: PAGE_SIZE + 1,
});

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
    res.json(toNamePage(rows));
  });

  router.get("/travellers", allowWatcher, async (req, res) => {
    const page = toPageCriteria(parseInput(searchSchema, req.query));
    res.json(toNamePage(await listTravellers(db, req.user.orgId, page)));
  });
}
