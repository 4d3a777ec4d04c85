import { CASE_STATUSES } from "@portolan/rules/assistance.js";
import {
  createStringSchema,
  idSchema,
  timestampSchema,
} from "@portolan/rules/fields.js";
import {
  assignmentSchema,
  closureSchema,
} from "@portolan/rules/schemas/assistance.js";
import * as z from "zod";
import { requireFound } from "../http/ApiError.js";
import { createCursorSchema, timeCursorSchema } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { assignCase, closeCase, releaseCase } from "./caseActions.js";
import {
  countUnclosedCases,
  findCase,
  findLatestCase,
  findReadableCase,
  listClosedCases,
  listOperators,
  listUnclosedCases,
} from "./caseQueries.js";
import { lockCase } from "./caseTransitions.js";
import { describeCase } from "./describeCase.js";

const filterSchema = z.object({
  status: z.enum(CASE_STATUSES).optional(),
  assignedTo: idSchema.optional(),
  q: createStringSchema(100).optional(),
});
const closedListSchema = filterSchema.extend({
  cursor: timeCursorSchema,
});
const queueSchema = filterSchema.extend({
  cursor: createCursorSchema([z.boolean(), timestampSchema, idSchema]),
});

const listCases = (db, user, query) =>
  query.status === "closed"
    ? listClosedCases(db, user, parseInput(closedListSchema, query))
    : listUnclosedCases(db, user, parseInput(queueSchema, query));

export function addCaseRoutes({ router, access, db, clock }) {
  const allowTraveller = access.allowRoles("traveller");
  const allowOperator = access.allowRoles("operator");
  const allowParticipant = access.allowRoles("traveller", "operator");

  /** @param {import("./caseActions.js").CaseAction} action */
  const handleAction = (action, schema) => async (req, res) => {
    const input = schema && parseInput(schema, req.body);
    const updatedCase = await db.transaction(async (tx) => {
      const operator = req.user;
      const lockedCase = await lockCase(tx, operator, req.params.id);
      await action(tx, { lockedCase, operator, now: clock.now() }, input);
      return findCase(tx, lockedCase.id);
    });
    res.json(updatedCase);
  };

  router.get("/cases", allowParticipant, async (req, res) => {
    res.json(await listCases(db, req.user, req.query));
  });

  router.get("/cases/counts", allowOperator, async (req, res) => {
    res.json(await countUnclosedCases(db, req.user));
  });

  router.get("/cases/latest", allowTraveller, async (req, res) => {
    res.json({ latestCase: await findLatestCase(db, req.user.id) });
  });

  router.get("/cases/:id", allowParticipant, async (req, res) => {
    requireFound(await findReadableCase(db, req.user, req.params.id), "Case");
    const assistCase = requireFound(await findCase(db, req.params.id), "Case");
    res.json(await describeCase(db, req.user, assistCase, clock.now()));
  });

  router.post(
    "/cases/:id/assign",
    allowOperator,
    handleAction(assignCase, assignmentSchema),
  );
  router.post("/cases/:id/release", allowOperator, handleAction(releaseCase));
  router.post(
    "/cases/:id/close",
    allowOperator,
    handleAction(closeCase, closureSchema),
  );

  router.get("/operators", allowOperator, async (req, res) => {
    res.json({ items: await listOperators(db, req.user.orgId), next: null });
  });
}
