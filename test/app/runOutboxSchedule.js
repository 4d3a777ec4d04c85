import { createAppDriver } from "./createAppDriver";
import { createKillSwitch } from "./createKillSwitch";
import { advanceTime } from "./fakeTimers";
import { buildItem } from "./outboxItems";

export const USER_IDS = ["lea", "tom"];

// A write counts once it commits, even if the app dies before it learns so.
const LOG_COMMITTED_ITEMS = `
  CREATE TABLE committedItems (id, ownerId, kind, targetId, parentId);
  CREATE TRIGGER logItem AFTER INSERT ON outboxItems BEGIN
    INSERT INTO committedItems VALUES (new.id, new.ownerId, new.kind, new.targetId, new.parentId);
  END`;

/** Builds the items of one write by a user whose latest session is `sessionId`. */
function buildItems({ write, isRefused, fixCount }, id, sessionId) {
  if (write === "reportWithPhoto") {
    return [buildItem.report(id), buildItem.photo(id)];
  }
  if (write === "sessionStart" || (!sessionId && /fixes|session/.test(write))) {
    return [{ ...buildItem.sessionStart(id), payload: { id } }];
  }
  if (write === "sessionChange") {
    return [buildItem.sessionChange(sessionId, { id })];
  }
  if (write === "fixes") {
    return Array.from({ length: fixCount }, (_, index) => ({
      ...buildItem.fix(sessionId),
      payload:
        index === 0
          ? { id, lat: isRefused ? 91 : 0 }
          : { id: `${id}-${index}` },
    }));
  }
  return [buildItem[write](id)];
}

/**
 * Plays `steps` on the headless app, then lets each user's queue drain.
 * @param {{action: string}[]} steps each names one of `actions`, with its parameters
 */
export async function runOutboxSchedule(steps) {
  const killSwitch = createKillSwitch(() => {
    if (sqlite.inTransaction) sqlite.exec("ROLLBACK");
  });
  const driver = await createAppDriver(killSwitch);
  const { sqlite } = driver.device.database;
  sqlite.exec(LOG_COMMITTED_ITEMS);

  const listCommittedItems = () =>
    sqlite.prepare("SELECT * FROM committedItems").all();
  const refusedIds = new Set();
  let pendingFaults = [];
  driver.server.setBehaviour(({ body }) => {
    const behaviour = pendingFaults.shift() ?? "ok";
    const isHandled = ["ok", "slow", "lostReply"].includes(behaviour);
    return isHandled && refusedIds.has(body?.id) ? "not_in_plan" : behaviour;
  });

  // None is awaited, since the app may die in the middle of any.
  const actions = {
    write(step, id) {
      const user = driver.services.session.getUser();
      if (!user) return;
      const session = listCommittedItems().findLast(
        ({ kind, ownerId }) => kind === "session" && ownerId === user.id,
      );
      if (step.isRefused) refusedIds.add(id);
      const { database, outbox } = driver.services;
      database.transaction(async (tx) => {
        for (const item of buildItems(step, id, session?.targetId)) {
          await outbox.enqueue({ ...item, ownerId: user.id }, tx);
        }
      });
    },
    async changeUser({ userId }) {
      const { session } = driver.services;
      await session.signOut();
      await session.begin(driver.server.signInUser(userId));
    },
    injectFaults: ({ faults }) => pendingFaults.push(...faults),
    jumpClock: ({ clockOffsetMs }) =>
      driver.services.platform.phone.setState({ clockOffsetMs }),
    kill: ({ stepCount }) => killSwitch.killAfterSteps(stepCount),
    sendNow: () => driver.services.outbox.sendNow(),
  };

  for (const [index, step] of steps.entries()) {
    actions[step.action](step, `item${index}`);
    await advanceTime(step.durationMs);
    if (killSwitch.isKilled()) await driver.restart();
  }

  pendingFaults = [];
  killSwitch.killAfterSteps(Infinity);
  for (const userId of USER_IDS) await driver.signIn(userId);

  const result = {
    server: driver.server,
    refusedIds,
    committedItems: listCommittedItems(),
    remainingRows: driver.listRows(),
  };
  sqlite.close();
  return result;
}
