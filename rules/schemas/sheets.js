import * as z from "zod";
import { LOCALES } from "../accounts.js";
import {
  countrySchema,
  createTextSchema,
  distinctLocalesCheck,
} from "../fields.js";
import { ALL_COUNTRIES, SHEET_KINDS, SHEET_PHASES } from "../sheets.js";

export const sheetCountrySchema = z.union(
  [z.literal(ALL_COUNTRIES), countrySchema],
  'Must be an ISO 3166-1 alpha-2 code or "*"',
);

const sheetTextSchema = z.object({
  locale: z.enum(LOCALES),
  title: createTextSchema(200),
  bodyMarkdown: createTextSchema(20_000),
});

export const sheetSchema = z
  .object({
    country: sheetCountrySchema,
    kind: z.enum(SHEET_KINDS),
    phase: z.enum(SHEET_PHASES),
    ...sheetTextSchema.shape,
    translation: sheetTextSchema.nullable().default(null),
  })
  .check(distinctLocalesCheck);
