import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { createMessage } from "../../support/cases.js";
import { buildReport } from "../../support/reports.js";
import { createFix, startSession } from "../../support/tracking.js";
import { waitUntil } from "../../support/waitUntil.js";

const WRITERS_PER_TABLE = 3;
const REQUEST_INTERVAL_MS = 40;
const WAIT_OPTIONS = { timeoutMs: 45_000 };

/** The status recorded for a request whose connection failed. */
export const NO_REPLY = 0;

const WRITE_BUILDER_BY_TABLE = {
  location_fixes({ session }) {
    const fix = createFix(Date.now());
    return {
      id: fix.id,
      path: `${session.path}/fixes`,
      body: { fixes: [fix] },
    };
  },
  case_messages({ caseId }) {
    const body = createMessage();
    return { id: body.id, path: `/cases/${caseId}/messages`, body };
  },
  risk_reports() {
    const body = buildReport();
    return { id: body.id, path: "/reports", body };
  },
};
const TABLE_NAMES = Object.keys(WRITE_BUILDER_BY_TABLE);

async function createWriter(organisation, tableName) {
  const traveller = await organisation.createMember();
  return {
    traveller,
    tableName,
    session: await startSession(traveller, Date.now()),
    caseId: randomUUID(),
    acknowledgedIds: [],
    statuses: [],
  };
}

/**
 * Starts travellers who each send fixes, messages or reports, and repeat a write
 * until it is acknowledged, as the outbox does.
 * @param {import("node:test").TestContext} testContext
 * @param {{url: string}[]} [servers] used in turn, as by a load balancer
 */
export async function startWriteLoad(
  testContext,
  { organisation, db, server },
  servers = [server],
) {
  let state = "running";
  testContext.after(() => (state = "aborted"));

  async function sendWrite({ traveller, statuses }, { path, body }) {
    const { url } = servers[statuses.length % servers.length];
    const { status } = await traveller
      .connectTo(url)
      .post(path, body)
      .catch(() => ({ status: NO_REPLY }));
    statuses.push(status);
    return status;
  }

  async function runWriter(writer) {
    let write = null;
    while (state === "running" || (state === "draining" && write)) {
      write ??= WRITE_BUILDER_BY_TABLE[writer.tableName](writer);
      if ((await sendWrite(writer, write)) === 200) {
        writer.acknowledgedIds.push(write.id);
        write = null;
      }
      await sleep(REQUEST_INTERVAL_MS);
    }
  }

  const writers = await Promise.all(
    TABLE_NAMES.flatMap((tableName) =>
      Array.from({ length: WRITERS_PER_TABLE }, () =>
        createWriter(organisation, tableName),
      ),
    ),
  );
  const runs = writers.map(runWriter);
  const listWriters = (tableName) =>
    writers.filter((writer) => writer.tableName === tableName);

  /** Resolves when every writer has received `status` since this call. */
  function waitForStatus(status) {
    const offsets = writers.map(({ statuses }) => statuses.length);
    const hasStatus = ({ statuses }, index) =>
      statuses.includes(status, offsets[index]);
    return waitUntil(() => writers.every(hasStatus), WAIT_OPTIONS);
  }

  await waitForStatus(200);
  return {
    listWriters,
    waitForStatus,
    /** Waits for every writer to succeed again and to finish its last write. */
    async stop() {
      await waitForStatus(200);
      state = "draining";
      await Promise.all(runs);
    },
    listStatuses: () =>
      [...new Set(writers.flatMap(({ statuses }) => statuses))].sort(),
    async assertStoredExactlyOnce() {
      for (const tableName of TABLE_NAMES) {
        const rows = await db.queryRows(`SELECT id FROM ${tableName}`);
        const expectedIds = listWriters(tableName).flatMap(
          (writer) => writer.acknowledgedIds,
        );
        assert.deepEqual(rows.map(({ id }) => id).sort(), expectedIds.sort());
      }
    },
  };
}
