import { once } from "node:events";
import net from "node:net";

/**
 * Starts a proxy on loopback through which a test takes a service away.
 * @param {string} serviceUrl the result's `url` is the same, with the proxy as its host
 * @param {number} [defaultPort] for a `serviceUrl` that names none
 */
export async function startTcpProxy(serviceUrl, defaultPort) {
  const target = new URL(serviceUrl);
  const connections = new Set();
  let mode = "forward";
  let trigger = null;
  let acceptedCount = 0;

  function closeConnection(connection) {
    connections.delete(connection);
    connection.client.destroy();
    connection.service?.destroy();
  }

  function forwardConnection(connection) {
    const { client } = connection;
    const service = net.connect({
      host: target.hostname,
      port: target.port || defaultPort,
      noDelay: true,
    });
    connection.service = service;
    let onReplyLost = null;

    client.on("data", (chunk) => {
      if (trigger?.pattern.test(chunk.toString())) {
        onReplyLost = trigger.resolve;
        trigger = null;
      }
      if (!connection.isSilent) service.write(chunk);
    });
    service.on("data", (chunk) => {
      if (onReplyLost) {
        closeConnection(connection);
        onReplyLost();
      } else if (!connection.isSilent) {
        client.write(chunk);
      }
    });
    const forwardClose = () => {
      if (!connection.isSilent) closeConnection(connection);
    };
    for (const socket of [client, service]) {
      socket.on("end", forwardClose).on("error", forwardClose);
    }
  }

  function acceptClient(client) {
    const connection = { client, isSilent: mode === "silent" };
    connections.add(connection);
    acceptedCount += 1;
    client.on("error", () => client.destroy());
    if (mode === "forward") forwardConnection(connection);
    // Closing the port instead would let another process take it.
    if (mode === "refuse") client.resetAndDestroy();
  }

  const listener = net
    .createServer({ allowHalfOpen: true, noDelay: true }, acceptClient)
    .listen(0, "127.0.0.1");
  await once(listener, "listening");
  const url = new URL(serviceUrl);
  url.host = `127.0.0.1:${listener.address().port}`;

  const closeConnections = () => connections.forEach(closeConnection);

  return {
    url: url.href,
    closeConnections,
    getAcceptedCount: () => acceptedCount,
    /** Closes every connection, and resets new ones. */
    refuseConnections() {
      mode = "refuse";
      closeConnections();
    },
    /** Discards all traffic and closes nothing, like a host that lost power. */
    silenceConnections() {
      mode = "silent";
      for (const connection of connections) connection.isSilent = true;
    },
    /** Forwards new connections again. Silenced ones stay silent. */
    resumeForwarding() {
      mode = "forward";
    },
    /** Forwards the next request that matches, then closes instead of replying. */
    dropNextReply: (pattern) =>
      new Promise((resolve) => {
        trigger = { pattern, resolve };
      }),
    async stop() {
      closeConnections();
      await once(listener.close(), "close");
    },
  };
}
