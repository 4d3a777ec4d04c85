import { DAY_MS, MINUTE_MS, SECOND_MS } from "@portolan/rules/durations.js";
import fc from "fast-check";
import {
  runOutboxSchedule,
  USER_IDS,
} from "../../../test/app/runOutboxSchedule";

jest.useFakeTimers();

const SCHEDULE_COUNT = Number(process.env.OUTBOX_SCHEDULE_COUNT ?? 60);
const SEED = Number(process.env.OUTBOX_SEED ?? 1);

const FAULTS = [
  "ok",
  "slow",
  "lostReply",
  "offline",
  "timeout",
  "portal",
  "portalForbidden",
  "portalJson",
  "unauthenticated",
  "rate_limited",
  "internal",
  "unavailable",
];

/** Generates a step of runOutboxSchedule, with the time that passes after it. */
const generateStep = (action, parameters) =>
  fc.record({
    action: fc.constant(action),
    durationMs: fc.constantFrom(0, SECOND_MS, 20 * SECOND_MS, 5 * MINUTE_MS),
    ...parameters,
  });

const writeStep = generateStep("write", {
  write: fc.constantFrom(
    "message",
    "rollCallAnswer",
    "report",
    "reportWithPhoto",
    "sessionStart",
    "sessionChange",
    "fixes",
  ),
  isRefused: fc.nat(7).map((number) => number === 7),
  fixCount: fc.integer({ min: 1, max: 5 }),
});

const faultStep = generateStep("injectFaults", {
  faults: fc.oneof(
    { weight: 6, arbitrary: fc.array(fc.constantFrom(...FAULTS)) },
    // The second refuses the renewal, which ends the session.
    fc.constant(["unauthenticated", "unauthenticated"]),
  ),
});

const schedule = fc.array(
  fc.oneof(
    { weight: 10, arbitrary: writeStep },
    { weight: 4, arbitrary: faultStep },
    generateStep("kill", { stepCount: fc.nat(60) }),
    generateStep("changeUser", { userId: fc.constantFrom(...USER_IDS) }),
    generateStep("jumpClock", {
      clockOffsetMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
    }),
    generateStep("sendNow"),
  ),
  { maxLength: 50, size: "max" },
);

const getId = ({ id }) => id;

function expectOnlyRefusalsRemain({ remainingRows }, refusedItems) {
  expect(remainingRows.map(({ id, status }) => [id, status])).toEqual(
    refusedItems.map(({ id }) => [id, "rejected"]),
  );
}

function expectStoredOnceByOwner({ server }, validItems) {
  const storedKeys = Object.entries(server.records).flatMap(([kind, records]) =>
    [...records.values()].map(({ id, userId }) => `${userId} ${kind} ${id}`),
  );
  const expectedKeys = validItems.map(({ id, ownerId, kind, targetId }) => {
    const recordId = ["session", "photo"].includes(kind) ? targetId : id;
    return `${ownerId} ${kind} ${recordId}`;
  });
  expect(storedKeys.sort()).toEqual([...new Set(expectedKeys)].sort());
}

/** A repeat may follow its original, but never a later item. */
function expectDeliveredInOrder({ server }, items) {
  const expectedIds = items.map(getId);
  const deliveredIds = server.requests
    .filter(
      ({ isHandled, body }) => isHandled && expectedIds.includes(body?.id),
    )
    .map(({ body }) => body.id)
    .filter((id, index, ids) => id !== ids[index - 1]);
  expect(deliveredIds).toEqual(expectedIds);
}

async function checkSchedule(steps) {
  const result = await runOutboxSchedule(steps);
  const isRefused = ({ id, parentId }) =>
    result.refusedIds.has(id) || result.refusedIds.has(parentId);
  const validItems = result.committedItems.filter((item) => !isRefused(item));

  expectOnlyRefusalsRemain(result, result.committedItems.filter(isRefused));
  expectStoredOnceByOwner(result, validItems);
  for (const userId of USER_IDS) {
    const isOwnMessage = (it) => it.kind === "message" && it.ownerId === userId;
    expectDeliveredInOrder(result, validItems.filter(isOwnMessage));
  }
  for (const sessionId of result.server.records.session.keys()) {
    const isChange = (it) => it.kind === "session" && it.targetId === sessionId;
    expectDeliveredInOrder(result, validItems.filter(isChange));
  }
}

test(
  "under any schedule of faults, valid items are stored once and in order",
  () =>
    fc.assert(fc.asyncProperty(schedule, checkSchedule), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
    }),
  MINUTE_MS + SCHEDULE_COUNT * SECOND_MS,
);
