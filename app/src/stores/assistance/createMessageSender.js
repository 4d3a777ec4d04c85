import { isPositionFresher } from "@portolan/rules/assistance.js";
import { MINUTE_MS } from "@portolan/rules/durations.js";
import { resolveWithin } from "~/concurrency/resolveWithin";

const BATTERY_TIMEOUT_MS = 150;
const PING_TIMEOUT_MS = 600;
const FOLLOW_UP_WINDOW_MS = 5 * MINUTE_MS;

/**
 * Puts a traveller's messages in the outbox. `caseId` may be undefined: the
 * server then opens a case, or finds the unclosed one.
 */
export function createMessageSender({
  platform,
  clock,
  socket,
  position,
  outbox,
  events,
}) {
  /** @type {{caseId: string, sharedPosition: object|null, expiresAt: number}|null} */
  let followUp = null;

  async function enqueueMessage(caseId, fields) {
    const sentAt = clock.now().toISOString();
    const batteryPct = await resolveWithin(
      platform.battery.getPercent(),
      BATTERY_TIMEOUT_MS,
    );
    await outbox.enqueue({
      kind: "message",
      targetId: caseId ?? platform.createId(),
      payload: { id: platform.createId(), sentAt, batteryPct, ...fields },
    });
  }

  const enqueuePosition = (caseId, sharedPosition) =>
    enqueueMessage(caseId, { kind: "position", ...sharedPosition });

  function sendFollowUp({ position: newPosition }) {
    if (!followUp || !newPosition || clock.now() > followUp.expiresAt) return;
    if (!isPositionFresher(newPosition, followUp.sharedPosition)) return;
    enqueuePosition(followUp.caseId, newPosition).catch(console.warn);
    followUp = null;
  }

  /** Sends the last known position at once, and a fresher one if GPS finds it soon. */
  async function enqueueWithPosition(caseId, fields) {
    const sharedPosition = position.store.getState().position;
    await enqueueMessage(caseId, { ...fields, ...sharedPosition });
    const expiresAt = clock.now().getTime() + FOLLOW_UP_WINDOW_MS;
    followUp = { caseId, sharedPosition, expiresAt };
    position.refresh();
  }

  position.store.subscribe(sendFollowUp);
  events.on("signedOut", () => (followUp = null));
  // A position that the traveller did not ask to send must not reopen the case.
  socket.onFrame("case.status", ({ status }) => {
    if (status === "closed") followUp = null;
  });

  return {
    /** Resolves once the ping is stored, or after PING_TIMEOUT_MS. Never rejects. */
    sendCallPing: () =>
      resolveWithin(
        enqueueWithPosition(undefined, { kind: "call" }),
        PING_TIMEOUT_MS,
      ),

    sendText(caseId, text, { hasPosition }) {
      const enqueue = hasPosition ? enqueueWithPosition : enqueueMessage;
      return enqueue(caseId, { kind: "text", text });
    },

    /** @returns {Promise<boolean>} false when the device has no position to share */
    async sharePosition(caseId) {
      followUp = null;
      const currentPosition = await position.refresh();
      if (!currentPosition) return false;
      await enqueuePosition(caseId, currentPosition);
      return true;
    },
  };
}
