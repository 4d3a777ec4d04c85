import {
  allowBlank,
  coordinatePairCheck,
  countrySchema,
  createNumberTextSchema,
  createStringSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from "@portolan/rules/fields.js";
import { MAX_PLACE_QUERY_LENGTH, PLACE_TYPES } from "@portolan/rules/places.js";
import { bboxSchema } from "@portolan/rules/schemas/geometry.js";
import * as z from "zod";
import { createCursorSchema } from "../http/pagination.js";

const MAX_ZOOM = 22;

const positionShape = {
  lat: allowBlank(createNumberTextSchema(latitudeSchema)),
  lng: allowBlank(createNumberTextSchema(longitudeSchema)),
};

const typeListSchema = z
  .string()
  .transform((text) => [...new Set(text.split(","))])
  .pipe(z.array(z.enum(PLACE_TYPES)));

export const searchQuerySchema = z
  .object({
    ...positionShape,
    q: createStringSchema(MAX_PLACE_QUERY_LENGTH).default(""),
    type: allowBlank(typeListSchema),
    bbox: allowBlank(bboxSchema),
    zoom: allowBlank(createNumberTextSchema(z.number().min(0).max(MAX_ZOOM))),
    cursor: createCursorSchema([z.number().min(0), idSchema]),
  })
  .check(coordinatePairCheck)
  .refine(({ bbox, zoom }) => (bbox === null) === (zoom === null), {
    message: "bbox and zoom must be given together",
    path: ["bbox"],
  });

export const nearestQuerySchema = z
  .object({
    ...positionShape,
    country: allowBlank(countrySchema),
    town: allowBlank(createTextSchema(MAX_PLACE_QUERY_LENGTH)),
  })
  .refine(
    ({ lat, lng, country, town }) =>
      town ? country !== null : lat !== null && lng !== null,
    { message: "Give lat and lng, or country and town", path: ["lat"] },
  );
