import * as z from "zod";
import { LOCALES } from "../accounts.js";
import {
  ALERT_CATEGORIES,
  ALERT_SEVERITIES,
  MAX_ALERT_BODY_LENGTH,
  MAX_ALERT_TITLE_LENGTH,
} from "../alerts.js";
import {
  allowBlank,
  countrySchema,
  createTextSchema,
  distinctLocalesCheck,
  idSchema,
  timestampSchema,
} from "../fields.js";

const TEXT_FIELDS = {
  title: createTextSchema(MAX_ALERT_TITLE_LENGTH),
  body: createTextSchema(MAX_ALERT_BODY_LENGTH),
};

/** What a correction replaces. The country is fixed: it decided who was notified. */
export const alertContentSchema = z
  .object({
    category: z.enum(ALERT_CATEGORIES),
    severity: z.literal(ALERT_SEVERITIES),
    ...TEXT_FIELDS,
    locale: allowBlank(z.enum(LOCALES)),
    translation: allowBlank(
      z.object({ locale: z.enum(LOCALES), ...TEXT_FIELDS }),
    ),
    expiresAt: allowBlank(timestampSchema),
  })
  .check(distinctLocalesCheck);

/** A client that sends `id` can repeat the request without publishing twice. */
export const newAlertSchema = alertContentSchema.safeExtend({
  id: idSchema.optional(),
  country: countrySchema,
});
