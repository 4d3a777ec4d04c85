import * as z from "zod";
import { DOCUMENT_TYPES, MAX_IMAGES_PER_DOCUMENT } from "../documents.js";
import {
  allowBlank,
  countrySchema,
  createStringSchema,
  dateSchema,
  describeViolation,
} from "../fields.js";

/** The number and country may be blank: a vaccination card can have neither. */
export const documentSchema = z
  .object({
    type: z.enum(DOCUMENT_TYPES),
    number: createStringSchema(100),
    issuingCountry: allowBlank(countrySchema),
    issueDate: allowBlank(dateSchema),
    expiryDate: allowBlank(dateSchema),
    /** An image that is not saved yet carries its JPEG in `base64`. */
    images: z
      .array(z.object({ name: z.string(), base64: z.string().optional() }))
      .max(MAX_IMAGES_PER_DOCUMENT),
  })
  .refine(
    ({ issueDate, expiryDate }) =>
      !issueDate || !expiryDate || issueDate <= expiryDate,
    describeViolation("expiry_before_issue", "Must be on or after issueDate", [
      "expiryDate",
    ]),
  )
  .refine(
    ({ type, images, ...details }) =>
      images.length > 0 || Object.values(details).some(Boolean),
    describeViolation(
      "blank_document",
      "Must have an image or a field besides type",
      ["images"],
    ),
  );
