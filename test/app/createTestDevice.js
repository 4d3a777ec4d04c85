import { randomUUID } from "node:crypto";
import Database from "better-sqlite3";
import { createStore } from "zustand/vanilla";
import {
  createSimulatedAdapters,
  INITIAL_PHONE_STATE,
} from "../../dev/app/simulatedPhone/createSimulatedAdapters";
import { nodeCipher } from "./nodeCipher";

/** Real SQLite behind the part of expo-sqlite's interface that the app uses. */
export function openSqlite(filename = ":memory:") {
  const sqlite = new Database(filename);
  return {
    sqlite,
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, values) => sqlite.prepare(sql).run(values),
    getAllAsync: async (sql, values) => sqlite.prepare(sql).all(values),
  };
}

/** A KeyValueStore, or the durable half of Files, in a Map. */
export function createMemoryStore() {
  const entries = new Map();
  return {
    entries,
    read: async (key) => entries.get(key) ?? null,
    write: async (key, value) => void entries.set(key, value),
    remove: async (key) => void entries.delete(key),
    listNames: async () => [...entries.keys()],
  };
}

/**
 * A phone for tests of services. Its storage outlives each `createPlatform()`, so
 * building the services again is an app restart.
 * @param {typeof fetch} options.fetch the server
 */
export function createTestDevice({
  fetch,
  serverUrl = "https://portolan.test",
  databaseFile,
}) {
  const database = openSqlite(databaseFile);
  const keychain = createMemoryStore();
  const preferences = createMemoryStore();
  const files = createMemoryStore();

  /**
   * @param {object} [phoneState] overrides INITIAL_PHONE_STATE
   * @returns a Platform, with `phone` (its state store), `sockets` (those that it
   *   opened) and `runPeriodicTask`
   */
  function createPlatform(phoneState) {
    const phone = createStore(() => ({
      ...INITIAL_PHONE_STATE,
      ...phoneState,
    }));
    const sockets = [];
    let periodicTask;

    function openSocket(url, token) {
      const socket = {
        token,
        sentFrames: [],
        isClosed: false,
        send: (text) => socket.sentFrames.push(JSON.parse(text)),
        close: () => (socket.isClosed = true),
        receiveFrame: (type, data) =>
          socket.onmessage({ data: JSON.stringify({ type, data }) }),
      };
      sockets.push(socket);
      return socket;
    }

    return {
      phone,
      sockets,
      serverUrl,
      deviceKind: "phone",
      getDeviceLanguages: () => ["en"],
      createId: randomUUID,
      preferences,
      keychain,
      documentKeychain: keychain,
      cipher: nodeCipher,
      files,
      openDatabase: async () => database,
      pushGateway: null,
      playChime() {},
      definePeriodicTask: (task) => (periodicTask = task),
      runPeriodicTask: () => periodicTask(),
      ...createSimulatedAdapters(phone, { fetch, openSocket }),
    };
  }

  return { database, keychain, preferences, files, createPlatform };
}
