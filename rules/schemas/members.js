import * as z from "zod";
import { LOCALES, ROLES } from "../accounts.js";
import { createStringSchema, describeViolation, idSchema } from "../fields.js";
import { featuresSchema, newMemberSchema, phoneSchema } from "./accounts.js";

const MEMBER_STATUSES = ["active", "invited", "deactivated"];

const MAX_SELECTED_IDS = 20_000;

export const memberFilterSchema = z
  .object({
    q: createStringSchema(200),
    role: z.enum(ROLES),
    status: z.enum(MEMBER_STATUSES),
  })
  .partial();

export const memberChangesSchema = z
  .object({
    displayName: newMemberSchema.shape.displayName,
    role: z.enum(ROLES),
    locale: z.enum(LOCALES),
    phone: phoneSchema.nullable(),
    features: featuresSchema,
    active: z.boolean(),
  })
  .partial();

/** The members of a bulk action: those listed, or all that match a filter, less `excludedIds`. */
export const memberSelectionSchema = z
  .object({
    ids: z.array(idSchema).max(MAX_SELECTED_IDS),
    filter: memberFilterSchema.strict(),
    excludedIds: z.array(idSchema).max(MAX_SELECTED_IDS),
  })
  .partial()
  .refine(
    ({ ids, filter }) => Boolean(ids) !== Boolean(filter),
    describeViolation("required", "Give either ids or filter", ["ids"]),
  );
