import { idSchema } from "@portolan/rules/fields.js";
import { sessionSchema } from "@portolan/rules/schemas/tracking.js";
import { MAX_FIXES_PER_REQUEST } from "@portolan/rules/tracking.js";
import * as z from "zod";
import { ApiError, requireFound } from "../http/ApiError.js";
import { createCursorSchema, timeCursorSchema } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { describePositions } from "../towns/describePositions.js";
import { endStaleSession } from "./endStaleSession.js";
import { listOwnSessions, listWatchedSessions } from "./queries.js";
import { saveSession } from "./saveSession.js";
import {
  findOwnSession,
  findWatchedSession,
  listTrackOpenings,
  readTrack,
  recordTrackOpening,
} from "./trackQueries.js";

const uploadSchema = z.object({ fixes: z.array(z.unknown()) });
const idPageSchema = z.object({ cursor: createCursorSchema([idSchema]) });
const timePageSchema = z.object({
  cursor: timeCursorSchema,
});

function addTravellerRoutes({ router, access, db, clock }, ingestFixes) {
  const allowTraveller = access.allowRoles("traveller");

  // The statement that stores the fixes also checks the device, role and features.
  router.post("/sessions/:id/fixes", async (req, res) => {
    const claims = await access.readClaims(req.headers.authorization);
    const { fixes } = parseInput(uploadSchema, req.body);
    if (fixes.length > MAX_FIXES_PER_REQUEST) {
      throw new ApiError(
        "too_large",
        `fixes has more than ${MAX_FIXES_PER_REQUEST} items`,
      );
    }
    res.json(await ingestFixes(claims, req.params.id, fixes));
  });

  router.put("/sessions/:id", allowTraveller, async (req, res) => {
    const input = {
      ...parseInput(sessionSchema, req.body),
      id: req.params.id,
      userId: req.user.id,
      deviceId: req.deviceId,
    };
    res.json(await db.transaction((tx) => saveSession(tx, input, clock.now())));
  });

  router.get("/me/sessions", allowTraveller, async (req, res) => {
    const { cursor } = parseInput(timePageSchema, req.query);
    res.json(await listOwnSessions(db, req.user.id, cursor));
  });

  router.get("/me/sessions/:id/track", allowTraveller, async (req, res) => {
    const session = await findOwnSession(db, req.user.id, req.params.id);
    const items = await readTrack(db, requireFound(session, "Session"));
    res.json({ items, next: null });
  });

  router.get("/me/track-openings", allowTraveller, async (req, res) => {
    const { cursor } = parseInput(timePageSchema, req.query);
    res.json(await listTrackOpenings(db, req.user.id, cursor));
  });
}

function addWatcherRoutes({ router, access, db, clock }) {
  const allowWatcher = access.allowRoles("watcher");

  router.get("/sessions", allowWatcher, async (req, res) => {
    const { cursor } = parseInput(idPageSchema, req.query);
    res.json(
      await listWatchedSessions(db, req.user.orgId, cursor, clock.now()),
    );
  });

  router.get("/sessions/:id/track", allowWatcher, async (req, res) => {
    const session = requireFound(
      await findWatchedSession(db, req.user.orgId, req.params.id),
      "Session",
    );
    await recordTrackOpening(db, session, req.user.id, clock.now());
    const items = await readTrack(db, session);
    const [vicinity = null] = await describePositions(db, items.slice(-1));
    res.json({ items, next: null, vicinity });
  });

  router.post("/sessions/:id/end", allowWatcher, async (req, res) => {
    const session = await db.transaction((tx) =>
      endStaleSession(tx, req.user, req.params.id, clock.now()),
    );
    res.json(session);
  });
}

export function addTrackingRoutes(context, ingestFixes) {
  addTravellerRoutes(context, ingestFixes);
  addWatcherRoutes(context);
}
