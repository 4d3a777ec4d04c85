import {
  noteSchema,
  readMarkSchema,
  replySchema,
  travellerMessageSchema,
} from "@portolan/rules/schemas/assistance.js";
import * as z from "zod";
import { requireFound } from "../http/ApiError.js";
import { createCursorSchema, timeCursorSchema } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { addReply } from "./addReply.js";
import { addTravellerMessage } from "./addTravellerMessage.js";
import { publishCaseChange, publishNote } from "./caseFrames.js";
import { findCase, findReadableCase } from "./caseQueries.js";
import { lockCase } from "./caseTransitions.js";
import {
  advanceReadMark,
  clearEscalationIfRead,
  listMessages,
} from "./messageQueries.js";
import { findNote, insertNote, listNotes } from "./noteQueries.js";

const MESSAGE_WRITER_BY_ROLE = {
  traveller: {
    schema: travellerMessageSchema,
    addMessage: addTravellerMessage,
  },
  operator: { schema: replySchema, addMessage: addReply },
};

const sequenceSchema = z.int32().min(0);
const messageListSchema = z.object({
  after: z.coerce.number().pipe(sequenceSchema).default(0),
  cursor: createCursorSchema([sequenceSchema]),
});
const noteListSchema = z.object({
  cursor: timeCursorSchema,
});

export function addConversationRoutes(context) {
  const { router, access, db, clock, priorityGate } = context;
  const allowOperator = access.allowRoles("operator");
  const allowParticipant = access.allowRoles("traveller", "operator");

  const requireReadableCase = async ({ user, params }) =>
    requireFound(await findReadableCase(db, user, params.id), "Case");

  router.post("/cases/:id/messages", allowParticipant, async (req, res) => {
    const { schema, addMessage } = MESSAGE_WRITER_BY_ROLE[req.user.role];
    const message = parseInput(schema, req.body);
    const stored = await priorityGate.runUrgent(() =>
      db.transaction((tx) =>
        addMessage(context, tx, req.user, req.params.id, message),
      ),
    );
    res.json(stored);
  });

  router.get("/cases/:id/messages", allowParticipant, async (req, res) => {
    const { after, cursor } = parseInput(messageListSchema, req.query);
    await requireReadableCase(req);
    res.json(await listMessages(db, req.params.id, cursor?.[0] ?? after));
  });

  router.post("/cases/:id/read", allowParticipant, async (req, res) => {
    const { sequence } = parseInput(readMarkSchema, req.body);
    const updatedCase = await db.transaction(async (tx) => {
      const { id } = await lockCase(tx, req.user, req.params.id);
      if (await advanceReadMark(tx, id, req.user.role, sequence)) {
        await clearEscalationIfRead(tx, id);
        await publishCaseChange(tx, id);
      }
      return findCase(tx, id);
    });
    res.json(updatedCase);
  });

  router.post("/cases/:id/notes", allowOperator, async (req, res) => {
    const note = parseInput(noteSchema, req.body);
    const stored = await db.transaction(async (tx) => {
      const { id } = await lockCase(tx, req.user, req.params.id);
      if (await insertNote(tx, id, req.user.id, note, clock.now())) {
        await publishNote(tx, req.user.orgId, note.id);
      }
      return findNote(tx, note.id);
    });
    res.json(requireFound(stored.caseId === req.params.id && stored, "Note"));
  });

  router.get("/cases/:id/notes", allowOperator, async (req, res) => {
    const { cursor } = parseInput(noteListSchema, req.query);
    await requireReadableCase(req);
    res.json(await listNotes(db, req.params.id, cursor));
  });
}
