import * as z from "zod";
import {
  allowBlank,
  countrySchema,
  createTextSchema,
  describeViolation,
} from "../fields.js";
import { parseLatitude, parseLongitude } from "../parseCoordinates.js";
import { MAX_PLACE_TEXT_LENGTH, PLACE_TYPES } from "../places.js";
import { phoneSchema } from "./accounts.js";

const createDegreesSchema = (parseDegrees, limit, code) =>
  z
    .union([z.number(), z.string().transform(parseDegrees)])
    .refine(
      (degrees) => Math.abs(degrees) <= limit,
      describeViolation(code, `Must be between -${limit} and ${limit}`),
    );

/** A place that an admin adds for their organisation. */
export const ownPlaceSchema = z.object({
  type: z.enum(PLACE_TYPES),
  name: createTextSchema(MAX_PLACE_TEXT_LENGTH),
  address: allowBlank(createTextSchema(MAX_PLACE_TEXT_LENGTH)),
  phone: allowBlank(phoneSchema),
  representedCountry: allowBlank(countrySchema),
  lat: createDegreesSchema(parseLatitude, 90, "invalid_latitude"),
  lng: createDegreesSchema(parseLongitude, 180, "invalid_longitude"),
});
