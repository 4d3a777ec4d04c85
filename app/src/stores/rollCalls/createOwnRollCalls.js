import { isPositionFresher } from "@portolan/rules/assistance.js";
import { OWN_ROLL_CALLS_QUERY } from "./rollCallQueries";
import { syncRollCallNotifications } from "./syncRollCallNotifications";

/** Keeps the traveller's open roll calls current, and queues their answers. */
export function createOwnRollCalls(services) {
  const { platform, session, socket, serverCache, outbox } = services;
  const { clock, position, events, lifecycle } = services;
  const { queryClient } = serverCache;
  const { queryKey } = OWN_ROLL_CALLS_QUERY;
  const lastAnswerByRollCallId = new Map();

  const syncNotifications = () =>
    syncRollCallNotifications(
      services,
      queryClient.getQueryData(queryKey)?.items ?? [],
    );

  async function loadRollCalls() {
    if (session.getUser()?.role !== "traveller") return;
    // A failure leaves the cached list, and the next event tries again.
    await serverCache
      .load(OWN_ROLL_CALLS_QUERY)
      .then(syncNotifications, () => {});
  }

  // A request already in flight may predate the change.
  const cancelLoad = () => queryClient.cancelQueries({ queryKey });

  events.on("foreground", loadRollCalls);
  events.on("socketOpened", loadRollCalls);
  lifecycle.addPeriodicTask(loadRollCalls);
  socket.onFrame("rollCall.update", () => cancelLoad().then(loadRollCalls));

  outbox.onAcknowledged("rollCallAnswer", async (items, { rollCall }) => {
    await cancelLoad();
    queryClient.setQueryData(
      queryKey,
      (data) =>
        data && {
          ...data,
          items: data.items.map((item) =>
            item.id === rollCall.id ? rollCall : item,
          ),
        },
    );
    await syncNotifications();
  });

  const enqueueAnswer = (rollCallId, ownerId, fields) =>
    outbox.enqueue({
      kind: "rollCallAnswer",
      targetId: rollCallId,
      ownerId,
      payload: { id: platform.createId(), ...fields },
    });

  async function sendFresherPosition(
    rollCallId,
    ownerId,
    answer,
    sentPosition,
  ) {
    const newPosition = await position.refresh();
    const isAnswerCurrent =
      session.isCurrentUser(ownerId) &&
      lastAnswerByRollCallId.get(rollCallId) === answer;
    if (
      isAnswerCurrent &&
      newPosition &&
      isPositionFresher(newPosition, sentPosition)
    ) {
      await enqueueAnswer(rollCallId, ownerId, { ...answer, ...newPosition });
    }
  }

  return {
    /**
     * Resolves once the answer is stored. Only `need_help` has a position: the
     * last known one at once, and a fresher one if GPS finds it soon.
     */
    async sendAnswer(rollCallId, status) {
      const ownerId = session.getUser().id;
      const answer = { status, answeredAt: clock.now().toISOString() };
      const needsHelp = status === "need_help";
      const sentPosition = needsHelp
        ? position.store.getState().position
        : null;

      lastAnswerByRollCallId.set(rollCallId, answer);
      await enqueueAnswer(rollCallId, ownerId, { ...answer, ...sentPosition });
      if (needsHelp) {
        sendFresherPosition(rollCallId, ownerId, answer, sentPosition).catch(
          console.warn,
        );
      }
    },
  };
}
