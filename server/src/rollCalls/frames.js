import { publishEvent } from "../realtime/publishEvent.js";
import { listStatuses } from "./peopleQueries.js";

/** Announces a start, added people, a reminder or a closure. */
export const publishRollCallChange = (tx, orgId, id) =>
  publishEvent(tx, "rollCall.changed", { id, orgId });

export const publishAnswer = (tx, { id: userId, orgId }, id) =>
  publishEvent(tx, "rollCall.answered", { id, orgId, userId });

export const publishHelpRequest = (tx, { orgId, displayName }, id) =>
  publishEvent(tx, "rollCall.help", { id, orgId, displayName });

export function addRollCallFrames({ db, events, sockets }) {
  function sendUpdate({ id, orgId }, userIds) {
    const recipients = [
      ...sockets.findByRole(orgId, "watcher"),
      ...userIds.flatMap((userId) => sockets.findByUser(userId)),
    ];
    sockets.send(recipients, "rollCall.update", { id });
  }

  events.subscribe("rollCall.changed", async (event) => {
    const people = await listStatuses(db, event.id);
    const userIds = people.map(({ userId }) => userId);
    sendUpdate(event, userIds);
  });
  events.subscribe("rollCall.answered", (event) =>
    sendUpdate(event, [event.userId]),
  );
  events.subscribe("rollCall.help", ({ orgId, ...request }) =>
    sockets.send(
      sockets.findByRole(orgId, "watcher"),
      "rollCall.help",
      request,
    ),
  );
}
