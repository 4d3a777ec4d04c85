import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { waitUntil } from "../../support/waitUntil.js";

const RECONNECT_DELAY_MS = 200;

/** Keeps a socket open, and calls `refetch` after each connection. It never polls. */
async function followSocket(client, { frameType, onFrame, refetch }, signal) {
  while (!signal.aborted) {
    const connection = await client.openSocket().catch(() => null);
    if (connection) {
      const { socket } = connection;
      socket.on("message", (buffer) => {
        const { type, data } = JSON.parse(buffer);
        if (type === frameType) onFrame(data);
      });
      refetch().catch(() => socket.terminate());
      await once(socket, "close");
    }
    await sleep(RECONNECT_DELAY_MS);
  }
}

async function listItems(client, path, cursor) {
  const { body } = await client.get(cursor ? `${path}?cursor=${cursor}` : path);
  const laterItems = body.next ? await listItems(client, path, body.next) : [];
  return [...body.items, ...laterItems];
}

/**
 * Follows positions as the watcher and messages as the operator. It misses a write
 * unless the server either sends its frame or closes the socket.
 * @param {import("node:test").TestContext} testContext
 */
export function openConsole(testContext, { watcher, operator }) {
  const stopController = new AbortController();
  testContext.after(() => stopController.abort());
  const seenIds = new Set();
  const addRecord = (record) => seenIds.add(record?.id);

  async function refetchFixes() {
    const sessions = await listItems(watcher, "/sessions");
    for (const { lastFix } of sessions) addRecord(lastFix);
  }

  async function refetchMessages() {
    for (const { id } of await listItems(operator, "/cases")) {
      (await listItems(operator, `/cases/${id}/messages`)).forEach(addRecord);
    }
  }

  followSocket(
    watcher,
    { frameType: "fix.update", onFrame: addRecord, refetch: refetchFixes },
    stopController.signal,
  );
  followSocket(
    operator,
    { frameType: "case.message", onFrame: addRecord, refetch: refetchMessages },
    stopController.signal,
  );

  return {
    /** Resolves when it has seen each last fix and every message of a stopped load. */
    waitUntilCurrent({ listWriters }) {
      const lastFixIds = listWriters("location_fixes").map((writer) =>
        writer.acknowledgedIds.at(-1),
      );
      const messageIds = listWriters("case_messages").flatMap(
        (writer) => writer.acknowledgedIds,
      );
      return waitUntil(() =>
        [...lastFixIds, ...messageIds].every((id) => seenIds.has(id)),
      );
    },
  };
}
