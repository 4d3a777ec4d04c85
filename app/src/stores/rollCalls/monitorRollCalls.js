import { SECOND_MS } from "@portolan/rules/durations.js";
import debounce from "lodash.debounce";
import { announceToStaff } from "../announceToStaff";
import { ROLL_CALLS_KEY } from "./rollCallQueries";

/** Keeps a watcher's boards current, and announces requests for help on any screen. */
export function monitorRollCalls(services) {
  const { session, socket, serverCache, events, i18n } = services;

  // Thousands of answers can arrive within a minute.
  const refreshBoards = debounce(
    () => serverCache.refresh(ROLL_CALLS_KEY),
    SECOND_MS,
    {
      leading: true,
      maxWait: SECOND_MS,
    },
  );
  events.on("signedOut", refreshBoards.cancel);
  socket.onFrame("rollCall.update", () => {
    if (session.getUser().role === "watcher") refreshBoards();
  });

  socket.onFrame("rollCall.help", ({ id, displayName }) => {
    const title = i18n.t("rollCalls.notification.help", { name: displayName });
    announceToStaff(services, title, {
      id: `roll-call-help-${id}`,
      channel: "alerts",
      title,
      body: i18n.t("rollCalls.notification.helpBody"),
      path: `roll-calls/${id}`,
    });
  });
}
