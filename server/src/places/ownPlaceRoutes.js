import {
  COUNTRY_CODES,
  createTextSchema,
  idSchema,
} from "@portolan/rules/fields.js";
import { MAX_PLACE_TEXT_LENGTH } from "@portolan/rules/places.js";
import { ownPlaceSchema } from "@portolan/rules/schemas/places.js";
import * as z from "zod";
import { requireFound } from "../http/ApiError.js";
import { createCursorSchema, toPage } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { removeOwnPlace, saveOwnPlace } from "./ownPlaceWrites.js";
import { presentPlace } from "./presentPlace.js";
import { findOwnPlace, listCoverage, listOwnPlaces } from "./queries.js";

const pageQuerySchema = z.object({
  cursor: createCursorSchema([
    createTextSchema(MAX_PLACE_TEXT_LENGTH),
    idSchema,
  ]),
});

/** Routes by which an admin manages the organisation's own places. */
export function addOwnPlaceRoutes({ router, access, db, clock }) {
  const allowAdmin = access.allowRoles("admin");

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
    const row = await findOwnPlace(db, req.user.orgId, req.params.id);
    res.json(presentPlace(requireFound(row, "Place"), req.user));
  });

  router.put("/places/:id", allowAdmin, async (req, res) => {
    const fields = {
      ...parseInput(ownPlaceSchema, req.body),
      id: req.params.id,
    };
    const row = await db.transaction((tx) =>
      saveOwnPlace(tx, req.user, fields, clock.now()),
    );
    res.json(presentPlace(row, req.user));
  });

  router.delete("/places/:id", allowAdmin, async (req, res) => {
    const { id } = req.params;
    await db.transaction((tx) => removeOwnPlace(tx, req.user, id, clock.now()));
    res.json({ id, deleted: true });
  });
}
