import { createAppDriver } from "./createAppDriver";
import { advanceTime } from "./fakeTimers";

export const buildCase = (fields) => ({
  id: "case",
  status: "in_progress",
  assignedTo: "ines",
  traveller: { displayName: "Léa Martin" },
  lastMessage: { sequence: 2 },
  readSequence: { traveller: 0, operator: 0 },
  unreadCount: { traveller: 0, operator: 0 },
  ...fields,
});

/** An app driver with an open socket, as the traveller "lea" or the operator "ines". */
export async function createAssistanceDriver({
  role = "traveller",
  phone,
} = {}) {
  const driver = await createAppDriver({
    user: { id: role === "operator" ? "ines" : "lea", role },
    phone: { isForeground: true, ...phone },
    replies: {
      "GET /cases/latest": { latestCase: null },
      "GET /cases/counts": { open: 0, lastQueuedAt: null },
    },
  });
  if (!phone?.isAirplaneMode) await driver.openSocket();

  return Object.assign(driver, {
    async listSentMessages() {
      await advanceTime();
      return driver.server.listRecords("message");
    },
  });
}
