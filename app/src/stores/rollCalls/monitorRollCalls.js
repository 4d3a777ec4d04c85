import { SECOND_MS } from "@portolan/rules/durations.js";
import debounce from "lodash.debounce";
import { ROLL_CALLS_KEY } from "./rollCallQueries";

/** Keeps a watcher's boards current, and announces requests for help on any screen. */
export function monitorRollCalls(services) {
  const { platform, session, socket, serverCache, events } = services;
  const { i18n, feedback, notifications, deepLinks } = services;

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
    const label = i18n.t("rollCalls.notification.open");
    const path = `roll-calls/${id}`;
    platform.playChime();
    if (platform.appState.isVisible()) {
      feedback.showMessage(title, {
        label,
        onPress: () => deepLinks.setPendingPath(path),
      });
    } else {
      const body = i18n.t("rollCalls.notification.helpBody");
      notifications.show({
        id: `roll-call-help-${id}`,
        channel: "alerts",
        title,
        body,
        path,
      });
    }
  });
}
