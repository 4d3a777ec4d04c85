import { dateSchema, idSchema } from "@portolan/rules/fields.js";
import { tripSchema } from "@portolan/rules/schemas/trips.js";
import * as z from "zod";
import { ApiError, requireFound } from "../http/ApiError.js";
import { createCursorSchema } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { deleteTrip, findTrip, listTrips, saveTrip } from "./queries.js";

const listQuerySchema = z.object({
  cursor: createCursorSchema([dateSchema, idSchema]),
});

export function addTripRoutes({ router, access, db, clock }) {
  const allowTraveller = access.allowRoles("traveller");

  router.get("/trips", allowTraveller, async (req, res) => {
    const { cursor } = parseInput(listQuerySchema, req.query);
    res.json(await listTrips(db, req.user.id, cursor));
  });

  router.put("/trips/:id", allowTraveller, async (req, res) => {
    const fields = parseInput(tripSchema, req.body);
    const trip = { ...fields, id: req.params.id, userId: req.user.id };
    const saved = await db.transaction((tx) => saveTrip(tx, trip, clock.now()));
    res.json(requireFound(saved, "Trip"));
  });

  router.delete("/trips/:id", allowTraveller, async (req, res) => {
    await deleteTrip(db, req.user.id, req.params.id);
    // A repeated delete succeeds; a trip that remains is another traveller's.
    if (await findTrip(db, req.params.id)) {
      throw new ApiError("not_found", "Trip not found");
    }
    res.json({ id: req.params.id, deleted: true });
  });
}
