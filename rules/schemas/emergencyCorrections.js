import * as z from "zod";
import {
  EMERGENCY_SERVICES,
  MAX_NUMBERS_PER_COUNTRY,
} from "../emergencyCorrections.js";
import { describeViolation } from "../fields.js";

/** A short code or a full number, parsed to the characters that are dialled. */
const dialledNumberSchema = z
  .string()
  .max(40)
  .overwrite((text) => text.replace(/[\s\p{Cf}\p{Pd}.()]/gu, ""))
  .min(1)
  .refine(
    (number) => /^\+?\d{2,15}$/.test(number),
    describeViolation("invalid_emergency_number", "Must be 2 to 15 digits"),
  );

/** The numbers that replace a country's bundled ones for one organisation. */
export const emergencyCorrectionSchema = z.object({
  numbers: z
    .array(
      z.object({
        number: dialledNumberSchema,
        service: z.enum(EMERGENCY_SERVICES).default("general"),
      }),
    )
    .min(1)
    .max(MAX_NUMBERS_PER_COUNTRY),
});
