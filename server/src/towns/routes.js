import { ROLES } from "@portolan/rules/accounts.js";
import {
  countrySchema,
  createNumberTextSchema,
  createStringSchema,
  latitudeSchema,
  longitudeSchema,
} from "@portolan/rules/fields.js";
import { bboxSchema } from "@portolan/rules/schemas/geometry.js";
import * as z from "zod";
import { parseInput } from "../http/parseInput.js";
import { describePositions } from "./describePositions.js";
import { listTownsInBounds, searchTowns } from "./queries.js";

const MAX_TOWNS_IN_BOUNDS = 120;
const MAX_SEARCH_RESULTS = 10;

const townQuerySchema = z
  .object({
    bbox: bboxSchema.optional(),
    country: countrySchema.optional(),
    q: createStringSchema(200).default(""),
  })
  .refine(({ bbox, country }) => bbox || country, {
    message: "Required unless bbox is given",
    path: ["country"],
  });

const positionQuerySchema = z.object({
  lat: createNumberTextSchema(latitudeSchema),
  lng: createNumberTextSchema(longitudeSchema),
});

export function addTownRoutes({ router, access, db, settings }) {
  const allowSignedIn = access.allowRoles(...ROLES);

  router.get("/towns", allowSignedIn, async (req, res) => {
    const { bbox, country, q } = parseInput(townQuerySchema, req.query);
    const items = bbox
      ? await listTownsInBounds(db, bbox, MAX_TOWNS_IN_BOUNDS)
      : await searchTowns(db, { country, text: q, limit: MAX_SEARCH_RESULTS });
    res.json({ items, next: null });
  });

  router.get("/vicinity", allowSignedIn, async (req, res) => {
    const position = parseInput(positionQuerySchema, req.query);
    const [vicinity] = await describePositions(db, [position]);
    res.json(vicinity);
  });

  router.get("/map-settings", allowSignedIn, (req, res) =>
    res.json({ tileUrl: settings.mapTileUrl }),
  );
}
