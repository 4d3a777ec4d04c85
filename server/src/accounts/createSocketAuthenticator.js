import { CLOSE_UNAUTHENTICATED } from "../realtime/closeCodes.js";
import { listDeviceUsers } from "./deviceQueries.js";

/**
 * Keeps the user of each open socket current, closing sockets that lose access.
 * @returns {(authorization?: string) => Promise<{user, claims}>} the handshake check
 */
export function createSocketAuthenticator({ access, db, events, sockets }) {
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
      .authenticate(authorization)
      .finally(() => handshakes.delete(changedUserIds));
    // A change that arrived during the query found no socket to apply to.
    return changedUserIds.includes(identity.user.id)
      ? authenticateSocket(authorization)
      : identity;
  };
}
