import { createGroupQueue } from "../db/createGroupQueue.js";
import { CLOSE_UNAUTHENTICATED } from "../realtime/closeCodes.js";
import { listDeviceUsers } from "./deviceQueries.js";

/** Handshakes share queries, so that a mass reconnection leaves the pool to requests. */
const createUserLookup = (db) =>
  createGroupQueue({
    maxGroupSize: 500,
    maxWaitingCount: 20_000,
    concurrency: 1,
    async writeGroup(deviceIds) {
      const usersByDeviceId = await listDeviceUsers(db, deviceIds);
      return deviceIds.map((deviceId) => usersByDeviceId.get(deviceId));
    },
  });

/**
 * Keeps the user of each open socket current, closing sockets that lose access.
 * @returns {(authorization?: string) => Promise<{user, claims}>} the handshake check
 */
export function createSocketAuthenticator({ access, db, events, sockets }) {
  const findUser = createUserLookup(db);
  const handshakes = new Set();

  events.subscribe("users.changed", async ({ ids }) => {
    for (const changedUserIds of handshakes) changedUserIds.push(...ids);
    const connections = ids.flatMap(sockets.findByUser);
    if (connections.length === 0) return;

    const usersByDeviceId = await listDeviceUsers(
      db,
      connections.map(({ claims }) => claims.deviceId),
    );
    for (const connection of connections) {
      const user = usersByDeviceId.get(connection.claims.deviceId);
      if (user) {
        sockets.replaceUser(connection, user);
        sockets.send([connection], "user.update", user);
      } else {
        sockets.close(connection, CLOSE_UNAUTHENTICATED);
      }
    }
  });

  return async function authenticateSocket(authorization) {
    const changedUserIds = [];
    handshakes.add(changedUserIds);
    const identity = await access
      .authenticate(authorization, findUser)
      .finally(() => handshakes.delete(changedUserIds));
    // A change that arrived during the query found no socket to apply to.
    return changedUserIds.includes(identity.user.id)
      ? authenticateSocket(authorization)
      : identity;
  };
}
