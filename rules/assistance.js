import * as z from "zod";
import { MINUTE_MS } from "./durations.js";
import {
  accuracySchema,
  allowBlank,
  batterySchema,
  createTextSchema,
  describeViolation,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from "./fields.js";

export const CASE_STATUSES = ["open", "in_progress", "closed"];
export const MAX_MESSAGE_LENGTH = 4000;
const MAX_OUTCOME_LENGTH = 1000;

/** How long a case stays open before each role is mailed. */
export const ESCALATION_DELAY_MS = {
  operator: 2 * MINUTE_MS,
  admin: 10 * MINUTE_MS,
};

/** How long a reply stays unread before the traveller is mailed. */
export const REPLY_REMINDER_DELAY_MS = 2 * MINUTE_MS;

const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH);

/** The composer's field, for messages and notes alike. */
export const draftSchema = z.object({ text: messageTextSchema });

export const noteSchema = draftSchema.extend({ id: idSchema });

export const replySchema = noteSchema.extend({
  kind: z.literal("text").default("text"),
  sentAt: timestampSchema,
});

export const travellerMessageSchema = z
  .object({
    id: idSchema,
    kind: z.enum(["text", "call", "position"]).default("text"),
    text: allowBlank(messageTextSchema),
    lat: allowBlank(latitudeSchema),
    lng: allowBlank(longitudeSchema),
    accuracyM: allowBlank(accuracySchema),
    batteryPct: allowBlank(batterySchema),
    recordedAt: allowBlank(timestampSchema),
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
    ({ lat, lng }) => (lat === null) === (lng === null),
    describeViolation("required", "lat and lng must be given together", [
      "lat",
    ]),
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
