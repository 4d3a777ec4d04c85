import * as z from "zod";
import { LOCALES } from "../accounts.js";
import {
  allowBlank,
  countrySchema,
  createTextSchema,
  idSchema,
  optionalPositionSchema,
  timestampSchema,
} from "../fields.js";
import { ANSWER_STATUSES } from "../rollCalls.js";

const MAX_TEXT_LENGTH = 1000;
const MAX_EDITED_USER_COUNT = 10_000;

const textSchema = createTextSchema(MAX_TEXT_LENGTH);
const userIdsSchema = z.array(idSchema).max(MAX_EDITED_USER_COUNT).default([]);

/** The watcher's exceptions to asking everyone in the country. */
export const recipientChangesSchema = z.object({
  addedUserIds: userIdsSchema,
  removedUserIds: userIdsSchema,
});

export const newRollCallSchema = recipientChangesSchema.extend({
  id: idSchema,
  country: countrySchema,
  message: textSchema,
  translations: z
    .partialRecord(z.enum(LOCALES), allowBlank(textSchema))
    .default({}),
});

const statusSchema = z.enum(ANSWER_STATUSES);

const ownAnswerSchema = optionalPositionSchema.safeExtend({
  id: idSchema,
  status: statusSchema,
});

export const appAnswerSchema = ownAnswerSchema.safeExtend({
  answeredAt: timestampSchema,
});

export const linkSchema = z.object({ token: createTextSchema(200) });

export const linkAnswerSchema = ownAnswerSchema.safeExtend(linkSchema.shape);

/** An answer that a watcher records on someone's behalf. */
export const markSchema = z.object({
  id: idSchema,
  userId: idSchema,
  status: statusSchema,
  note: textSchema,
});
