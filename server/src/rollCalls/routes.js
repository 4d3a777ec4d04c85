import {
  createStringSchema,
  idSchema,
  timestampSchema,
} from "@portolan/rules/fields.js";
import { PERSON_STATUSES } from "@portolan/rules/rollCalls.js";
import {
  markSchema,
  newRollCallSchema,
  recipientChangesSchema,
} from "@portolan/rules/schemas/rollCalls.js";
import * as z from "zod";
import { requireFound } from "../http/ApiError.js";
import { createCursorSchema, PAGE_SIZE, toPage } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { exportRollCall } from "./exportRollCall.js";
import { getPersonSortKey, listPeople, listStatuses } from "./peopleQueries.js";
import {
  findRollCall,
  findRollCallScope,
  getRollCallSortKey,
  listRollCalls,
} from "./queries.js";
import {
  closeRollCall,
  extendRollCall,
  markPerson,
  sendReminder,
  startRollCall,
} from "./watcherActions.js";

const listSchema = z.object({
  cursor: createCursorSchema([z.boolean(), timestampSchema, idSchema]),
});

const statusSchema = z.enum(PERSON_STATUSES);
const boardSchema = z.object({
  status: statusSchema.optional(),
  q: createStringSchema(100).optional(),
  cursor: createCursorSchema([statusSchema, z.int32()]),
});

/** The watcher's routes. */
export function addRollCallRoutes(context) {
  const { router, access, db } = context;
  const allowWatcher = access.allowRoles("watcher");

  const getSummary = async ({ orgId }, id) =>
    requireFound(await findRollCall(db, orgId, id), "Roll call");

  const getWithPeople = async (watcher, id) => ({
    ...(await getSummary(watcher, id)),
    people: await listStatuses(db, id),
  });

  async function requireRollCall({ user, params }, res, next) {
    requireFound(
      await findRollCallScope(db, user.orgId, params.id),
      "Roll call",
    );
    next();
  }

  router.post("/roll-calls", allowWatcher, async ({ user, body }, res) => {
    const rollCall = parseInput(newRollCallSchema, body);
    await db.transaction((tx) => startRollCall(context, tx, user, rollCall));
    res.json(await getWithPeople(user, rollCall.id));
  });

  router.get("/roll-calls", allowWatcher, async (req, res) => {
    const { cursor } = parseInput(listSchema, req.query);
    const rows = await listRollCalls(db, req.user.orgId, cursor);
    res.json(toPage(rows, getRollCallSortKey));
  });

  router.get("/roll-calls/:id", allowWatcher, async (req, res) => {
    res.json(await getWithPeople(req.user, req.params.id));
  });

  router.get("/roll-calls/:id/summary", allowWatcher, async (req, res) => {
    res.json(await getSummary(req.user, req.params.id));
  });

  router.get(
    "/roll-calls/:id/people",
    allowWatcher,
    requireRollCall,
    async (req, res) => {
      const { q: searchText, ...filters } = parseInput(boardSchema, req.query);
      const page = { ...filters, searchText, limit: PAGE_SIZE + 1 };
      const rows = await listPeople(db, req.params.id, page);
      res.json(toPage(rows, getPersonSortKey));
    },
  );

  router.post("/roll-calls/:id/people", allowWatcher, async (req, res) => {
    const { id } = req.params;
    const changes = parseInput(recipientChangesSchema, req.body);
    await db.transaction((tx) =>
      extendRollCall(context, tx, req.user, id, changes),
    );
    res.json(await getSummary(req.user, id));
  });

  router.get(
    "/roll-calls/:id/export",
    allowWatcher,
    requireRollCall,
    async (req, res) => {
      const csv = await exportRollCall(db, req.params.id, req.user.locale);
      res.attachment("roll-call.csv").send(csv);
    },
  );

  router.post("/roll-calls/:id/marks", allowWatcher, async (req, res) => {
    const mark = {
      ...parseInput(markSchema, req.body),
      rollCallId: req.params.id,
    };
    res.json(
      await db.transaction((tx) => markPerson(context, tx, req.user, mark)),
    );
  });

  router.post("/roll-calls/:id/remind", allowWatcher, async (req, res) => {
    const { id } = req.params;
    await db.transaction((tx) => sendReminder(context, tx, req.user, id));
    res.json(await getSummary(req.user, id));
  });

  router.post("/roll-calls/:id/close", allowWatcher, async (req, res) => {
    const { id } = req.params;
    await db.transaction((tx) => closeRollCall(context, tx, req.user, id));
    res.json(await getSummary(req.user, id));
  });
}
