import * as z from "zod";
import {
  accuracySchema,
  allowBlank,
  countrySchema,
  createTextSchema,
  describeViolation,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from "../fields.js";
import { REPORT_CATEGORIES, REPORT_SEVERITIES } from "../reports.js";

const MAX_REPORT_TEXT_LENGTH = 4000;

const categorySchema = z.enum(REPORT_CATEGORIES);
const severitySchema = z.literal(REPORT_SEVERITIES);

export const reportSchema = z.object({
  id: idSchema,
  category: categorySchema,
  severity: severitySchema,
  description: createTextSchema(MAX_REPORT_TEXT_LENGTH),
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: accuracySchema.nullable().default(null),
  isPinned: z.boolean().default(false),
  expectsPhoto: z.boolean().default(false),
  createdAt: timestampSchema,
});

/** The fields of reportSchema that the traveller fills in. */
export const reportFormSchema = reportSchema
  .pick({ category: true, severity: true, description: true })
  .extend({
    position: reportSchema
      .pick({ lat: true, lng: true, accuracyM: true, isPinned: true })
      .nullable()
      .refine(
        Boolean,
        describeViolation("no_position", "Position is required"),
      ),
  });

export const reviewSchema = z.object({
  note: allowBlank(createTextSchema(MAX_REPORT_TEXT_LENGTH)),
});

/** The query string of the report list, map and export. */
export const reportFiltersSchema = z.object({
  status: allowBlank(z.enum(["sent", "reviewed"])),
  category: allowBlank(categorySchema),
  severity: allowBlank(z.coerce.number().pipe(severitySchema)),
  country: allowBlank(countrySchema),
});
