import * as z from "zod";
import {
  allowBlank,
  batterySchema,
  createTextSchema,
  describeViolation,
  idSchema,
  optionalPositionSchema,
  timestampSchema,
} from "../fields.js";

const MAX_MESSAGE_LENGTH = 4000;
const MAX_OUTCOME_LENGTH = 1000;

const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH);

/** The composer's field, for messages and notes alike. */
export const draftSchema = z.object({ text: messageTextSchema });

export const noteSchema = draftSchema.extend({ id: idSchema });

export const replySchema = noteSchema.extend({
  kind: z.literal("text").default("text"),
  sentAt: timestampSchema,
});

export const travellerMessageSchema = optionalPositionSchema
  .safeExtend({
    id: idSchema,
    kind: z.enum(["text", "call", "position"]).default("text"),
    text: allowBlank(messageTextSchema),
    batteryPct: allowBlank(batterySchema),
    sentAt: timestampSchema,
  })
  .refine(
    ({ kind, text }) => (kind === "text") === (text !== null),
    describeViolation(
      "required",
      "Required when kind is text, and not allowed for another kind",
      ["text"],
    ),
  )
  .refine(
    ({ kind, lat }) => kind !== "position" || lat !== null,
    describeViolation("required", "Required when kind is position", ["lat"]),
  );

export const assignmentSchema = z.object({
  assignedTo: allowBlank(idSchema),
  takeOverFrom: allowBlank(idSchema),
});

export const outcomeSchema = z.object({
  outcome: allowBlank(createTextSchema(MAX_OUTCOME_LENGTH)),
});

export const closureSchema = outcomeSchema.extend({
  lastSeenMessageId: allowBlank(idSchema),
});

export const readMarkSchema = z.object({ sequence: z.int32().min(1) });
