import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { toJsonStore } from "./toJsonStore";

const CLOSED = { ownerId: null, values: {}, error: null };

const getWriteKey = (ownerId, key) => `${ownerId}/${key}`;
const getTabKey = (ownerId) => `userValues/${ownerId}`;

/**
 * The signed-in user's cached data, drafts and choices, as JSON values that are
 * read from memory and written through to SQLite, or to the tab's storage for the
 * Console in a browser. Sign-out erases them; a 401 does not.
 */
export function createUserStorage({ platform, database, session }) {
  const store = createStore(() => CLOSED);
  // One write at a time enters the database's queue, so that a call for help
  // never waits behind a burst of cache updates.
  const runWrite = pLimit(1);
  const pendingWrites = new Map();
  const tabStore = toJsonStore(platform.preferences);

  // One browser tab at a time can open SQLite, and the Console is used in several.
  const hasDatabase = (user) =>
    platform.deviceKind === "phone" || user.role === "traveller";

  async function readValues(user) {
    if (!hasDatabase(user)) {
      return (await tabStore.read(getTabKey(user.id))) ?? {};
    }
    const rows = await database.queryRows(
      "SELECT key, json FROM userValues WHERE ownerId = ?",
      [user.id],
    );
    return Object.fromEntries(
      rows.map(({ key, json }) => [key, JSON.parse(json)]),
    );
  }

  const deleteRow = (db, ownerId, key) =>
    db.run("DELETE FROM userValues WHERE ownerId = ? AND key = ?", [
      ownerId,
      key,
    ]);

  /** Takes one statement for all the inserts, since the commit is what costs time. */
  async function flushWrites() {
    const writes = [...pendingWrites.values()];
    pendingWrites.clear();
    const rows = writes
      .filter(({ value }) => value !== undefined)
      .map(({ ownerId, key, value }) => [ownerId, key, JSON.stringify(value)]);
    if (rows.length > 0) {
      const placeholders = rows.map(() => "(?, ?, ?)").join();
      await database.run(
        `INSERT OR REPLACE INTO userValues VALUES ${placeholders}`,
        rows.flat(),
      );
    }
    for (const { ownerId, key, value } of writes) {
      if (value === undefined) await deleteRow(database, ownerId, key);
    }
  }

  function scheduleWrite(ownerId, key, value) {
    pendingWrites.set(getWriteKey(ownerId, key), { ownerId, key, value });
    return runWrite(flushWrites);
  }

  /** Never rejects: when the disk is full the value stays in memory. */
  async function set(key, value) {
    const { ownerId, values } = store.getState();
    if (!ownerId) return;
    store.setState({ values: { ...values, [key]: value } });
    const write = hasDatabase(session.getUser())
      ? scheduleWrite(ownerId, key, value)
      : tabStore.write(getTabKey(ownerId), store.getState().values);
    await write.catch(console.warn);
  }

  const close = () => store.setState(CLOSED);

  session.addEndHandler(async ({ user, reason }) => {
    if (reason !== "signOut" || !store.getState().ownerId) return;
    // Closed first, so that a late reply cannot be written after the erasure.
    close();
    if (hasDatabase(user)) {
      await runWrite(() =>
        database.run("DELETE FROM userValues WHERE ownerId = ?", [user.id]),
      );
    } else {
      await tabStore.remove(getTabKey(user.id));
    }
  });

  return {
    store,
    set,
    close,
    setError: (error) => store.setState({ error }),
    get: (key) => store.getState().values[key],
    remove: (key) => set(key, undefined),

    /** Deletes the durable copies of `keys` as part of `tx`. The values stay in memory until `remove`. */
    async deleteRows(tx, keys) {
      const { ownerId } = store.getState();
      for (const key of keys) {
        pendingWrites.delete(getWriteKey(ownerId, key));
        await deleteRow(tx, ownerId, key);
      }
    },

    listValues: (keyPrefix) =>
      Object.entries(store.getState().values)
        .filter(
          ([key, value]) => key.startsWith(keyPrefix) && value !== undefined,
        )
        .map(([, value]) => value),

    /** Loads the user's values, or sets `error`. */
    async open(user) {
      close();
      const state = await readValues(user).then(
        (values) => ({ ownerId: user.id, values }),
        (error) => ({ error }),
      );
      if (session.isCurrentUser(user.id)) store.setState(state);
    },
  };
}
