import { countrySchema, createStringSchema } from "@portolan/rules/fields.js";
import * as z from "zod";
import { PAGE_SIZE } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { nameCursorSchema, toNamePage } from "../members/nameSearch.js";
import {
  listCandidates,
  listCountries,
  listPeopleInCountry,
} from "./whereabouts.js";

const searchSchema = z.object({
  country: countrySchema,
  q: createStringSchema(100).default(""),
  cursor: nameCursorSchema,
});

export function addWhereaboutsRoutes({ router, access, db, clock }) {
  const allowWatcher = access.allowRoles("watcher");

  const createSearchHandler = (listPeople) => async (req, res) => {
    const { country, q, cursor } = parseInput(searchSchema, req.query);
    const criteria = {
      searchText: q,
      afterKey: cursor?.[0] ?? "",
      limit: PAGE_SIZE + 1,
    };
    const rows = await listPeople(
      db,
      req.user.orgId,
      country,
      criteria,
      clock.now(),
    );
    res.json(toNamePage(rows));
  };

  router.get(
    "/whereabouts",
    allowWatcher,
    createSearchHandler(listPeopleInCountry),
  );
  router.get("/travellers", allowWatcher, createSearchHandler(listCandidates));

  router.get("/whereabouts/countries", allowWatcher, async (req, res) => {
    const items = await listCountries(db, req.user.orgId, clock.now());
    res.json({ items, next: null });
  });
}
