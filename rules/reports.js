import * as z from "zod";
import { MINUTE_MS } from "./durations.js";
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
} from "./fields.js";

export const REPORT_CATEGORIES = [
  "theft",
  "unrest",
  "natural_event",
  "medical",
  "other",
];
export const REPORT_SEVERITIES = [1, 2, 3];
const MAX_REPORT_TEXT_LENGTH = 4000;

/** The count of reports to review stops here, so that it stays cheap. */
export const MAX_UNREVIEWED_COUNT = 100;

/** How both the phone and the server encode a report's photo. */
export const PHOTO_ENCODING = { maxEdgePx: 1600, quality: 0.7 };
export const PHOTO_UPLOAD_LIMITS = { megabytes: 10, megapixels: 50 };

/** A severe report is mailed to the admins, and sounds a chime in their Console. */
export const isSevereReport = ({ severity }) => severity === 3;

const MAX_POSITION_AGE_MS = 15 * MINUTE_MS;

/**
 * Where a report is made: at its pin, or else at the device's recent position.
 * @returns {{lat, lng, accuracyM, isPinned}|null} null when a pin must be placed
 */
export function resolveReportPosition({ pin, devicePosition }, now) {
  if (pin) return { ...pin, accuracyM: null, isPinned: true };
  const isRecent =
    devicePosition &&
    now - new Date(devicePosition.recordedAt) <= MAX_POSITION_AGE_MS;
  return isRecent ? { ...devicePosition, isPinned: false } : null;
}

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
