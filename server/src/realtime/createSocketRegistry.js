// A client this far behind is dropped; it reconnects and refetches.
const MAX_BUFFERED_BYTES = 2 * 1024 * 1024;
const TEXT_FRAME = { binary: false };

/**
 * @typedef {object} Connection
 * @property {import("ws").WebSocket} socket
 * @property {import("node:stream").Duplex} stream the TCP connection under `socket`
 * @property {object} user the current user record
 * @property {{userId: string, deviceId: string, expiresAt: number}} claims
 */

function createIndex(getKey) {
  const groups = new Map();
  return {
    add(connection) {
      const key = getKey(connection);
      if (!groups.has(key)) groups.set(key, new Set());
      groups.get(key).add(connection);
    },
    remove(connection) {
      const key = getKey(connection);
      groups.get(key)?.delete(connection);
      if (groups.get(key)?.size === 0) groups.delete(key);
    },
    find: (key) => [...(groups.get(key) ?? [])],
  };
}

function sendText(recipients, frameText) {
  const frame = Buffer.from(frameText);
  for (const { socket } of recipients) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(frame, TEXT_FRAME);
  }
}

/** Holds this process's open sockets and sends frames to them. */
export function createSocketRegistry() {
  /** @type {Set<Connection>} */
  const connections = new Set();
  const byUser = createIndex(({ user }) => user.id);
  const byRole = createIndex(({ user }) => `${user.orgId}/${user.role}`);
  const frameHandlers = new Map();

  function add(connection) {
    connections.add(connection);
    byUser.add(connection);
    byRole.add(connection);
  }

  function remove(connection) {
    byUser.remove(connection);
    byRole.remove(connection);
    return connections.delete(connection);
  }

  return {
    connections,
    add,
    remove,
    replaceUser(connection, user) {
      if (!remove(connection)) return;
      connection.user = user;
      add(connection);
    },
    findByUser: byUser.find,
    findByRole: (orgId, role) => byRole.find(`${orgId}/${role}`),

    /** Sends one frame, serialised once, to each of `recipients` (connections). */
    send: (recipients, type, data) =>
      sendText(recipients, JSON.stringify({ type, data })),

    /** Sends frames that are already JSON text to each recipient with one system call. */
    sendAll(recipients, frameTexts) {
      if (recipients.length === 0) return;
      for (const { stream } of recipients) stream.cork();
      for (const frameText of frameTexts) sendText(recipients, frameText);
      for (const { stream } of recipients) stream.uncork();
    },

    /** Stops sending to `connection` at once, then closes it. */
    close(connection, closeCode) {
      remove(connection);
      connection.socket.close(closeCode);
    },

    /** Handles client frames of `type` with `handler(data, connection)`. */
    setFrameHandler: (type, handler) => frameHandlers.set(type, handler),
    getFrameHandler: (type) => frameHandlers.get(type),
  };
}
