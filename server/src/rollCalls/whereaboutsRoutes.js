import {
  countrySchema,
  createStringSchema,
  idSchema,
} from "@portolan/rules/fields.js";
import * as z from "zod";
import { requireFound } from "../http/ApiError.js";
import { PAGE_SIZE } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { nameCursorSchema, toNamePage } from "../members/nameSearch.js";
import { findRollCallScope } from "./queries.js";
import {
  listCandidates,
  listCountries,
  listPeopleInCountry,
  listUserIdsInCountry,
} from "./whereabouts.js";

const pageQuerySchema = z.object({
  q: createStringSchema(100).default(""),
  cursor: nameCursorSchema,
});

const searchQuerySchema = pageQuerySchema.extend({
  country: countrySchema,
  notInRollCall: idSchema.optional(),
});

const toPagedSearch = ({ q, cursor, ...scope }) => ({
  ...scope,
  searchText: q,
  afterKey: cursor?.[0],
  limit: PAGE_SIZE + 1,
});

export function addWhereaboutsRoutes({ router, access, db, clock }) {
  const allowWatcher = access.allowRoles("watcher");

  const createSearchHandler = (listPeople) => async (req, res) => {
    const query = parseInput(searchQuerySchema, req.query);
    const search = toPagedSearch({ ...query, orgId: req.user.orgId });
    res.json(toNamePage(await listPeople(db, search, clock.now())));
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

  router.get("/roll-calls/:id/unasked", allowWatcher, async (req, res) => {
    const { id } = req.params;
    const query = parseInput(pageQuerySchema, req.query);
    const scope = requireFound(
      await findRollCallScope(db, req.user.orgId, id),
      "Roll call",
    );
    const now = clock.now();
    const userIds = await listUserIdsInCountry(
      db,
      { ...scope, notInRollCall: id },
      now,
    );
    const search = toPagedSearch({ ...query, ...scope, userIds });
    const people = await listPeopleInCountry(db, search, now);
    res.json({ count: userIds.length, ...toNamePage(people) });
  });
}
