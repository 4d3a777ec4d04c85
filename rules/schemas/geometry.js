import * as z from "zod";
import {
  createNumberTextSchema,
  latitudeSchema,
  longitudeSchema,
} from "../fields.js";

/** Parses a `bbox` query value, "west,south,east,north", to Bounds. */
export const bboxSchema = z
  .string()
  .transform((text) => text.split(","))
  .pipe(
    z.tuple(
      [longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema].map(
        createNumberTextSchema,
      ),
      "Must be west,south,east,north in degrees",
    ),
  )
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, "south must not exceed north");
