import * as z from "zod";
import {
  FEATURES,
  featuresSchema,
  LOCALES,
  newMemberSchema,
  phoneSchema,
  ROLES,
} from "./accounts.js";
import { createStringSchema, describeViolation, idSchema } from "./fields.js";

const MEMBER_STATUSES = ["active", "invited", "deactivated"];
export const MAX_MEMBER_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_MEMBER_FILE_ROWS = 100_000;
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

/** Returns `member` with the defined fields of `changes`; `features` may be partial. */
export const mergeMemberChanges = (member, changes) => ({
  ...member,
  ...Object.fromEntries(
    Object.entries(changes).filter(([, value]) => value !== undefined),
  ),
  features: { ...member.features, ...changes.features },
});

const COMPARED_FIELDS = ["displayName", "role", "locale", "phone", "active"];

/**
 * Compares two states of a member. A feature is a field of its own.
 * @returns {{field: string, from: unknown, to: unknown}[]}
 */
export const listMemberDifferences = (before, after) =>
  [
    ...COMPARED_FIELDS.map((field) => ({
      field,
      from: before[field],
      to: after[field],
    })),
    ...FEATURES.map((field) => ({
      field,
      from: before.features[field],
      to: after.features[field],
    })),
  ].filter(({ from, to }) => from !== to);

/** An active member is deactivated first, so that no single action destroys their records. */
export const canEraseMember = ({ status }) => status !== "active";
