import * as z from "zod";
import {
  accuracySchema,
  batterySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from "../fields.js";
import { INTERVALS_MIN } from "../tracking.js";

/**
 * `sharedAt` is when the traveller agreed to be watched, or null for a private
 * session. Omitted, it means `startedAt` for a new session and no change otherwise.
 */
export const sessionSchema = z.object({
  intervalMin: z.literal(INTERVALS_MIN),
  startedAt: timestampSchema,
  stoppedAt: timestampSchema.nullable().default(null),
  sharedAt: timestampSchema.nullable().optional(),
});

export const fixSchema = z.object({
  id: idSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: accuracySchema.nullable().default(null),
  batteryPct: batterySchema.nullable().default(null),
  recordedAt: timestampSchema,
});
