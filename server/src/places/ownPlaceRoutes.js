import { findCountryAt } from "@portolan/rules/countries/findCountryAt.js";
import {
  COUNTRY_CODES,
  createTextSchema,
  idSchema,
} from "@portolan/rules/fields.js";
import {
  MAX_PLACE_TEXT_LENGTH,
  ownPlaceSchema,
} from "@portolan/rules/places.js";
import * as z from "zod";
import { ApiError, requireFound } from "../http/ApiError.js";
import { createCursorSchema, toPage } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { presentPlace } from "./presentPlace.js";
import {
  deleteOwnPlace,
  findOwnPlace,
  hasPlace,
  listCoverage,
  listOwnPlaces,
  upsertPlaces,
} from "./queries.js";

const pageQuerySchema = z.object({
  cursor: createCursorSchema([
    createTextSchema(MAX_PLACE_TEXT_LENGTH),
    idSchema,
  ]),
});

function toOwnPlace(id, fields) {
  const isEmbassy = fields.type === "embassy";
  return {
    ...fields,
    id,
    country: findCountryAt(fields),
    representedCountry: isEmbassy ? fields.representedCountry : null,
    isConsulate: isEmbassy && /consul/i.test(fields.name),
    source: "organisation",
  };
}

/** Routes by which an admin manages the organisation's own places. */
export function addOwnPlaceRoutes({ router, access, db, clock }) {
  const allowAdmin = access.allowRoles("admin");

  async function readPlace({ orgId, locale }, id) {
    const row = requireFound(await findOwnPlace(db, orgId, id), "Place");
    return presentPlace(row, { locale });
  }

  router.get("/places", allowAdmin, async (req, res) => {
    const { cursor } = parseInput(pageQuerySchema, req.query);
    const rows = await listOwnPlaces(db, req.user.orgId, cursor);
    const places = rows.map((row) => presentPlace(row, req.user));
    res.json(toPage(places, (place) => [place.name, place.id]));
  });

  router.get("/places/coverage", allowAdmin, async (req, res) => {
    const items = await listCoverage(db, req.user.orgId, COUNTRY_CODES);
    res.json({ items, next: null });
  });

  router.get("/places/:id", allowAdmin, async (req, res) => {
    res.json(await readPlace(req.user, req.params.id));
  });

  router.put("/places/:id", allowAdmin, async (req, res) => {
    const { orgId } = req.user;
    const fields = parseInput(ownPlaceSchema, req.body);
    const place = toOwnPlace(req.params.id, fields);
    await upsertPlaces(db, orgId, [place], clock.now());
    res.json(await readPlace(req.user, place.id));
  });

  router.delete("/places/:id", allowAdmin, async (req, res) => {
    const { id } = req.params;
    await deleteOwnPlace(db, req.user.orgId, id);
    // A repeated delete succeeds; a place that remains has another owner.
    if (await hasPlace(db, id))
      throw new ApiError("not_found", "Place not found");
    res.json({ id, deleted: true });
  });
}
